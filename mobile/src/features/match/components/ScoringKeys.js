import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Crest } from '../../../components/football/Crest.js';
import { Icon } from '../../../components/Icon.js';
import { useToastClearance } from '../../../components/overlay/useToastClearance.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { useBottomInset } from '../../../components/useBottomInset.js';
import { useStyles } from '../../../theme/ThemeContext.js';
import { spacing, TOUCH_TARGET } from '../../../theme/tokens.js';

function TeamKeys({ team, isCompact, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const getKeyProps = (type) => ({
    'aria-label': t(`match.keys.${type}For`, { teamName: team.name }),
    onPress: () => onPress({ type, teamId: team.id }),
    style: [styles.key, styles[type], isCompact && styles.compactKey],
  });
  return (
    <Column gap="sm" isFlexible>
      <Row gap={isCompact ? 'xs' : 'sm'} justify="center">
        <Crest team={team} size={isCompact ? 20 : 26} />
        <Text
          variant={isCompact ? 'label' : 'bodyStrong'}
          weight={700}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.teamName}
        >
          {team.name}
        </Text>
      </Row>
      <Touchable {...getKeyProps('goal')}>
        <Icon name="soccer" size={isCompact ? 22 : 28} color="white" />
        <Text variant={isCompact ? 'heading' : 'headline'} weight={800} color="white" maxFontSizeMultiplier={1.3}>
          {t('football.event.goal')}
        </Text>
      </Touchable>
      <Row gap="sm">
        {['yellow', 'red'].map((type) => {
          const color = type === 'yellow' ? 'onAccent' : 'white';
          return (
            <Touchable key={type} {...getKeyProps(type)}>
              {!isCompact && <Column style={[styles.cardOutline, styles[`${type}CardOutline`]]} />}
              <Text variant="label" weight={700} color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {t(`match.keys.${type}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

/** `onPress` receives the `type` and `teamId` of the new event. */
export function ScoringKeys({ teams, isCompact, onPress }) {
  const styles = useStyles(createStyles);
  const bottomInset = useBottomInset();
  const handleLayout = useToastClearance();
  return (
    <Row
      gap="lg"
      align="flex-end"
      onLayout={handleLayout}
      style={[styles.panel, { paddingBottom: bottomInset + spacing.md }]}
    >
      {teams.map((team) => (
        <TeamKeys key={team.id} team={team} isCompact={isCompact} onPress={onPress} />
      ))}
    </Row>
  );
}

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    panel: {
      paddingTop: spacing.md,
      paddingHorizontal: spacing.lg,
      borderTopLeftRadius: radii.lg,
      borderTopRightRadius: radii.lg,
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: colors.outline,
      backgroundColor: colors.inset,
    },
    teamName: { flexShrink: 1 },
    key: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.md, borderBottomWidth: 4 },
    goal: {
      minHeight: 88,
      flexDirection: 'row',
      gap: spacing.sm,
      backgroundColor: colors.win,
      borderColor: colors.winEdge,
    },
    yellow: { flex: 1, minHeight: 64, gap: spacing.xs, backgroundColor: colors.accent, borderColor: colors.accentEdge },
    red: { flex: 1, minHeight: 64, gap: spacing.xs, backgroundColor: colors.live, borderColor: colors.liveEdge },
    compactKey: { minHeight: TOUCH_TARGET },
    cardOutline: { width: 14, height: 19, borderWidth: 2, borderRadius: 3, transform: [{ rotate: '8deg' }] },
    yellowCardOutline: { borderColor: colors.onAccent },
    redCardOutline: { borderColor: colors.white },
  });
