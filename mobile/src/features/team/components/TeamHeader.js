import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge.js';
import { Crest } from '../../../components/football/Crest.js';
import { Header, Wedges } from '../../../components/Header.js';
import { Column, Row } from '../../../components/Stack.js';
import { SummaryTiles } from '../../../components/SummaryTiles.js';
import { Text } from '../../../components/Text.js';
import { getKit } from '../../../theme/identityColors.js';
import { ThemeScope, useTheme } from '../../../theme/ThemeContext.js';
import { spacing } from '../../../theme/tokens.js';

const TILES_OVERLAP = 36;

/** The pinned bar above `TeamHeader`, in the same kit color. */
export function TeamBar({ team, hasTitle, actions }) {
  return (
    <View style={{ backgroundColor: getKit(team.id).primary }}>
      <ThemeScope scheme="dark">
        <Header variant="onImage" title={hasTitle ? team.name : undefined} actions={actions} />
      </ThemeScope>
    </View>
  );
}

/** Crest and name on the kit color, with the summary tiles over its lower edge. It extends across the page gutter. */
export function TeamHeader({ team, tournamentName, tiles }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const kitStyle = { backgroundColor: getKit(team.id).primary };
  return (
    <View style={styles.container}>
      <Row gap="lg" style={[styles.band, kitStyle]}>
        <Wedges color={colors.black} opacity={0.16} />
        <ThemeScope scheme="dark">
          <Crest team={team} size={68} />
        </ThemeScope>
        <Column isFlexible gap="xs" align="flex-start">
          <Text variant="title" role="heading" color="white">
            {team.name}
          </Text>
          <Text variant="detail" weight={500} color="white">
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
  band: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: TILES_OVERLAP + spacing.xl },
  tiles: { marginHorizontal: spacing.lg, marginTop: -TILES_OVERLAP },
});
