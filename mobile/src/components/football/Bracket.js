import { findFeederMatch, findFinal, findThirdPlaceMatch, hasResult } from '@cupside/domain';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getMatchSides } from '../../i18n/matchNames.js';
import { useStyles, useTheme } from '../../theme/ThemeContext.js';
import { Row } from '../Stack.js';
import { BracketByeCard, BracketCard } from './BracketCard.js';

/** The final and the two rounds before it. */
export const BRACKET_ROUND_COUNT = 3;

const SIDES = ['home', 'away'];
const CONNECTOR_SIZE = { width: 200, height: 26 };
const STRAIGHT_PATH = 'M100 0V26';
const FORK_PATHS = { home: 'M10 0V7Q10 13 16 13H100V26', away: 'M190 0V7Q190 13 184 13H100V26' };

/** `lines` is `[{ path, feeder }]`: solid once the feeder has a result, or for a bye, and dashed until then. */
function Connector({ lines, isMirrored }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const isDecided = ({ feeder }) => !feeder || hasResult(feeder);
  return (
    <View style={[styles.connector, isMirrored && styles.mirrored]} aria-hidden>
      <Svg {...CONNECTOR_SIZE} fill="none" strokeWidth={2}>
        {lines
          .filter((line) => !isDecided(line))
          .map(({ path }) => (
            <Path key={path} d={path} stroke={colors.fieldOutline} strokeDasharray="3 4" />
          ))}
        {lines.filter(isDecided).map(({ path }) => (
          <Path key={path} d={path} stroke={colors.accent} />
        ))}
      </Svg>
    </View>
  );
}

/** The card that leads to `side` of `match`. */
function FeederCard({ match, side, ...cardProps }) {
  const feeder = findFeederMatch(match, side, cardProps.matches);
  if (feeder) return <BracketCard match={feeder} {...cardProps} />;
  const sides = getMatchSides(match, cardProps);
  return <BracketByeCard team={sides[`${side}Team`]} name={sides[`${side}Name`]} />;
}

function QuarterFinals({ semiFinal, isMirrored, ...cardProps }) {
  const styles = useStyles(createStyles);
  const lines = SIDES.map((side) => ({
    path: FORK_PATHS[side],
    feeder: findFeederMatch(semiFinal, side, cardProps.matches),
  }));
  if (!lines.some(({ feeder }) => feeder)) return null;
  return (
    <>
      <Row gap="sm" align="stretch">
        {SIDES.map((side) => (
          <View key={side} style={styles.quarterFinal}>
            <FeederCard match={semiFinal} side={side} isNarrow {...cardProps} />
          </View>
        ))}
      </Row>
      <Connector lines={lines} isMirrored={isMirrored} />
    </>
  );
}

/** Everything that leads to one `side` of the final. The away half is the home half upside down. */
function BracketHalf({ final, side, ...cardProps }) {
  const styles = useStyles(createStyles);
  const semiFinal = findFeederMatch(final, side, cardProps.matches);
  const isMirrored = side === 'away';
  return (
    <View style={isMirrored && styles.mirroredHalf}>
      {semiFinal && <QuarterFinals semiFinal={semiFinal} isMirrored={isMirrored} {...cardProps} />}
      <View style={styles.semiFinal}>
        <FeederCard match={final} side={side} {...cardProps} />
      </View>
      <Connector lines={[{ path: STRAIGHT_PATH, feeder: semiFinal }]} />
    </View>
  );
}

/**
 * The last eight teams of a knockout, mirrored around the final on a centre circle, with any third-place match below.
 * Props: `matches`, `teamsById`, and optionally `myTeamId`, `isStale` and `onMatchPress(match)`.
 */
export function Bracket(cardProps) {
  const styles = useStyles(createStyles);
  const final = findFinal(cardProps.matches);
  const thirdPlaceMatch = findThirdPlaceMatch(cardProps.matches);
  const hasSemiFinals = SIDES.some((side) => findFeederMatch(final, side, cardProps.matches));
  return (
    <View style={styles.bracket}>
      {hasSemiFinals && <BracketHalf final={final} side="home" {...cardProps} />}
      <View style={styles.pitchCenter}>
        <View style={styles.centerCircle} />
        <View style={styles.halfwayLine} />
        <View style={styles.final}>
          <BracketCard match={final} isFinal {...cardProps} />
        </View>
      </View>
      {hasSemiFinals && <BracketHalf final={final} side="away" {...cardProps} />}
      {thirdPlaceMatch && (
        <View style={[styles.semiFinal, styles.thirdPlace]}>
          <BracketCard match={thirdPlaceMatch} {...cardProps} />
        </View>
      )}
    </View>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    bracket: { flexGrow: 1, minHeight: 340, justifyContent: 'center' },
    mirroredHalf: { flexDirection: 'column-reverse' },
    quarterFinal: { flex: 1 },
    semiFinal: { alignSelf: 'center', width: 256 },
    thirdPlace: { marginTop: spacing.xxl },
    final: { width: 288, maxWidth: '100%' },
    connector: { alignSelf: 'center' },
    mirrored: { transform: [{ scaleY: -1 }] },
    pitchCenter: { zIndex: -1, alignItems: 'center', justifyContent: 'center' },
    centerCircle: {
      position: 'absolute',
      width: 316,
      height: 316,
      borderRadius: 158,
      borderWidth: 1,
      borderColor: colors.outline,
    },
    halfwayLine: { position: 'absolute', width: '100%', height: 1, backgroundColor: colors.outline },
  });
