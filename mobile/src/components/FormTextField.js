import { useController } from 'react-hook-form';
import { getValidationMessage } from '../i18n/errorMessages.js';
import { TextField } from './TextField.js';

/**
 * A `TextField` bound to a form. `requiredMessage` words the error for an empty field.
 * A value that satisfies `tickSchema` gets a tick.
 */
export function FormTextField({ control, name, requiredMessage, tickSchema, ...props }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const message = fieldState.error?.message;
  const isMissing = message?.code === 'required' && requiredMessage;
  return (
    <TextField
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={message && (isMissing ? requiredMessage : getValidationMessage(message))}
      isValid={Boolean(value) && tickSchema?.isValidSync(value)}
      {...props}
    />
  );
}
