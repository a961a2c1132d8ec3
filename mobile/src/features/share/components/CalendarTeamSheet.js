import { listCalendarMatches } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { Crest } from '../../../components/football/Crest.js';
import { ActionSheet } from '../../../components/overlay/ActionSheet.js';

/** Lists the user's own team first. A team without a kickoff says so, and cannot be chosen. */
export function CalendarTeamSheet({ matches, teamsById, myTeamId, onSelect, onClose }) {
  const { t } = useTranslation();
  const teams = [...teamsById.values()].sort(
    (first, second) => (second.id === myTeamId) - (first.id === myTeamId) || first.name.localeCompare(second.name),
  );
  const actions = teams.map((team) => {
    const matchCount = listCalendarMatches({ matches, teamId: team.id }).length;
    return {
      leading: <Crest team={team} size={32} />,
      title: team.name,
      caption: t('share.calendar.matchCount', { count: matchCount }),
      onPress: matchCount > 0 ? () => onSelect(team) : undefined,
    };
  });
  return <ActionSheet title={t('share.calendar.chooseTeam')} actions={actions} onClose={onClose} />;
}
