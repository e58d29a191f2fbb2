import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';

import { selectToday } from '../../store/selectors/company';
import { selectOnHandQty } from '../../store/selectors/stock';
import {
  selectDefaultWarehouseId,
  selectWarehouseById,
} from '../../store/selectors/warehouses';
import {
  buildPortionSchema,
  buildRequestLines,
  findRefusedFieldName,
  previewRows,
  restoreRows,
} from '../../utils/portionForm';
import { useFormat } from '../useFormat';
import { useValueBeforeWrite } from '../useValueBeforeWrite';
import { useWriteForm } from '../useWriteForm';

const WRITE_TYPES_BY_STAGE = {
  fulfilled: 'fulfillOrder',
  returned: 'returnOrder',
};

function selectInitialWarehouseId(state, { warehouseId }) {
  return selectWarehouseById(state, warehouseId)?.archived
    ? selectDefaultWarehouseId(state)
    : warehouseId;
}

function selectStockByProductId(state, products, warehouseId) {
  return Object.fromEntries(
    Object.keys(products).map(id => [
      id,
      selectOnHandQty(state, id, warehouseId),
    ]),
  );
}

/** The form of a fulfillment or a return. See utils/portionForm.js for `context` and `rows`. */
export function usePortionForm({ context, rows, warehouseId, onSaved }) {
  const { order, products, stage } = context;
  const { t } = useTranslation();
  const format = useFormat();
  const today = useSelector(selectToday);
  const orderWarehouseId = useSelector(state =>
    selectInitialWarehouseId(state, order),
  );
  const schema = useMemo(
    () => buildPortionSchema(context, t, format),
    [context, t, format],
  );

  const form = useWriteForm({
    initialValues: {
      warehouseId: warehouseId ?? orderWarehouseId,
      date: today,
      note: '',
      rows,
    },
    restoreValues: values => ({
      ...values,
      rows: restoreRows(values.rows, rows),
    }),
    schema,
    buildWrite: ({ rows: validatedRows, ...fields }, { recordId }) => ({
      type: WRITE_TYPES_BY_STAGE[stage],
      payload: {
        ...fields,
        id: recordId,
        orderId: order.id,
        lines: buildRequestLines(context, validatedRows),
      },
      successMessage: t(`fulfillment.${stage}.saved`, { context: order.kind }),
    }),
    getRefusedFieldName: (error, values) =>
      findRefusedFieldName(context, error, values.rows),
    onSaved,
  });

  const currentStock = useSelector(
    state => selectStockByProductId(state, products, form.values.warehouseId),
    shallowEqual,
  );
  const stockByProductId = useValueBeforeWrite(form, currentStock);
  const items = previewRows(context, form.values.rows, stockByProductId);

  // An excess removes the stock preview at once, so its message must not wait for the blur.
  const exceededIndex = items.findIndex(item => !item.portion);
  const { setFieldTouched } = form.formik;
  useEffect(() => {
    if (exceededIndex >= 0) {
      setFieldTouched(`rows.${exceededIndex}.qty`, true, false);
    }
  }, [exceededIndex, setFieldTouched]);

  return { form, items };
}
