import { Trans } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens.js';
import { Card } from '../Card.js';
import { Row } from '../Stack.js';
import { Text } from '../Text.js';
import { Crest } from './Crest.js';

export function ByeRow({ team }) {
  return (
    <Card variant="inset" style={styles.card}>
      <Row gap="sm">
        <Crest team={team} />
        <Text variant="detail" color="textSecondary" maxFontSizeMultiplier={1.5} style={styles.text}>
          <Trans
            i18nKey="football.bye"
            components={{
              team: (
                <Text variant="label" maxFontSizeMultiplier={1.5}>
                  {team.name}
                </Text>
              ),
            }}
          />
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  text: { flex: 1 },
});
