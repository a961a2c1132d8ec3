import { hasStarted } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStyles } from '../../theme/ThemeContext.js';
import { textVariants } from '../../theme/tokens.js';
import { Column, Row } from '../Stack.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';
import { Crest } from './Crest.js';
import { estimateWordWidth } from './estimateWordWidth.js';
import { NameText } from './NameText.js';
import { ScoreNumeral } from './ScoreNumeral.js';
import { useTextScale } from './useTextScale.js';

const REGULAR_SIZES = { crest: 64, score: 60 };
const COMPACT_SIZES = { crest: 52, score: 52 };

const MIN_REGULAR_WIDTH = 360;
/** The score and the gutters take this much of the window, and the two sides share the rest. */
const RESERVED_WIDTH = 156;
const MAX_NAME_SCALE = 1.4;
const MAX_NAME_LENGTH_UNDER_CREST = 28;

function useFitsUnderCrests(names) {
  const sideWidth = (useWindowDimensions().width - RESERVED_WIDTH) / 2;
  const fontSize = textVariants.label.size * useTextScale(MAX_NAME_SCALE);
  return names.every(
    (name) => name.length <= MAX_NAME_LENGTH_UNDER_CREST && estimateWordWidth(name) * fontSize <= sideWidth,
  );
}

function SideName({ team, name, ...textProps }) {
  return (
    <NameText
      name={name}
      weight={team ? 700 : 400}
      color={team ? 'text' : 'textSecondary'}
      maxFontSizeMultiplier={MAX_NAME_SCALE}
      {...textProps}
    />
  );
}

function Side({ team, name, crestSize, hasName, onPress }) {
  const styles = useStyles(createStyles);
  const style = hasName && styles.side;
  const content = (
    <>
      <Crest team={team} size={crestSize} />
      {hasName && <SideName team={team} name={name} align="center" style={!team && styles.undecidedName} />}
    </>
  );
  if (!team || !onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable aria-label={name} onPress={() => onPress(team.id)} style={style}>
      {content}
    </Touchable>
  );
}

function Score({ match, homeName, awayName, headline, sizes, isStale }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { homeScore, awayScore } = match;
  const rowStyle = { minHeight: sizes.crest * 1.15 };

  if (!hasStarted(match)) {
    return (
      <Row style={rowStyle}>
        <Text variant="display" align="center" color={headline ? 'text' : 'textTertiary'} allowFontScaling={false}>
          {headline ?? t('football.versusMark')}
        </Text>
      </Row>
    );
  }
  const numeralProps = {
    size: Math.max(homeScore, awayScore) > 9 ? 40 : sizes.score,
    color: isStale ? 'textSecondary' : 'text',
    allowFontScaling: false,
  };
  return (
    <Row
      gap="md"
      accessible
      role="img"
      aria-label={t('football.scoreLine', { homeName, awayName, homeScore, awayScore })}
      style={rowStyle}
    >
      <ScoreNumeral score={homeScore} {...numeralProps} />
      <View style={styles.dash} />
      <ScoreNumeral score={awayScore} {...numeralProps} />
    </Row>
  );
}

/**
 * Two crests around the score, with `children` under it; the sides come from `getMatchSides`.
 * Before the match starts, `headline` stands in for the score. `isStale` greys a cached live score.
 * Names that do not fit under their crests get a row of their own.
 */
export function Scoreboard({
  match,
  homeTeam,
  awayTeam,
  homeName = homeTeam.name,
  awayName = awayTeam.name,
  headline,
  isCompact,
  isStale,
  onTeamPress,
  children,
}) {
  const styles = useStyles(createStyles);
  const { width } = useWindowDimensions();
  const fitsUnderCrests = useFitsUnderCrests([homeName, awayName]);
  const sizes = isCompact || width < MIN_REGULAR_WIDTH ? COMPACT_SIZES : REGULAR_SIZES;
  const sideProps = { crestSize: sizes.crest, hasName: fitsUnderCrests, onPress: onTeamPress };

  return (
    <Column gap="sm" style={!fitsUnderCrests && styles.inset}>
      <Row gap="xs" align={fitsUnderCrests ? 'flex-start' : 'flex-end'} justify="space-between">
        <Side team={homeTeam} name={homeName} {...sideProps} />
        <Column gap="xs" align="center" style={styles.center}>
          <Score {...{ match, homeName, awayName, headline, sizes, isStale }} />
          {children}
        </Column>
        <Side team={awayTeam} name={awayName} {...sideProps} />
      </Row>
      {!fitsUnderCrests && (
        <Row gap="lg" align="flex-start">
          <SideName team={homeTeam} name={homeName} style={styles.wideName} />
          <SideName team={awayTeam} name={awayName} align="right" style={styles.wideName} />
        </Row>
      )}
    </Column>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    side: { flex: 1, alignItems: 'center', gap: spacing.sm },
    undecidedName: { maxWidth: 112 },
    wideName: { flex: 1 },
    inset: { paddingHorizontal: spacing.sm },
    center: { minWidth: 112, maxWidth: '46%' },
    dash: { width: 15, height: 3, backgroundColor: colors.textTertiary },
  });
