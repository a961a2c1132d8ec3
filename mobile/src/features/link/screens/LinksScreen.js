import { isTournamentOpen, listLinksByStatus } from '@cupside/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import linkArtwork from '../../../assets/artwork/link.svg';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { Footer } from '../../../components/Footer.js';
import { Header } from '../../../components/Header.js';
import { PageList } from '../../../components/PageScroll.js';
import { QueryState } from '../../../components/QueryState.js';
import { Screen } from '../../../components/Screen.js';
import { useNow } from '../../../components/useNow.js';
import { combineQueries } from '../../../queries/core/combineQueries.js';
import { useLinksQuery } from '../../../queries/link/linkQueries.js';
import { useTeamsByIdQuery, useTournamentQuery } from '../../../queries/tournament/tournamentQueries.js';
import { CreateLinkSheet } from '../components/CreateLinkSheet.js';
import { LinkRow } from '../components/LinkRow.js';
import { LinkSheet } from '../components/LinkSheet.js';

function LinkList({ data: { links, tournament, teamsById }, teamId, onRefresh }) {
  const { t } = useTranslation();
  const now = useNow(60_000);
  const [isCreating, setIsCreating] = useState(false);
  const [selectedLinkId, setSelectedLinkId] = useState(null);
  const selectedLink = links.find((link) => link.id === selectedLinkId);
  const isOpen = isTournamentOpen(tournament);

  function handleCreated(linkId) {
    setIsCreating(false);
    setSelectedLinkId(linkId);
  }

  return (
    <>
      {!isOpen && links.length > 0 && (
        <Banner
          isFullWidth
          icon="flag-checkered"
          title={t('link.failures.closed.title')}
          message={t('link.failures.closed.message')}
        />
      )}
      <PageList
        data={listLinksByStatus({ links, tournament, now })}
        onRefresh={onRefresh}
        renderItem={({ item: link }) => (
          <LinkRow link={link} team={teamsById.get(link.teamId)} onPress={() => setSelectedLinkId(link.id)} />
        )}
        ListEmptyComponent={
          <EmptyState
            artwork={linkArtwork}
            title={t('link.list.emptyTitle')}
            message={t(isOpen ? 'link.list.emptyMessage' : 'errors.tournament-closed')}
          />
        }
      />
      {isOpen && (
        <Footer>
          <Button icon="link-variant-plus" label={t('link.create.title')} onPress={() => setIsCreating(true)} />
        </Footer>
      )}
      {isCreating && (
        <CreateLinkSheet
          tournamentId={tournament.id}
          teamId={teamId}
          teams={[...teamsById.values()].sort((first, second) => first.name.localeCompare(second.name))}
          onCreated={handleCreated}
          onClose={() => setIsCreating(false)}
        />
      )}
      {selectedLink && (
        <LinkSheet
          link={selectedLink}
          tournament={tournament}
          team={teamsById.get(selectedLink.teamId)}
          onClose={() => setSelectedLinkId(null)}
        />
      )}
    </>
  );
}

/** Every link of the tournament, or with a `teamId` param those of one team. */
export function LinksScreen({ route }) {
  const { t } = useTranslation();
  const { tournamentId, teamId } = route.params;
  const query = combineQueries({
    links: useLinksQuery({ tournamentId, teamId }),
    tournament: useTournamentQuery(tournamentId),
    teamsById: useTeamsByIdQuery(tournamentId),
  });
  const owner = teamId ? query.data?.teamsById.get(teamId) : query.data?.tournament;
  return (
    <Screen>
      <Header title={t('link.list.title')} subtitle={owner?.name} />
      <QueryState query={query}>
        {(data) => <LinkList data={data} teamId={teamId} onRefresh={query.refetch} />}
      </QueryState>
    </Screen>
  );
}
