import {
  findNextTeamMatch,
  getChampionId,
  getTeamPermissions,
  isTournamentOpen,
  listTeamPlayers,
  listTeamResults,
  listTransferTeams,
} from '@cupside/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { MatchCard } from '../../../components/football/MatchCard.js';
import { Footer } from '../../../components/Footer.js';
import { IconButton } from '../../../components/IconButton.js';
import { PageScroll } from '../../../components/PageScroll.js';
import { StaleDataBanner, useIsQueryOffline } from '../../../components/QueryState.js';
import { Section } from '../../../components/Section.js';
import { formatMatchName, getMatchSides } from '../../../i18n/matchNames.js';
import { useBans } from '../../../queries/competition/disciplineQueries.js';
import { useSession } from '../../../queries/session/SessionContext.js';
import { useIsOrganizer } from '../../../queries/tournament/membershipQueries.js';
import { buildSummaryTiles } from './buildSummaryTiles.js';
import { CaptaincyStatus } from './CaptaincyStatus.js';
import { PlayerActions } from './PlayerActions.js';
import { RecentResults } from './RecentResults.js';
import { Roster } from './Roster.js';
import { TeamActions } from './TeamActions.js';
import { TeamBar, TeamHeader } from './TeamHeader.js';
import { TeamNotices } from './TeamNotices.js';
import { TeamOptions } from './TeamOptions.js';

/** The scroll offset past which the header's name has left the screen. */
const BAR_TITLE_OFFSET = 56;

/** The loaded team page. `query` is the screen's combined query. */
export function TeamDetails({ team, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  const { tournament, teamsById, venuesById, matches, rosterEntries, standingsRows, playerStats } = query.data;
  const { id: teamId, tournamentId } = team;
  const isOrganizer = useIsOrganizer(tournamentId);
  const bans = useBans(tournament);
  const isOffline = useIsQueryOffline(query);
  const [hasBarTitle, setHasBarTitle] = useState(false);
  const [teamSheetName, setTeamSheetName] = useState(null);
  const [playerSheetName, setPlayerSheetName] = useState(null);
  const [selectedPlayerId, setSelectedPlayerId] = useState(null);

  const isOpen = isTournamentOpen(tournament);
  const { canEditTeam, canEditRoster, canInvite } = getTeamPermissions({
    tournament,
    team,
    userId: user.id,
    isOrganizer,
  });
  const players = listTeamPlayers(rosterEntries, teamId);
  const selectedPlayer = players.find((player) => player.id === selectedPlayerId);
  const results = listTeamResults({ matches, teamId });
  const standingsRow = standingsRows.find((row) => row.teamId === teamId);
  const nextMatch = findNextTeamMatch({ matches, teamId });
  const openMatch = (matchId) => navigation.push('Match', { tournamentId, matchId });

  function openPlayerMenu(player) {
    setSelectedPlayerId(player.id);
    setPlayerSheetName('menu');
  }

  return (
    <>
      <TeamBar
        team={team}
        hasTitle={hasBarTitle}
        actions={
          canEditTeam && (
            <IconButton
              icon="dots-vertical"
              variant="onImage"
              label={t('team.menu.open', { name: team.name })}
              onPress={() => setTeamSheetName('menu')}
            />
          )
        }
      />
      <PageScroll
        onRefresh={query.refetch}
        scrollEventThrottle={100}
        onScroll={(event) => setHasBarTitle(event.nativeEvent.contentOffset.y > BAR_TITLE_OFFSET)}
      >
        <TeamHeader
          team={team}
          tournamentName={tournament.name}
          tiles={buildSummaryTiles({ tournament, standingsRow, results })}
        />
        <StaleDataBanner query={query} isFullWidth={false} />
        <TeamNotices
          team={team}
          hasTable={tournament.format === 'league'}
          isChampion={getChampionId({ matches, standingsRows }) === teamId}
        />
        {isOpen && <CaptaincyStatus team={team} players={players} isOrganizer={isOrganizer} />}
        {results.length > 0 && <RecentResults results={results} teamsById={teamsById} onOpenMatch={openMatch} />}
        {nextMatch && (
          <Section
            title={t(nextMatch.status === 'live' ? 'team.playingNow' : 'team.nextMatch')}
            detail={formatMatchName(nextMatch, matches)}
          >
            <MatchCard
              match={nextMatch}
              {...getMatchSides(nextMatch, { matches, teamsById })}
              venue={venuesById.get(nextMatch.venueId)}
              isStale={isOffline && !isOrganizer}
              onPress={() => openMatch(nextMatch.id)}
            />
          </Section>
        )}
        <Roster
          team={team}
          players={players}
          playerStats={playerStats}
          bans={bans}
          myPlayerId={user.playerId}
          onOpenPlayer={(player) => navigation.push('PlayerCard', { playerId: player.id, tournamentId })}
          onOpenMenu={canEditRoster ? openPlayerMenu : undefined}
        />
        {isOpen && (
          <TeamOptions
            team={team}
            isManager={canEditRoster}
            isPlayer={players.some((player) => player.id === user.playerId)}
          />
        )}
      </PageScroll>
      {canInvite && (
        <Footer>
          <Button
            icon="share-variant"
            label={t('link.team.inviteTeammates')}
            onPress={() => navigation.navigate('Invite', { tournamentId, teamId, kind: 'team' })}
          />
        </Footer>
      )}
      {canEditRoster && selectedPlayer && (
        <PlayerActions
          player={selectedPlayer}
          team={team}
          transferTeams={isOrganizer ? listTransferTeams([...teamsById.values()], teamId) : []}
          sheetName={playerSheetName}
          onSheetChange={setPlayerSheetName}
        />
      )}
      {canEditTeam && (
        <TeamActions
          team={team}
          matches={matches}
          sheetName={teamSheetName}
          onSheetChange={setTeamSheetName}
          onDeleted={navigation.goBack}
        />
      )}
    </>
  );
}
