import { StyleSheet, useWindowDimensions } from 'react-native';
import { ListRow } from './ListRow.js';
import { Column, Row } from './Stack.js';
import { Stepper } from './Stepper.js';
import { Switch } from './Switch.js';
import { Text } from './Text.js';
import { spacing } from '../theme/tokens.js';

const MIN_TEXT_WIDTH = 100;

export function SwitchRow({ icon, title, caption, ...switchProps }) {
  return <ListRow {...{ icon, title, caption }} trailing={<Switch label={title} {...switchProps} />} />;
}

/** The stepper moves under the text when the row is narrow or the text is large. */
export function StepperRow({ title, caption, ...stepperProps }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row isWrapped justify="flex-end" style={styles.row}>
      <Column style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <Text variant="bodyStrong">{title}</Text>
        {Boolean(caption) && (
          <Text variant="detail" color="textSecondary">
            {caption}
          </Text>
        )}
      </Column>
      <Stepper label={title} {...stepperProps} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  texts: { flexGrow: 1, flexShrink: 1 },
});
