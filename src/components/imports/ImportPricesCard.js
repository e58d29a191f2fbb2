import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import Card from '../Card';
import DetailRow from '../DetailRow';
import SegmentedControl from '../forms/SegmentedControl';

const PRICE_UNITS = ['sheet', 'm2'];
const CONTROL_WIDTH = 184;

/** Says whether each price column is read per sheet or per m². */
export default function ImportPricesCard({ job, pendingOptions, onChange }) {
  const { t } = useTranslation();
  if (job.prices.length === 0) {
    return null;
  }

  function renderControl({ key, unit }) {
    return (
      <View style={styles.control}>
        <SegmentedControl
          label={t(`imports.fields.${key}`)}
          options={PRICE_UNITS.map(value => ({
            value,
            label: t(`imports.priceUnits.${value}`),
          }))}
          value={pendingOptions.priceUnits?.[key] ?? unit}
          onChange={value => onChange({ priceUnits: { [key]: value } })}
        />
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      {job.prices.map(price => (
        <DetailRow
          key={price.key}
          label={t(`imports.fields.${price.key}`)}
          value={
            price.isChangeable
              ? renderControl(price)
              : t(`imports.priceUnits.${price.unit}`)
          }
          style={styles.row}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  row: { alignItems: 'center', minHeight: sizes.touchTarget },
  control: { width: CONTROL_WIDTH },
});
