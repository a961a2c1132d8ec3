import { StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens.js';
import { Column, Row } from './Stack.js';
import { Text } from './Text.js';

/** A heading, with a quiet `detail` text or any `trailing` element at its right, above `children`. */
export function Section({ title, detail, trailing, children }) {
  return (
    <Column gap="sm">
      <Row isWrapped={Boolean(detail)} style={styles.header}>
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

const styles = StyleSheet.create({ header: { columnGap: spacing.sm }, title: { flexGrow: 1, flexShrink: 1 } });
