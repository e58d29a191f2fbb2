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
 * submission is 'draft', 'confirmed', 'counterSale', or 'draftCopy' for a new draft in place of `source`.
 */
export function useOrderForm(source, onInvalid) {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigation();
  const format = useFormat();
  const [initialValues] = useState(() =>
    buildOrderFormValues(store.getState(), source),
  );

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
    const lines = summary.savedItems.map(item => item.payloadLine);
    const isEdit = Boolean(source.id) && intent !== 'draftCopy';
    const write = buildOrderWrite(values, {
      id: isEdit ? source.id : recordId,
      kind: source.kind,
      status: intent === 'confirmed' ? 'confirmed' : 'draft',
      isCounterSale: intent === 'counterSale',
      lines:
        intent === 'draftCopy' ? lines.map(({ id, ...line }) => line) : lines,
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
      payload.id === source.id
        ? navigation.goBack()
        : navigation.replace('OrderDetail', { orderId: payload.id }),
  });
}
