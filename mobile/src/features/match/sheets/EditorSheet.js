import { StyleSheet } from 'react-native';
import { Sheet } from '../../../components/overlay/Sheet.js';
import { spacing } from '../../../theme/tokens.js';
import { DoubleTapGuard } from '../components/DoubleTapGuard.js';

/** A sheet that shows the editor's error, and that the double tap which opened it cannot operate. */
export function EditorSheet({ editor, footer, children, ...sheetProps }) {
  return (
    <Sheet
      errorMessage={editor.errorMessage}
      onClose={editor.closeSheet}
      footer={footer && <DoubleTapGuard style={styles.footer}>{footer}</DoubleTapGuard>}
      {...sheetProps}
    >
      <DoubleTapGuard style={styles.content}>{children}</DoubleTapGuard>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md }, footer: { gap: spacing.sm } });
