import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { selectDiscountLimit } from '../../store/selectors/finance';
import {
  buildOrderFormValues,
  selectOrderFormSummary,
  selectStockShortages,
} from '../../store/selectors/orderForm';
import {
  buildOrderSchema,
  buildOrderWrite,
  getRefusedLineFieldName,
} from '../../utils/orderForm';
import { useFormat } from '../useFormat';
import { useWriteForm } from '../useWriteForm';

/**
 * The form of `source`: a draft, or the fields that a new order starts with. The intent of a
 * submission is 'draft', 'confirmed' or 'counterSale'.
 */
export function useOrderForm(source, onInvalid) {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigation();
  const format = useFormat();
  const [initialValues] = useState(() =>
    buildOrderFormValues(store.getState(), source),
  );
  const isEdit = Boolean(source.id);

  function buildSchema(values) {
    const state = store.getState();
    return buildOrderSchema(values, {
      summary: selectOrderFormSummary(state, values.lines),
      shortages: selectStockShortages(state, values.lines, values.warehouseId),
      discountLimit: selectDiscountLimit(state),
      format,
    });
  }

  function buildWrite(values, { intent, recordId }) {
    const summary = selectOrderFormSummary(store.getState(), values.lines);
    const write = buildOrderWrite(values, {
      id: source.id ?? recordId,
      kind: source.kind,
      status: intent,
      lines: summary.savedItems.map(item => item.payloadLine),
      isEdit,
    });
    return { ...write, successMessage: t(`orderForm.saved.${intent}`) };
  }

  return useWriteForm({
    initialValues,
    schema: buildSchema,
    buildWrite,
    getRefusedFieldName: getRefusedLineFieldName,
    onInvalid,
    onSaved: ({ payload }) =>
      isEdit
        ? navigation.goBack()
        : navigation.replace('OrderDetail', { orderId: payload.id }),
  });
}
