import { getEffectiveKickoff } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner.js';
import { formatDateRange, formatDayAndTime } from '../../../i18n/formatDates.js';
import { getPairingName } from '../matchTexts.js';

export function ScheduleWarnings({ warnings, matchData }) {
  const { t } = useTranslation();
  const { matches, teamsById, tournament, venuesById } = matchData;

  function getWarningMessage({ matchId }) {
    if (!matchId) return t('match.warnings.tournamentDates', { dates: formatDateRange(tournament) });
    const otherMatch = matches.find(({ id }) => id === matchId);
    return t('match.warnings.otherMatch', {
      matchName: getPairingName(otherMatch, matchData),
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
