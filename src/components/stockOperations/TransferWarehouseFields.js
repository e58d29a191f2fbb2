import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, useColors } from '../../theme';
import Card from '../Card';
import Divider from '../Divider';
import WarehouseField from '../forms/WarehouseField';
import IconButton from '../IconButton';

/** Choosing the other field's warehouse swaps the two, so they are never equal. */
export default function TransferWarehouseFields({ form, onSwap }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { fromWarehouseId, toWarehouseId } = form.values;

  return (
    <Card style={styles.card}>
      <View style={styles.fields}>
        <WarehouseField
          name="fromWarehouseId"
          label={t('stockOperations.transfer.from')}
          onValueChange={id => id === toWarehouseId && onSwap()}
        />
        <Divider isInset />
        <WarehouseField
          name="toWarehouseId"
          label={t('stockOperations.transfer.to')}
          isRemembered={false}
          onValueChange={id => id === fromWarehouseId && onSwap()}
        />
      </View>
      <IconButton
        icon="swap-vertical"
        label={t('stockOperations.transfer.swap')}
        onPress={onSwap}
        style={[styles.swapButton, { backgroundColor: colors.tint.brand }]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.md,
  },
  fields: { flex: 1 },
  swapButton: { borderRadius: sizes.touchTarget / 2 },
});
