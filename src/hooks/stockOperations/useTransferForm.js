import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectActiveWarehouses } from '../../store/selectors/warehouses';
import { formatNumberInput, readNumberInput } from '../../utils/numberInput';
import { getDefaultScanQty } from '../../utils/stockEntry';
import { addOneSheet } from '../../utils/stockOperations';
import {
  buildChoiceRule,
  buildLinesRule,
  buildNoteRule,
  buildQtyRule,
} from '../../utils/validation';
import { useWriteForm } from '../useWriteForm';
import { useInitialStockLevel } from './useInitialStockLevel';
import { useStockOutRule } from './useStockOutRule';

function buildLine(product) {
  return {
    productId: product.id,
    qty: formatNumberInput(getDefaultScanQty(product)),
  };
}

function findLineIndex(lines, productId) {
  return lines.findIndex(line => line.productId === productId);
}

function getRefusedFieldName({ details }, { lines }) {
  const index = findLineIndex(lines, details?.productId);
  return index >= 0 && `lines.${index}.qty`;
}

export function useTransferForm() {
  const { t } = useTranslation();
  const initialLevel = useInitialStockLevel();
  const limitToStock = useStockOutRule();
  const otherWarehouses = useSelector(selectActiveWarehouses).filter(
    ({ id }) => id !== initialLevel.warehouseId,
  );

  const form = useWriteForm({
    initialValues: {
      fromWarehouseId: initialLevel.warehouseId,
      toWarehouseId:
        otherWarehouses.length === 1 ? otherWarehouses[0].id : null,
      lines: initialLevel.product ? [buildLine(initialLevel.product)] : [],
      note: '',
    },
    schema: ({ fromWarehouseId }) => ({
      fromWarehouseId: buildChoiceRule(),
      toWarehouseId: buildChoiceRule(),
      lines: buildLinesRule({
        qty: limitToStock(buildQtyRule(), fromWarehouseId),
      }),
      note: buildNoteRule(),
    }),
    buildWrite: payload => ({
      type: 'createTransfer',
      payload,
      successMessage: t('stockOperations.transfer.saved'),
    }),
    getRefusedFieldName,
  });
  const { fromWarehouseId, toWarehouseId, lines } = form.values;

  /** Appends a line, or adds one sheet to the line that `product` already has. */
  function addProduct(product) {
    const index = findLineIndex(lines, product.id);
    if (index < 0) {
      form.setFieldValue('lines', [...lines, buildLine(product)]);
      return;
    }
    const qty = addOneSheet(readNumberInput(lines[index].qty), product);
    form.setFieldValue(`lines.${index}.qty`, formatNumberInput(qty));
  }

  function removeProduct(productId) {
    form.setFieldValue(
      'lines',
      lines.filter(line => line.productId !== productId),
    );
  }

  function swapWarehouses() {
    form.setFieldValue('fromWarehouseId', toWarehouseId);
    form.setFieldValue('toWarehouseId', fromWarehouseId);
  }

  return { form, addProduct, removeProduct, swapWarehouses };
}
