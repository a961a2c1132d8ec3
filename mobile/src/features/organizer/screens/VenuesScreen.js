import { isTournamentOpen, LIMITS, listBlockingMatches } from '@cupside/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { Footer } from '../../../components/Footer.js';
import { Header } from '../../../components/Header.js';
import { useConfirmation } from '../../../components/overlay/Dialog.js';
import { useToast } from '../../../components/overlay/Toast.js';
import { PageList } from '../../../components/PageScroll.js';
import { QueryState } from '../../../components/QueryState.js';
import { Screen } from '../../../components/Screen.js';
import { useOrganizerQuery } from '../../../queries/organizer/useOrganizerQuery.js';
import { useVenueEdits } from '../../../queries/organizer/useVenueEdits.js';
import { VenueInUseSheet } from '../components/venues/VenueInUseSheet.js';
import { VenueRow } from '../components/venues/VenueRow.js';
import { VenueSheet } from '../components/venues/VenueSheet.js';

function VenueList({ data, navigation, onRefresh }) {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const confirmAction = useConfirmation();
  const { saveVenue, deleteVenue } = useVenueEdits(data);
  const [sheet, setSheet] = useState(null);
  const { tournament, venues, matches } = data;
  const isOpen = isTournamentOpen(tournament);
  const isFull = venues.length >= LIMITS.venues;
  const listVenueMatches = (venue) => listBlockingMatches({ venueId: venue.id, matches });
  const closeSheet = () => setSheet(null);

  function formatCaption(venue) {
    if (venue.isWaiting) return t('organizer.venues.waiting');
    const count = listVenueMatches(venue).length;
    return t(count > 0 ? 'organizer.venues.matchCount' : 'organizer.venues.noMatches', { count });
  }

  async function handleDelete(venue) {
    if (listVenueMatches(venue).length > 0) {
      setSheet({ name: 'inUse', venue });
      return;
    }
    const isConfirmed = await confirmAction({
      title: t('organizer.venues.deleteTitle', { name: venue.name }),
      message: t('organizer.venues.deleteMessage'),
      confirmLabel: t('organizer.venues.deleteConfirm'),
    });
    if (isConfirmed) await deleteVenue(venue).then(() => showToast(t('organizer.venues.deleted')), showErrorToast);
  }

  function openMatch(match) {
    closeSheet();
    navigation.navigate('MatchManagement', { tournamentId: tournament.id, matchId: match.id });
  }

  return (
    <>
      {!isOpen && <Banner isFullWidth icon="lock-outline" title={t('errors.tournament-closed')} />}
      {isOpen && isFull && (
        <Banner isFullWidth icon="information-outline" title={t('limits.venues', { limit: LIMITS.venues })} />
      )}
      <PageList
        onRefresh={onRefresh}
        data={venues}
        renderItem={({ item: venue }) => (
          <VenueRow
            venue={venue}
            caption={formatCaption(venue)}
            isEditable={isOpen}
            onEdit={() => setSheet({ name: 'edit', venue })}
            onDelete={() => handleDelete(venue)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="soccer-field"
            title={t('organizer.venues.emptyTitle')}
            message={isOpen && t('organizer.venues.emptyMessage')}
          />
        }
      />
      {isOpen && (
        <Footer>
          <Button
            icon="plus"
            label={t('organizer.venues.add')}
            disabled={isFull}
            onPress={() => setSheet({ name: 'edit' })}
          />
        </Footer>
      )}
      {sheet?.name === 'edit' && (
        <VenueSheet
          venue={sheet.venue}
          townPoint={tournament}
          onSave={(fields) => saveVenue({ id: sheet.venue?.id, ...fields })}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'inUse' && (
        <VenueInUseSheet
          venue={sheet.venue}
          blockingMatches={listVenueMatches(sheet.venue)}
          data={data}
          onMatchPress={openMatch}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

export function VenuesScreen({ route, navigation }) {
  const { t } = useTranslation();
  const query = useOrganizerQuery(route.params.tournamentId);
  return (
    <Screen>
      <Header title={t('organizer.venues.title')} subtitle={query.data?.tournament.name} />
      <QueryState query={query}>
        {(data) => <VenueList data={data} navigation={navigation} onRefresh={query.refetch} />}
      </QueryState>
    </Screen>
  );
}
