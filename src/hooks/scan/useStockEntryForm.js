import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectDefaultWarehouseId } from '../../store/selectors/warehouses';
import { isPositive } from '../../utils/decimal';
import { formatNumberInput, readNumberInput } from '../../utils/numberInput';
import { getDefaultScanQty } from '../../utils/stockEntry';
import {
  buildChoiceRule,
  buildPriceRule,
  buildQtyRule,
} from '../../utils/validation';
import { usePermissions } from '../usePermissions';
import { useWriteForm } from '../useWriteForm';

/**
 * The form that posts a stock-in or stock-out of `product`. It ends with onSaved(payload), or with
 * onOrderChosen(params of the Fulfillment route) after chooseOrder(orderId), which posts nothing.
 */
export function useStockEntryForm({
  type,
  product,
  hasSuccessToast = true,
  onSaved,
  onOrderChosen,
}) {
  const { t } = useTranslation();
  const warehouseId = useSelector(selectDefaultWarehouseId);
  const hasUnitCost = usePermissions().canViewCosts && type === 'in';

  const form = useWriteForm({
    initialValues: {
      qty: formatNumberInput(getDefaultScanQty(product)),
      warehouseId,
      unitCost: '',
    },
    schema: {
      qty: buildQtyRule(),
      warehouseId: buildChoiceRule(),
      ...(hasUnitCost && { unitCost: buildPriceRule({ isRequired: false }) }),
    },
    buildWrite: ({ unitCost, ...values }, { recordId }) => ({
      type: 'createMovement',
      payload: {
        ...values,
        ...(hasUnitCost && unitCost && { unitCost }),
        id: recordId,
        type,
        productId: product.id,
      },
      successMessage: hasSuccessToast ? t(`scan.${type}.saved`) : null,
    }),
    getRefusedFieldName: error => error.code === 'insufficient_stock' && 'qty',
    onSaved: ({ payload, fulfillmentParams }) =>
      fulfillmentParams ? onOrderChosen(fulfillmentParams) : onSaved(payload),
  });

  // A value that the user did not change must not replace the order's own.
  function chooseOrder(orderId) {
    const { values, initialValues } = form.formik;
    const isChanged = name => values[name] !== initialValues[name];
    const qty = readNumberInput(values.qty);
    const fulfillmentParams = {
      orderId,
      productId: product.id,
      ...(isChanged('qty') && isPositive(qty) && { qty: qty.toFixed() }),
      ...(isChanged('warehouseId') && { warehouseId: values.warehouseId }),
    };
    // Completing the form turns its unsaved-changes guard off.
    return form.runSubmission(() => ({ fulfillmentParams }));
  }

  return { form, type, product, hasUnitCost, chooseOrder };
}
