import { getEffectiveKickoff, getMatchMinute, hasResult } from '@cupside/domain';
import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import { formatRelativeDay, formatTime } from '../../i18n/formatDates.js';
import { Badge } from '../Badge.js';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';
import { useNow } from '../useNow.js';
import { formatMatchStatus } from './describeMatch.js';
import { LiveBadge } from './LiveBadge.js';

const TEXT_PROPS = { align: 'center', maxFontSizeMultiplier: 1.4 };

function LiveStatus({ match }) {
  const { t } = useTranslation();
  const minute = getMatchMinute(match, useNow(10_000));
  return (
    <>
      <LiveBadge />
      {minute !== null && (
        <Text variant="bodyStrong" weight={800} color="error" isTabular {...TEXT_PROPS}>
          {t('football.minute', { minute })}
        </Text>
      )}
    </>
  );
}

function IconStatus({ icon, label, color }) {
  return (
    <>
      <Icon name={icon} size={22} color={color} />
      <Text variant="captionStrong" color={color} {...TEXT_PROPS}>
        {label}
      </Text>
    </>
  );
}

function TextStatus({ headline, headlineSize, caption, captionColor = 'textSecondary' }) {
  return (
    <>
      <Text variant="bodyStrong" size={headlineSize} weight={700} {...TEXT_PROPS}>
        {headline}
      </Text>
      {Boolean(caption) && (
        <Text variant="caption" color={captionColor} {...TEXT_PROPS}>
          {caption}
        </Text>
      )}
    </>
  );
}

/** The right-hand column of a match card. */
export function MatchStatusColumn({ match, isStale }) {
  const { t } = useTranslation();
  const kickoff = getEffectiveKickoff(match);
  if (match.status === 'live') return isStale ? <Badge label={t('football.wasLive')} /> : <LiveStatus match={match} />;
  if (match.status === 'postponed') {
    return <IconStatus icon="calendar-clock" label={formatMatchStatus(match)} color="warning" />;
  }
  if (hasResult(match)) {
    const formatKickoff = kickoff && isToday(kickoff) ? formatTime : formatRelativeDay;
    return (
      <TextStatus
        headline={formatMatchStatus(match)}
        headlineSize={match.status === 'finished' ? 16 : 14}
        caption={kickoff && formatKickoff(kickoff)}
      />
    );
  }
  if (kickoff === null) return <IconStatus icon="clock-outline" label={t('football.noTime')} color="textSecondary" />;
  const isDelayed = match.delayMinutes > 0;
  return (
    <TextStatus
      headline={formatTime(kickoff)}
      headlineSize={18}
      caption={isDelayed ? t('football.delay', { count: match.delayMinutes }) : formatRelativeDay(kickoff)}
      captionColor={isDelayed ? 'warning' : undefined}
    />
  );
}
