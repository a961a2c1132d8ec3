import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { ScoreSteppers } from '../components/ScoreSteppers.js';
import { EditorSheet } from './EditorSheet.js';

export function FinalScoreSheet({ matchData, editor }) {
  const { t } = useTranslation();
  const { homeScore, awayScore } = matchData.match;
  const [score, setScore] = useState({ homeScore, awayScore });
  const saveScore = () =>
    editor.saveEdit({ type: 'enterFinalScore', ...score }, { message: t('match.saved.finalScore', score) });
  return (
    <EditorSheet
      editor={editor}
      title={t('match.finalScore.title')}
      subtitle={t('match.finalScore.subtitle')}
      footer={<Button label={t('match.finalScore.save')} onPress={saveScore} />}
    >
      <ScoreSteppers matchData={matchData} score={score} onChange={setScore} />
    </EditorSheet>
  );
}
