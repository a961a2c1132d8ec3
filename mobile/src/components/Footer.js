import { StyleSheet } from 'react-native';
import { useStyles } from '../theme/ThemeContext.js';
import { spacing } from '../theme/tokens.js';
import { useToastClearance } from './overlay/useToastClearance.js';
import { Column } from './Stack.js';
import { useBottomInset } from './useBottomInset.js';

/** The screen's main actions, pinned at thumb height. */
export function Footer({ children }) {
  const styles = useStyles(createStyles);
  const bottomInset = useBottomInset();
  const handleLayout = useToastClearance();
  return (
    <Column gap="sm" onLayout={handleLayout} style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>
      {children}
    </Column>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    footer: {
      paddingTop: spacing.md,
      paddingHorizontal: spacing.lg,
      borderTopWidth: 1,
      borderColor: colors.separator,
      backgroundColor: colors.page,
    },
  });
