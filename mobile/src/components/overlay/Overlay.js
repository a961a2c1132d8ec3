import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, useEffectEvent, useId, useLayoutEffect, useState } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';

const EXIT_ANIMATION = FadeOut.duration(150);
const OverlayContext = createContext(null);

/**
 * Draws sheets and dialogs above the app, in one view tree. Native modals are avoided because iOS
 * refuses to present one while another is showing or closing.
 */
export function OverlayProvider({ children }) {
  const [overlaysById, setOverlaysById] = useState({});
  const overlays = Object.values(overlaysById);
  const topOverlay = overlays.findLast(({ isVisible }) => isVisible);
  // Without `collapsable={false}`, a change of `aria-hidden` detaches and reattaches every native view below it.
  return (
    <OverlayContext value={setOverlaysById}>
      <View collapsable={false} aria-hidden={Boolean(topOverlay)} style={styles.app}>
        {children}
      </View>
      {overlays.map(({ id, element, isVisible, onClose }) => (
        <Animated.View
          key={id}
          exiting={EXIT_ANIMATION}
          collapsable={false}
          aria-hidden={id !== topOverlay?.id}
          onAccessibilityEscape={onClose}
          style={isVisible ? StyleSheet.absoluteFill : styles.hidden}
        >
          {element}
        </Animated.View>
      ))}
    </OverlayContext>
  );
}

/** The newest subscription receives the press, so a render must not renew it: a sheet would get it before its dialog. */
function useBackButton(isEnabled, onPress) {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}

/**
 * `children` render under the provider, so they see app-wide contexts but not their screen's. They are hidden, with
 * their state kept, while a link or a notification has opened another screen. Android's back button and VoiceOver's
 * escape gesture call `onClose`.
 */
export function Overlay({ onClose, children }) {
  const id = useId();
  const setOverlaysById = useContext(OverlayContext);
  const isVisible = useIsFocused();

  useLayoutEffect(() => {
    setOverlaysById((overlays) => ({ ...overlays, [id]: { id, element: children, isVisible, onClose } }));
  }, [id, children, isVisible, onClose, setOverlaysById]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setOverlaysById(({ [id]: _removedOverlay, ...overlays }) => overlays);
  }, [id, setOverlaysById]);

  useBackButton(isVisible, onClose);

  return null;
}

const styles = StyleSheet.create({ app: { flex: 1 }, hidden: { display: 'none' } });
