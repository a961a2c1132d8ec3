import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from './Button.js';

export function PasteLinkButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="text"
      icon="link-variant"
      label={t('link.paste.open')}
      onPress={() => navigation.navigate('PasteLink')}
    />
  );
}
