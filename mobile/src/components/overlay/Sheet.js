import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../theme/ThemeContext.js';
import { spacing } from '../../theme/tokens.js';
import { Banner } from '../Banner.js';
import { IconButton } from '../IconButton.js';
import { Column, Row } from '../Stack.js';
import { Text } from '../Text.js';
import { Overlay } from './Overlay.js';
import { Scrim, useEntranceProgress } from './Scrim.js';
import { useDragToClose } from './useDragToClose.js';
import { useToastClearance } from './useToastClearance.js';

function SheetPanel({ title, subtitle, leading, footer, errorMessage, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const handleLayout = useToastClearance();
  const progress = useEntranceProgress();
  const { dragGesture, dragDistance } = useDragToClose(onClose);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${(1 - progress.get()) * 100}%` }, { translateY: dragDistance.get() }],
  }));
  return (
    <View style={styles.layer}>
      <Scrim progress={progress} onPress={onClose} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.frame, { paddingTop: insets.top + spacing.xxl }]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onLayout={handleLayout}
          style={[styles.panel, { paddingBottom: insets.bottom + spacing.sm }, slideStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <Row gap="md" style={styles.header}>
                {leading}
                <Column isFlexible>
                  <Text variant="subheadline" weight={800} role="heading" maxFontSizeMultiplier={1.4}>
                    {title}
                  </Text>
                  {Boolean(subtitle) && (
                    <Text variant="detail" color="textSecondary" maxFontSizeMultiplier={1.4}>
                      {subtitle}
                    </Text>
                  )}
                </Column>
                <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              </Row>
            </View>
          </GestureDetector>
          <ScrollView keyboardShouldPersistTaps="handled" style={styles.scroll} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {Boolean(footer || errorMessage) && (
            <Column gap="sm" style={styles.content}>
              {Boolean(errorMessage) && <Banner tone="error" icon="alert-circle-outline" title={errorMessage} />}
              {footer}
            </Column>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

/** A bottom sheet, open while it is mounted. `footer` and `errorMessage` stay visible under the scrolling content. */
export function Sheet(props) {
  return (
    <Overlay onClose={props.onClose}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    layer: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
    frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
    panel: { flexShrink: 1, borderTopLeftRadius: 24, borderTopRightRadius: 24, backgroundColor: colors.card },
    handle: {
      alignSelf: 'center',
      width: 40,
      height: 4,
      marginTop: spacing.sm,
      borderRadius: 2,
      backgroundColor: colors.neutralEdge,
    },
    header: { paddingLeft: spacing.lg, paddingRight: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xs },
    scroll: { flexGrow: 0 },
    content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  });
