import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useCodeScan } from '../../hooks/useCodeScan';
import { useProductLookup } from '../../hooks/useProductLookup';
import { selectStockedProductIds } from '../../store/selectors/warehouseStock';
import { spacing } from '../../theme';
import Button from '../Button';
import Card from '../Card';
import DividedRows from '../DividedRows';
import Divider from '../Divider';
import EmptyState from '../EmptyState';
import ProductPickerSheet from '../forms/ProductPickerSheet';
import TransferLine from './TransferLine';

export default function TransferLines({ form, onAdd, onRemove }) {
  const { t } = useTranslation();
  const { fromWarehouseId, lines } = form.values;
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const openScanner = useCodeScan(useProductLookup(onAdd, { canAdd: false }));
  const stockedIds = useSelector(state =>
    selectStockedProductIds(state, fromWarehouseId),
  );

  return (
    <Card>
      {lines.length === 0 && (
        <EmptyState
          isCompact
          icon="swap-horizontal"
          title={t('stockOperations.transfer.emptyTitle')}
          message={t('stockOperations.transfer.emptyMessage')}
        />
      )}
      <DividedRows>
        {lines.map(({ productId }, index) => (
          <TransferLine
            key={productId}
            form={form}
            index={index}
            onRemove={() => onRemove(productId)}
          />
        ))}
      </DividedRows>
      <Divider />
      <View style={styles.buttons}>
        <Button
          variant="link"
          icon="plus-circle-outline"
          label={t('stockOperations.transfer.addProduct')}
          onPress={() => setIsPickerVisible(true)}
          style={styles.button}
        />
        <Button
          variant="link"
          icon="barcode-scan"
          label={t('stockOperations.transfer.scan')}
          onPress={openScanner}
          style={styles.button}
        />
      </View>
      <ProductPickerSheet
        isVisible={isPickerVisible}
        warehouseId={fromWarehouseId}
        filterProduct={product => stockedIds.has(product.id)}
        filterHint={t('stockOperations.filterHints.stocked')}
        canAdd={false}
        onSelect={onAdd}
        onClose={() => setIsPickerVisible(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', padding: spacing.xs },
  button: { flex: 1 },
});
