import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { v4 as createUuid, v5 as deriveUuid } from 'uuid';

import { selectWriteByClientId } from '../store/queueSlice';
import { discardWrite, submitWrite } from '../store/queueThunks';
import { useForm } from './useForm';
import { showWriteToast } from './useWrite';

function isRefusal({ outcome, error }) {
  return outcome === 'rejected' && error.status >= 400 && error.status < 500;
}

/**
 * A useForm that saves through the offline queue.
 *
 * - initialClientId: the clientId of the stored draft that the form submits, if any.
 * - schema: as in useForm; a function also receives { recordId } as its second argument.
 * - buildWrite(convertedValues, { intent, changedValues, recordId, getRecordId }) returns
 *   { type, payload, successMessage? }, or null if there is nothing to save. changedValues is
 *   null if no field changed. recordId is the id of a new record, and getRecordId(name) that of
 *   any further one.
 * - onSaved({ outcome, record, payload, intent }) runs once the write is saved or left in the
 *   queue. The default goes back.
 * - getRefusedFieldName, onInvalid: as in useForm.
 * - isReopenable: whether the queue's Edit can open the current route to show this form again.
 *   Pass false for a FormSheet.
 * - restoreValues(storedValues) adapts the values of a failed write to the current records.
 */
export function useWriteForm({
  initialClientId,
  initialValues,
  schema,
  buildWrite,
  onSaved,
  getRefusedFieldName,
  onInvalid,
  isReopenable = true,
  restoreValues = storedValues => storedValues,
}) {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigation();
  const route = useRoute();
  const { failedClientId, resultKey, screenResult, ...params } =
    route.params ?? {};

  const [failedWrite] = useState(() => {
    const write = selectWriteByClientId(store.getState(), failedClientId);
    return isReopenable ? write : undefined;
  });
  // The cached record includes a failed edit, so its original values are stored with the write.
  const [originalValues, setOriginalValues] = useState(
    failedWrite?.form.originalValues ?? initialValues,
  );
  const [clientId, setClientId] = useState(
    () => failedWrite?.clientId ?? initialClientId ?? createUuid(),
  );
  const [unconfirmedWrite, setUnconfirmedWrite] = useState(null);

  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  // Ids derive from clientId, so an edited write keeps the ids that later writes refer to.
  const getRecordId = name => deriveUuid(name, clientId);
  const recordId = getRecordId('record');

  const form = useForm({
    initialValues: failedWrite
      ? restoreValues(failedWrite.form.values)
      : initialValues,
    schema: values =>
      typeof schema === 'function' ? schema(values, { recordId }) : schema,
    getRefusedFieldName,
    onInvalid,
    onSubmit: submitValues,
    onCompleted: onSaved ?? (() => navigation.goBack()),
  });

  async function submitValues(convertedValues, intent) {
    const changedEntries = Object.entries(convertedValues).filter(
      ([name]) => form.values[name] !== originalValues[name],
    );
    const changedValues =
      changedEntries.length > 0 ? Object.fromEntries(changedEntries) : null;
    const context = { intent, changedValues, recordId, getRecordId };
    const write = buildWrite(convertedValues, context);
    if (!write) {
      // Reverting every change of a failed edit leaves nothing to replace it with.
      await store.dispatch(discardWrite(clientId));
      return completeWrite({ intent }, { outcome: 'saved' });
    }
    return sendWrite({ ...write, intent });
  }

  async function sendWrite(write) {
    const { type, payload, successMessage } = write;
    const storedForm = isReopenable
      ? { routeName: route.name, params, values: form.values, originalValues }
      : undefined;
    const result = await store.dispatch(
      submitWrite({ type, payload, clientId, form: storedForm }),
    );
    setUnconfirmedWrite(result.outcome === 'unconfirmed' ? write : null);
    // The queued write can remove its record from a filtered list, which unmounts the detail pane
    // and this form. The refusal is then shown in a toast.
    if (isRefusal(result) && isMountedRef.current) {
      return { error: result.error };
    }
    // With a resultKey, a toast would cover the field that shows the new record.
    showWriteToast(result, resultKey ? null : successMessage, t);
    return ['saved', 'queued'].includes(result.outcome)
      ? completeWrite(write, result)
      : { isIncomplete: true };
  }

  function completeWrite({ payload, intent }, { outcome, record }) {
    setUnconfirmedWrite(null);
    setOriginalValues(form.values);
    setClientId(createUuid());
    return { outcome, record, payload, intent };
  }

  return {
    ...form,
    recordId,
    isReopened: clientId === failedClientId,
    isLocked: unconfirmedWrite !== null,
    retry: () => form.runSubmission(() => sendWrite(unconfirmedWrite)),
    leavePending: () =>
      form.runSubmission(() =>
        completeWrite(unconfirmedWrite, { outcome: 'queued' }),
      ),
  };
}
