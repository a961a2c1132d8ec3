import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../../components/Button.js';
import { Row } from '../../../components/Stack.js';
import { spacing } from '../../../theme/tokens.js';

const MIN_WIDTH_FOR_ICONS = 360;

/** `buttons` are the props of `Button`s; falsy items are skipped. A narrow screen drops the icons to keep one line. */
export function ButtonRow({ buttons }) {
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;
  return (
    <Row gap="sm" align="stretch" isWrapped>
      {buttons.filter(Boolean).map(({ icon, ...button }) => (
        <Button
          key={icon}
          variant="secondary"
          isCompact
          icon={hasIcons ? icon : null}
          {...button}
          style={styles.button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: spacing.sm } });
