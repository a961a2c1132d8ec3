import { isOwner, isTournamentOpen } from '@cupside/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../../components/IconButton.js';
import { ActionSheet } from '../../../../components/overlay/ActionSheet.js';
import { useSession } from '../../../../queries/session/SessionContext.js';
import { useStatusChange } from '../../hooks/useStatusChange.js';

const TRANSITION_ROWS = {
  finish: { icon: 'flag-checkered' },
  reopen: { icon: 'lock-open-variant-outline' },
  cancel: { icon: 'cancel', tone: 'error' },
};

export function DashboardMenu({ data, openRoute }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { transitions, requestTransition } = useStatusChange(data);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const actions = [
    isTournamentOpen(data.tournament) && {
      icon: 'pencil-outline',
      title: t('organizer.edit.title'),
      caption: t('organizer.edit.caption'),
      onPress: () => openRoute('EditTournament'),
    },
    isTournamentOpen(data.tournament) && {
      icon: 'cards-outline',
      title: t('competition.discipline.title'),
      caption: t(
        `competition.discipline.${data.tournament.format === 'league' ? 'menuCaption' : 'knockoutMenuCaption'}`,
      ),
      onPress: () => openRoute('Discipline'),
    },
    isOwner(data.tournament, userId) && {
      icon: 'crown-outline',
      title: t('member.actions.transfer.title'),
      caption: t('member.transfer.caption'),
      onPress: () => openRoute('TransferOwnership'),
    },
    ...transitions.map((transition) => ({
      ...TRANSITION_ROWS[transition],
      title: t(`organizer.transitions.${transition}.title`),
      caption: t(`organizer.transitions.${transition}.caption`),
      onPress: () => requestTransition(transition),
    })),
  ].filter(Boolean);

  if (actions.length === 0) return null;
  return (
    <>
      <IconButton
        icon="dots-vertical"
        variant="onAccent"
        label={t('organizer.dashboard.menu')}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionSheet title={data.tournament.name} actions={actions} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}
