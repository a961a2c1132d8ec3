import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStyles, useTheme } from '../../theme/ThemeContext.js';
import { Icon } from '../Icon.js';
import { Column, Row } from '../Stack.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';
import { describeMatch, formatShootoutWinner } from './describeMatch.js';
import { MatchStatusColumn } from './MatchStatusColumn.js';
import { MatchTeamRow } from './MatchTeamRow.js';
import { useTextScale } from './useTextScale.js';

const STATUS_WIDTH = 84;
const EDGE_COLORS = {
  scheduled: 'neutralEdge',
  postponed: 'postponed',
  live: 'live',
  finished: 'accent',
  forfeit: 'accent',
  noshow: 'accent',
};

function Note({ icon, text, color = 'textSecondary' }) {
  const styles = useStyles(createStyles);
  return (
    <Row gap="xs" style={styles.note}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="caption" color={color} numberOfLines={2} maxFontSizeMultiplier={1.5} style={styles.noteText}>
        {text}
      </Text>
    </Row>
  );
}

/**
 * The sides come from `getMatchSides`. `title` names the match above them, and `isStale` greys a cached live score.
 * `onPress` receives the match, so one stable callback serves every row.
 */
export const MatchCard = memo(function MatchCard({
  match,
  homeTeam,
  awayTeam,
  homeName,
  awayName,
  title,
  venue,
  myTeamId,
  isStale,
  onPress,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const statusWidth = STATUS_WIDTH * useTextScale(1.2);
  const names = {
    homeName: homeName ?? homeTeam?.name ?? t('football.undecided'),
    awayName: awayName ?? awayTeam?.name ?? t('football.undecided'),
  };
  const shootoutText = formatShootoutWinner(match, names);
  const isPostponed = match.status === 'postponed';
  const edgeColor = isStale && match.status === 'live' ? 'neutralEdge' : EDGE_COLORS[match.status];
  const rowProps = { match, myTeamId, isStale };
  return (
    <Touchable
      aria-label={describeMatch(match, names)}
      disabled={!onPress}
      onPress={() => onPress(match)}
      style={styles.card}
    >
      <View style={[styles.edge, { backgroundColor: colors[edgeColor] }]} />
      <Column isFlexible style={styles.teams}>
        {Boolean(title) && (
          <Text
            variant="captionStrong"
            weight={600}
            color="textSecondary"
            maxFontSizeMultiplier={1.5}
            style={styles.title}
          >
            {title}
          </Text>
        )}
        <MatchTeamRow side="home" team={homeTeam} name={names.homeName} {...rowProps} />
        <MatchTeamRow side="away" team={awayTeam} name={names.awayName} {...rowProps} />
        {shootoutText && <Note icon="soccer" text={shootoutText} color="accentText" />}
        {isPostponed && <Note icon="information-outline" text={t('football.noNewDate')} />}
        {venue && !isPostponed && <Note icon="map-marker-outline" text={venue.name} />}
        {match.isWaiting && <Note icon="clock-outline" text={t('football.waiting')} color="warning" />}
      </Column>
      <Column gap="xs" align="center" justify="center" style={[styles.status, { minWidth: statusWidth }]}>
        <MatchStatusColumn match={match} isStale={isStale} />
      </Column>
    </Touchable>
  );
});

const createStyles = ({ colors, spacing, radii }) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      overflow: 'hidden',
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.card,
    },
    edge: { width: 4 },
    teams: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
    title: { marginBottom: 2 },
    note: { marginTop: spacing.xs },
    noteText: { flexShrink: 1 },
    status: {
      maxWidth: '36%',
      marginVertical: spacing.md,
      paddingHorizontal: spacing.xs,
      borderLeftWidth: 1,
      borderColor: colors.outline,
    },
  });
