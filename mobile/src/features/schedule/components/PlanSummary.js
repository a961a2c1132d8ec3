import { getEffectiveKickoff, listKeptClashingMatches } from '@cupside/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner.js';
import { RowGroup } from '../../../components/Card.js';
import { CrestPair } from '../../../components/football/CrestPair.js';
import { ListRow } from '../../../components/ListRow.js';
import { Column } from '../../../components/Stack.js';
import { SummaryTiles } from '../../../components/SummaryTiles.js';
import { formatDate, formatDayAndTime } from '../../../i18n/formatDates.js';
import { getMatchSides } from '../../../i18n/matchNames.js';

const MAX_CLASH_COUNT = 6;

function KeptClashes({ data, assignments, openRoute }) {
  const { t } = useTranslation();
  const { tournament, matches } = data;
  const clashingMatches = useMemo(
    () => listKeptClashingMatches({ tournament, matches, assignments }),
    [tournament, matches, assignments],
  );
  if (clashingMatches.length === 0) return null;
  return (
    <>
      <Banner
        tone="warning"
        icon="alert-outline"
        title={t('schedule.preview.clashTitle', { count: clashingMatches.length })}
        message={t('schedule.preview.clashMessage')}
      />
      <RowGroup>
        {clashingMatches.slice(0, MAX_CLASH_COUNT).map((match) => (
          <ListRow
            key={match.id}
            leading={<CrestPair {...getMatchSides(match, data)} />}
            title={t('football.versus', getMatchSides(match, data))}
            caption={[formatDayAndTime(getEffectiveKickoff(match)), data.venuesById.get(match.venueId)?.name]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => openRoute('MatchManagement', { matchId: match.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function PlanSummary({ data, plan: { assignments, unassignedCount }, options, dayCount, openRoute }) {
  const { t } = useTranslation();
  const buildTile = (name, count) => ({ label: t(`schedule.preview.${name}`, { count }), value: count });
  const venueCount = new Set(assignments.map(({ venueId }) => venueId).filter(Boolean)).size;
  const isWeekly = options.repeat === 'weekly';
  const hasKeptKickoffs =
    !options.replacesKickoffs && data.matches.some((match) => match.status === 'scheduled' && match.kickoff !== null);
  return (
    <Column gap="md">
      {unassignedCount > 0 && (
        <Banner
          tone="error"
          icon="calendar-alert"
          title={t('schedule.preview.tooShortTitle', { count: unassignedCount })}
          message={t(`schedule.preview.tooShort.${options.repeat}`, { endDate: formatDate(data.tournament.endDate) })}
          action={isWeekly && { label: t('schedule.preview.changeDates'), onPress: () => openRoute('EditTournament') }}
        />
      )}
      {unassignedCount > 0 && hasKeptKickoffs && (
        <Banner icon="pin-outline" title={t('schedule.preview.keptKickoffs')} />
      )}
      <KeptClashes data={data} assignments={assignments} openRoute={openRoute} />
      <SummaryTiles
        tiles={[buildTile('matches', assignments.length), buildTile('days', dayCount), buildTile('venues', venueCount)]}
      />
    </Column>
  );
}
