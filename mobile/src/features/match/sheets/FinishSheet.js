import { getWinnerId } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { ResultPreview } from '../components/ResultPreview.js';
import { EditorSheet } from './EditorSheet.js';

export function FinishSheet({ matchData, editor, edit, outcome }) {
  const { t } = useTranslation();
  const { match, teamsById } = matchData;
  const winner = teamsById.get(getWinnerId({ ...match, status: 'finished' }));
  return (
    <EditorSheet
      editor={editor}
      title={t('match.finish.title')}
      subtitle={t('match.finish.subtitle')}
      footer={
        <Button
          icon="flag-checkered"
          label={t('match.finish.confirm')}
          onPress={() => editor.saveEdit(edit, outcome)}
        />
      }
    >
      <ResultPreview
        matchData={matchData}
        score={match}
        caption={winner ? t('match.finish.winner', { teamName: winner.name }) : t('match.finish.draw')}
      />
    </EditorSheet>
  );
}
