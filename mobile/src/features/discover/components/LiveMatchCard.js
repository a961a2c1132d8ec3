import { getMatchMinute } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge.js';
import { Crest } from '../../../components/football/Crest.js';
import { describeMatch } from '../../../components/football/describeMatch.js';
import { LiveBadge } from '../../../components/football/LiveBadge.js';
import { ScoreNumeral } from '../../../components/football/ScoreNumeral.js';
import { Wedges } from '../../../components/Header.js';
import { Icon } from '../../../components/Icon.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { useNow } from '../../../components/useNow.js';
import { formatPlayerName } from '../../../i18n/matchNames.js';
import { useLiveMatchSummary } from '../../../queries/discover/featuredMatchQueries.js';
import { useTeamsByIdQuery } from '../../../queries/tournament/tournamentQueries.js';
import { ThemeScope, useStyles, useTheme } from '../../../theme/ThemeContext.js';

function TeamLine({ team, score, isStale }) {
  const styles = useStyles(createStyles);
  return (
    <Row gap="md">
      <Crest team={team} size={32} />
      <Text variant="heading" weight={600} numberOfLines={2} maxFontSizeMultiplier={1.5} style={styles.flexibleText}>
        {team?.name}
      </Text>
      <ScoreNumeral score={score} size={32} color={isStale ? 'textSecondary' : 'text'} />
    </Row>
  );
}

/** `entry` comes from `useFeaturedMatches`. `isStale` greys a cached score and stops its clock. */
export function LiveMatchCard({ entry, isStale, onPress, style }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { tournament } = entry;
  const { match, goal, scorer } = useLiveMatchSummary(entry.match);
  const teamsById = useTeamsByIdQuery(tournament.id).data;
  const minute = getMatchMinute(match, useNow(10_000));
  const homeTeam = teamsById?.get(match.homeTeamId);
  const awayTeam = teamsById?.get(match.awayTeamId);

  function formatFooterText() {
    if (!goal) return t('discover.myTournaments.followMatch');
    const name = scorer ? formatPlayerName(scorer) : teamsById?.get(goal.teamId)?.name;
    return t(`discover.myTournaments.${goal.minute ? 'goalWithMinute' : 'goal'}`, { name, minute: goal.minute });
  }

  return (
    <Touchable
      aria-label={describeMatch(match, { homeName: homeTeam?.name, awayName: awayTeam?.name })}
      onPress={() => onPress(match)}
      style={[styles.card, style]}
    >
      <ThemeScope scheme="dark">
        <View style={styles.body}>
          <Wedges color={colors.panelRaised} />
          <Column gap="sm" padding="lg">
            <Row gap="sm">
              {isStale || match.status !== 'live' ? (
                <Badge label={t(`football.status.${match.status}`)} />
              ) : (
                <LiveBadge minute={minute} />
              )}
              <Text
                variant="detail"
                color="textSecondary"
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                style={styles.flexibleText}
              >
                {match.stage === 'league'
                  ? t('discover.myTournaments.tournamentAndRound', { name: tournament.name, round: match.round })
                  : tournament.name}
              </Text>
            </Row>
            <TeamLine team={homeTeam} score={match.homeScore} isStale={isStale} />
            <TeamLine team={awayTeam} score={match.awayScore} isStale={isStale} />
          </Column>
        </View>
      </ThemeScope>
      <Row gap="sm" style={styles.footer}>
        <Icon name="soccer" size={18} color="onAccent" />
        <Text
          variant="label"
          weight={700}
          color="onAccent"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          style={styles.flexibleText}
        >
          {formatFooterText()}
        </Text>
        <Icon name="chevron-right" color="onAccent" />
      </Row>
    </Touchable>
  );
}

const createStyles = ({ colors, spacing, radii }) =>
  StyleSheet.create({
    card: { overflow: 'hidden', borderRadius: radii.lg, backgroundColor: colors.panel },
    body: { overflow: 'hidden' },
    flexibleText: { flex: 1 },
    footer: {
      minHeight: 36,
      paddingVertical: spacing.sm,
      paddingLeft: spacing.lg,
      paddingRight: spacing.md,
      backgroundColor: colors.accent,
    },
  });
