import { createContext, useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStyles } from '../../theme/ThemeContext.js';
import { Button } from '../Button.js';
import { Row } from '../Stack.js';
import { Text } from '../Text.js';
import { Overlay } from './Overlay.js';
import { Scrim, useEntranceProgress } from './Scrim.js';

const DialogContext = createContext(null);

function DialogPanel({ title, message, confirmLabel, cancelLabel, onAnswer }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const progress = useEntranceProgress();
  const zoomStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.94 + 0.06 * progress.get() }],
  }));
  return (
    <View style={styles.layer}>
      <Scrim progress={progress} onPress={() => onAnswer(false)} />
      <Animated.View role="alertdialog" aria-modal aria-label={title} style={[styles.panel, zoomStyle]}>
        <ScrollView contentContainerStyle={styles.texts}>
          <Text variant="subheadline" role="heading">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </ScrollView>
        <Row justify="flex-end" padding="md" isWrapped>
          <Button variant="text" label={cancelLabel ?? t('common.cancel')} onPress={() => onAnswer(false)} />
          <Button variant="destructiveText" label={confirmLabel} onPress={() => onAnswer(true)} />
        </Row>
      </Animated.View>
    </View>
  );
}

export function DialogProvider({ children }) {
  const [dialog, setDialog] = useState(null);
  const confirmAction = useCallback((options) => new Promise((resolve) => setDialog({ options, resolve })), []);

  function handleAnswer(isConfirmed) {
    setDialog(null);
    dialog.resolve(isConfirmed);
  }

  return (
    <DialogContext value={confirmAction}>
      {children}
      {dialog && (
        <Overlay onClose={() => handleAnswer(false)}>
          <DialogPanel {...dialog.options} onAnswer={handleAnswer} />
        </Overlay>
      )}
    </DialogContext>
  );
}

/** Returns `confirmAction({ title, message, confirmLabel, cancelLabel? })`, which resolves to the answer. For destructive steps only. */
export function useConfirmation() {
  return useContext(DialogContext);
}

const createStyles = ({ colors, spacing, radii }) =>
  StyleSheet.create({
    layer: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
    panel: {
      width: '100%',
      maxWidth: 360,
      maxHeight: '80%',
      borderRadius: radii.lg,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.card,
    },
    texts: { gap: spacing.sm, paddingTop: spacing.xxl, paddingHorizontal: spacing.xxl },
  });
