import {
  listBannedPlayerIds,
  listImpliedAppearanceIds,
  listRecordedAppearanceIds,
  listTeamPlayers,
} from '@cupside/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { formatPlayerName } from '../../../i18n/matchNames.js';
import { useBans } from '../../../queries/competition/disciplineQueries.js';
import { spacing } from '../../../theme/tokens.js';
import { ShirtGrid } from '../components/ShirtGrid.js';
import { EditorSheet } from './EditorSheet.js';

export function AppearancesSheet({ matchData, editor }) {
  const { t } = useTranslation();
  const { tournament, match, events, homeTeam, awayTeam, rosterById } = matchData;
  const [teamId, setTeamId] = useState(homeTeam.id);
  const [changedIdsByTeamId, setChangedIdsByTeamId] = useState({});
  const savedIds = listRecordedAppearanceIds(events, teamId);
  const impliedIds = listImpliedAppearanceIds(matchData, teamId);
  const checkedIds = changedIdsByTeamId[teamId] ?? savedIds;
  const players = listTeamPlayers([...rosterById.values()], teamId, [...savedIds, ...impliedIds]);
  const selectedIds = [...new Set([...checkedIds, ...impliedIds])];
  const bannedIds = listBannedPlayerIds(useBans(tournament), match.id);
  const bannedPlayers = players.filter(({ playerId }) => bannedIds.includes(playerId));
  const eligiblePlayers = players.filter(({ playerId }) => !bannedIds.includes(playerId));
  const isEveryoneSelected = eligiblePlayers.every(({ playerId }) => selectedIds.includes(playerId));

  const setCheckedIds = (playerIds) => setChangedIdsByTeamId({ ...changedIdsByTeamId, [teamId]: playerIds });
  const togglePlayer = (playerId) =>
    setCheckedIds(
      checkedIds.includes(playerId) ? checkedIds.filter((id) => id !== playerId) : [...checkedIds, playerId],
    );

  function saveAppearances() {
    const edits = Object.entries(changedIdsByTeamId).map(([changedTeamId, playerIds]) => ({
      type: 'setAppearances',
      teamId: changedTeamId,
      playerIds,
    }));
    return editor.saveEdits(edits, { message: t('match.saved.appearances') });
  }

  return (
    <EditorSheet
      editor={editor}
      title={t('match.actions.appearances')}
      subtitle={t('match.appearances.subtitle')}
      footer={<Button label={t('match.save')} onPress={saveAppearances} />}
    >
      <SegmentedControl
        options={[homeTeam, awayTeam].map(({ id, name }) => ({ value: id, label: name }))}
        value={teamId}
        onChange={setTeamId}
      />
      {bannedPlayers.length > 0 && (
        <Banner
          tone="warning"
          icon="cancel"
          title={t('competition.discipline.bannedInMatch', { names: bannedPlayers.map(formatPlayerName).join(', ') })}
          message={t('competition.discipline.bannedInMatchNote')}
        />
      )}
      {players.length > 0 && (
        <Row justify="space-between" isWrapped>
          <Text variant="label">{t('match.appearances.count', { count: selectedIds.length })}</Text>
          <Button
            variant="link"
            label={t(isEveryoneSelected ? 'match.appearances.clear' : 'match.appearances.selectAll')}
            onPress={() => setCheckedIds(isEveryoneSelected ? [] : eligiblePlayers.map(({ playerId }) => playerId))}
            style={styles.selectionToggle}
          />
        </Row>
      )}
      <ShirtGrid
        role="checkbox"
        matchData={matchData}
        teamId={teamId}
        players={players}
        selectedIds={selectedIds}
        lockedIds={impliedIds}
        bannedIds={bannedIds}
        onPress={togglePlayer}
      />
    </EditorSheet>
  );
}

const styles = StyleSheet.create({ selectionToggle: { marginRight: -spacing.md } });
