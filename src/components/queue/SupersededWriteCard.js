import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { supersededWriteDismissed } from '../../store/queueSlice';
import WriteCard from './WriteCard';

export default function SupersededWriteCard({ write, isLast }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const dismissNotice = () =>
    dispatch(supersededWriteDismissed(write.clientId));
  return (
    <WriteCard
      write={write}
      tone="warning"
      message={t('queue.newerEditWon')}
      buttons={[
        {
          label: t('queue.dismiss'),
          variant: 'secondary',
          onPress: dismissNotice,
        },
      ]}
      isLast={isLast}
    />
  );
}
