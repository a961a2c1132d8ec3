import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, withTiming } from 'react-native-reanimated';
import { useStyles } from '../theme/ThemeContext.js';
import { NARROW_WIDTH, spacing } from '../theme/tokens.js';
import { Icon } from './Icon.js';
import { useToastClearance } from './overlay/useToastClearance.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

function Tab({ options: { title, icon, selectedIcon, tabBarBadge }, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  const color = isSelected ? 'text' : 'textSecondary';
  const liftStyle = useAnimatedStyle(() => ({ transform: [{ translateY: withSpring(isSelected ? -2 : 0) }] }));
  const barStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(isSelected ? 1 : 0, { duration: 180 }) }],
  }));
  return (
    <Touchable role="tab" aria-selected={isSelected} aria-label={title} onPress={onPress} style={styles.tab}>
      <Animated.View style={liftStyle}>
        <Icon name={isSelected ? selectedIcon : icon} size={22} color={color} />
        {Boolean(tabBarBadge) && <View style={styles.dot} />}
      </Animated.View>
      <Animated.View style={[styles.bar, barStyle]} />
      <Text
        variant="caption"
        weight={isSelected ? 700 : 500}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={isNarrow ? 1 : 1.2}
      >
        {title}
      </Text>
    </Touchable>
  );
}

/** The `tabBar` of a bottom tab navigator. A screen's options are `{ title, icon, selectedIcon, tabBarBadge? }`. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles(createStyles);
  const setTabBarHeight = useContext(BottomTabBarHeightCallbackContext);
  const updateToastClearance = useToastClearance();

  function handleLayout(event) {
    setTabBarHeight(event.nativeEvent.layout.height);
    updateToastClearance(event);
  }

  return (
    <View
      role="tablist"
      onLayout={handleLayout}
      style={[styles.tabBar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          options={descriptors[route.key].options}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(route.name, route.params)}
        />
      ))}
    </View>
  );
}

const createStyles = ({ colors, isDark }) =>
  StyleSheet.create({
    tabBar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderColor: colors.outline,
      backgroundColor: isDark ? colors.card : colors.page,
    },
    tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 10 },
    bar: { width: 18, height: 3, borderRadius: 2, backgroundColor: colors.accent },
    dot: {
      position: 'absolute',
      top: -1,
      right: -6,
      width: 8,
      height: 8,
      borderRadius: 4,
      backgroundColor: colors.live,
    },
  });
