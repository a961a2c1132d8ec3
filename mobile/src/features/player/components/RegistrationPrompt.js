import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { Column } from '../../../components/Stack.js';

export function RegistrationPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Column>
      <Button
        label={t('player.register')}
        icon="lock-open-variant-outline"
        onPress={() => navigation.navigate('SignIn', { mode: 'register' })}
      />
      <Button
        label={t('player.signIn')}
        variant="text"
        onPress={() => navigation.navigate('SignIn', { mode: 'signIn' })}
      />
    </Column>
  );
}
