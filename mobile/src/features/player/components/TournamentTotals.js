import { PLAYER_STAT_NAMES } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { RowGroup } from '../../../components/Card.js';
import { PlayerStatIcon } from '../../../components/football/PlayerStatIcon.js';
import { TournamentTile } from '../../../components/football/TournamentTile.js';
import { Section } from '../../../components/Section.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { NARROW_WIDTH, spacing } from '../../../theme/tokens.js';

function getCountColor(statName, count) {
  if (count === 0) return 'textTertiary';
  return statName === 'goalCount' ? 'accentText' : 'text';
}

function Count({ statName, totals, ...textProps }) {
  const count = totals[statName];
  return (
    <Text variant="bodyStrong" align="center" isTabular color={getCountColor(statName, count)} {...textProps}>
      {count}
    </Text>
  );
}

function CountColumns({ totals }) {
  return (
    <Row>
      {PLAYER_STAT_NAMES.map((statName) => (
        <Count
          key={statName}
          statName={statName}
          totals={totals}
          maxFontSizeMultiplier={1.2}
          style={styles.statColumn}
        />
      ))}
    </Row>
  );
}

function CountsWithIcons({ totals }) {
  return (
    <Row isWrapped style={styles.countsWithIcons}>
      {PLAYER_STAT_NAMES.map((statName) => (
        <Row key={statName} gap="xs">
          <PlayerStatIcon statName={statName} />
          <Count statName={statName} totals={totals} />
        </Row>
      ))}
    </Row>
  );
}

/** Without `hasColumns`, the counts stand under the names. */
function TournamentRow({ tournament, hasColumns, onPress }) {
  const { t } = useTranslation();
  const { name, team, startDate, totals } = tournament;
  const caption = [team?.name, startDate.slice(0, 4)].filter(Boolean).join(' · ');
  const countLabels = PLAYER_STAT_NAMES.map((statName) => t(`player.counts.${statName}`, { count: totals[statName] }));
  return (
    <Touchable aria-label={[name, caption, ...countLabels].join(', ')} onPress={onPress} style={styles.row}>
      <TournamentTile tournament={tournament} size={36} />
      <Column isFlexible>
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {caption}
        </Text>
        {!hasColumns && <CountsWithIcons totals={totals} />}
      </Column>
      {hasColumns && <CountColumns totals={totals} />}
    </Touchable>
  );
}

export function TournamentTotals({ tournaments, onOpenTournament }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const hasColumns = width / fontScale >= NARROW_WIDTH;
  const columnIcons = (
    <Row style={styles.columnIcons}>
      {PLAYER_STAT_NAMES.map((statName) => (
        <Column key={statName} align="center" style={styles.statColumn}>
          <PlayerStatIcon statName={statName} />
        </Column>
      ))}
    </Row>
  );
  return (
    <Section title={t('player.byTournament')} trailing={hasColumns && columnIcons}>
      <RowGroup>
        {tournaments.map((tournament) => (
          <TournamentRow
            key={tournament.id}
            tournament={tournament}
            hasColumns={hasColumns}
            onPress={() => onOpenTournament(tournament.id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md, paddingRight: spacing.sm },
  columnIcons: { paddingRight: spacing.sm + 1 },
  countsWithIcons: { columnGap: spacing.lg, marginTop: spacing.xs },
  statColumn: { width: 28 },
});
