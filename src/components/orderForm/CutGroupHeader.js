import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useConfirm } from '../../hooks/useConfirm';
import { spacing } from '../../theme';
import FieldRow from '../forms/FieldRow';
import MoneyField from '../forms/MoneyField';
import LastPriceButton from './LastPriceButton';
import LineHeading from './LineHeading';

/** The product and prices that the rows of a table of cut sizes share. `item` is its first row. */
export default function CutGroupHeader({
  item,
  index,
  editor,
  warehouseId,
  lastPrice,
  isOnlyRow,
}) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { line } = item;
  const { name } = item.product;
  const updateGroup = changes => editor.updateCutGroup(line, changes);

  async function removeGroup() {
    const isConfirmed =
      isOnlyRow ||
      (await confirm({
        title: t('orderForm.removeSizes.title'),
        message: t('orderForm.removeSizes.message', { name }),
        confirmLabel: t('common.remove'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      editor.removeCutGroup(line);
    }
  }

  const actions = [
    isOnlyRow && {
      icon: 'counter',
      label: t('orderForm.enterQuantity'),
      onPress: () => editor.updateLine(line, { cutGroupId: null }),
    },
    {
      icon: 'trash-can-outline',
      label: t('common.remove'),
      isDestructive: true,
      onPress: removeGroup,
    },
  ];

  return (
    <View style={styles.header}>
      <LineHeading item={item} warehouseId={warehouseId} actions={actions} />
      <FieldRow>
        <MoneyField
          name={`lines.${index}.unitPrice`}
          label={t('orderForm.glassPrice')}
          aria-label={t('orderForm.priceOf', { name })}
          onValueChange={unitPrice => updateGroup({ unitPrice })}
        />
        <MoneyField
          name={`lines.${index}.edgingPricePerM`}
          label={t('orderForm.edgingPrice')}
          onValueChange={edgingPricePerM => updateGroup({ edgingPricePerM })}
        />
      </FieldRow>
      <LastPriceButton
        item={item}
        lastPrice={lastPrice}
        onSelect={updateGroup}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
