import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card.js';
import { Icon } from '../../../components/Icon.js';
import { Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';

/** What a step will do. `items` is `[{ icon, text }]`; falsy items are skipped. */
export function ConsequenceList({ items }) {
  return (
    <Card variant="inset" padding="lg" gap="md">
      {items.filter(Boolean).map(({ icon, text }) => (
        <Row key={text} gap="md" align="flex-start">
          <Icon name={icon} size={20} isScalable color="textSecondary" />
          <Text variant="detail" style={styles.text}>
            {text}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
