import { useEffect, useState } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Ignores touches briefly after it mounts and after `resetKey` changes. Otherwise the second tap of a double tap would
 * hit whichever control the first one brought under the finger.
 */
export function DoubleTapGuard({ resetKey = null, children, style }) {
  const [enabledKey, setEnabledKey] = useState(undefined);
  useEffect(() => {
    const timeoutId = setTimeout(() => setEnabledKey(resetKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [resetKey]);
  // Without `collapsable={false}`, a change of `pointerEvents` reattaches the children, and an input loses its focus.
  return (
    <View
      testID="double-tap-guard"
      collapsable={false}
      pointerEvents={enabledKey === resetKey ? 'auto' : 'box-only'}
      style={style}
    >
      {children}
    </View>
  );
}
