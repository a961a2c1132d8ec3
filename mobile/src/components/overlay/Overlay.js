import { createContext, Fragment, useContext, useId, useLayoutEffect, useState } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

const OverlayContext = createContext(null);

/**
 * Draws sheets and dialogs above the app, in one view tree. Native modals are avoided because iOS
 * refuses to present one while another is showing or closing.
 */
export function OverlayProvider({ children }) {
  const [elementsById, setElementsById] = useState({});
  const overlays = Object.entries(elementsById);
  return (
    <OverlayContext value={setElementsById}>
      <View style={styles.app} aria-hidden={overlays.length > 0}>
        {children}
      </View>
      {overlays.map(([id, element]) => (
        <Fragment key={id}>{element}</Fragment>
      ))}
    </OverlayContext>
  );
}

/** `children` render under the provider, so they see app-wide contexts but not their screen's. Android's back button calls `onClose`. */
export function Overlay({ onClose, children }) {
  const id = useId();
  const setElementsById = useContext(OverlayContext);

  useLayoutEffect(() => {
    setElementsById((elements) => ({ ...elements, [id]: children }));
  }, [id, children, setElementsById]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setElementsById(({ [id]: _removedElement, ...elements }) => elements);
  }, [id, setElementsById]);

  useLayoutEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return null;
}

const styles = StyleSheet.create({ app: { flex: 1 } });
