import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import SegmentedControl from '../forms/SegmentedControl';

const PRICE_UNITS = ['sheet', 'm2'];
const CONTROL_WIDTH = 172;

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
        <View key={price.key} style={styles.row}>
          <AppText style={styles.label}>
            {t(`imports.fields.${price.key}`)}
          </AppText>
          {price.isChangeable ? (
            renderControl(price)
          ) : (
            <AppText variant="bodyBold">
              {t(`imports.priceUnits.${price.unit}`)}
            </AppText>
          )}
        </View>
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
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  label: { flex: 1 },
  control: { width: CONTROL_WIDTH },
});
