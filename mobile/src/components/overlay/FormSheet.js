import { Button } from '../Button.js';
import { useDiscardConfirmation } from '../useDiscardConfirmation.js';
import { Sheet } from './Sheet.js';

/** A `Sheet` for a `useSchemaForm` form. It shows the submit error, and confirms before it discards typed input. */
export function FormSheet({ form, submitLabel, submitIcon, onSubmit, onClose, ...sheetProps }) {
  const handleClose = useDiscardConfirmation(form.formState.isDirty, onClose);
  return (
    <Sheet
      {...sheetProps}
      errorMessage={form.submitErrorMessage}
      footer={<Button icon={submitIcon} label={submitLabel} isLoading={form.isSubmitting} onPress={onSubmit} />}
      onClose={handleClose}
    />
  );
}
