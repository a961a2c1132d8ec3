import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { PlayerFormSheet } from '../../../components/football/PlayerFormSheet.js';
import { useToast } from '../../../components/overlay/Toast.js';
import { useRosterEdits } from '../../../queries/team/useRosterEdits.js';

export function AddPlayerButton({ team }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { addPlayer } = useRosterEdits(team.tournamentId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function handleSubmit(values) {
    await addPlayer({ teamId: team.id, ...values });
    setIsSheetOpen(false);
    showToast(t('team.player.added', { name: values.name }));
  }

  return (
    <>
      <Button
        variant="link"
        icon="account-plus"
        label={t('team.playerForm.addTitle')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <PlayerFormSheet team={team} onSubmit={handleSubmit} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
