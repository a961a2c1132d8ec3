import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TournamentTile } from '../../../components/football/TournamentTile.js';
import { Icon } from '../../../components/Icon.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { formatDateRange, getFormatLocale } from '../../../i18n/formatDates.js';
import { useStyles } from '../../../theme/ThemeContext.js';
import { AccessBadge } from './AccessBadge.js';

const formatKilometers = (meters) =>
  (meters / 1000).toLocaleString(getFormatLocale(), { minimumFractionDigits: 1, maximumFractionDigits: 1 });

export function NearbyCard({ tournament, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { name, town, accessState } = tournament;
  const dates = formatDateRange(tournament);
  const distance = formatKilometers(tournament.distanceMeters);
  const access = t(`discover.access.${accessState}`);
  return (
    <Touchable
      aria-label={t('discover.nearby.cardLabel', { name, town, dates, distance, access })}
      // VoiceOver and TalkBack announce a selected button, whereas ARIA allows no `aria-selected` on one.
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <TournamentTile tournament={tournament} size={56} />
      <Column isFlexible>
        <Text variant="bodyStrong" weight={700} numberOfLines={2}>
          {name}
        </Text>
        <Text variant="detail" color="textSecondary" numberOfLines={2}>
          {t('discover.townAndDates', { town, dates })}
        </Text>
        <Row gap="xs" justify="space-between" isWrapped style={styles.footer}>
          <AccessBadge accessState={accessState} />
          <Row gap="xs">
            <Icon name="near-me" size={14} color="textTertiary" />
            <Text variant="bodyStrong" weight={800} isTabular>
              {distance}{' '}
              <Text variant="caption" color="textSecondary">
                {t('discover.nearby.distanceUnit')}
              </Text>
            </Text>
          </Row>
        </Row>
      </Column>
    </Touchable>
  );
}

const createStyles = ({ colors, spacing, radii }) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.md,
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.card,
    },
    selected: { borderColor: colors.accentOutline, backgroundColor: colors.accentTint },
    footer: { marginTop: spacing.xs },
  });
