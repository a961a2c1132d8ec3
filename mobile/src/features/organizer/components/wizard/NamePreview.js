import { Image } from 'expo-image';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import stadiumArtwork from '../../../../assets/artwork/stadium-header.svg';
import { Column } from '../../../../components/Stack.js';
import { Text } from '../../../../components/Text.js';
import { useStyles } from '../../../../theme/ThemeContext.js';

/** The form's `name` on the artwork that non-members see. It repeats the field, so screen readers skip it. */
export function NamePreview({ control }) {
  const styles = useStyles(createStyles);
  const name = useWatch({ control, name: 'name' });
  return (
    <Column justify="flex-end" padding="lg" style={styles.frame} aria-hidden>
      <Image source={stadiumArtwork} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      <Text variant="headline" color="white" numberOfLines={2} allowFontScaling={false} style={styles.name}>
        {name}
      </Text>
    </Column>
  );
}

const createStyles = ({ colors, spacing, radii }) =>
  StyleSheet.create({
    frame: {
      aspectRatio: 390 / 230,
      overflow: 'hidden',
      borderRadius: radii.lg,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.night,
    },
    name: { marginRight: spacing.huge },
  });
