import { Column } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';

export function FormHeading({ title, message }) {
  return (
    <Column gap="xs">
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </Column>
  );
}
