import { useController } from 'react-hook-form';
import { getValidationMessage } from '../../../../i18n/errorMessages.js';

/** `{ value, onChange, errorMessage }` of one form field. `requiredMessage` words the error for an empty one. */
export function useField({ control, name, requiredMessage }) {
  const { field, fieldState } = useController({ control, name });
  const message = fieldState.error?.message;
  const isMissing = !field.value && requiredMessage;
  return {
    value: field.value,
    onChange: field.onChange,
    errorMessage: message && (isMissing ? requiredMessage : getValidationMessage(message)),
  };
}
