import { Column } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';

/** `message` grows less than body text, because it may hold an e-mail address, which has no break point. */
export function FormHeading({ title, message }) {
  return (
    <Column gap="xs">
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text color="textSecondary" maxFontSizeMultiplier={1.5}>
        {message}
      </Text>
    </Column>
  );
}
