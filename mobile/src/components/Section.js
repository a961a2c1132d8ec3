import { StyleSheet } from 'react-native';
import { Column, Row } from './Stack.js';
import { Text } from './Text.js';

/** A heading, with a quiet `detail` text or any `trailing` element at its right, above `children`. */
export function Section({ title, detail, trailing, children }) {
  return (
    <Column gap="sm">
      <Row gap="sm">
        <Text variant="heading" role="heading" style={styles.title}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="detail" color="textSecondary">
            {detail}
          </Text>
        )}
        {trailing}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
