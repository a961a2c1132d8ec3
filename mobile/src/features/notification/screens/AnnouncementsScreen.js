import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { Footer } from '../../../components/Footer.js';
import { Header } from '../../../components/Header.js';
import { useConfirmation } from '../../../components/overlay/Dialog.js';
import { useToast } from '../../../components/overlay/Toast.js';
import { PageList } from '../../../components/PageScroll.js';
import { QueryState } from '../../../components/QueryState.js';
import { Screen } from '../../../components/Screen.js';
import { useAnnouncementEdits, useAnnouncementsQuery } from '../../../queries/notification/announcementQueries.js';
import { useIsOrganizer } from '../../../queries/tournament/membershipQueries.js';
import { useTournamentQuery } from '../../../queries/tournament/tournamentQueries.js';
import { AnnouncementCard } from '../components/AnnouncementCard.js';
import { AnnouncementSheet } from '../components/AnnouncementSheet.js';

export function AnnouncementsScreen({ route }) {
  const { t } = useTranslation();
  const { tournamentId } = route.params;
  const { showErrorToast } = useToast();
  const confirmAction = useConfirmation();
  const query = useAnnouncementsQuery(tournamentId);
  const tournament = useTournamentQuery(tournamentId).data;
  const isOrganizer = useIsOrganizer(tournamentId);
  const { postAnnouncement, deleteAnnouncement } = useAnnouncementEdits(tournamentId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function handleDelete({ id }) {
    const isConfirmed = await confirmAction({
      title: t('notification.announcements.deleteTitle'),
      message: t('notification.announcements.deleteMessage'),
      confirmLabel: t('notification.announcements.deleteConfirm'),
    });
    if (isConfirmed) await deleteAnnouncement(id).catch(showErrorToast);
  }

  return (
    <Screen>
      <Header title={t('notification.announcements.title')} subtitle={tournament?.name} />
      <QueryState query={query}>
        {(announcements) => (
          <>
            <PageList
              data={announcements}
              onRefresh={query.refetch}
              renderItem={({ item }) => (
                <AnnouncementCard announcement={item} onDelete={isOrganizer && (() => handleDelete(item))} />
              )}
              ListEmptyComponent={
                <EmptyState
                  icon="bullhorn-outline"
                  title={t('notification.announcements.emptyTitle')}
                  message={t(`notification.announcements.${isOrganizer ? 'organizerEmptyMessage' : 'emptyMessage'}`)}
                />
              }
            />
            {isOrganizer && (
              <Footer>
                <Button
                  icon="plus"
                  label={t('notification.announcements.create')}
                  onPress={() => setIsSheetOpen(true)}
                />
              </Footer>
            )}
          </>
        )}
      </QueryState>
      {isSheetOpen && <AnnouncementSheet onPost={postAnnouncement} onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
