import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/IconButton.js';
import { useEntranceProgress } from '../../../components/overlay/Scrim.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { useNotificationDetails } from '../../../queries/notification/detailQueries.js';
import { ThemeScope, useStyles } from '../../../theme/ThemeContext.js';
import { spacing } from '../../../theme/tokens.js';
import { formatNotification } from '../formatNotification.js';
import { NotificationIcon } from './NotificationIcon.js';

const DISPLAY_DURATION_MS = 8000;
const MAX_FONT_SCALE = 1.4;

/** Stands in for the system's notification while the permission is denied. */
export function NotificationBanner({ notification, onPress, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { title, body } = formatNotification(notification, useNotificationDetails(notification));
  const progress = useEntranceProgress();
  const dropStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * 24 }],
  }));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
    const timeoutId = setTimeout(onClose, DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [title, onClose]);

  return (
    <Animated.View style={[styles.floating, { top: insets.top + spacing.sm }, dropStyle]}>
      <ThemeScope scheme="dark">
        <Row role="alert" style={styles.panel}>
          <Touchable onPress={onPress} style={styles.content}>
            <NotificationIcon type={notification.type} />
            <Column isFlexible>
              <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE} numberOfLines={1}>
                {notification.tournamentName}
              </Text>
              <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE} numberOfLines={3}>
                {title}
              </Text>
              {Boolean(body) && (
                <Text variant="detail" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE} numberOfLines={2}>
                  {body}
                </Text>
              )}
            </Column>
          </Touchable>
          <IconButton icon="close" variant="plain" label={t('notification.dismiss')} onPress={onClose} />
        </Row>
      </ThemeScope>
    </Animated.View>
  );
}

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    floating: { position: 'absolute', left: spacing.sm, right: spacing.sm },
    panel: {
      borderRadius: radii.lg,
      borderWidth: 1,
      borderColor: colors.panelRaisedHigh,
      backgroundColor: colors.panel,
    },
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingLeft: spacing.md,
      paddingVertical: spacing.md,
    },
  });
