import { createObjectSchema, emailSchema, personNameSchema } from '@cupside/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Button } from '../../../components/Button.js';
import { FormLayout } from '../../../components/FormLayout.js';
import { FormTextField } from '../../../components/FormTextField.js';
import { Header } from '../../../components/Header.js';
import { Logo } from '../../../components/Logo.js';
import { Screen } from '../../../components/Screen.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { Column } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { useSchemaForm } from '../../../components/useSchemaForm.js';
import { useSendSignInCodeMutation } from '../../../queries/session/useAuthMutations.js';

const SCHEMAS = {
  signIn: object({ email: emailSchema }),
  register: createObjectSchema({ firstName: personNameSchema, lastName: personNameSchema, email: emailSchema }),
};

export function SignInScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [mode, setMode] = useState(route.params?.mode ?? 'register');
  const sendCode = useSendSignInCodeMutation();
  const { control, createSubmitHandler, isSubmitting, submitErrorMessage } = useSchemaForm(SCHEMAS[mode], {
    firstName: '',
    lastName: '',
    email: '',
  });

  const handleSubmit = createSubmitHandler(async ({ email, ...names }) => {
    await sendCode.mutateAsync({ email });
    navigation.navigate('Code', { email, names: mode === 'register' ? names : null });
  });

  return (
    <Screen>
      <Header actions={<Logo />} />
      <FormLayout
        errorMessage={submitErrorMessage}
        footer={<Button label={t('auth.sendCode')} isLoading={isSubmitting} onPress={handleSubmit} />}
      >
        <Column gap="xs">
          <Text variant="title" role="heading">
            {t(`auth.${mode}Title`)}
          </Text>
          <Text color="textSecondary">{t('auth.noPassword')}</Text>
        </Column>
        <SegmentedControl
          options={Object.keys(SCHEMAS).map((value) => ({ value, label: t(`auth.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
        {mode === 'register' && (
          <>
            <FormTextField
              control={control}
              name="firstName"
              label={t('auth.firstName')}
              requiredMessage={t('auth.firstNameRequired')}
              icon="account-outline"
              autoComplete="given-name"
              autoCapitalize="words"
            />
            <FormTextField
              control={control}
              name="lastName"
              label={t('auth.lastName')}
              requiredMessage={t('auth.lastNameRequired')}
              icon="account-outline"
              autoComplete="family-name"
              autoCapitalize="words"
            />
          </>
        )}
        <FormTextField
          control={control}
          name="email"
          label={t('auth.email')}
          requiredMessage={t('auth.emailRequired')}
          icon="email-outline"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={handleSubmit}
        />
      </FormLayout>
    </Screen>
  );
}
