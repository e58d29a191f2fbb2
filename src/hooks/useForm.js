import { useNavigation } from '@react-navigation/native';
import { setIn, useFormik } from 'formik';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, serializeError } from '../api/apiError';
import { getErrorMessage } from '../api/errorMessage';
import { validateValues } from '../utils/validation';
import { useFieldRegistry } from './useFieldRegistry';

/** Convert the API's { 'lines.0.qty': [message] } to Formik's nested errors. */
function nestFieldErrors(fieldErrors) {
  return Object.entries(fieldErrors ?? {}).reduce(
    (errors, [path, messages]) => setIn(errors, path, messages[0]),
    {},
  );
}

function findFirstMessage(errors) {
  return typeof errors === 'string'
    ? errors
    : Object.values(errors).filter(Boolean).map(findFirstMessage)[0];
}

/** Returns a function that cancels a deferred call of `callback`. */
function runWhenFocused(navigation, callback) {
  if (navigation.isFocused()) {
    callback();
    return undefined;
  }
  const removeListener = navigation.addListener('focus', () => {
    removeListener();
    callback();
  });
  return removeListener;
}

/**
 * State, validation and submission of a form. Queued writes use useWriteForm, which wraps this.
 *
 * - schema: { fieldName: rule }, or a function of the current values that returns one.
 * - onSubmit(convertedValues, intent) resolves to a result. A thrown ApiError or result.error
 *   (as RTK Query returns it) is shown on the form; result.isIncomplete only keeps it open.
 * - onCompleted(result) runs after any other result, once the unsaved-changes guard is off and the
 *   screen has the focus. Going back from below the queue screen would leave the saved form open.
 * - getRefusedFieldName(error, values) names the field that shows the message of an error without
 *   fieldErrors, such as the line of a 409 insufficient_stock.
 * - onInvalid(errors) lets a virtualized form scroll to a field that may not be mounted.
 */
export function useForm({
  initialValues,
  schema,
  onSubmit,
  onCompleted,
  getRefusedFieldName,
  onInvalid,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSubmittingRef = useRef(false);
  const [submission, setSubmission] = useState(null);
  const [isValidated, setIsValidated] = useState(false);
  const [refusal, setRefusal] = useState(null);
  const [formError, setFormError] = useState(null);
  const [completion, setCompletion] = useState(null);

  function runSchema(values) {
    const rules = typeof schema === 'function' ? schema(values) : schema;
    return validateValues(rules, values);
  }

  // Formik deep-clones initialValues on every render, but uses only those of the first.
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
  }, []);

  const formik = useFormik({
    initialValues: isMountedRef.current ? {} : initialValues,
    validateOnChange: false,
  });
  const registry = useFieldRegistry(formik.values);

  // Formik's own validation renders the form again for isValidating, and on a change it sees only
  // the last of several fields that one event sets.
  const updateErrors = useEffectEvent(values =>
    formik.setErrors(runSchema(values).errors),
  );
  useEffect(() => updateErrors(formik.values), [formik.values]);

  const notifyCompleted = useEffectEvent(result => onCompleted?.(result));
  useEffect(() => {
    if (completion) {
      return runWhenFocused(navigation, () =>
        notifyCompleted(completion.result),
      );
    }
  }, [completion, navigation]);

  function reset(values = initialValues) {
    formik.resetForm({ values });
    setIsValidated(false);
    setRefusal(null);
    setFormError(null);
  }

  function showErrors(errors, message) {
    setFormError(registry.focusFirstInvalidField(errors) ? null : message);
    if (message) {
      onInvalid?.(errors);
    }
  }

  /** Returns the converted values, or shows the errors and returns null. */
  function validate() {
    const { convertedValues, errors } = runSchema(formik.values);
    const message = findFirstMessage(errors);
    formik.setErrors(errors);
    setIsValidated(true);
    showErrors(errors, message);
    return message ? null : convertedValues;
  }

  function showRefusal(error) {
    const fieldName = getRefusedFieldName?.(error, formik.values);
    const errors = nestFieldErrors(
      fieldName ? { [fieldName]: [error.message] } : error.fieldErrors,
    );
    const message = findFirstMessage(errors) ?? getErrorMessage(error, t);
    setRefusal({ ...error, errors, values: formik.values });
    showErrors(errors, message);
  }

  /** Run send() as the form's one submission in flight, and handle its result. */
  async function runSubmission(send, intent) {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    setSubmission({ intent });
    setRefusal(null);
    try {
      const result = await send();
      if (result?.error) {
        showRefusal(result.error);
      } else if (!result?.isIncomplete) {
        reset(formik.values);
        setCompletion({ result });
      }
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      showRefusal(serializeError(error));
    } finally {
      isSubmittingRef.current = false;
      setSubmission(null);
    }
  }

  /** intent tells onSubmit which of several buttons was pressed. */
  async function submit(intent) {
    const convertedValues = !isSubmittingRef.current && validate();
    if (convertedValues) {
      await runSubmission(() => onSubmit(convertedValues, intent), intent);
    }
  }

  return {
    formik,
    registry,
    values: formik.values,
    setFieldValue: formik.setFieldValue,
    isDirty: formik.dirty,
    isValidated,
    isSubmitting: submission !== null,
    hasCompleted: completion !== null,
    activeIntent: submission?.intent,
    refusal,
    clearRefusal: () => setRefusal(null),
    formError,
    reset,
    validate,
    submit,
    runSubmission,
  };
}
