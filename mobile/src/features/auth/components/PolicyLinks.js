import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { Row } from '../../../components/Stack.js';

export function PolicyLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row justify="center" isWrapped>
      <Button
        variant="link"
        label={t('moderation.rules.title')}
        onPress={() => navigation.navigate('CommunityRules')}
      />
      <Button
        variant="link"
        label={t('moderation.privacy.title')}
        onPress={() => navigation.navigate('PrivacyNotice')}
      />
    </Row>
  );
}
