import { useTranslation } from 'react-i18next';
import { FieldNote } from '../fields/FieldNote.js';
import { NameField } from '../fields/NameField.js';
import { NamePreview } from './NamePreview.js';

export function NameStep({ control, onSubmit }) {
  const { t } = useTranslation();
  return (
    <>
      <NameField control={control} autoFocus returnKeyType="next" submitBehavior="submit" onSubmitEditing={onSubmit} />
      <FieldNote icon="earth" message={t('organizer.fields.nameNote')} />
      <NamePreview control={control} />
    </>
  );
}
