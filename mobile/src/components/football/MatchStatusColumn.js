import { getEffectiveKickoff, getMatchMinute, hasResult } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { formatRelativeDay, formatTime } from '../../i18n/formatDates.js';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';
import { useNow } from '../useNow.js';
import { LiveBadge } from './LiveBadge.js';

function LiveStatus({ match }) {
  const { t } = useTranslation();
  const minute = getMatchMinute(match, useNow(10_000));
  return (
    <>
      <LiveBadge />
      {minute !== null && (
        <Text variant="bodyStrong" weight={800} color="error" isTabular>
          {t('football.minute', { minute })}
        </Text>
      )}
    </>
  );
}

/** The right-hand column of a match card. */
export function MatchStatusColumn({ match }) {
  const { t } = useTranslation();
  const kickoff = getEffectiveKickoff(match);
  if (match.status === 'live') return <LiveStatus match={match} />;
  if (match.status === 'postponed') {
    return (
      <>
        <Icon name="calendar-clock" size={22} color="warning" />
        <Text variant="captionStrong" color="warning">
          {t('football.status.postponed')}
        </Text>
      </>
    );
  }
  const headline = hasResult(match) ? t(`football.status.${match.status}`) : kickoff && formatTime(kickoff);
  const caption = kickoff ? formatRelativeDay(kickoff) : !hasResult(match) && t('football.noTime');
  return (
    <>
      {Boolean(headline) && (
        <Text variant="bodyStrong" weight={800} align="center" isTabular>
          {headline}
        </Text>
      )}
      {Boolean(caption) && (
        <Text variant="caption" color="textSecondary" align="center">
          {caption}
        </Text>
      )}
    </>
  );
}
