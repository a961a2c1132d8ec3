import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import stadiumArtwork from '../../../assets/artwork/stadium-header.svg';
import { Column } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { useStyles } from '../../../theme/ThemeContext.js';
import { NARROW_WIDTH } from '../../../theme/tokens.js';
import { AccessBadge } from './AccessBadge.js';

const ARTWORK_HEIGHT = 249;
const LONG_NAME_LENGTH = 30;
const HEADER_BAR_HEIGHT = 65;

export function PreviewHero({ name, accessState }) {
  const styles = useStyles(createStyles);
  const { top } = useSafeAreaInsets();
  const isTitleCompact = useWindowDimensions().width < NARROW_WIDTH || name.length > LONG_NAME_LENGTH;
  const badgeProps = accessState === 'none' && { tone: 'brand' };
  return (
    <Column
      gap="sm"
      align="flex-start"
      justify="flex-end"
      style={[styles.hero, { minHeight: top + ARTWORK_HEIGHT, paddingTop: top + HEADER_BAR_HEIGHT }]}
    >
      <Image
        source={stadiumArtwork}
        accessibilityLabel=""
        contentFit="cover"
        contentPosition="right"
        style={StyleSheet.absoluteFill}
      />
      <AccessBadge accessState={accessState} {...badgeProps} />
      <Text
        variant={isTitleCompact ? 'headline' : 'display'}
        role="heading"
        color="white"
        maxFontSizeMultiplier={1.2}
        style={styles.name}
      >
        {name}
      </Text>
    </Column>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    hero: {
      marginTop: -spacing.md,
      marginHorizontal: -spacing.lg,
      padding: spacing.xl,
      backgroundColor: colors.night,
    },
    name: { marginRight: spacing.huge, textShadowColor: colors.night, textShadowRadius: 8 },
  });
