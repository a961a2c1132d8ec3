import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { lightColors } from '../theme/colors.js';
import { radii, spacing } from '../theme/tokens.js';

/** Black on white in both themes, with the margin that scanners need. */
export function QrCode({ value, size = 200 }) {
  return (
    <View style={styles.frame} aria-hidden>
      <QRCode value={value} size={size} color={lightColors.black} backgroundColor={lightColors.white} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: spacing.lg, borderRadius: radii.md, backgroundColor: lightColors.white },
});
