import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';
import { subtractMoney } from '../../utils/decimal';
import Banner from '../Banner';
import Card from '../Card';
import DetailRow from '../DetailRow';
import Divider from '../Divider';
import SkeletonRows from '../SkeletonRows';
import StatRow from '../StatRow';

/** `query` is the result of useServerQuery for /finance-entries/totals. */
export default function EntryTotalsCard({ query, hasUnsyncedEntries }) {
  const { t } = useTranslation();
  const { formatCost, formatMoney } = useFormat();

  if (!query.isOnline) {
    return (
      <Banner
        tone="brand"
        icon="cloud-off-outline"
        message={t('finance.totals.offline')}
      />
    );
  }
  if (query.error) {
    return (
      <Banner
        tone="error"
        icon="alert-circle-outline"
        message={t('finance.totals.error')}
        onPress={query.refetch}
      />
    );
  }
  if (!query.data) {
    return <SkeletonRows rowCount={1} style={styles.skeleton} />;
  }

  const { inAmount, outAmount } = query.data;
  return (
    <>
      <Card>
        <StatRow
          stats={[
            {
              label: t('finance.totals.in'),
              value: formatMoney(inAmount),
              tone: 'success',
            },
            { label: t('finance.totals.out'), value: formatCost(outAmount) },
          ]}
        />
        <Divider />
        <DetailRow
          label={t('finance.totals.net')}
          value={formatCost(subtractMoney(inAmount, outAmount), {
            isSigned: true,
          })}
        />
      </Card>
      {hasUnsyncedEntries && (
        <Banner
          tone="brand"
          icon="clock-outline"
          message={t('finance.totals.unsynced')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Matches the height of the loaded card, so that the list does not move.
  skeleton: { paddingVertical: spacing.lg - 2 },
});
