import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import { selectContactById } from '../../store/selectors/contacts';
import { getEntryKind } from '../../utils/financeEntries';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import IconBadge from '../IconBadge';
import ListRow from '../ListRow';
import StatusChip from '../StatusChip';
import SyncStatusChip from '../SyncStatusChip';
import EntryAmount from './EntryAmount';

const BADGES_BY_TYPE = {
  receipt: { icon: 'cash-plus', tone: 'success' },
  payment: { icon: 'cash-minus', tone: 'info' },
  refund: { icon: 'cash-refund', tone: 'warning' },
  income: { icon: 'wallet-plus-outline', tone: 'success' },
  expense: { icon: 'receipt-text-outline', tone: 'info' },
};

const VOID_BADGE = { icon: 'cash-remove', tone: 'brand' };

/**
 * `hasContactName` titles the row with its contact, for a list of many contacts.
 * `onPress` receives `entry.id`.
 */
function FinanceEntryRow({ entry, hasContactName = false, onPress }) {
  const { t } = useTranslation();
  const { formatMoney, formatPaymentMethod, formatRelativeDate } = useFormat();
  const contactName = useSelector(
    state => hasContactName && selectContactById(state, entry.contactId)?.name,
  );
  const kindName = t(`finance.kinds.${getEntryKind(entry)}`);
  const subtitle = joinDetails([
    contactName && kindName,
    formatPaymentMethod(entry.method),
  ]);
  const context = joinDetails([formatRelativeDate(entry.date), entry.note]);

  return (
    <ListRow
      leading={
        <IconBadge
          {...(entry.isVoid ? VOID_BADGE : BADGES_BY_TYPE[entry.type])}
        />
      }
      title={contactName || kindName}
      subtitle={subtitle}
      trailing={
        <>
          <EntryAmount entry={entry} />
          {entry.isVoid && (
            <StatusChip label={t('finance.void.status')} tone="error" />
          )}
          <SyncStatusChip status={entry.syncStatus} />
        </>
      }
      accessibilityHint={joinDetails([
        formatMoney(entry.amount),
        entry.isVoid && t('finance.void.status'),
        subtitle,
        context,
      ])}
      onPress={onPress && (() => onPress(entry.id))}
    >
      <AppText variant="secondary" tone="secondary" numberOfLines={1}>
        {context}
      </AppText>
    </ListRow>
  );
}

export default memo(FinanceEntryRow);
