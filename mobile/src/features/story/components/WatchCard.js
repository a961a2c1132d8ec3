import { findOpeningStory } from '@cupside/domain';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Wedges } from '../../../components/Header.js';
import { IconTile } from '../../../components/IconTile.js';
import { Column } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { darkColors } from '../../../theme/colors.js';
import { useStyles } from '../../../theme/ThemeContext.js';
import { NARROW_WIDTH } from '../../../theme/tokens.js';

/** Opens the viewer at the first unseen story. */
export function WatchCard({ stories, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  const openingStory = findOpeningStory(stories);
  const unseenCount = stories.filter(({ isSeen }) => !isSeen).length;
  const hasUnseen = unseenCount > 0;
  const title = hasUnseen ? t('story.unseenCount', { count: unseenCount }) : t('story.allSeen');
  return (
    <Touchable
      aria-label={t('story.watch')}
      accessibilityHint={title}
      onPress={onPress}
      style={[styles.card, isNarrow && styles.narrowCard]}
    >
      <Wedges color={darkColors.panelRaised} />
      <View style={[styles.ring, hasUnseen && styles.unseenRing]}>
        <Image source={openingStory.previewUrl} accessibilityLabel="" style={styles.picture} />
      </View>
      <Column isFlexible>
        <Text variant={isNarrow ? 'heading' : 'subheadline'} weight={800} color="white" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Text variant="detail" color={darkColors.textSecondary} numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {hasUnseen ? t('story.watchFrom', { name: openingStory.author.name }) : t('story.watchAgain')}
        </Text>
      </Column>
      <IconTile icon={hasUnseen ? 'play' : 'replay'} tone="brand" size={isNarrow ? 36 : 48} isRound />
    </Touchable>
  );
}

const createStyles = ({ colors, spacing, radii }) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.lg,
      borderRadius: radii.lg,
      backgroundColor: colors.panel,
      overflow: 'hidden',
    },
    narrowCard: { gap: spacing.sm, padding: spacing.md },
    ring: { padding: 3, borderRadius: radii.full, borderWidth: 3, borderColor: darkColors.neutralEdge },
    unseenRing: { borderColor: colors.accent },
    picture: { width: 52, height: 52, borderRadius: 26 },
  });
