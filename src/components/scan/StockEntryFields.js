import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import { useValueBeforeWrite } from '../../hooks/useValueBeforeWrite';
import { selectProductStockLevels } from '../../store/selectors/stock';
import { isNegative, isPositive, ZERO_QTY } from '../../utils/decimal';
import { readNumberInput } from '../../utils/numberInput';
import { calculateQtyAfter } from '../../utils/stockEntry';
import MoneyField from '../forms/MoneyField';
import QuantityField from '../forms/QuantityField';
import WarehouseField from '../forms/WarehouseField';
import StockChange from '../stock/StockChange';
import ScannedProductRow from './ScannedProductRow';
import ShortageNotice from './ShortageNotice';
import WaitingOrderOffer from './WaitingOrderOffer';

// A Bluetooth scanner types into the focused field and presses Enter, which must not save.
const RETURN_KEY_PROPS = {
  returnKeyType: 'done',
  onSubmitEditing: () => Keyboard.dismiss(),
};

/** `entry` is the result of useStockEntryForm. */
export default function StockEntryFields({ entry }) {
  const { form, type, product, hasUnitCost, chooseOrder } = entry;
  const { t } = useTranslation();
  const { formatQtyWithUnit } = useFormat();
  const levels = useValueBeforeWrite(
    form,
    useSelector(state => selectProductStockLevels(state, product.id)),
  );

  const getOnHandQty = warehouseId =>
    levels.find(level => level.warehouseId === warehouseId)?.qty ?? ZERO_QTY;
  const formatOnHandQty = warehouseId =>
    formatQtyWithUnit(getOnHandQty(warehouseId), product.unit);
  const { warehouseId } = form.values;
  const qty = readNumberInput(form.values.qty);
  const qtyBefore = getOnHandQty(warehouseId);
  const qtyAfter = calculateQtyAfter({ type, qty }, qtyBefore, product);
  const isShortage = type === 'out' && isNegative(qtyAfter);

  return (
    <>
      <ScannedProductRow
        product={product}
        trailing={
          <StockChange
            qtyBefore={qtyBefore}
            qtyAfter={qtyAfter}
            unit={product.unit}
          />
        }
      />
      {!form.isReopened && (
        <WaitingOrderOffer
          type={type}
          product={product}
          onChoose={chooseOrder}
        />
      )}
      {isShortage && !form.refusal && (
        <ShortageNotice
          onHandQty={qtyBefore}
          otherLevel={levels.find(
            level => level.warehouseId !== warehouseId && isPositive(level.qty),
          )}
          unit={product.unit}
        />
      )}
      <QuantityField
        name="qty"
        product={product}
        isLabelHidden
        isLarge
        prefersSheets
        {...RETURN_KEY_PROPS}
      />
      <WarehouseField
        variant="box"
        icon="warehouse"
        getSubtitle={warehouse => formatOnHandQty(warehouse.id)}
      />
      {hasUnitCost && (
        <MoneyField
          name="unitCost"
          label={t('scan.unitCost')}
          placeholder=""
          hint={t('scan.unitCostHint')}
          unit={product.unit}
          {...RETURN_KEY_PROPS}
        />
      )}
    </>
  );
}
