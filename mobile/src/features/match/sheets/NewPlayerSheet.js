import { getPlayerTeamId } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { PlayerFormSheet } from '../../../components/football/PlayerFormSheet.js';
import { useRosterEdits } from '../../../queries/team/useRosterEdits.js';
import { saveEvent } from '../eventActions.js';

/** Adds a name-only player, and records `event` for them. */
export function NewPlayerSheet({ matchData, editor, event, previousEvent }) {
  const { t } = useTranslation();
  const { addPlayer } = useRosterEdits(matchData.tournament.id);
  const team = matchData.teamsById.get(getPlayerTeamId(matchData.match, event));

  async function handleSubmit(player) {
    const playerId = await addPlayer({ teamId: team.id, ...player });
    editor.closeSheet();
    await saveEvent({ editor, matchData, event: { ...event, playerId }, previousEvent, subject: player.name });
  }

  return (
    <PlayerFormSheet
      team={team}
      submitLabel={t(event.type === 'goal' ? 'match.picker.addWithGoal' : 'match.picker.addWithCard')}
      onSubmit={handleSubmit}
      onClose={() => editor.openSheet('playerPicker', { event, previousEvent })}
    />
  );
}
