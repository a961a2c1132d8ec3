import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card.js';
import { ListRow } from '../../../components/ListRow.js';
import { useToast } from '../../../components/overlay/Toast.js';
import { Switch } from '../../../components/Switch.js';
import { usePreferences } from '../../../queries/notification/usePreferences.js';

/** What a member without a team can do about `team`: follow it, or join it by its link. */
export function FollowerOptions({ team }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showErrorToast } = useToast();
  const { preferences, isLoaded, setFollowedTeam } = usePreferences(team.tournamentId);

  return (
    <RowGroup>
      <ListRow
        icon="star-outline"
        title={t('link.follow.title')}
        caption={t('link.follow.caption')}
        trailing={
          <Switch
            label={t('link.follow.title')}
            value={preferences.followedTeamId === team.id}
            disabled={!isLoaded}
            onChange={(isOn) => setFollowedTeam(isOn ? team.id : null).catch(showErrorToast)}
          />
        }
      />
      <ListRow
        icon="tshirt-crew-outline"
        title={t('link.follow.playTitle')}
        caption={t('link.follow.playCaption')}
        onPress={() => navigation.navigate('PasteLink')}
      />
    </RowGroup>
  );
}
