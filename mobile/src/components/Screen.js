import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../theme/ThemeContext.js';

/** The page. Its header clears the top inset, and its scroll view or footer the bottom one. */
export function Screen({ style, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return <View style={[styles.page, { paddingLeft: insets.left, paddingRight: insets.right }, style]}>{children}</View>;
}

const createStyles = ({ colors }) => StyleSheet.create({ page: { flex: 1, backgroundColor: colors.page } });
