import { useState } from 'react';
import { useAsyncAction } from './useAsyncAction';

/**
 * State of a small form that a zod object schema validates. `errorMessages` maps each field name
 * to the message shown while it is invalid. `onSubmit` receives the parsed values; if it rejects,
 * `submitError` holds the translated cause.
 */
export function useForm({ initialValues, schema, errorMessages, onSubmit }) {
  const [values, setValues] = useState(initialValues);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [submitError, setSubmitError] = useState(null);
  const result = schema.safeParse(values);

  const [submitForm, isSubmitting] = useAsyncAction(
    async () => {
      setHasSubmitted(true);
      setSubmitError(null);
      if (result.success) await onSubmit(result.data);
    },
    { onError: (message) => setSubmitError(message) },
  );

  function setValue(name, value) {
    setValues((current) => ({ ...current, [name]: value }));
  }

  function clearErrors() {
    setHasSubmitted(false);
    setSubmitError(null);
  }

  /** Returns the props that connect a `TextField` to the field `name`. */
  function getFieldProps(name) {
    const isInvalid = result.error?.issues.some((issue) => issue.path[0] === name);
    return {
      value: values[name],
      onChangeText: (text) => setValue(name, text),
      error: hasSubmitted && isInvalid ? errorMessages[name] : null,
    };
  }

  return { values, setValue, clearErrors, getFieldProps, submitForm, isSubmitting, submitError };
}
