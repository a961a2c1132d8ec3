import { getDisplayName } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar.js';
import { Card, RowGroup } from '../../../components/Card.js';
import { Header } from '../../../components/Header.js';
import { ListRow } from '../../../components/ListRow.js';
import { PageScroll } from '../../../components/PageScroll.js';
import { Screen } from '../../../components/Screen.js';
import { useDeviceSettings } from '../../../queries/DeviceSettings.js';
import { useSession } from '../../../queries/session/SessionContext.js';
import { AppearancePicker } from '../components/AppearancePicker.js';
import { LanguageRow } from '../components/LanguageRow.js';
import { SafetyGroup } from '../components/SafetyGroup.js';
import { SettingsGroup } from '../components/SettingsGroup.js';
import { SignOutRow } from '../components/SignOutRow.js';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { settings, updateSettings } = useDeviceSettings();
  const name = getDisplayName(user);
  return (
    <Screen>
      <Header title={t('settings.title')} />
      <PageScroll gap="xxl">
        <Card>
          <ListRow
            leading={<Avatar id={user.playerId} name={name} photoUrl={user.photoUrl} size={56} />}
            title={name}
            caption={user.email ?? t('settings.guestCaption')}
            captionProps={{ numberOfLines: 1, ellipsizeMode: 'middle' }}
            accessibilityHint={t('player.edit.title')}
            onPress={() => navigation.navigate('EditProfile')}
          />
        </Card>
        <RowGroup>
          <ListRow
            icon="bell-outline"
            title={t('notification.preferences.title')}
            caption={t('notification.preferences.caption')}
            onPress={() => navigation.navigate('NotificationPreferences')}
          />
          <LanguageRow value={settings.language} onChange={(language) => updateSettings({ language })} />
        </RowGroup>
        <SettingsGroup title={t('settings.appearance')}>
          <AppearancePicker value={settings.appearance} onChange={(appearance) => updateSettings({ appearance })} />
        </SettingsGroup>
        <SafetyGroup />
        <SettingsGroup title={t('settings.account')}>
          {user.isGuest && (
            <ListRow
              icon="account-plus-outline"
              title={t('settings.register')}
              caption={t('settings.registerCaption')}
              onPress={() => navigation.navigate('SignIn', { mode: 'register' })}
            />
          )}
          <SignOutRow />
          <ListRow
            icon="delete-outline"
            tone="error"
            title={t('settings.deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </SettingsGroup>
      </PageScroll>
    </Screen>
  );
}
