import { createObjectSchema, emailSchema, personNameFields } from '@cupside/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Button } from '../../../components/Button.js';
import { FormLayout } from '../../../components/FormLayout.js';
import { FormTextField } from '../../../components/FormTextField.js';
import { GuestStatsNote } from '../../../components/GuestStatsNote.js';
import { Header } from '../../../components/Header.js';
import { Logo } from '../../../components/Logo.js';
import { NameFields } from '../../../components/NameFields.js';
import { Screen } from '../../../components/Screen.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { useSchemaForm } from '../../../components/useSchemaForm.js';
import { useOwnPlayerCardQuery } from '../../../queries/player/playerQueries.js';
import { useSession } from '../../../queries/session/SessionContext.js';
import { useSendSignInCodeMutation } from '../../../queries/session/useAuthMutations.js';
import { FormHeading } from '../components/FormHeading.js';
import { PolicyLinks } from '../components/PolicyLinks.js';

const SCHEMAS_BY_MODE = {
  signIn: object({ email: emailSchema }),
  register: createObjectSchema({ ...personNameFields, email: emailSchema }),
};

function OwnGuestStats() {
  return <GuestStatsNote totals={useOwnPlayerCardQuery().data?.totals} />;
}

export function SignInScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const [mode, setMode] = useState(route.params?.mode ?? 'register');
  const isRegistering = mode === 'register';
  const sendCode = useSendSignInCodeMutation();
  const { control, clearErrors, setFocus, createSubmitHandler, isSubmitting, submitErrorMessage } = useSchemaForm(
    SCHEMAS_BY_MODE[mode],
    { firstName: user?.firstName ?? '', lastName: user?.lastName ?? '', email: '' },
  );

  const handleSubmit = createSubmitHandler(async ({ email, ...names }) => {
    const { resendAt } = await sendCode.mutateAsync(email);
    navigation.navigate('Code', { email, names: isRegistering ? names : null, resendAt });
  });

  function handleModeChange(nextMode) {
    clearErrors();
    setMode(nextMode);
  }

  return (
    <Screen>
      <Header actions={<Logo />} />
      <FormLayout
        errorMessage={submitErrorMessage}
        footer={
          <Button
            label={t(submitErrorMessage ? 'auth.tryAgain' : 'auth.sendCode')}
            isLoading={isSubmitting}
            onPress={handleSubmit}
          />
        }
      >
        <FormHeading
          title={t(isRegistering && route.params?.isRequired ? 'auth.requiredTitle' : `auth.${mode}Title`)}
          message={t('auth.noPassword')}
        />
        <SegmentedControl
          options={Object.keys(SCHEMAS_BY_MODE).map((value) => ({ value, label: t(`auth.${value}`) }))}
          value={mode}
          onChange={handleModeChange}
        />
        {isRegistering && <NameFields control={control} hasTicks onSubmitEditing={() => setFocus('email')} />}
        <FormTextField
          control={control}
          name="email"
          tickSchema={emailSchema}
          label={t('auth.email')}
          requiredMessage={t('auth.emailRequired')}
          icon="email-outline"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={handleSubmit}
        />
        {isRegistering && user?.isGuest && <OwnGuestStats />}
        {isRegistering && <PolicyLinks />}
      </FormLayout>
    </Screen>
  );
}
