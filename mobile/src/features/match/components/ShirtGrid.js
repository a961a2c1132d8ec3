import { findHighestCard } from '@cupside/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { EventIcon } from '../../../components/football/EventIcon.js';
import { getInitials } from '../../../components/getInitials.js';
import { Icon } from '../../../components/Icon.js';
import { Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { formatPlayerName } from '../../../i18n/matchNames.js';
import { getKit } from '../../../theme/identityColors.js';
import { useStyles, useTheme } from '../../../theme/ThemeContext.js';

const SHIRT_PATH = 'M17 2Q26 8 35 2L44 6L51 17L43 22L40 18V41Q40 43 38 43H14Q12 43 12 41V18L9 22L1 17L8 6Z';
const TRIM_PATH = 'M17.5 3Q26 10 34.5 3M3 14.5L10.5 19M49 14.5L41.5 19';
const MIN_TILE_WIDTH = 80;

const getLastName = (name) => name.split(' ').at(-1);

const Shirt = memo(function Shirt({ teamId, text }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { primary, secondary } = getKit(teamId);
  return (
    <View style={styles.shirt} aria-hidden>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={52} height={44} viewBox="0 0 52 44">
          <Path d={SHIRT_PATH} fill={primary} stroke={colors.crestKeyline} />
          <Path d={TRIM_PATH} fill="none" stroke={secondary} strokeWidth={2} />
        </Svg>
      </View>
      <Text variant="heading" size={16} weight={800} color="white" allowFontScaling={false}>
        {text}
      </Text>
    </View>
  );
});

/** `role` is `button` when a tap saves, or `radio` or `checkbox` when it selects. `lockedIds` cannot be toggled. */
export function ShirtGrid({
  matchData,
  teamId,
  players,
  role = 'button',
  selectedIds = [],
  lockedIds = [],
  bannedIds = [],
  onPress,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale >= 4.5 * MIN_TILE_WIDTH ? 4 : 3;
  const names = players.map((player) => formatPlayerName(player));

  if (players.length === 0) {
    return (
      <Text color="textSecondary" align="center" style={styles.emptyMessage}>
        {t('match.picker.empty', { teamName: matchData.teamsById.get(teamId).name })}
      </Text>
    );
  }
  return (
    <Row align="stretch" isWrapped style={styles.grid}>
      {players.map(({ playerId, shirtNumber }, index) => {
        const name = names[index];
        const isLastNameShared = names.filter((other) => getLastName(other) === getLastName(name)).length > 1;
        const isSelected = selectedIds.includes(playerId);
        const isBanned = bannedIds.includes(playerId);
        const cardType = findHighestCard(matchData.events, playerId);
        const labelParts = [
          name,
          shirtNumber !== null && t('match.picker.shirtNumber', { shirtNumber }),
          cardType && t(`football.event.${cardType}`),
          isBanned && t('football.banned'),
        ];
        return (
          <View key={playerId} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <Touchable
              role={role}
              aria-label={labelParts.filter(Boolean).join(', ')}
              aria-checked={role === 'button' ? undefined : isSelected}
              disabled={lockedIds.includes(playerId)}
              onPress={() => onPress(playerId)}
              style={[styles.tile, isSelected && styles.selectedTile]}
            >
              <Shirt teamId={teamId} text={shirtNumber ?? getInitials(name, 2)} />
              <Text
                variant="label"
                weight={isSelected ? 700 : 500}
                align="center"
                numberOfLines={isLastNameShared ? 2 : 1}
                maxFontSizeMultiplier={1.4}
              >
                {isLastNameShared ? name : getLastName(name)}
              </Text>
              {isBanned && (
                <Text variant="captionStrong" color="error" maxFontSizeMultiplier={1.4}>
                  {t('football.banned')}
                </Text>
              )}
              {cardType && (
                <View style={styles.cardMark}>
                  <EventIcon type={cardType} size={14} />
                </View>
              )}
              {isSelected && (
                <View style={styles.selectionMark}>
                  <Icon name="check-circle" size={16} color="accentText" />
                </View>
              )}
            </Touchable>
          </View>
        );
      })}
    </Row>
  );
}

const createStyles = ({ colors, spacing, radii }) =>
  StyleSheet.create({
    grid: { margin: -spacing.xs },
    cell: { padding: spacing.xs },
    tile: {
      flexGrow: 1,
      minHeight: 88,
      alignItems: 'center',
      gap: 2,
      paddingHorizontal: spacing.xs,
      paddingTop: spacing.md,
      paddingBottom: spacing.sm,
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.outline,
    },
    selectedTile: { borderColor: colors.accentOutline, backgroundColor: colors.accentTintMedium },
    shirt: { width: 52, height: 44, alignItems: 'center', justifyContent: 'center', paddingTop: spacing.xs },
    cardMark: { position: 'absolute', top: spacing.xs, left: spacing.xs },
    selectionMark: { position: 'absolute', top: 2, right: 2 },
    emptyMessage: { padding: spacing.lg },
  });
