import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';
import { isZero } from '../../utils/decimal';
import AppText from '../AppText';
import Card from '../Card';
import DetailList from '../DetailList';
import SectionTitle from '../SectionTitle';

/** The profit summary's changes of stock value that are no part of the result. */
export default function ExcludedRowsCard({ rows }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const details = rows
    .filter(row => !isZero(row.amount))
    .map(row => ({ label: row.label, value: formatMoney(row.amount) }));

  if (details.length === 0) {
    return null;
  }
  return (
    <Card>
      <View style={styles.header}>
        <SectionTitle title={t('reports.excluded.title')} />
        <AppText variant="secondary" tone="secondary">
          {t('reports.excluded.message')}
        </AppText>
      </View>
      <DetailList details={details} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, padding: spacing.lg, paddingBottom: 0 },
});
