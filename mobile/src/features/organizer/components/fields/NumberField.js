import { Card } from '../../../../components/Card.js';
import { Chip } from '../../../../components/Chip.js';
import { Column, Row } from '../../../../components/Stack.js';
import { Stepper } from '../../../../components/Stepper.js';
import { Text } from '../../../../components/Text.js';
import { FieldError } from '../../../../components/TextField.js';
import { useField } from './useField.js';

function getSchemaBounds(schema) {
  const { min, max } = Object.assign({}, ...schema.describe().tests.map(({ params }) => params));
  return { min, max };
}

/** A stepper within the bounds of `schema`, with `presets` for the usual values. `children` go inside its card. */
export function NumberField({ control, name, schema, label, presets, step, children }) {
  const { value, onChange, errorMessage } = useField({ control, name });
  return (
    <Column gap="sm">
      <Card padding="lg" gap="md">
        <Column gap="xs" align="center">
          <Text variant="label" color="textSecondary" align="center">
            {label}
          </Text>
          <Stepper isLarge {...getSchemaBounds(schema)} {...{ label, value, step, onChange }} />
        </Column>
        {children}
      </Card>
      <FieldError message={errorMessage} />
      <Row isWrapped role="radiogroup" aria-label={label}>
        {presets.map((preset) => (
          <Chip
            key={preset}
            isFlexible
            label={String(preset)}
            isSelected={preset === value}
            onPress={() => onChange(preset)}
          />
        ))}
      </Row>
    </Column>
  );
}
