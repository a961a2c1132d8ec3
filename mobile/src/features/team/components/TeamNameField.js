import { createObjectSchema, teamFields } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/FormTextField.js';

export const teamSchema = createObjectSchema(teamFields);

/** The `name` field of a form validated by `teamSchema`. Submitting keeps the keyboard open. */
export function TeamNameField(props) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="name"
      label={t('team.form.name')}
      requiredMessage={t('team.form.nameRequired')}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      submitBehavior="submit"
      {...props}
    />
  );
}
