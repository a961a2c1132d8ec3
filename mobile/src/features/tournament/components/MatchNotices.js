import { dependsOnLeagueStage, hasBothTeams, hasResult, isAwarded, isWalkover } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner.js';
import { formatShootoutWinner } from '../../../components/football/describeMatch.js';
import { formatTime } from '../../../i18n/formatDates.js';
import { formatScore } from '../../../i18n/matchNames.js';

function describeAward({ t, match, sides }) {
  if (!match.forfeitWinnerId) return { title: t('tournament.match.notice.noWinner') };
  const { homeName, awayName } = sides;
  const [winnerName, loserName] =
    match.forfeitWinnerId === match.homeTeamId ? [homeName, awayName] : [awayName, homeName];
  const walkoverReason = match.vacantSides.length > 0 ? 'vacant' : 'withdrawal';
  return {
    title: t('tournament.match.notice.awarded', { teamName: winnerName }),
    message: t(`tournament.match.notice.${isWalkover(match) ? walkoverReason : match.status}`, { teamName: loserName }),
  };
}

/** Explains what the score alone does not: an awarded result, a shoot-out, a postponement, a delay and so on. */
export function MatchNotices({ match, sides }) {
  const { t } = useTranslation();
  const needsTable = dependsOnLeagueStage(match) && !match.homeTeamId && !match.awayTeamId;
  const shootoutText = formatShootoutWinner(match, sides);
  return (
    <>
      {match.isWaiting && <Banner tone="warning" icon="clock-outline" title={t('tournament.includesWaiting')} />}
      {isAwarded(match) && <Banner tone="accent" icon="flag-outline" {...describeAward({ t, match, sides })} />}
      {shootoutText && <Banner tone="accent" icon="soccer" title={shootoutText} message={formatScore(match)} />}
      {match.status === 'postponed' && <Banner tone="warning" icon="calendar-clock" title={t('football.noNewDate')} />}
      {match.status === 'scheduled' && match.delayMinutes > 0 && (
        <Banner
          tone="warning"
          icon="timer-sand"
          title={t('tournament.match.notice.delay', { count: match.delayMinutes })}
          message={t('tournament.match.notice.plannedKickoff', { time: formatTime(match.kickoff) })}
        />
      )}
      {!hasBothTeams(match) && !hasResult(match) && (
        <Banner
          icon="tournament"
          title={t(needsTable ? 'competition.qualifiers.matchNotice' : 'tournament.match.notice.undecided')}
        />
      )}
    </>
  );
}
