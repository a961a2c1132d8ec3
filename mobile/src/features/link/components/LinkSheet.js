import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { useConfirmation } from '../../../components/overlay/Dialog.js';
import { Sheet } from '../../../components/overlay/Sheet.js';
import { useToast } from '../../../components/overlay/Toast.js';
import { getErrorMessage } from '../../../i18n/errorMessages.js';
import { useRevokeLinkMutation } from '../../../queries/link/linkQueries.js';
import { LinkTicket } from './LinkTicket.js';
import { ShareButtons } from './ShareButtons.js';

export function LinkSheet({ link, tournament, team, onClose }) {
  const { t } = useTranslation();
  const confirmAction = useConfirmation();
  const { showToast } = useToast();
  const revocation = useRevokeLinkMutation();

  function handleRevoked() {
    onClose();
    showToast(t('link.revoke.done'));
  }

  async function handleRevoke() {
    const isConfirmed = await confirmAction({
      title: t('link.revoke.title'),
      message: t('link.revoke.message'),
      confirmLabel: t('link.revoke.confirm'),
    });
    if (isConfirmed) revocation.mutate({ tournamentId: tournament.id, linkId: link.id }, { onSuccess: handleRevoked });
  }

  return (
    <Sheet
      title={t(`link.kinds.${link.kind}.name`)}
      subtitle={t(`link.kinds.${link.kind}.summary`)}
      errorMessage={revocation.error && getErrorMessage(revocation.error)}
      onClose={onClose}
      footer={
        <ShareButtons link={link} tournament={tournament} team={team}>
          <Button
            variant="destructiveText"
            icon="link-variant-off"
            label={t('link.revoke.open')}
            isLoading={revocation.isPending}
            onPress={handleRevoke}
          />
        </ShareButtons>
      }
    >
      <LinkTicket link={link} tournament={tournament} team={team} />
    </Sheet>
  );
}
