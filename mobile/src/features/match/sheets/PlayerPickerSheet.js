import { getPlayerTeamId, getScoreAfterGoal, listTeamPlayers, minuteFormSchema } from '@cupside/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Crest } from '../../../components/football/Crest.js';
import { useSchemaForm } from '../../../components/useSchemaForm.js';
import { ButtonRow } from '../components/ButtonRow.js';
import { MinuteField } from '../components/MinuteField.js';
import { ShirtGrid } from '../components/ShirtGrid.js';
import { saveEvent } from '../eventActions.js';
import { getEventKind } from '../matchTexts.js';
import { EditorSheet } from './EditorSheet.js';

/** One tap on a shirt saves the goal or card. With `previousEvent`, it adds the scorer to that goal. */
export function PlayerPickerSheet({ matchData, editor, event: initialEvent, previousEvent }) {
  const { t } = useTranslation();
  const { match, teamsById, rosterById } = matchData;
  const [event, setEvent] = useState(initialEvent);
  const form = useSchemaForm(minuteFormSchema, { minute: event.minute });
  const isGoal = event.type === 'goal';
  const playerTeamId = getPlayerTeamId(match, event);
  const teamName = teamsById.get(event.teamId).name;

  const savePlayer = (playerId) =>
    form.handleSubmit(({ minute }) =>
      saveEvent({ editor, matchData, event: { ...event, playerId, minute }, previousEvent }),
    )();
  const openPlayerForm = form.handleSubmit(({ minute }) =>
    editor.openSheet('newPlayer', { event: { ...event, minute }, previousEvent }),
  );

  return (
    <EditorSheet
      editor={editor}
      leading={<Crest team={teamsById.get(playerTeamId)} size={40} />}
      title={t(`match.picker.titles.${getEventKind(event)}`)}
      subtitle={
        isGoal && !previousEvent
          ? t('match.picker.goalSubtitle', { teamName, ...getScoreAfterGoal(match, event.teamId) })
          : t(`match.keys.${event.type}For`, { teamName })
      }
      footer={
        <ButtonRow
          buttons={[
            { icon: 'help-circle-outline', label: t('match.picker.unknown'), onPress: () => savePlayer(null) },
            isGoal && {
              icon: 'swap-horizontal',
              label: t(event.isOwnGoal ? 'match.picker.notOwnGoal' : 'football.event.ownGoal'),
              onPress: () => setEvent({ ...event, isOwnGoal: !event.isOwnGoal }),
            },
            { icon: 'account-plus-outline', label: t('match.picker.addPlayer'), onPress: openPlayerForm },
          ]}
        />
      }
    >
      <MinuteField control={form.control} />
      <ShirtGrid
        matchData={matchData}
        teamId={playerTeamId}
        players={listTeamPlayers([...rosterById.values()], playerTeamId)}
        onPress={savePlayer}
      />
    </EditorSheet>
  );
}
