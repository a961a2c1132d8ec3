import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon.js';
import { Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { spacing } from '../../../theme/tokens.js';

/** A footnote of a table. */
export function StandingsNote({ icon, iconColor = 'textSecondary', children }) {
  return (
    <Row gap="sm" align="flex-start" style={styles.note}>
      <Icon name={icon} size={16} color={iconColor} isScalable />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: spacing.xs }, text: { flex: 1 } });
