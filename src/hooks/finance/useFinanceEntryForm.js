import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import { selectToday } from '../../store/selectors/company';
import {
  selectContactAccount,
  selectDefaultPaymentMethod,
  selectDiscountLimit,
} from '../../store/selectors/finance';
import { selectOrderById } from '../../store/selectors/orders';
import { getEntryKind } from '../../utils/financeEntries';
import {
  buildEntryPayload,
  buildEntryValues,
  isDebtFree,
  NO_ROUND_OFF,
  prefillAmount,
  previewSettlement,
} from '../../utils/financeEntryForm';
import { buildEntrySchema } from '../../utils/financeEntrySchema';
import { useFormat } from '../useFormat';
import { useValueBeforeWrite } from '../useValueBeforeWrite';
import { useWriteForm } from '../useWriteForm';

function buildInitialValues(state, params) {
  const contactId =
    params.contactId ?? selectOrderById(state, params.orderId)?.contactId;
  return buildEntryValues(
    {
      ...params,
      method: selectDefaultPaymentMethod(state),
      date: selectToday(state),
    },
    selectContactAccount(state, contactId),
  );
}

/** `params` is {type, contactId?, orderId?, isPrepayment?, amount?}. */
export function useFinanceEntryForm(params) {
  const { t } = useTranslation();
  const store = useStore();
  const { formatMoney } = useFormat();
  const discountLimit = useSelector(selectDiscountLimit);
  const [initialValues] = useState(() =>
    buildInitialValues(store.getState(), params),
  );

  const form = useWriteForm({ initialValues, schema: buildSchema, buildWrite });
  const currentAccount = useSelector(state =>
    selectContactAccount(state, form.values.contactId),
  );
  const account = useValueBeforeWrite(form, currentAccount);
  const preview = previewSettlement(form.values, account);

  function buildSchema(values) {
    return buildEntrySchema(values, { account, discountLimit, formatMoney });
  }

  function buildWrite(values, { recordId }) {
    const payload = { id: recordId, ...buildEntryPayload(values, preview) };
    const kind = payload.settlesDebts ? payload.type : getEntryKind(payload);
    return {
      type: 'createFinanceEntry',
      payload,
      successMessage: t('financeEntryForm.recorded', {
        kind: t(`finance.kinds.${kind}`),
      }),
    };
  }

  function changeValues(changes, nextAccount = account) {
    form.formik.setValues(
      prefillAmount({ ...form.values, ...changes }, nextAccount),
    );
  }

  function changeContact(contactId) {
    const nextAccount = selectContactAccount(store.getState(), contactId);
    const isPrepayment =
      Boolean(params.isPrepayment) || isDebtFree(nextAccount);
    changeValues(
      { contactId, isPrepayment, orderIds: [], ...NO_ROUND_OFF },
      nextAccount,
    );
  }

  return { form, account, preview, discountLimit, changeValues, changeContact };
}
