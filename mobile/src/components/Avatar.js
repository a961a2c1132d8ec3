import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { getAvatarColors } from '../theme/identityColors.js';
import { getInitials } from './getInitials.js';
import { IconTile } from './IconTile.js';
import { Column } from './Stack.js';
import { Text } from './Text.js';

/** Without a `name`, it is the grey disc of a deleted or unknown player. */
export function Avatar({ id, name, photoUrl, size = 40 }) {
  if (!name) return <IconTile icon="account-off-outline" tone="neutral" size={size} isRound />;
  const { background, foreground } = getAvatarColors(id ?? name);
  const discStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: background,
    overflow: 'hidden',
  };
  return (
    <Column align="center" justify="center" style={discStyle} aria-hidden>
      <Text
        variant="label"
        weight={700}
        size={Math.max(12, Math.round(size * 0.36))}
        color={foreground}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
      {Boolean(photoUrl) && (
        <Image source={photoUrl} accessibilityLabel="" transition={150} style={StyleSheet.absoluteFill} />
      )}
    </Column>
  );
}
