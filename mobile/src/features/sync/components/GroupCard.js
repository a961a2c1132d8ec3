import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner.js';
import { Card, Separator } from '../../../components/Card.js';
import { Crest } from '../../../components/football/Crest.js';
import { Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { getTeamName } from '../describeEntry.js';
import { StyleSheet } from 'react-native';

function MatchTitle({ entry }) {
  const { t } = useTranslation();
  const { homeTeamId, awayTeamId } = entry.params.expected;
  const [homeTeam, awayTeam] = [homeTeamId, awayTeamId].map((id) => id && { id, name: getTeamName(t, entry, id) });
  const [homeName, awayName] = [homeTeamId, awayTeamId].map((id) => getTeamName(t, entry, id));
  return (
    <Row gap="sm" padding="md">
      <Crest team={homeTeam} />
      <Text variant="label" role="heading" align="center" maxFontSizeMultiplier={1.5} style={styles.title}>
        {t('football.versus', { homeName, awayName })}
      </Text>
      <Crest team={awayTeam} />
    </Row>
  );
}

/** The frame of a group of edits: its match, if it has one, and `banner`, the props of a `Banner`. */
export function GroupCard({ group, banner, children }) {
  return (
    <Card>
      {group.matchId && <MatchTitle entry={group.entries[0]} />}
      {banner ? <Banner isFullWidth {...banner} /> : group.matchId && <Separator />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
