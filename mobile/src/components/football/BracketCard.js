import { getEffectiveKickoff } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatDayAndTime } from '../../i18n/formatDates.js';
import { formatMatchName, getMatchSides } from '../../i18n/matchNames.js';
import { useStyles } from '../../theme/ThemeContext.js';
import { Icon } from '../Icon.js';
import { Column, Row } from '../Stack.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';
import { Crest } from './Crest.js';
import { describeMatch, formatMatchStatus, formatShootoutWinner } from './describeMatch.js';
import { MatchTeamRow } from './MatchTeamRow.js';
import { NameText } from './NameText.js';
import { useTextScale } from './useTextScale.js';

const MIN_WIDTH_FOR_FULL_NAME = 360;

function getStatus({ t, match, sides, isNarrow, isStale }) {
  const shootoutText = formatShootoutWinner(match, sides);
  const kickoff = getEffectiveKickoff(match);
  if (match.isWaiting) return { text: t('football.bracket.waiting'), color: 'warning' };
  if (shootoutText) return { text: isNarrow ? t('football.bracket.shootout') : shootoutText, color: 'accentText' };
  if (match.status === 'live')
    return isStale ? { text: t('football.wasLive') } : { text: t('football.live'), color: 'error' };
  if (match.status === 'postponed') return { text: formatMatchStatus(match), color: 'warning' };
  if (match.status !== 'scheduled') return { text: formatMatchStatus(match) };
  return { text: kickoff === null ? t('football.noTime') : formatDayAndTime(kickoff) };
}

/** One match of a `Bracket`. `isNarrow` is for a quarter-final, which has half the width. */
export function BracketCard({ match, matches, teamsById, myTeamId, isFinal, isNarrow, isStale, onMatchPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const sides = getMatchSides(match, { matches, teamsById });
  const matchName = formatMatchName(match, matches);
  const isAbbreviated = useWindowDimensions().width / useTextScale(1.2) < MIN_WIDTH_FOR_FULL_NAME;
  const status = getStatus({ t, match, sides, isNarrow, isStale });
  const getTextProps = (color = 'textSecondary') => ({
    variant: 'captionStrong',
    weight: isFinal ? 700 : 600,
    color: isFinal ? 'onAccent' : color,
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.2,
  });
  const rowProps = { match, myTeamId, isStale, isCompact: true, isNarrow };
  return (
    <Touchable
      aria-label={`${matchName}: ${describeMatch(match, sides)}`}
      disabled={!onMatchPress}
      onPress={() => onMatchPress(match)}
      style={[styles.card, isFinal && styles.finalCard]}
    >
      <Row justify="space-between" isWrapped style={[styles.header, isFinal && styles.finalHeader]}>
        <Row gap="xs">
          {isFinal && <Icon name="trophy" size={16} color="onAccent" />}
          <Text {...getTextProps()} style={isFinal && styles.finalName}>
            {isNarrow && isAbbreviated ? t('football.bracket.shortQuarterFinal', match) : matchName}
          </Text>
        </Row>
        <Text {...getTextProps(status.color)}>{status.text}</Text>
      </Row>
      <View style={styles.teams}>
        <MatchTeamRow side="home" team={sides.homeTeam} name={sides.homeName} {...rowProps} />
        <MatchTeamRow side="away" team={sides.awayTeam} name={sides.awayName} {...rowProps} />
      </View>
    </Touchable>
  );
}

/** Stands where a team that skips the round would have played. */
export function BracketByeCard({ team, name }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Row gap="sm" padding="md" accessible style={styles.byeCard}>
      <Crest team={team} />
      <Column isFlexible>
        <NameText name={name} maxFontSizeMultiplier={1.3} />
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {t('football.bracket.bye')}
        </Text>
      </Column>
    </Row>
  );
}

const createStyles = ({ colors, spacing, radii }) =>
  StyleSheet.create({
    card: {
      flexGrow: 1,
      overflow: 'hidden',
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.card,
    },
    finalCard: { borderColor: colors.accent },
    header: {
      columnGap: spacing.sm,
      paddingHorizontal: 10,
      paddingVertical: 5,
      borderBottomWidth: 1,
      borderColor: colors.separator,
    },
    finalHeader: { backgroundColor: colors.accent, borderColor: colors.accent },
    finalName: { textTransform: 'uppercase', letterSpacing: 0.6 },
    teams: { paddingHorizontal: 10, paddingVertical: 3 },
    byeCard: {
      flexGrow: 1,
      borderRadius: radii.md,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.fieldOutline,
      backgroundColor: colors.page,
    },
  });
