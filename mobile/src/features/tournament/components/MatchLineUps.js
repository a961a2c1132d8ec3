import { findHighestCard, listLineUpIds, listTeamPlayers } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card.js';
import { Crest } from '../../../components/football/Crest.js';
import { EventIcon } from '../../../components/football/EventIcon.js';
import { NameText } from '../../../components/football/NameText.js';
import { Section } from '../../../components/Section.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { formatPlayerName } from '../../../i18n/matchNames.js';
import { useStyles } from '../../../theme/ThemeContext.js';

function LineUp({ team, players, events }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Column gap="sm" padding="md" isFlexible>
      <Row gap="sm" style={styles.heading}>
        <Crest team={team} size={20} />
        <Text
          variant="label"
          weight={700}
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.name}
        >
          {team.name}
        </Text>
      </Row>
      {players.map((player) => {
        const cardType = findHighestCard(events, player.playerId);
        return (
          <Row key={player.playerId} gap="xs" accessible>
            <Text
              variant="label"
              color="textSecondary"
              isTabular
              maxFontSizeMultiplier={1.2}
              style={styles.shirtNumber}
            >
              {player.shirtNumber ?? '–'}
            </Text>
            <NameText name={formatPlayerName(player)} weight={500} style={styles.name} />
            {cardType && <EventIcon type={cardType} size={14} />}
          </Row>
        );
      })}
      {players.length === 0 && (
        <Text variant="detail" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {t('tournament.match.noLineUp')}
        </Text>
      )}
    </Column>
  );
}

/** Who played on each side. It is absent until an organizer records either line-up. */
export function MatchLineUps({ record, sides: { homeTeam, awayTeam }, rosterById }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  function listPlayers(teamId) {
    const playerIds = listLineUpIds(record, teamId);
    const entries = playerIds.map((playerId) => rosterById.get(playerId)).filter(Boolean);
    return listTeamPlayers(entries, teamId, playerIds);
  }

  const [homePlayers, awayPlayers] = [record.match.homeTeamId, record.match.awayTeamId].map(listPlayers);
  if (homePlayers.length + awayPlayers.length === 0) return null;
  return (
    <Section title={t('tournament.match.lineUps')}>
      <Card style={styles.card}>
        <LineUp team={homeTeam} players={homePlayers} events={record.events} />
        <View style={styles.divider} />
        <LineUp team={awayTeam} players={awayPlayers} events={record.events} />
      </Card>
    </Section>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    card: { flexDirection: 'row' },
    divider: { width: 1, marginVertical: spacing.md, backgroundColor: colors.outline },
    heading: { marginBottom: spacing.xs },
    shirtNumber: { minWidth: 24 },
    name: { flexShrink: 1 },
  });
