import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../../components/FormTextField.js';
import { PointField } from './PointField.js';

export function TownFields({ control }) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="town"
        icon="city-variant-outline"
        label={t('organizer.fields.town')}
        requiredMessage={t('organizer.fields.townRequired')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <PointField
        control={control}
        label={t('organizer.fields.townPoint')}
        note={{ icon: 'earth', message: t('organizer.fields.townPointNote') }}
        height={230}
      />
    </>
  );
}
