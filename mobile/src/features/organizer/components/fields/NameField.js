import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../../components/FormTextField.js';

export function NameField({ control, ...props }) {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={control}
      name="name"
      icon="trophy-outline"
      label={t('organizer.fields.name')}
      placeholder={t('organizer.fields.namePlaceholder')}
      requiredMessage={t('organizer.fields.nameRequired')}
      autoCapitalize="words"
      {...props}
    />
  );
}
