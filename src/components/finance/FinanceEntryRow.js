import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { selectContactName } from '../../store/selectors/recordNames';
import { getEntryKind, getEntryScopeKind } from '../../utils/financeEntries';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import CostScope from '../CostScope';
import IconBadge from '../IconBadge';
import ListRow from '../ListRow';
import StatusChip from '../StatusChip';
import SyncStatusChip from '../SyncStatusChip';
import EntryAmount from './EntryAmount';
import { ENTRY_BADGES_BY_TYPE, VOID_BADGE } from './entryBadges';

function EntryListRow({
  entry,
  hasContactName = false,
  isBadgeRequired = false,
  isSelected,
  onPress,
}) {
  const { t } = useTranslation();
  const { formatPaymentMethod, formatRelativeDate } = useFormat();
  const { isNarrow } = useLayout();
  const contactName = useSelector(
    state => hasContactName && selectContactName(state, entry),
  );
  const kindName = t(`finance.kinds.${getEntryKind(entry)}`);
  // The note of an income or expense says what it was for.
  const purpose = !entry.contactId && entry.note;
  const subject = contactName || purpose;
  const date = formatRelativeDate(entry.date);
  const subtitle = joinDetails([
    subject && kindName,
    formatPaymentMethod(entry.method),
  ]);

  return (
    <ListRow
      leading={
        (isBadgeRequired || !isNarrow) && (
          <IconBadge
            {...(entry.isVoid ? VOID_BADGE : ENTRY_BADGES_BY_TYPE[entry.type])}
          />
        )
      }
      title={subject || kindName}
      subtitle={subtitle}
      trailing={
        <>
          <EntryAmount entry={entry} />
          <AppText variant="secondary" tone="secondary">
            {date}
          </AppText>
          {entry.isVoid && (
            <StatusChip label={t('finance.void.status')} tone="error" />
          )}
          <SyncStatusChip status={entry.syncStatus} />
        </>
      }
      isSelected={isSelected}
      onPress={onPress && (() => onPress(entry.id))}
    >
      {Boolean(entry.note) && !purpose && (
        <AppText variant="secondary" numberOfLines={1}>
          {entry.note}
        </AppText>
      )}
    </ListRow>
  );
}

/**
 * Calls onPress(entry.id). `hasContactName` suits a list of many contacts' entries.
 * `isBadgeRequired` keeps the badge on a narrow screen, to align with other rows that have one.
 */
function FinanceEntryRow({ entry, ...rowProps }) {
  return (
    <CostScope kind={getEntryScopeKind(entry)}>
      <EntryListRow entry={entry} {...rowProps} />
    </CostScope>
  );
}

export default memo(FinanceEntryRow);
