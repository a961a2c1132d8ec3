import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { EventIcon } from '../../../components/football/EventIcon.js';
import { Text } from '../../../components/Text.js';
import { createDraftEvent, saveEvent } from '../eventActions.js';
import { getEventSubject } from '../matchTexts.js';
import { EditorSheet } from './EditorSheet.js';

export function SecondYellowSheet({ matchData, editor, yellowCard }) {
  const { t } = useTranslation();
  const { teamId, playerId, minute } = yellowCard;
  const [redCard] = useState(() => createDraftEvent(matchData.match, { type: 'red', teamId, playerId, minute }));
  return (
    <EditorSheet
      editor={editor}
      leading={<EventIcon type="red" size={32} />}
      title={t('match.secondYellow.title')}
      subtitle={matchData.teamsById.get(teamId).name}
      footer={
        <>
          <Button
            variant="destructive"
            label={t('match.secondYellow.confirm')}
            onPress={() => saveEvent({ editor, matchData, event: redCard })}
          />
          <Button variant="secondary" label={t('match.secondYellow.decline')} onPress={editor.closeSheet} />
        </>
      }
    >
      <Text>{t('match.secondYellow.message', { playerName: getEventSubject(yellowCard, matchData) })}</Text>
    </EditorSheet>
  );
}
