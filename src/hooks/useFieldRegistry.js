import { getIn } from 'formik';
import { useEffect, useRef, useState } from 'react';

import { spacing } from '../theme';

function listInputNames(fields) {
  return [...fields.keys()].filter(name => fields.get(name).inputRef.current);
}

/** Tracks a form's mounted fields in screen order, to move the focus between them. */
export function useFieldRegistry(values) {
  const [fields] = useState(() => new Map());
  const [lastInputName, setLastInputName] = useState();
  const scrollRef = useRef(null);
  const contentRef = useRef(null);

  // A change of values can add or remove fields; their effects have run by now.
  useEffect(
    () => setLastInputName(listInputNames(fields).pop()),
    [fields, values],
  );

  function registerField(name, refs) {
    fields.set(name, refs);
    return () => {
      fields.delete(name);
    };
  }

  function focusInput(name) {
    fields.get(name)?.inputRef.current.focus();
  }

  /** Returns false if no input follows the field. */
  function focusNextInput(name) {
    const inputNames = listInputNames(fields);
    const nextField = fields.get(inputNames[inputNames.indexOf(name) + 1]);
    nextField?.inputRef.current.focus();
    return Boolean(nextField);
  }

  /** Returns false if no mounted field has a message in errors. */
  function focusFirstInvalidField(errors) {
    const name = [...fields.keys()].find(
      fieldName => typeof getIn(errors, fieldName) === 'string',
    );
    if (!name) {
      return false;
    }
    const { containerRef, inputRef } = fields.get(name);
    inputRef.current?.focus();
    containerRef.current?.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, y - 3 * spacing.xl) }),
    );
    return true;
  }

  return {
    scrollRef,
    contentRef,
    lastInputName,
    registerField,
    focusInput,
    focusNextInput,
    focusFirstInvalidField,
  };
}
