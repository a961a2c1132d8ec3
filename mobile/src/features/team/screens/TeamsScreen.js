import { canGenerateFirstFixtures, isTournamentOpen, listTeamPlayers, listTeamsWithoutFixtures } from '@cupside/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { Card, RowGroup } from '../../../components/Card.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { Footer } from '../../../components/Footer.js';
import { Header } from '../../../components/Header.js';
import { ListRow } from '../../../components/ListRow.js';
import { PageScroll } from '../../../components/PageScroll.js';
import { QueryState } from '../../../components/QueryState.js';
import { Screen } from '../../../components/Screen.js';
import { Section } from '../../../components/Section.js';
import { combineQueries } from '../../../queries/core/combineQueries.js';
import { useTeamEdits } from '../../../queries/team/useTeamEdits.js';
import { useMatchesQuery } from '../../../queries/tournament/matchQueries.js';
import { useRosterQuery, useTeamsQuery, useTournamentQuery } from '../../../queries/tournament/tournamentQueries.js';
import { AddTeamForm } from '../components/AddTeamForm.js';
import { RegenerationNotice } from '../components/RegenerationNotice.js';
import { TeamActions } from '../components/TeamActions.js';
import { TeamRow } from '../components/TeamRow.js';

function TeamsContent({ tournament, teams, matches, rosterEntries, navigation, onRefresh }) {
  const { t } = useTranslation();
  const tournamentId = tournament.id;
  const { addTeam } = useTeamEdits(tournamentId);
  const [selectedTeamId, setSelectedTeamId] = useState(null);
  const [sheetName, setSheetName] = useState(null);
  const selectedTeam = teams.find((team) => team.id === selectedTeamId);
  const isOpen = isTournamentOpen(tournament);
  const isFull = teams.length >= tournament.maxTeams;
  const openGeneration = () => navigation.navigate('GenerateFixtures', { tournamentId });
  const needsSchedule =
    matches.length > 0 &&
    matches.every(({ status, kickoff }) => status === 'scheduled' && kickoff === null) &&
    listTeamsWithoutFixtures({ teams, matches }).length === 0;
  const openImport = () => navigation.navigate('ImportTeams', { tournamentId });

  function openMenu(team) {
    setSelectedTeamId(team.id);
    setSheetName('menu');
  }

  return (
    <>
      <PageScroll onRefresh={onRefresh} automaticallyAdjustKeyboardInsets>
        {!isOpen && <Banner icon="lock-outline" title={t('errors.tournament-closed')} />}
        {isOpen && <RegenerationNotice teams={teams} matches={matches} onRegenerate={openGeneration} />}
        {isOpen && !isFull && <AddTeamForm onSubmit={addTeam} onOpenImport={openImport} />}
        {isOpen && isFull && (
          <Banner
            tone="success"
            icon="check-circle-outline"
            title={t('team.list.fullTitle', { count: tournament.maxTeams })}
            message={t('team.list.fullMessage')}
          />
        )}
        {teams.length === 0 ? (
          <EmptyState
            icon="shield-outline"
            title={t('team.list.emptyTitle')}
            message={isOpen && t('team.list.emptyMessage')}
          />
        ) : (
          <Section
            title={t('team.list.entered')}
            detail={t('team.list.count', { teamCount: teams.length, maxTeams: tournament.maxTeams })}
          >
            <RowGroup>
              {teams.map((team) => (
                <TeamRow
                  key={team.id}
                  team={team}
                  playerCount={listTeamPlayers(rosterEntries, team.id).length}
                  onPress={() => navigation.navigate('Team', { tournamentId, teamId: team.id })}
                  onOpenMenu={isOpen ? () => openMenu(team) : undefined}
                />
              ))}
            </RowGroup>
          </Section>
        )}
        {isOpen && isFull && (
          <Card>
            <ListRow
              icon="content-paste"
              title={t('teamImport.open')}
              caption={t('teamImport.openCaption')}
              aria-label={t('teamImport.open')}
              onPress={openImport}
            />
          </Card>
        )}
      </PageScroll>
      {isOpen && canGenerateFirstFixtures({ teams, matches }) && (
        <Footer>
          <Button label={t('competition.generation.title')} trailingIcon="arrow-right" onPress={openGeneration} />
        </Footer>
      )}
      {isOpen && needsSchedule && (
        <Footer>
          <Button
            label={t('organizer.setup.actions.schedule')}
            trailingIcon="arrow-right"
            onPress={() => navigation.navigate('Schedule', { tournamentId })}
          />
        </Footer>
      )}
      {selectedTeam && (
        <TeamActions team={selectedTeam} matches={matches} sheetName={sheetName} onSheetChange={setSheetName} />
      )}
    </>
  );
}

export function TeamsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { tournamentId } = route.params;
  const tournamentQuery = useTournamentQuery(tournamentId);
  const query = combineQueries({
    tournament: tournamentQuery,
    teams: useTeamsQuery(tournamentId),
    matches: useMatchesQuery(tournamentId),
    rosterEntries: useRosterQuery(tournamentId),
  });
  return (
    <Screen>
      <Header title={t('team.list.title')} subtitle={tournamentQuery.data?.name} />
      <QueryState query={query}>
        {(data) => <TeamsContent {...data} navigation={navigation} onRefresh={query.refetch} />}
      </QueryState>
    </Screen>
  );
}
