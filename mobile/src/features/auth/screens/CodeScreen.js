import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { RowGroup } from '../../../components/Card.js';
import { FormLayout } from '../../../components/FormLayout.js';
import { Header } from '../../../components/Header.js';
import { ListRow } from '../../../components/ListRow.js';
import { Logo } from '../../../components/Logo.js';
import { NameFields } from '../../../components/NameFields.js';
import { useToast } from '../../../components/overlay/Toast.js';
import { Screen } from '../../../components/Screen.js';
import { CodeField } from '../components/CodeField.js';
import { FormHeading } from '../components/FormHeading.js';
import { GuestMergeStep } from '../components/GuestMergeStep.js';
import { ResendRow } from '../components/ResendRow.js';
import { useCodeForm } from '../hooks/useCodeForm.js';

export function CodeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const { email, names, resendAt } = route.params;
  const form = useCodeForm({ email, names });
  const { control, step, resetField, submitForm, isSubmitting, submitErrorMessage } = form;

  function handleResent(nextResendAt) {
    resetField('code');
    navigation.setParams({ resendAt: nextResendAt });
  }

  if (step === 'merge') {
    return (
      <Screen>
        <Header actions={<Logo />} />
        <GuestMergeStep email={email} form={form} />
      </Screen>
    );
  }
  return (
    <Screen>
      <Header actions={<Logo />} />
      <FormLayout
        errorMessage={submitErrorMessage}
        footer={
          <Button
            label={t(submitErrorMessage ? 'auth.tryAgain' : `auth.submitLabels.${step}`)}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        }
      >
        {step === 'names' ? (
          <>
            <FormHeading title={t('auth.namesTitle')} message={t('auth.namesMessage', { email })} />
            <NameFields control={control} onSubmitEditing={submitForm} />
          </>
        ) : (
          <>
            <FormHeading title={t('auth.codeTitle')} message={t('auth.codeSent', { email })} />
            <CodeField control={control} onComplete={submitForm} />
            <RowGroup variant="inset">
              <ResendRow
                key={resendAt}
                email={email}
                resendAt={resendAt}
                onSent={handleResent}
                onError={showErrorToast}
              />
              <ListRow icon="email-edit-outline" title={t('auth.changeEmail')} onPress={() => navigation.goBack()} />
            </RowGroup>
          </>
        )}
      </FormLayout>
    </Screen>
  );
}
