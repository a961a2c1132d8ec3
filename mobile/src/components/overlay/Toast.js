import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getErrorMessage } from '../../i18n/errorMessages.js';
import { ThemeScope, useStyles } from '../../theme/ThemeContext.js';
import { Button } from '../Button.js';
import { Icon } from '../Icon.js';
import { Row } from '../Stack.js';
import { Text } from '../Text.js';
import { useEntranceProgress } from './Scrim.js';
import { ToastClearanceContext } from './useToastClearance.js';

const SUCCESS_DURATION_MS = 3000;
const ERROR_DURATION_MS = 6000;
const MIN_CLEARANCE = 8;
const ToastContext = createContext(null);

/** The dark pill, for use inside a layout too. `action` is the props of a `Button`. */
export function ToastBar({ message, isError, action }) {
  const styles = useStyles(createStyles);
  return (
    <ThemeScope scheme="dark">
      <Row gap="sm" role={isError ? 'alert' : 'status'} style={styles.bar}>
        <Icon name={isError ? 'alert-circle' : 'check-circle'} color={isError ? 'error' : 'success'} />
        <Text variant="label" maxFontSizeMultiplier={1.5} style={styles.message}>
          {message}
        </Text>
        {action && <Button variant="link" {...action} style={styles.action} />}
      </Row>
    </ThemeScope>
  );
}

/** Floats above the largest of `clearances`, and stops under the status bar when a sheet fills the window. */
function FloatingToast({ toast, clearances }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const progress = useEntranceProgress();
  const riseStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * 16 }],
  }));
  const clearance = Math.max(insets.bottom + MIN_CLEARANCE, ...clearances);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.layer, { paddingTop: insets.top }]}
    >
      <Animated.View style={[styles.floating, riseStyle]}>
        <ToastBar {...toast} />
      </Animated.View>
      <View testID="toast-clearance" style={[styles.clearance, { height: clearance }]} />
    </KeyboardAvoidingView>
  );
}

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [clearancesById, setClearancesById] = useState({});
  const actions = useMemo(
    () => ({
      showToast: (message) => setToast({ message }),
      showErrorToast: (error) => setToast({ message: getErrorMessage(error), isError: true }),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => setToast(null), toast.isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={actions}>
      <ToastClearanceContext value={setClearancesById}>{children}</ToastClearanceContext>
      {toast && <FloatingToast key={toast.message} toast={toast} clearances={Object.values(clearancesById)} />}
    </ToastContext>
  );
}

/** Returns `{ showToast(message), showErrorToast(error) }`. */
export function useToast() {
  return useContext(ToastContext);
}

const createStyles = ({ colors, spacing, radii }) =>
  StyleSheet.create({
    layer: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', pointerEvents: 'none' },
    floating: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
    clearance: { flexShrink: 1 },
    bar: {
      minHeight: 52,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.xl,
      borderWidth: 1,
      borderColor: colors.panelRaisedHigh,
      backgroundColor: colors.panel,
    },
    message: { flex: 1, paddingVertical: spacing.md },
    action: { marginRight: -spacing.sm },
  });
