import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Badge } from '../../../components/Badge.js';
import { Crest } from '../../../components/football/Crest.js';
import { Header } from '../../../components/Header.js';
import { Column, Row } from '../../../components/Stack.js';
import { SummaryTiles } from '../../../components/SummaryTiles.js';
import { Text } from '../../../components/Text.js';
import { getKit } from '../../../theme/identityColors.js';
import { ThemeScope, useTheme } from '../../../theme/ThemeContext.js';
import { NARROW_WIDTH, spacing } from '../../../theme/tokens.js';

const TILES_OVERLAP = 36;
const LONG_NAME_LENGTH = 30;
const STRIPES_SIZE = 400;
// y = 0 is the edge between `TeamBar` and `TeamHeader`, so the stripes continue from one into the other.
const STRIPES_PATH = 'M460-400h24L124 400h-24ZM500-400h64L204 400h-64Z';

function KitStripes({ isAboveEdge }) {
  const { colors } = useTheme();
  const viewBox = `0 ${isAboveEdge ? -STRIPES_SIZE : 0} ${STRIPES_SIZE} ${STRIPES_SIZE}`;
  return (
    <View style={[styles.stripes, isAboveEdge ? styles.stripesAbove : styles.stripesBelow]} aria-hidden>
      <Svg width={STRIPES_SIZE} height={STRIPES_SIZE} viewBox={viewBox}>
        <Path d={STRIPES_PATH} fill={colors.black} opacity={0.16} />
      </Svg>
    </View>
  );
}

/** The pinned bar above `TeamHeader`, in the same kit color. */
export function TeamBar({ team, hasTitle, actions }) {
  return (
    <View style={[styles.clipped, { backgroundColor: getKit(team.id).primary }]}>
      <KitStripes isAboveEdge />
      <ThemeScope scheme="dark">
        <Header variant="onImage" title={hasTitle ? team.name : undefined} actions={actions} />
      </ThemeScope>
    </View>
  );
}

function getNameVariant(name, isNarrow) {
  if (name.length > LONG_NAME_LENGTH) return 'heading';
  return isNarrow ? 'headline' : 'title';
}

/** Crest and name on the kit color, with the summary tiles over its lower edge. It extends across the page gutter. */
export function TeamHeader({ team, tournamentName, tiles }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < NARROW_WIDTH;
  const kitStyle = { backgroundColor: getKit(team.id).primary };
  return (
    <View style={styles.container}>
      <Row gap="lg" style={[styles.band, styles.clipped, kitStyle]}>
        <KitStripes />
        <ThemeScope scheme="dark">
          <Crest team={team} size={isNarrow ? 56 : 68} />
        </ThemeScope>
        <Column isFlexible gap="xs" align="flex-start">
          <Text
            variant={getNameVariant(team.name, isNarrow)}
            weight={800}
            maxFontSizeMultiplier={1.3}
            role="heading"
            color="white"
          >
            {team.name}
          </Text>
          <Text variant="detail" weight={500} color="white" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {tournamentName}
          </Text>
          {team.isWithdrawn && <Badge tone="error" icon="flag-outline" label={t('football.withdrawn')} />}
        </Column>
      </Row>
      <SummaryTiles tiles={tiles} style={styles.tiles} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -spacing.lg, marginTop: -spacing.md },
  clipped: { overflow: 'hidden' },
  stripes: { position: 'absolute', right: 0, pointerEvents: 'none' },
  stripesAbove: { bottom: 0 },
  stripesBelow: { top: 0 },
  band: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: TILES_OVERLAP + spacing.xl },
  tiles: { marginHorizontal: spacing.lg, marginTop: -TILES_OVERLAP },
});
