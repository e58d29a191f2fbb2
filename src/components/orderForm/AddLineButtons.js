import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCodeScan } from '../../hooks/useCodeScan';
import { useProductLookup } from '../../hooks/useProductLookup';
import { spacing } from '../../theme';
import { MAX_LINE_COUNT } from '../../utils/validation';
import AppText from '../AppText';
import Button from '../Button';
import ProductPickerSheet from '../forms/ProductPickerSheet';

/** onSelect and onScan receive the product to add. */
export default function AddLineButtons({
  lineCount,
  warehouseId,
  onSelect,
  onScan,
}) {
  const { t } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const openScanner = useCodeScan(useProductLookup(onScan));

  if (lineCount >= MAX_LINE_COUNT) {
    return (
      <AppText variant="secondary" tone="secondary" style={styles.limit}>
        {t('orderForm.lineLimit', { limit: MAX_LINE_COUNT })}
      </AppText>
    );
  }
  return (
    <View style={styles.row}>
      <Button
        variant="link"
        icon="plus-circle-outline"
        label={t('orderForm.addProduct')}
        onPress={() => setIsPickerVisible(true)}
        style={styles.addButton}
      />
      <Button
        variant="link"
        icon="barcode-scan"
        label={t('orderForm.scan')}
        onPress={openScanner}
      />
      <ProductPickerSheet
        isVisible={isPickerVisible}
        warehouseId={warehouseId}
        onSelect={onSelect}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  addButton: { flex: 1, justifyContent: 'flex-start' },
  limit: { padding: spacing.lg, textAlign: 'center' },
});
