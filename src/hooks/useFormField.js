import { getIn } from 'formik';
import { createContext, useContext, useEffect, useRef } from 'react';

import { useStableCallback } from './useStableCallback';

export const FormContext = createContext(null);

function getVisibleError({ formik, isValidated, refusal }, name) {
  const { value, error, touched } = formik.getFieldMeta(name);
  if (typeof error === 'string' && (touched || isValidated)) {
    return error;
  }
  // The server's message applies until the refused value is edited.
  const isRefusedValue = refusal && getIn(refusal.values, name) === value;
  const serverError = isRefusedValue && getIn(refusal.errors, name);
  return typeof serverError === 'string' ? serverError : undefined;
}

/** Bind a field to the enclosing form. name is a Formik path, such as 'lines.0.qty'. */
export function useFormField(name, onValueChange) {
  const { form, defaultButton } = useContext(FormContext);
  const { formik, registry } = form;
  const containerRef = useRef(null);
  const inputRef = useRef(null);
  const value = getIn(formik.values, name);

  // registry is a new object on each render of the form and effects run in tree order, so the
  // registration order equals the screen order, also after a line is inserted.
  useEffect(
    () => registry.registerField(name, { containerRef, inputRef }),
    [registry, name],
  );

  // Every field renders on each keystroke; stable handlers let a memoized input skip that.
  const setValue = useStableCallback(nextValue => {
    if (!form.isSubmitting && !form.isLocked) {
      formik.setFieldValue(name, nextValue);
      onValueChange?.(nextValue);
    }
  });

  const handleBlur = useStableCallback(() => {
    // An empty field is reported on submit, not when the focus passes through it.
    if (value) {
      formik.setFieldTouched(name, true, false);
    }
  });

  const handleSubmitEditing = useStableCallback(() => {
    if (!registry.focusNextInput(name) && !defaultButton.disabled) {
      defaultButton.onPress();
    }
  });

  const error = getVisibleError(form, name);
  return {
    value,
    setValue,
    error,
    containerRef,
    inputProps: {
      ref: inputRef,
      value: value ?? '',
      isInvalid: Boolean(error),
      accessibilityHint: error,
      editable: !form.isLocked,
      returnKeyType: registry.lastInputName === name ? 'done' : 'next',
      submitBehavior: 'submit',
      onChangeText: setValue,
      onBlur: handleBlur,
      onSubmitEditing: handleSubmitEditing,
    },
  };
}
