import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow.js';
import { useSession } from '../../../queries/session/SessionContext.js';
import { useRequireRegistration } from '../../../queries/session/useRequireRegistration.js';
import { SettingsGroup } from './SettingsGroup.js';

export function SafetyGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireRegistration = useRequireRegistration();
  const { isGuest } = useSession().user;
  return (
    <SettingsGroup title={t('moderation.settingsGroup')}>
      <ListRow
        icon="handshake-outline"
        title={t('moderation.rules.title')}
        onPress={() => navigation.navigate('CommunityRules')}
      />
      <ListRow
        icon={isGuest ? 'lock-outline' : 'account-cancel-outline'}
        title={t('moderation.blockedUsers.title')}
        caption={isGuest && t('moderation.registerToUse')}
        onPress={() => requireRegistration(() => navigation.navigate('BlockedUsers'))}
      />
      <ListRow
        icon="shield-lock-outline"
        title={t('moderation.privacy.title')}
        onPress={() => navigation.navigate('PrivacyNotice')}
      />
    </SettingsGroup>
  );
}
