import { getCreditedTeamId, getPlayerTeamId, listTeamPlayers, minuteFormSchema } from '@cupside/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button.js';
import { Chip } from '../../../components/Chip.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { useSchemaForm } from '../../../components/useSchemaForm.js';
import { DeleteEventButton } from '../components/DeleteEventButton.js';
import { MinuteField } from '../components/MinuteField.js';
import { ShirtGrid } from '../components/ShirtGrid.js';
import { saveEvent } from '../eventActions.js';
import { getEventKind, getEventSubject, getEventSummary } from '../matchTexts.js';
import { EditorSheet } from './EditorSheet.js';

const FIELDS_BY_KIND = {
  goal: { type: 'goal', isOwnGoal: false },
  ownGoal: { type: 'goal', isOwnGoal: true },
  yellow: { type: 'yellow', isOwnGoal: false },
  red: { type: 'red', isOwnGoal: false },
};

/** Changes or deletes a goal or card. The team tabs choose the player's side, so an own goal counts for the other one. */
export function CorrectionSheet({ matchData, editor, previousEvent }) {
  const { t } = useTranslation();
  const { match, homeTeam, awayTeam, rosterById } = matchData;
  const previousTeamId = getPlayerTeamId(match, previousEvent);
  const [kind, setKind] = useState(getEventKind(previousEvent));
  const [{ playerTeamId, playerId }, setPlayer] = useState({
    playerTeamId: previousTeamId,
    playerId: previousEvent.playerId,
  });
  const form = useSchemaForm(minuteFormSchema, { minute: previousEvent.minute });
  const recordedPlayerIds = playerTeamId === previousTeamId ? [previousEvent.playerId] : [];

  const handleSubmit = form.handleSubmit(({ minute }) => {
    const teamId = getCreditedTeamId(match, { playerTeamId, isOwnGoal: kind === 'ownGoal' });
    const event = { ...previousEvent, ...FIELDS_BY_KIND[kind], teamId, playerId, minute };
    return saveEvent({ editor, matchData, event, previousEvent });
  });

  return (
    <EditorSheet
      editor={editor}
      title={t('match.correction.title')}
      subtitle={getEventSummary(previousEvent, getEventSubject(previousEvent, matchData))}
      footer={
        <Row gap="sm">
          <DeleteEventButton matchData={matchData} editor={editor} event={previousEvent} />
          <Button label={t('match.save')} onPress={handleSubmit} style={styles.saveButton} />
        </Row>
      }
    >
      <Row role="radiogroup" isWrapped>
        {Object.keys(FIELDS_BY_KIND).map((name) => (
          <Chip
            key={name}
            isFlexible
            label={t(`match.correction.kinds.${name}`)}
            isSelected={name === kind}
            onPress={() => setKind(name)}
          />
        ))}
      </Row>
      <MinuteField control={form.control} />
      <SegmentedControl
        options={[homeTeam, awayTeam].filter(Boolean).map((team) => ({ value: team.id, label: team.name }))}
        value={playerTeamId}
        onChange={(teamId) => setPlayer({ playerTeamId: teamId, playerId: teamId === playerTeamId ? playerId : null })}
      />
      <ShirtGrid
        role="radio"
        matchData={matchData}
        teamId={playerTeamId}
        players={listTeamPlayers([...rosterById.values()], playerTeamId, recordedPlayerIds)}
        selectedIds={[playerId]}
        onPress={(pressedId) => setPlayer({ playerTeamId, playerId: pressedId === playerId ? null : pressedId })}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {t('match.correction.hint')}
      </Text>
    </EditorSheet>
  );
}

const styles = StyleSheet.create({ saveButton: { flex: 1 } });
