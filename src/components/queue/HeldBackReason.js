import { useTranslation } from 'react-i18next';

import { useWriteDescription } from '../../hooks/useWriteDescription';
import AppText from '../AppText';

export default function HeldBackReason({ failedWrite }) {
  const { t } = useTranslation();
  const { title } = useWriteDescription(failedWrite);
  return (
    <AppText variant="secondary" tone="warning">
      {t('queue.heldBackReason', { title })}
    </AppText>
  );
}
