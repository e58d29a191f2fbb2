import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { radius, spacing, useColors } from '../../theme';
import { subtractQty } from '../../utils/decimal';
import { getResolvedQuantities } from '../../utils/stockCount';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

function ChoiceOption({ title, hint, qtyText, isSelected, ...touchableProps }) {
  const colors = useColors();
  const colorStyle = isSelected
    ? { borderColor: colors.text.info, backgroundColor: colors.tint.info }
    : { borderColor: colors.fieldBorder };
  return (
    <Touchable
      role="radio"
      label={`${title}, ${qtyText}`}
      accessibilityHint={hint}
      aria-checked={isSelected}
      style={[styles.option, colorStyle]}
      {...touchableProps}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        size={20}
        tone={isSelected ? 'info' : 'inactive'}
      />
      <View style={styles.optionText}>
        <AppText variant="bodyBold">{title}</AppText>
        <AppText variant="secondary" tone="secondary">
          {hint}
        </AppText>
      </View>
      <AppText variant="heading">{qtyText}</AppText>
    </Touchable>
  );
}

/** Asks whether the counted quantity or the difference holds for a stale line of selectCountReview. */
export default function StaleLineChoice({ line, onChoose }) {
  const { t } = useTranslation();
  const { formatQty } = useFormat();
  const { product, entry, expectedQty: currentQty } = line;
  const { unit } = product;
  const texts = {
    book: formatQty(entry.expectedQty, unit),
    counted: formatQty(entry.countedQty, unit),
    current: formatQty(currentQty, unit),
    difference: formatQty(
      subtractQty(entry.countedQty, entry.expectedQty),
      unit,
      { isSigned: true },
    ),
  };

  return (
    <View role="radiogroup" aria-label={product.name} style={styles.container}>
      <AppText variant="secondary">
        {t('stockCount.stale.question', texts)}
      </AppText>
      {Object.entries(getResolvedQuantities(entry, currentQty)).map(
        ([choice, qty]) => (
          <ChoiceOption
            key={choice}
            title={t(`stockCount.stale.${choice}.title`)}
            hint={t(
              qty
                ? `stockCount.stale.${choice}.hint`
                : 'stockCount.stale.negative',
              texts,
            )}
            qtyText={formatQty(qty, unit)}
            isSelected={choice === line.choice}
            disabled={!qty}
            onPress={() => onChoose(choice)}
          />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, padding: spacing.lg, paddingTop: 0 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  optionText: { flex: 1 },
});
