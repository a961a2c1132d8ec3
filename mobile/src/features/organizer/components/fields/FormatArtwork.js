import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Crest } from '../../../../components/football/Crest.js';
import { LogoMark } from '../../../../components/Logo.js';
import { Column, Row } from '../../../../components/Stack.js';
import { Text } from '../../../../components/Text.js';
import { useStyles, useTheme } from '../../../../theme/ThemeContext.js';

// Ids only select the crests' colors.
const TEAM_IDS = ['north', 'south', 'east', 'west'];
const TABLE_POINTS = [9, 7, 4];

export function LeagueArtwork() {
  const styles = useStyles(createStyles);
  return (
    <Column gap="xs" aria-hidden>
      {TABLE_POINTS.map((points, index) => (
        <Row key={points} gap="sm" style={styles.slot}>
          <Text variant="captionStrong" isTabular allowFontScaling={false}>
            {index + 1}
          </Text>
          <Crest team={{ id: TEAM_IDS[index] }} size={16} />
          <Column isFlexible>
            <View style={[styles.bar, index === 0 && styles.leadingBar, { width: `${points * 10}%` }]} />
          </Column>
          <Text variant="captionStrong" isTabular allowFontScaling={false}>
            {points}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

function BracketHalf({ teamIds, isMirrored }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  return (
    <Row isFlexible style={isMirrored && styles.mirrored}>
      <Column gap="xl" isFlexible>
        {teamIds.map((id) => (
          <Row key={id} gap="sm" style={styles.slot}>
            <Crest team={{ id }} size={16} />
            <Column isFlexible style={styles.bar} />
          </Row>
        ))}
      </Column>
      <Svg width={32} height={76}>
        <Path d="M0 14H16V62H0M16 38H30" fill="none" stroke={colors.neutralEdge} strokeWidth={2} />
      </Svg>
      <Crest team={{ id: teamIds[0] }} size={22} />
    </Row>
  );
}

export function KnockoutArtwork() {
  return (
    <Row gap="md" aria-hidden>
      <BracketHalf teamIds={TEAM_IDS.slice(0, 2)} />
      <LogoMark size={44} />
      <BracketHalf teamIds={TEAM_IDS.slice(2)} isMirrored />
    </Row>
  );
}

const createStyles = ({ colors, spacing, radii }) =>
  StyleSheet.create({
    slot: {
      height: 28,
      paddingHorizontal: spacing.sm,
      borderRadius: radii.xs,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.card,
    },
    bar: { height: 6, borderRadius: 3, backgroundColor: colors.outline },
    leadingBar: { backgroundColor: colors.accent },
    mirrored: { transform: [{ scaleX: -1 }] },
  });
