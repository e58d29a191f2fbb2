import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { selectWriteDescription } from '../store/selectors/writeDescriptions';
import { joinDetails } from '../utils/text';
import { useFormat } from './useFormat';

/** Returns getWriteLabel(write), which names a write in one line of a message. */
export function useWriteLabeler() {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useStore();
  return function getWriteLabel(write) {
    const { title, subtitle } = selectWriteDescription(
      store.getState(),
      write,
      { t, format },
    );
    return joinDetails([title, subtitle]);
  };
}
