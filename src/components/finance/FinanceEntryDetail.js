import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useScopedCostMask } from '../../hooks/useCostMask';
import { useFormat } from '../../hooks/useFormat';
import { usePermissions } from '../../hooks/usePermissions';
import { selectRefundedAmount } from '../../store/selectors/finance';
import { isPositive, ZERO_MONEY } from '../../utils/decimal';
import { getEntryKind, getEntryScopeKind } from '../../utils/financeEntries';
import Banner from '../Banner';
import BottomSheet from '../BottomSheet';
import CostScope from '../CostScope';
import CorrectionSheet from '../forms/CorrectionSheet';
import Screen from '../Screen';
import EntryOrders from './EntryOrders';
import EntrySummaryCard from './EntrySummaryCard';

function describeVoid(entry, t, formatMoney) {
  const amount = formatMoney(entry.amount);
  return {
    title: t('finance.void.title'),
    message: entry.contactId
      ? t('finance.void.contactMessage', { amount })
      : t('finance.void.message', { amount }),
    confirmLabel: t('finance.void.action'),
    write: {
      type: 'voidFinanceEntry',
      payload: { entryId: entry.id },
      successMessage: t('finance.void.done'),
    },
  };
}

function EntryDetailContent({ entry, onClose }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { canManageCompany } = usePermissions();
  const { toggleAction } = useScopedCostMask();
  const [isVoiding, setIsVoiding] = useState(false);

  const canVoid =
    canManageCompany && !entry.isVoid && entry.syncStatus !== 'failed';
  const refundedAmount = useSelector(state =>
    canVoid ? selectRefundedAmount(state, entry) : ZERO_MONEY,
  );
  const isRefunded = isPositive(refundedAmount);
  const voidButton = {
    label: t('finance.void.action'),
    variant: 'secondary',
    tone: 'error',
    onPress: () => setIsVoiding(true),
  };
  const frameProps = {
    title: t(`finance.kinds.${getEntryKind(entry)}`),
    footerButtons: canVoid && !isRefunded ? [voidButton] : undefined,
  };
  const content = (
    <>
      <EntrySummaryCard entry={entry} />
      {isRefunded && (
        <Banner
          message={t('finance.void.refunded', {
            amount: formatMoney(refundedAmount),
          })}
        />
      )}
      {entry.contactId && <EntryOrders entry={entry} />}
    </>
  );

  return (
    <>
      {onClose ? (
        <BottomSheet
          isVisible={!isVoiding}
          headerAction={toggleAction}
          onClose={onClose}
          {...frameProps}
        >
          {content}
        </BottomSheet>
      ) : (
        <Screen isScrollable {...frameProps}>
          {content}
        </Screen>
      )}
      {isVoiding && (
        <CorrectionSheet
          correction={describeVoid(entry, t, formatMoney)}
          onClose={() => setIsVoiding(false)}
        />
      )}
    </>
  );
}

/** An entry with its orders and Void: a sheet if `onClose` is given, and otherwise a detail pane. */
export default function FinanceEntryDetail({ entry, onClose }) {
  return (
    <CostScope kind={getEntryScopeKind(entry)}>
      <EntryDetailContent entry={entry} onClose={onClose} />
    </CostScope>
  );
}
