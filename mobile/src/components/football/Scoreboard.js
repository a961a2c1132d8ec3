import { hasStarted } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../theme/ThemeContext.js';
import { Column, Row } from '../Stack.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';
import { Crest } from './Crest.js';
import { ScoreNumeral } from './ScoreNumeral.js';

const REGULAR_SIZES = { crest: 64, score: 60 };
const COMPACT_SIZES = { crest: 52, score: 52 };

function Side({ team, name, crestSize, onPress }) {
  const styles = useStyles(createStyles);
  const content = (
    <>
      <Crest team={team} size={crestSize} />
      <Text
        variant="label"
        weight={team ? 700 : 400}
        color={team ? 'text' : 'textSecondary'}
        align="center"
        numberOfLines={3}
        maxFontSizeMultiplier={1.4}
        style={!team && styles.undecidedName}
      >
        {name}
      </Text>
    </>
  );
  if (!team || !onPress) return <View style={styles.side}>{content}</View>;
  return (
    <Touchable aria-label={name} onPress={() => onPress(team.id)} style={styles.side}>
      {content}
    </Touchable>
  );
}

/**
 * Two crests around the score, with `children` under it; the sides come from `getMatchSides`.
 * Before the match starts, `headline` stands in for the score. `isStale` greys a cached live score.
 */
export function Scoreboard({
  match,
  homeTeam,
  awayTeam,
  homeName = homeTeam?.name,
  awayName = awayTeam?.name,
  headline,
  isCompact,
  isStale,
  onTeamPress,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const sizes = isCompact ? COMPACT_SIZES : REGULAR_SIZES;
  const { homeScore, awayScore } = match;
  const numeralProps = {
    size: Math.max(homeScore, awayScore) > 9 ? 40 : sizes.score,
    color: isStale ? 'textSecondary' : 'text',
    allowFontScaling: false,
  };
  const scoreRowStyle = { minHeight: sizes.crest * 1.15 };
  return (
    <Row gap="xs" align="flex-start">
      <Side team={homeTeam} name={homeName} crestSize={sizes.crest} onPress={onTeamPress} />
      <Column gap="xs" align="center" style={styles.center}>
        {hasStarted(match) ? (
          <Row
            gap="md"
            accessible
            role="img"
            aria-label={t('football.scoreLine', { homeName, awayName, homeScore, awayScore })}
            style={scoreRowStyle}
          >
            <ScoreNumeral score={homeScore} {...numeralProps} />
            <View style={styles.dash} />
            <ScoreNumeral score={awayScore} {...numeralProps} />
          </Row>
        ) : (
          <Row style={scoreRowStyle}>
            <Text variant="display" align="center" color={headline ? 'text' : 'textTertiary'} allowFontScaling={false}>
              {headline ?? t('football.versusMark')}
            </Text>
          </Row>
        )}
        {children}
      </Column>
      <Side team={awayTeam} name={awayName} crestSize={sizes.crest} onPress={onTeamPress} />
    </Row>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    side: { flex: 1, alignItems: 'center', gap: spacing.sm },
    undecidedName: { paddingHorizontal: spacing.sm },
    center: { minWidth: 112, maxWidth: '46%' },
    dash: { width: 15, height: 3, backgroundColor: colors.textTertiary },
  });
