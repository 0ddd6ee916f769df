import {useState} from 'react';
import {useSubmitLock} from './useSubmitLock';

/**
 * Holds the text of a form. `rules` maps each field name to a function that
 * returns an error message or null. `onSubmit(values)` resolves with whether it
 * succeeded; after a success the form is closing and ignores further submits.
 */
export function useForm({initialValues, rules, onSubmit}) {
  const [editedValues, setEditedValues] = useState({});
  const submitOnce = useSubmitLock();
  const values = {...initialValues, ...editedValues};
  const fieldNames = Object.keys(rules);

  // A field shows no error before its first edit or the first submit.
  function getVisibleError(fieldName) {
    return fieldName in editedValues
      ? rules[fieldName](values[fieldName])
      : null;
  }

  function getFieldProps(fieldName) {
    return {
      value: values[fieldName],
      error: getVisibleError(fieldName),
      onChangeText: text =>
        setEditedValues(current => ({...current, [fieldName]: text})),
    };
  }

  async function submitForm() {
    if (fieldNames.some(fieldName => rules[fieldName](values[fieldName]))) {
      setEditedValues(values);
    } else {
      await submitOnce(() => onSubmit(values));
    }
  }

  return {
    values,
    isDirty: fieldNames.some(name => values[name] !== initialValues[name]),
    hasVisibleError: fieldNames.some(getVisibleError),
    getFieldProps,
    submitForm,
  };
}
