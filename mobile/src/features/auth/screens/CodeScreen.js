import { createObjectSchema, signInCodeSchema } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { FormLayout } from '../../../components/FormLayout.js';
import { FormTextField } from '../../../components/FormTextField.js';
import { Header } from '../../../components/Header.js';
import { Screen } from '../../../components/Screen.js';
import { Text } from '../../../components/Text.js';
import { useSchemaForm } from '../../../components/useSchemaForm.js';
import { useVerifySignInCodeMutation } from '../../../queries/session/useAuthMutations.js';

const codeFormSchema = createObjectSchema({ code: signInCodeSchema });

export function CodeScreen({ route }) {
  const { t } = useTranslation();
  const { email, names } = route.params;
  const verifyCode = useVerifySignInCodeMutation();
  const { control, createSubmitHandler, isSubmitting, submitErrorMessage } = useSchemaForm(codeFormSchema, {
    code: '',
  });
  const handleSubmit = createSubmitHandler(({ code }) => verifyCode.mutateAsync({ email, code, names }));
  return (
    <Screen>
      <Header />
      <FormLayout
        errorMessage={submitErrorMessage}
        footer={<Button label={t('auth.verify')} isLoading={isSubmitting} onPress={handleSubmit} />}
      >
        <Text variant="title" role="heading">
          {t('auth.codeTitle')}
        </Text>
        <Text color="textSecondary">{t('auth.codeSent', { email })}</Text>
        <FormTextField
          control={control}
          name="code"
          label={t('auth.code')}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
      </FormLayout>
    </Screen>
  );
}
