import { StyleSheet } from 'react-native';
import { ListRow } from '../../../components/ListRow.js';
import { Column, Row } from '../../../components/Stack.js';
import { Stepper } from '../../../components/Stepper.js';
import { Switch } from '../../../components/Switch.js';
import { Text } from '../../../components/Text.js';
import { spacing } from '../../../theme/tokens.js';

export function SwitchRow({ icon, title, caption, ...switchProps }) {
  return <ListRow {...{ icon, title, caption }} trailing={<Switch label={title} {...switchProps} />} />;
}

/** The stepper moves under the text when the row is narrow or the text is large. */
export function StepperRow({ title, caption, ...stepperProps }) {
  return (
    <Row isWrapped justify="flex-end" style={styles.row}>
      <Column style={styles.texts}>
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
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
});
