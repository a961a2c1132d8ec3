import { getEffectiveKickoff } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { formatDateRange, formatDayAndTime } from '../../i18n/formatDates.js';
import { getMatchSides } from '../../i18n/matchNames.js';
import { Banner } from '../Banner.js';

/** One banner for each of `warnings`, the result of `listScheduleWarnings`. */
export function ScheduleWarnings({ warnings, matchData }) {
  const { t } = useTranslation();
  const { matches, teamsById, tournament, venuesById } = matchData;

  function getWarningMessage({ matchId }) {
    if (!matchId) return t('match.warnings.tournamentDates', { dates: formatDateRange(tournament) });
    const otherMatch = matches.find(({ id }) => id === matchId);
    return t('match.warnings.otherMatch', {
      matchName: t('football.versus', getMatchSides(otherMatch, matchData)),
      time: formatDayAndTime(getEffectiveKickoff(otherMatch)),
    });
  }

  return warnings.map((warning) => (
    <Banner
      key={Object.values(warning).join()}
      tone="warning"
      icon="alert-outline"
      title={t(`match.warnings.${warning.type}`, {
        teamName: teamsById.get(warning.teamId)?.name,
        venueName: venuesById.get(warning.venueId)?.name,
      })}
      message={getWarningMessage(warning)}
    />
  ));
}
