import { getWinnerId, hasStarted } from '@cupside/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStyles, useTheme } from '../../theme/ThemeContext.js';
import { Icon } from '../Icon.js';
import { Column, Row } from '../Stack.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';
import { Crest } from './Crest.js';
import { MatchStatusColumn } from './MatchStatusColumn.js';

const EDGE_COLORS = {
  scheduled: 'neutralEdge',
  postponed: 'postponed',
  live: 'live',
  finished: 'accent',
  forfeit: 'accent',
  noshow: 'accent',
};

function TeamRow({ match, team, name, score, isMyTeam }) {
  const styles = useStyles(createStyles);
  const winnerId = getWinnerId(match);
  const isMuted = !team || Boolean(winnerId && winnerId !== team.id);
  const color = isMuted ? 'textSecondary' : 'text';
  return (
    <Row gap="sm" style={styles.teamRow}>
      <Crest team={team} />
      <Row gap="xs" isFlexible>
        <Text variant="bodyStrong" weight={isMuted ? 400 : 600} color={color} numberOfLines={1} style={styles.teamName}>
          {name}
        </Text>
        {isMyTeam && <Icon name="star" size={15} color="accentText" />}
      </Row>
      {hasStarted(match) && (
        <Text variant="numeral" weight={isMuted ? 500 : 800} color={match.status === 'live' ? 'error' : color}>
          {score}
        </Text>
      )}
    </Row>
  );
}

/** `onPress` receives the match, so one stable callback serves every row. */
export const MatchCard = memo(function MatchCard({ match, homeTeam, awayTeam, venue, myTeamId, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { homeScore, awayScore } = match;
  const homeName = homeTeam?.name ?? t('football.undecided');
  const awayName = awayTeam?.name ?? t('football.undecided');
  const summary = t(hasStarted(match) ? 'football.scoreLine' : 'football.versus', {
    homeName,
    awayName,
    homeScore,
    awayScore,
  });
  return (
    <Touchable
      aria-label={`${summary}, ${t(`football.status.${match.status}`)}`}
      disabled={!onPress}
      onPress={() => onPress(match)}
      style={styles.card}
    >
      <View style={[styles.edge, { backgroundColor: colors[EDGE_COLORS[match.status]] }]} />
      <Column isFlexible style={styles.teams}>
        <TeamRow
          match={match}
          team={homeTeam}
          name={homeName}
          score={homeScore}
          isMyTeam={Boolean(myTeamId) && homeTeam?.id === myTeamId}
        />
        <TeamRow
          match={match}
          team={awayTeam}
          name={awayName}
          score={awayScore}
          isMyTeam={Boolean(myTeamId) && awayTeam?.id === myTeamId}
        />
        {venue && (
          <Row gap="xs" style={styles.venue}>
            <Icon name="map-marker-outline" size={14} color="textSecondary" />
            <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.teamName}>
              {venue.name}
            </Text>
          </Row>
        )}
      </Column>
      <Column gap="xs" align="center" justify="center" style={styles.status}>
        <MatchStatusColumn match={match} />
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
    teamRow: { minHeight: 36 },
    teamName: { flexShrink: 1 },
    venue: { marginTop: spacing.xs },
    status: {
      minWidth: 84,
      maxWidth: '36%',
      marginVertical: spacing.md,
      paddingHorizontal: spacing.xs,
      borderLeftWidth: 1,
      borderColor: colors.outline,
    },
  });
