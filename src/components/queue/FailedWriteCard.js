import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errorMessage';
import { useFailedWriteActions } from '../../hooks/useFailedWriteActions';
import WriteCard from './WriteCard';

export default function FailedWriteCard({ write, dependants, isLast }) {
  const { t } = useTranslation();
  const { confirmDiscard, openForm, sendAgain } = useFailedWriteActions(
    write,
    dependants,
  );
  return (
    <WriteCard
      write={write}
      tone="error"
      chip={{ label: t('common.sync.failed'), tone: 'error' }}
      message={getErrorMessage(write.error, t)}
      hint={
        dependants.length > 0 &&
        t('queue.dependantCount', { count: dependants.length })
      }
      buttons={[
        { label: t('common.discard'), onPress: confirmDiscard },
        write.form && { label: t('common.edit'), onPress: openForm },
        { label: t('common.retry'), onPress: sendAgain },
      ]}
      isLast={isLast}
    />
  );
}
