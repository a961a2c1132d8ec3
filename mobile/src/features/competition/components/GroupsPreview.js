import { distributeTeams } from '@cupside/domain';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card.js';
import { Crest } from '../../../components/football/Crest.js';
import { NameText } from '../../../components/football/NameText.js';
import { Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { formatGroupName } from '../../../i18n/matchNames.js';

/** Who is in each group. `teamIds` are in seed order. */
export function GroupsPreview({ teamIds, teamsById, groupCount }) {
  return (
    <Row gap="sm" align="stretch" isWrapped>
      {distributeTeams({ teamIds, groupCount }).map((groupTeamIds, groupIndex) => (
        <Card
          key={groupIndex}
          padding="md"
          gap="sm"
          role="list"
          aria-label={formatGroupName(groupIndex)}
          style={styles.card}
        >
          <Text variant="label" weight={700} color="accentText" maxFontSizeMultiplier={1.4}>
            {formatGroupName(groupIndex)}
          </Text>
          {groupTeamIds.map((teamId) => (
            <Row key={teamId} gap="sm" role="listitem">
              <Crest team={teamsById.get(teamId)} />
              <NameText name={teamsById.get(teamId).name} style={styles.name} />
            </Row>
          ))}
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, flexBasis: '40%', minWidth: 0 }, name: { flex: 1 } });
