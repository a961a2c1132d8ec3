import { computeMatchScore, getForfeitWinnerId, isAwarded } from '@cupside/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { ChoiceRow } from '../../../components/ChoiceRow.js';
import { RowGroup } from '../../../components/Card.js';
import { Crest } from '../../../components/football/Crest.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { Text } from '../../../components/Text.js';
import { ResultPreview } from '../components/ResultPreview.js';
import { EditorSheet } from './EditorSheet.js';

export function ForfeitSheet({ matchData, editor }) {
  const { t } = useTranslation();
  const { match, events, homeTeam, awayTeam } = matchData;
  const teams = [homeTeam, awayTeam];
  const [status, setStatus] = useState(isAwarded(match) ? match.status : 'forfeit');
  const [absentTeamIds, setAbsentTeamIds] = useState(match.absentTeamIds);
  const hasChoice = absentTeamIds.length > 0;
  const winner = matchData.teamsById.get(getForfeitWinnerId(match, absentTeamIds));
  const score = computeMatchScore({ match: { ...match, status, forfeitWinnerId: winner?.id }, events });
  const saveForfeit = () =>
    editor.saveEdit({ type: 'recordForfeit', status, absentTeamIds }, { message: t(`match.saved.${status}`) });

  return (
    <EditorSheet
      editor={editor}
      title={t('match.actions.forfeit')}
      footer={<Button label={t(`match.forfeit.save.${status}`)} disabled={!hasChoice} onPress={saveForfeit} />}
    >
      <SegmentedControl
        options={['forfeit', 'noshow'].map((value) => ({ value, label: t(`football.status.${value}`) }))}
        value={status}
        onChange={setStatus}
      />
      <Text variant="label">{t(`match.forfeit.question.${status}`)}</Text>
      <RowGroup role="radiogroup">
        {teams.map((team) => (
          <ChoiceRow
            key={team.id}
            leading={<Crest team={team} size={40} />}
            title={team.name}
            isSelected={absentTeamIds.length === 1 && absentTeamIds[0] === team.id}
            onPress={() => setAbsentTeamIds([team.id])}
          />
        ))}
        <ChoiceRow
          icon="account-multiple-remove-outline"
          aria-label={t('match.forfeit.bothTeams')}
          title={t('match.forfeit.bothTeams')}
          isSelected={absentTeamIds.length === 2}
          onPress={() => setAbsentTeamIds(teams.map(({ id }) => id))}
        />
      </RowGroup>
      {hasChoice && (
        <ResultPreview
          matchData={matchData}
          score={score}
          caption={
            winner
              ? t('match.forfeit.winner', { teamName: winner.name })
              : t(match.nextMatchId ? 'match.forfeit.bothOut' : 'match.forfeit.bothLose')
          }
        />
      )}
      {events.some(({ type }) => type === 'goal') && (
        <Text variant="detail" color="textSecondary">
          {t('match.forfeit.goalsNotice')}
        </Text>
      )}
    </EditorSheet>
  );
}
