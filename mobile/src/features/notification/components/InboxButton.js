import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton.js';
import { Text } from '../../../components/Text.js';
import { listUnreadIds, useInboxQuery } from '../../../queries/notification/inboxQueries.js';
import { useStyles } from '../../../theme/ThemeContext.js';

const MAX_BADGE_COUNT = 9;

export function InboxButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const unreadCount = listUnreadIds(useInboxQuery().data).length;
  return (
    <View>
      <IconButton
        icon="inbox-outline"
        label={t(unreadCount > 0 ? 'notification.inbox.unreadButton' : 'notification.inbox.title', {
          count: unreadCount,
        })}
        onPress={() => navigation.navigate('Inbox')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="captionStrong" color="white" maxFontSizeMultiplier={1}>
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const createStyles = ({ colors, spacing, radii }) =>
  StyleSheet.create({
    badge: {
      position: 'absolute',
      top: -1,
      right: -2,
      minWidth: 21,
      alignItems: 'center',
      paddingHorizontal: spacing.xs,
      borderRadius: radii.full,
      borderWidth: 2,
      borderColor: colors.page,
      backgroundColor: colors.live,
      pointerEvents: 'none',
    },
  });
