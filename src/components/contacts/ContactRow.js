import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { getBalanceStatus } from '../../utils/contacts';
import { toDecimal } from '../../utils/decimal';
import AppText from '../AppText';
import Avatar from '../Avatar';
import ListRow from '../ListRow';
import SyncStatusChip from '../SyncStatusChip';

/** Calls onPress(contact.id). */
function ContactRow({ contact, isSelected, onPress }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { isNarrow } = useLayout();
  const status = getBalanceStatus(contact);
  const balance = status !== 'settled' && {
    amount: formatMoney(toDecimal(contact.balance).abs()),
    label: t(`forms.${contact.kind}.${status}`),
  };
  const subtitle = contact.person || contact.phone;

  return (
    <ListRow
      leading={!isNarrow && <Avatar name={contact.name} />}
      title={contact.name}
      subtitle={subtitle}
      trailing={
        <>
          {balance && (
            <>
              <AppText
                variant="bodyBold"
                tone={status === 'credit' ? 'success' : 'default'}
              >
                {balance.amount}
              </AppText>
              <AppText variant="secondary" tone="secondary">
                {balance.label}
              </AppText>
            </>
          )}
          <SyncStatusChip status={contact.syncStatus} />
        </>
      }
      isSelected={isSelected}
      onPress={() => onPress(contact.id)}
    />
  );
}

export default memo(ContactRow);
