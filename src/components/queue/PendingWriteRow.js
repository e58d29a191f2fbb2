import { useTranslation } from 'react-i18next';

import CardSegment from '../CardSegment';
import Divider from '../Divider';
import HeldBackReason from './HeldBackReason';
import WriteSummary from './WriteSummary';

/** `failedWrite` is the write that holds this one back, if any. */
export default function PendingWriteRow({
  write,
  failedWrite,
  isFirst,
  isLast,
}) {
  const { t } = useTranslation();
  const chip =
    write.status === 'acknowledged'
      ? { label: t('queue.sent'), icon: 'check', tone: 'success' }
      : { label: t('common.sync.pending'), icon: 'clock-outline' };
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      {!isFirst && <Divider isInset />}
      {failedWrite ? (
        <WriteSummary write={write}>
          <HeldBackReason failedWrite={failedWrite} />
        </WriteSummary>
      ) : (
        <WriteSummary write={write} chip={chip} />
      )}
    </CardSegment>
  );
}
