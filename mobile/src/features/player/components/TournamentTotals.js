import { PLAYER_STAT_NAMES } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowGroup } from '../../../components/Card.js';
import { PlayerStatIcon } from '../../../components/football/PlayerStatIcon.js';
import { TournamentTile } from '../../../components/football/TournamentTile.js';
import { Section } from '../../../components/Section.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { spacing } from '../../../theme/tokens.js';

function getCountColor(statName, count) {
  if (count === 0) return 'textTertiary';
  return statName === 'goalCount' ? 'accentText' : 'text';
}

function TournamentRow({ tournament, onPress }) {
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
      </Column>
      <Row>
        {PLAYER_STAT_NAMES.map((statName) => (
          <Text
            key={statName}
            variant="bodyStrong"
            align="center"
            isTabular
            maxFontSizeMultiplier={1.2}
            color={getCountColor(statName, totals[statName])}
            style={styles.statColumn}
          >
            {totals[statName]}
          </Text>
        ))}
      </Row>
    </Touchable>
  );
}

export function TournamentTotals({ tournaments, onOpenTournament }) {
  const { t } = useTranslation();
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
    <Section title={t('player.byTournament')} trailing={columnIcons}>
      <RowGroup>
        {tournaments.map((tournament) => (
          <TournamentRow key={tournament.id} tournament={tournament} onPress={() => onOpenTournament(tournament.id)} />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md, paddingRight: spacing.sm },
  columnIcons: { paddingRight: spacing.sm + 1 },
  statColumn: { width: 28 },
});
