import { StyleSheet } from 'react-native';
import { Icon } from '../../../../components/Icon.js';
import { Row } from '../../../../components/Stack.js';
import { Text } from '../../../../components/Text.js';

export function FieldNote({ icon = 'information-outline', message }) {
  return (
    <Row gap="sm" align="flex-start">
      <Icon name={icon} size={18} isScalable color="textSecondary" />
      <Text variant="detail" color="textSecondary" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ message: { flex: 1 } });
