import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import { selectActiveWarehouses } from '../../store/selectors/warehouses';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/text';
import Card from '../Card';
import DividedRows from '../DividedRows';
import OptionSheet from '../forms/OptionSheet';
import PickerButton from '../forms/PickerButton';
import SwitchRow from '../forms/SwitchRow';

const QTY_COLUMN_KEYS = ['openingQty', 'totalQty'];

function WarehouseRow({ warehouseId, onSelect }) {
  const { t } = useTranslation();
  const warehouses = useSelector(selectActiveWarehouses);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerButton
        field={{}}
        label={t('forms.warehouse')}
        text={warehouses.find(({ id }) => id === warehouseId)?.name}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={t('forms.warehouse')}
        options={warehouses.map(({ id, name }) => ({ value: id, label: name }))}
        value={warehouseId}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** Chooses whether, and into which warehouse, the file's quantities are imported. */
export default function ImportStockCard({ job, pendingOptions, onChange }) {
  const { t } = useTranslation();
  const { formatCost } = useFormat();
  if (!job.columns.some(({ key }) => QTY_COLUMN_KEYS.includes(key))) {
    return null;
  }

  const { includesOpeningStock, warehouseId } = { ...job, ...pendingOptions };
  const { productCount, stockValue, skippedCount } = job.openingStock;
  const hint = joinDetails([
    productCount > 0 &&
      t('imports.stock.total', {
        count: productCount,
        value: formatCost(stockValue),
      }),
    skippedCount > 0 && t('imports.stock.skipped', { count: skippedCount }),
  ]);

  return (
    <Card>
      <DividedRows>
        <SwitchRow
          label={t('imports.stock.include')}
          hint={includesOpeningStock ? hint : t('imports.stock.excluded')}
          value={includesOpeningStock}
          onChange={value => onChange({ includesOpeningStock: value })}
          style={styles.switchRow}
        />
        {includesOpeningStock && (
          <WarehouseRow
            warehouseId={warehouseId}
            onSelect={value => onChange({ warehouseId: value })}
          />
        )}
      </DividedRows>
    </Card>
  );
}

const styles = StyleSheet.create({
  switchRow: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
