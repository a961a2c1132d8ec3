import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { Text } from '../../../components/Text.js';
import { ScoreSteppers } from '../components/ScoreSteppers.js';
import { EditorSheet } from './EditorSheet.js';

/** Saves `edit`, which leaves a knockout match level, together with the shoot-out score. */
export function ShootoutSheet({ matchData, editor, edit, outcome }) {
  const { t } = useTranslation();
  const { match, homeTeam, awayTeam } = matchData;
  const [shootout, setShootout] = useState({
    homeScore: match.homeShootoutScore ?? 0,
    awayScore: match.awayShootoutScore ?? 0,
  });
  const isLevel = shootout.homeScore === shootout.awayScore;
  const winner = shootout.homeScore > shootout.awayScore ? homeTeam : awayTeam;
  return (
    <EditorSheet
      editor={editor}
      title={t('match.shootout.title')}
      subtitle={t(edit.type === 'finish' ? 'match.shootout.subtitle' : 'match.shootout.correctionSubtitle')}
      footer={
        <Button
          label={t('match.shootout.save')}
          disabled={isLevel}
          onPress={() => editor.saveEdit({ ...edit, shootout }, outcome)}
        />
      }
    >
      <ScoreSteppers matchData={matchData} score={shootout} onChange={setShootout} />
      <Text variant="label" role="status" align="center" color={isLevel ? 'textSecondary' : 'success'}>
        {isLevel ? t('match.shootout.level') : t('match.shootout.winner', { teamName: winner.name })}
      </Text>
    </EditorSheet>
  );
}
