import { NOTIFICATION_CATEGORIES } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card.js';
import { ListRow } from '../../../components/ListRow.js';
import { useToast } from '../../../components/overlay/Toast.js';
import { Section } from '../../../components/Section.js';
import { Switch } from '../../../components/Switch.js';
import { useNotificationPermission } from '../../../queries/notification/useNotificationPermission.js';
import { usePreferences } from '../../../queries/notification/usePreferences.js';
import { useMyTeamId } from '../../../queries/tournament/tournamentQueries.js';

const ICONS = { reminders: 'alarm', goals: 'soccer', results: 'whistle-outline', onlyMyTeam: 'shield-star-outline' };

export function TournamentPreferences({ tournament }) {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const { preferences, isLoaded, isAnyOn, savePreferences } = usePreferences(tournament.id);
  const { requestPermission } = useNotificationPermission();
  const hasTeam = Boolean(useMyTeamId(tournament.id));
  const fieldNames = hasTeam ? [...NOTIFICATION_CATEGORIES, 'onlyMyTeam'] : NOTIFICATION_CATEGORIES;

  async function changePreference(fieldName, isOn) {
    await savePreferences({ [fieldName]: isOn });
    if (isOn && !isAnyOn) await requestPermission();
  }

  return (
    <Section title={tournament.name}>
      <RowGroup>
        {fieldNames.map((fieldName) => {
          const title = t(`notification.categories.${fieldName}.title`);
          return (
            <ListRow
              key={fieldName}
              icon={ICONS[fieldName]}
              title={title}
              caption={t(`notification.categories.${fieldName}.caption`)}
              trailing={
                <Switch
                  label={t('notification.preferences.switchLabel', { title, tournamentName: tournament.name })}
                  value={preferences[fieldName]}
                  disabled={!isLoaded}
                  onChange={(isOn) => changePreference(fieldName, isOn).catch(showErrorToast)}
                />
              }
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
