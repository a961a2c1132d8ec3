import { findFinal, formatCsv, formatTeamCalendar, isTournamentOpen } from '@cupside/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card.js';
import { Header } from '../../../components/Header.js';
import { ListRow } from '../../../components/ListRow.js';
import { useToast } from '../../../components/overlay/Toast.js';
import { PageScroll } from '../../../components/PageScroll.js';
import { QueryState } from '../../../components/QueryState.js';
import { Screen } from '../../../components/Screen.js';
import { Section } from '../../../components/Section.js';
import { getMatchSides } from '../../../i18n/matchNames.js';
import {
  useLoadRosterMutation,
  useShareableDataQuery,
  useShareTextFileMutation,
} from '../../../queries/share/shareQueries.js';
import { useIsOrganizer } from '../../../queries/tournament/membershipQueries.js';
import { useMyTeamId } from '../../../queries/tournament/tournamentQueries.js';
import { CalendarTeamSheet } from '../components/CalendarTeamSheet.js';
import { buildFixturesTable, buildScorersTable, buildStandingsTable } from '../csvTables.js';

/** `lockReason` replaces the caption of what cannot be shared yet. */
function ShareRow({ textKey, icon, lockReason, onPress }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={icon}
      tone={lockReason ? 'neutral' : 'accent'}
      title={t(`${textKey}.title`)}
      caption={lockReason || t(`${textKey}.caption`)}
      onPress={lockReason ? undefined : onPress}
    />
  );
}

function ShareOptions({ data, navigation }) {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const { tournament, matches, playerRows, standingsRows } = data;
  const tournamentId = tournament.id;
  const isOrganizer = useIsOrganizer(tournamentId);
  const myTeamId = useMyTeamId(tournamentId);
  const [isChoosingTeam, setIsChoosingTeam] = useState(false);
  const shareFile = useShareTextFileMutation({ onError: () => showErrorToast({ code: 'share-failed' }) });
  const loadRoster = useLoadRosterMutation(tournamentId, { onError: (error) => showErrorToast(error) });
  const isLeague = tournament.format === 'league';
  const fixturesLock = matches.length === 0 && t('share.needsFixtures');
  const tableLock = (matches.length === 0 || standingsRows.length === 0) && t('share.needsFixtures');
  const scorersLock = !playerRows.some((row) => row.goalCount > 0) && t('share.needsScorers');

  const openImage = (kind) => navigation.navigate('ShareImage', { tournamentId, kind });

  function shareCsv(kind, buildTable) {
    shareFile.mutate({
      name: `${tournament.name} ${t(`share.files.${kind}.name`)}`,
      extension: 'csv',
      text: formatCsv(buildTable(data)),
    });
  }

  function shareScorers() {
    loadRoster.mutate(undefined, {
      onSuccess: (rosterById) => shareCsv('scorers', () => buildScorersTable({ ...data, rosterById })),
    });
  }

  function shareCalendar(team) {
    const getMatchTitle = (match) => t('football.versus', getMatchSides(match, data));
    shareFile.mutate({
      name: team.name,
      extension: 'ics',
      text: formatTeamCalendar({ ...data, teamId: team.id, getMatchTitle, now: Date.now() }),
    });
  }

  return (
    <>
      <Section title={t('share.images.heading')}>
        <RowGroup>
          {isOrganizer && isTournamentOpen(tournament) && (
            <ShareRow
              textKey="share.images.join"
              icon="qrcode"
              onPress={() => navigation.navigate('JoinPoster', { tournamentId })}
            />
          )}
          <ShareRow
            textKey="share.images.fixtures"
            icon="calendar-month-outline"
            lockReason={fixturesLock}
            onPress={() => openImage('fixtures')}
          />
          {isLeague && (
            <ShareRow
              textKey="share.images.table"
              icon="format-list-numbered"
              lockReason={tableLock}
              onPress={() => openImage('table')}
            />
          )}
          {findFinal(matches) && (
            <ShareRow textKey="share.images.bracket" icon="tournament" onPress={() => openImage('bracket')} />
          )}
        </RowGroup>
      </Section>
      <Section title={t('share.files.heading')}>
        <RowGroup>
          <ShareRow
            textKey="share.calendar"
            icon="calendar-plus"
            lockReason={fixturesLock}
            onPress={() => setIsChoosingTeam(true)}
          />
          <ShareRow
            textKey="share.files.fixtures"
            icon="file-table-outline"
            lockReason={fixturesLock}
            onPress={() => shareCsv('fixtures', buildFixturesTable)}
          />
          {isLeague && (
            <ShareRow
              textKey="share.files.table"
              icon="file-table-outline"
              lockReason={tableLock}
              onPress={() => shareCsv('table', buildStandingsTable)}
            />
          )}
          <ShareRow
            textKey="share.files.scorers"
            icon="file-table-outline"
            lockReason={loadRoster.isPending ? t('common.loading') : scorersLock}
            onPress={shareScorers}
          />
        </RowGroup>
      </Section>
      {isChoosingTeam && (
        <CalendarTeamSheet
          {...data}
          myTeamId={myTeamId}
          onSelect={shareCalendar}
          onClose={() => setIsChoosingTeam(false)}
        />
      )}
    </>
  );
}

export function ShareScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useShareableDataQuery(route.params.tournamentId);
  return (
    <Screen>
      <Header title={t('share.title')} subtitle={query.data?.tournament.name} />
      <QueryState query={query}>
        {(data) => (
          <PageScroll onRefresh={query.refetch}>
            <ShareOptions data={data} navigation={navigation} />
          </PageScroll>
        )}
      </QueryState>
    </Screen>
  );
}
