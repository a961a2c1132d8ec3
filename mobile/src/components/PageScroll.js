import { useState } from 'react';
import { FlatList, RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useTheme } from '../theme/ThemeContext.js';
import { spacing } from '../theme/tokens.js';
import { useBottomInset } from './useBottomInset.js';

function usePageScrollProps({ onRefresh, gap, contentContainerStyle }) {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return {
    testID: 'page-scroll',
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [
      styles.content,
      { gap: spacing[gap], paddingBottom: bottomInset + spacing.lg },
      contentContainerStyle,
    ],
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.accentOutline}
        colors={[colors.onAccent]}
        progressBackgroundColor={colors.accent}
      />
    ),
  };
}

/** Page content inside the gutter. `onRefresh`, usually a query's `refetch`, enables pull-to-refresh. */
export function PageScroll({ onRefresh, gap = 'lg', contentContainerStyle, ...props }) {
  return <ScrollView {...usePageScrollProps({ onRefresh, gap, contentContainerStyle })} {...props} />;
}

/** The virtualized `PageScroll`, with the props of `FlatList`. */
export function PageList({ onRefresh, gap = 'sm', contentContainerStyle, ...props }) {
  return <FlatList {...usePageScrollProps({ onRefresh, gap, contentContainerStyle })} {...props} />;
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.md } });
