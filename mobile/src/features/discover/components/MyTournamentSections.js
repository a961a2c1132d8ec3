import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { RowGroup } from '../../../components/Card.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { Section } from '../../../components/Section.js';
import { isOrganizer } from '../../../queries/tournament/membershipQueries.js';
import { CurrentTournamentRow, PastTournamentRow, PendingTournamentRow } from './TournamentRows.js';

/** `groups` is the data of `useMyTournamentsQuery`. */
export function MyTournamentSections({ groups, onOpenTournament, onOpenDashboard, onFindNearby, onCreate }) {
  const { t } = useTranslation();
  const { currentEntries, pendingMemberships, pastEntries } = groups;

  function openEntry({ membership, tournament }) {
    if (isOrganizer(membership) && tournament.status === 'draft') onOpenDashboard(tournament.id);
    else onOpenTournament(tournament.id);
  }

  if (Object.values(groups).every((group) => group.length === 0)) {
    return (
      <EmptyState
        icon="trophy-outline"
        title={t('discover.myTournaments.emptyTitle')}
        message={t('discover.myTournaments.emptyMessage')}
        action={{ label: t('discover.myTournaments.findNearby'), icon: 'compass-outline', onPress: onFindNearby }}
      >
        <Button variant="text" icon="plus" label={t('discover.nearby.create')} onPress={onCreate} />
      </EmptyState>
    );
  }
  return (
    <>
      {currentEntries.length > 0 && (
        <Section
          title={t('discover.myTournaments.current')}
          detail={t('discover.myTournaments.currentCount', { count: currentEntries.length })}
        >
          <RowGroup>
            {currentEntries.map((entry) => (
              <CurrentTournamentRow key={entry.tournament.id} {...entry} onPress={() => openEntry(entry)} />
            ))}
          </RowGroup>
        </Section>
      )}
      {pendingMemberships.length > 0 && (
        <Section title={t('discover.myTournaments.pending')}>
          <RowGroup>
            {pendingMemberships.map(({ tournamentId }) => (
              <PendingTournamentRow
                key={tournamentId}
                tournamentId={tournamentId}
                onPress={() => onOpenTournament(tournamentId)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {pastEntries.length > 0 && (
        <Section title={t('discover.myTournaments.past')}>
          <RowGroup>
            {pastEntries.map((entry) => (
              <PastTournamentRow key={entry.tournament.id} {...entry} onPress={() => openEntry(entry)} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
