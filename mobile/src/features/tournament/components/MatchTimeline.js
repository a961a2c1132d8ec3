import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card.js';
import { EventIcon } from '../../../components/football/EventIcon.js';
import { NameText } from '../../../components/football/NameText.js';
import { Icon } from '../../../components/Icon.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { formatTime } from '../../../i18n/formatDates.js';
import { formatPlayerName, formatScore } from '../../../i18n/matchNames.js';
import { useStyles } from '../../../theme/ThemeContext.js';
import { TOUCH_TARGET } from '../../../theme/tokens.js';

const formatMinute = (t, { minute }) => (minute === null ? null : t('football.minute', { minute }));

/** An item on the centre line that belongs to neither team. */
function Marker({ icon, headline, text }) {
  const styles = useStyles(createStyles);
  return (
    <Row gap="sm" accessible style={styles.marker}>
      {icon}
      {Boolean(headline) && (
        <Text variant="captionStrong" maxFontSizeMultiplier={1.4}>
          {headline}
        </Text>
      )}
      <Text
        variant="captionStrong"
        weight={600}
        color="textSecondary"
        maxFontSizeMultiplier={1.4}
        style={styles.markerText}
      >
        {text}
      </Text>
    </Row>
  );
}

/** A pill on the centre line, or a dot for an event without a minute. */
function MinuteMark({ text, isGoal }) {
  const styles = useStyles(createStyles);
  if (text === null) return <View style={[styles.dot, isGoal && styles.goalMinute]} />;
  return (
    <Column justify="center" style={[styles.minute, isGoal && styles.goalMinute]}>
      <Text variant="captionStrong" color={isGoal ? 'onAccent' : 'text'} align="center" maxFontSizeMultiplier={1.3}>
        {text}
      </Text>
    </Column>
  );
}

function TeamEvent({ event, teamName, rosterEntry, onPlayerPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isHome = event.side === 'home';
  const isGoal = event.type === 'goal';
  // Without a minute the order of the goals is unknown, and so is the score that this one made.
  const hasRunningScore = isGoal && event.minute !== null;
  const align = isHome ? 'right' : 'left';
  const minuteText = formatMinute(t, event);
  const name = event.playerId ? formatPlayerName(rosterEntry) : teamName;
  const typeName = t(`football.event.${event.isOwnGoal ? 'ownGoal' : event.type}`);
  const remark = event.isAbandoned ? t('tournament.match.abandoned') : event.note;
  return (
    <Touchable
      aria-label={[minuteText, typeName, name, event.playerId && teamName, remark].filter(Boolean).join(', ')}
      disabled={!rosterEntry || rosterEntry.isDeleted}
      onPress={() => onPlayerPress(event.playerId)}
      style={[styles.event, !isHome && styles.reversed]}
    >
      <Row gap="sm" isFlexible style={!isHome && styles.reversed}>
        <Column isFlexible>
          <NameText name={name} weight={700} align={align} />
          <Text variant="caption" color="textSecondary" align={align} maxFontSizeMultiplier={1.4}>
            {hasRunningScore ? `${typeName} · ` : typeName}
            {hasRunningScore && (
              <Text variant="captionStrong" color="accentText" maxFontSizeMultiplier={1.4}>
                {t('football.score', event.score)}
              </Text>
            )}
          </Text>
          {Boolean(remark) && (
            <Text variant="caption" color="textSecondary" align={align} maxFontSizeMultiplier={1.4}>
              {remark}
            </Text>
          )}
        </Column>
        <EventIcon type={event.type} isOwnGoal={event.isOwnGoal} size={22} />
      </Row>
      <MinuteMark text={minuteText} isGoal={isGoal} />
      <Column isFlexible />
    </Touchable>
  );
}

/** `timeline` (from `buildTimeline`) with the newest event first: home on the left, away on the right. */
export function MatchTimeline({ match, sides, timeline, rosterById, onPlayerPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  function renderEvent(event) {
    const rosterEntry = rosterById.get(event.playerId);
    if (event.type !== 'incident') {
      const teamName = sides[`${event.side}Name`];
      return <TeamEvent key={event.id} {...{ event, teamName, rosterEntry, onPlayerPress }} />;
    }
    return (
      <Marker
        key={event.id}
        icon={<EventIcon type="incident" size={16} />}
        headline={formatMinute(t, event)}
        text={event.note ?? t('football.event.incident')}
      />
    );
  }

  return (
    <Card padding="sm">
      <View style={styles.centerLine} />
      {match.status === 'finished' && (
        <Marker
          icon={<Icon name="flag-checkered" size={16} color="textSecondary" />}
          text={t('tournament.match.fullTime', { score: formatScore(match) })}
        />
      )}
      {[...timeline].reverse().map(renderEvent)}
      {match.startedAt !== null && (
        <Marker
          icon={<Icon name="whistle" size={16} color="textSecondary" />}
          text={t('tournament.match.kickoff', { time: formatTime(match.startedAt) })}
        />
      )}
    </Card>
  );
}

const createStyles = ({ colors, spacing, radii, isDark }) =>
  StyleSheet.create({
    centerLine: {
      position: 'absolute',
      top: spacing.xxl,
      bottom: spacing.xxl,
      left: '50%',
      width: 2,
      marginLeft: -1,
      backgroundColor: colors.outline,
    },
    event: {
      minHeight: TOUCH_TARGET,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.xs,
    },
    reversed: { flexDirection: 'row-reverse' },
    minute: {
      minWidth: 38,
      minHeight: 26,
      borderRadius: radii.full,
      backgroundColor: isDark ? colors.panelRaisedHigh : colors.separator,
    },
    dot: { width: 12, height: 12, borderRadius: 6, backgroundColor: colors.neutralEdge },
    goalMinute: { backgroundColor: colors.accent },
    marker: {
      alignSelf: 'center',
      maxWidth: '94%',
      marginVertical: 6,
      paddingHorizontal: spacing.md,
      paddingVertical: 6,
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.card,
    },
    markerText: { flexShrink: 1 },
  });
