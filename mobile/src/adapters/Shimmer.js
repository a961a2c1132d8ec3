import { StyleSheet } from 'react-native';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';

// The library spreads this style, which React Native no longer defines.
StyleSheet.absoluteFillObject ??= StyleSheet.absoluteFill;

/** One animated placeholder block. */
export function Shimmer({ width, height, borderRadius, color, highlightColor, isAnimated }) {
  return (
    <SkeletonPlaceholder backgroundColor={color} highlightColor={highlightColor} speed={isAnimated ? 1200 : 0}>
      <SkeletonPlaceholder.Item width={width} height={height} borderRadius={borderRadius} />
    </SkeletonPlaceholder>
  );
}
