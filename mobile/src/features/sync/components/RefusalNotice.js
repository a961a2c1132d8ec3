import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button.js';
import { Icon } from '../../../components/Icon.js';
import { IconButton } from '../../../components/IconButton.js';
import { Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { listHeldEntries } from '../../../offline/listHeldEntries.js';
import { useQueueEntries } from '../../../queries/queue/useQueueState.js';
import { ThemeScope, useStyles } from '../../../theme/ThemeContext.js';

const HEADER_HEIGHT = 69;
/** The notice would cover the banner that these screens show for a refusal, so it waits until they close. */
const ROUTES_WITH_OWN_BANNER = ['MatchManagement', 'MyTournaments'];

function useCurrentRouteName() {
  const navigation = useNavigation();
  const [routeName, setRouteName] = useState(null);
  useEffect(
    () => navigation.addListener('state', () => setRouteName(navigation.getCurrentRoute()?.name)),
    [navigation],
  );
  return routeName;
}

function NoticeBar({ heldCount, onDismiss }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const message = t('sync.notice.message', { count: heldCount });
  useEffect(() => void AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View style={[styles.floating, { top: insets.top + HEADER_HEIGHT }]}>
      <Row role="alert" style={styles.bar}>
        <Icon name="sync-alert" color="error" />
        <Text variant="label" maxFontSizeMultiplier={1.4} style={styles.message}>
          {message}
        </Text>
        <Button variant="link" label={t('sync.notice.review')} onPress={() => navigation.navigate('SyncQueue')} />
        <IconButton icon="close" variant="plain" label={t('sync.notice.dismiss')} onPress={onDismiss} />
      </Row>
    </View>
  );
}

/** Floats above every screen from a refusal until the user has seen it. An unresolved one returns after a restart. */
export function RefusalNotice() {
  const entries = useQueueEntries();
  const routeName = useCurrentRouteName();
  const [seenCommandIds, setSeenCommandIds] = useState([]);
  const refusedCommandIds = entries.filter(({ status }) => status === 'refused').map(({ commandId }) => commandId);
  const hasUnseenRefusal = refusedCommandIds.some((commandId) => !seenCommandIds.includes(commandId));
  if (hasUnseenRefusal && routeName === 'SyncQueue') setSeenCommandIds(refusedCommandIds);
  if (!hasUnseenRefusal || ROUTES_WITH_OWN_BANNER.includes(routeName)) return null;

  return (
    <ThemeScope scheme="dark">
      <NoticeBar heldCount={listHeldEntries(entries).length} onDismiss={() => setSeenCommandIds(refusedCommandIds)} />
    </ThemeScope>
  );
}

const createStyles = ({ colors, spacing, radii }) =>
  StyleSheet.create({
    floating: { position: 'absolute', left: spacing.lg, right: spacing.lg },
    bar: {
      minHeight: 56,
      paddingLeft: spacing.lg,
      borderRadius: radii.lg,
      borderWidth: 1,
      borderColor: colors.error,
      backgroundColor: colors.panel,
    },
    message: { flex: 1, marginLeft: spacing.sm, paddingVertical: spacing.md },
  });
