import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import { selectWriteDescription } from '../store/selectors/writeDescriptions';
import { useFormat } from './useFormat';

/** Returns {icon, tone, title, subtitle?} for a queued write. */
export function useWriteDescription(write) {
  const { t } = useTranslation();
  const format = useFormat();
  return useSelector(
    state => selectWriteDescription(state, write, { t, format }),
    shallowEqual,
  );
}
