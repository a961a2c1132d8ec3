import { personNameFields } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { FormTextField } from './FormTextField.js';

/** A form's `firstName` and `lastName`. `onSubmitEditing` handles the return key of the last name. */
export function NameFields({ control, isLastNameOptional, hasTicks, onSubmitEditing }) {
  const { t } = useTranslation();
  const sharedProps = { control, icon: 'account-outline', autoCapitalize: 'words', autoCorrect: false };
  return (
    <>
      <FormTextField
        {...sharedProps}
        name="firstName"
        tickSchema={hasTicks ? personNameFields.firstName : undefined}
        label={t('auth.firstName')}
        requiredMessage={t('auth.firstNameRequired')}
        autoComplete="given-name"
      />
      <FormTextField
        {...sharedProps}
        name="lastName"
        tickSchema={hasTicks ? personNameFields.lastName : undefined}
        label={t(isLastNameOptional ? 'auth.lastNameOptional' : 'auth.lastName')}
        requiredMessage={t('auth.lastNameRequired')}
        autoComplete="family-name"
        onSubmitEditing={onSubmitEditing}
      />
    </>
  );
}
