import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import { selectContactById } from '../../store/selectors/contacts';
import { selectMemberById } from '../../store/selectors/team';
import { spacing } from '../../theme';
import { isPositive } from '../../utils/decimal';
import { joinDetails } from '../../utils/text';
import Card from '../Card';
import DetailList from '../DetailList';
import Divider from '../Divider';
import StatusChip from '../StatusChip';
import SyncStatusChip from '../SyncStatusChip';
import EntryAmount from './EntryAmount';

function useAuthorText(memberId, timestamp) {
  const { formatDateTime } = useFormat();
  const name = useSelector(state => selectMemberById(state, memberId)?.name);
  return timestamp && joinDetails([name, formatDateTime(timestamp)]);
}

export default function EntrySummaryCard({ entry }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatPaymentMethod } = useFormat();
  const contact = useSelector(state =>
    selectContactById(state, entry.contactId),
  );
  const recordedBy = useAuthorText(entry.memberId, entry.createdAt);
  const voidedBy = useAuthorText(entry.voidedById, entry.voidedAt);

  return (
    <Card>
      <View style={styles.figure}>
        <EntryAmount entry={entry} variant="figure" />
        {entry.isVoid && (
          <StatusChip label={t('finance.void.status')} tone="error" />
        )}
        <SyncStatusChip status={entry.syncStatus} />
      </View>
      <Divider />
      <DetailList
        details={[
          contact && {
            label: t(`forms.${contact.kind}.label`),
            value: contact.name,
          },
          isPositive(entry.discountAmount) && {
            label: t('finance.kinds.round_off'),
            value: formatMoney(entry.discountAmount),
          },
          { label: t('forms.date'), value: formatDate(entry.date) },
          {
            label: t('finance.method'),
            value: formatPaymentMethod(entry.method),
          },
          { label: t('common.note'), value: entry.note },
          { label: t('finance.recordedBy'), value: recordedBy },
          { label: t('finance.void.author'), value: voidedBy },
          { label: t('finance.void.reason'), value: entry.voidNote },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    padding: spacing.lg,
  },
});
