import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton.js';
import { Row } from './Stack.js';
import { Text } from './Text.js';

/** `isLarge` is for a value that is the subject of its card. */
export function Stepper({ label, value, valueText = String(value), min, max, step = 1, isLarge, onChange }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <IconButton
        icon="minus"
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text
        variant="numeral"
        align="center"
        size={isLarge ? 40 : undefined}
        aria-live="polite"
        style={isLarge ? styles.largeValue : styles.value}
      >
        {valueText}
      </Text>
      <IconButton
        icon="plus"
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 44 }, largeValue: { minWidth: 112 } });
