import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { useStyles } from '../../theme/ThemeContext.js';
import { Badge } from '../Badge.js';

function PulsingDot() {
  const styles = useStyles(createStyles);
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.35, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.dot, pulseStyle]} />;
}

export function LiveBadge({ minute, label }) {
  const { t } = useTranslation();
  return (
    <Badge
      tone="live"
      leading={<PulsingDot />}
      label={label ?? (minute ? t('football.liveMinute', { minute }) : t('football.live'))}
    />
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({ dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.white } });
