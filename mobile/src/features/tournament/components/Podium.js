import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { Avatar } from '../../../components/Avatar.js';
import { Crest } from '../../../components/football/Crest.js';
import { NameText } from '../../../components/football/NameText.js';
import { useTextScale } from '../../../components/football/useTextScale.js';
import { Icon } from '../../../components/Icon.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { ThemeScope, useStyles, useTheme } from '../../../theme/ThemeContext.js';

export const PODIUM_SIZE = 3;

const STEPS_BY_RANK = {
  1: { medalColor: 'accent', avatarSize: 60, height: 100, countSize: 40 },
  2: { medalColor: 'silver', avatarSize: 48, height: 74, countSize: 28 },
  3: { medalColor: 'bronze', avatarSize: 48, height: 60, countSize: 28 },
};
const INDEXES_LEFT_TO_RIGHT = [1, 0, 2];
/** Room for a name of two lines and a team, so that level players stay level when one name wraps. */
const NAMES_HEIGHT = 52;
const TEXT_PROPS = { align: 'center', numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

function Spotlight({ gradientId }) {
  const { colors } = useTheme();
  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.accent} stopOpacity={0.32} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0.02} />
          </LinearGradient>
        </Defs>
        <Path d="M28 0H72L100 62H0Z" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

function Medallist({ leader }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { medalColor, avatarSize } = STEPS_BY_RANK[leader.rank];
  return (
    <View style={[styles.ring, { borderColor: colors[medalColor] }]}>
      <Avatar {...leader.avatar} size={avatarSize} />
      <Column align="center" justify="center" style={[styles.medal, { backgroundColor: colors[medalColor] }]}>
        <Text variant="captionStrong" weight={800} color="onAccent" allowFontScaling={false}>
          {leader.rank}
        </Text>
      </Column>
      {leader.team && (
        <View style={styles.crest}>
          <Crest team={leader.team} size={20} />
        </View>
      )}
    </View>
  );
}

function Step({ leader, category, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { height, countSize } = STEPS_BY_RANK[leader.rank];
  const namesHeight = NAMES_HEIGHT * useTextScale(TEXT_PROPS.maxFontSizeMultiplier);
  const isFirst = leader.rank === 1;
  return (
    <Touchable
      aria-label={leader.summary}
      disabled={!leader.hasPlayerCard}
      onPress={() => onPress(leader.playerId)}
      style={styles.column}
    >
      {isFirst && <Spotlight gradientId={`spotlight-${leader.playerId}`} />}
      {isFirst && <Icon name="crown" size={22} color="accent" />}
      <Medallist leader={leader} />
      <Column justify="center" style={[styles.names, { minHeight: namesHeight }]}>
        <NameText
          name={leader.name}
          weight={700}
          align="center"
          maxFontSizeMultiplier={TEXT_PROPS.maxFontSizeMultiplier}
        />
        <Text variant="caption" color="textSecondary" {...TEXT_PROPS}>
          {leader.team?.name}
        </Text>
      </Column>
      <Column justify="center" style={[styles.step, isFirst && styles.firstStep, { minHeight: height }]}>
        <Text variant="hero" size={countSize} color={isFirst ? 'onAccent' : 'text'} {...TEXT_PROPS}>
          {leader.count}
        </Text>
        <Text variant="captionStrong" weight={600} color={isFirst ? 'onAccent' : 'textSecondary'} {...TEXT_PROPS}>
          {t(`tournament.stats.${category}.unit`, { count: leader.count })}
        </Text>
      </Column>
    </Touchable>
  );
}

/** Up to three items of `buildLeaders`. Level players stand on steps of equal height. */
export function Podium({ leaders, category, onPress }) {
  const styles = useStyles(createStyles);
  const isLevelPair = leaders.length === 2 && leaders[1].rank === 1;
  return (
    <ThemeScope scheme="dark">
      <Row align="flex-end" style={styles.panel}>
        {(isLevelPair ? [0, 1] : INDEXES_LEFT_TO_RIGHT).map((index) =>
          leaders[index] ? (
            <Step key={index} leader={leaders[index]} category={category} onPress={onPress} />
          ) : (
            <View key={index} style={styles.column}>
              <View style={styles.vacantRing} />
              <View style={styles.step} />
            </View>
          ),
        )}
      </Row>
    </ThemeScope>
  );
}

const createStyles = ({ colors, spacing, radii }) =>
  StyleSheet.create({
    panel: {
      overflow: 'hidden',
      gap: 6,
      paddingHorizontal: spacing.md,
      borderRadius: radii.lg,
      backgroundColor: colors.panel,
    },
    column: { flex: 1, minWidth: 0, alignItems: 'center', paddingTop: spacing.md },
    names: { alignSelf: 'stretch' },
    ring: { marginBottom: 2, padding: 2, borderWidth: 2, borderRadius: radii.full },
    vacantRing: {
      marginBottom: spacing.sm,
      width: 56,
      height: 56,
      borderRadius: 28,
      borderWidth: 1.5,
      borderStyle: 'dashed',
      borderColor: colors.draw,
    },
    medal: { position: 'absolute', left: -6, bottom: -4, width: 22, height: 22, borderRadius: 11 },
    crest: { position: 'absolute', right: -8, bottom: -4 },
    step: {
      alignSelf: 'stretch',
      minHeight: 44,
      marginTop: spacing.xs,
      borderTopLeftRadius: radii.sm,
      borderTopRightRadius: radii.sm,
      backgroundColor: colors.panelRaisedHigh,
    },
    firstStep: { backgroundColor: colors.accent },
  });
