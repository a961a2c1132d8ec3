import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card.js';
import { Icon } from '../../../components/Icon.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { useStyles } from '../../../theme/ThemeContext.js';

const LOCKED_TABS = [
  { titleKey: 'tabs.fixtures', icon: 'calendar-month-outline' },
  { titleKey: 'tabs.standings', icon: 'view-list-outline' },
  { titleKey: 'tabs.stats', icon: 'chart-box-outline' },
  { titleKey: 'tabs.stories', icon: 'play-circle-outline' },
];

/** What a non-member cannot see, under the state of their access. */
export function LockedContentCard({ title, message }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Card variant="inset" gap="lg" padding="lg">
      <Column gap="xs" aria-live="polite">
        <Text variant="bodyStrong" weight={700}>
          {title}
        </Text>
        <Text variant="detail" color="textSecondary">
          {message}
        </Text>
      </Column>
      <Row align="flex-start">
        {LOCKED_TABS.map(({ titleKey, icon }) => (
          <Column key={titleKey} gap="xs" align="center" isFlexible>
            <View style={styles.tile}>
              <Icon name={icon} size={24} color="textSecondary" />
              <View style={styles.lock}>
                <Icon name="lock" size={12} color="page" />
              </View>
            </View>
            <Text variant="caption" weight={500} color="textSecondary" align="center" maxFontSizeMultiplier={1.2}>
              {t(titleKey)}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    tile: {
      width: 48,
      height: 48,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.card,
    },
    lock: {
      position: 'absolute',
      top: -6,
      right: -6,
      width: 20,
      height: 20,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 10,
      backgroundColor: colors.text,
    },
  });
