import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import logoImage from '../assets/artwork/logo.svg';
import { spacing } from '../theme/tokens.js';
import { Row } from './Stack.js';
import { Text } from './Text.js';

const ACCENT_START_INDEX = 3;

export function LogoMark({ size }) {
  return <Image source={logoImage} accessibilityLabel="" style={{ width: size, height: size }} />;
}

export function Logo({ size = 28, isTwoTone }) {
  const { t } = useTranslation();
  const name = t('common.appName');
  const textProps = { variant: 'title', size: Math.round(size * 0.7), allowFontScaling: false };
  return (
    <Row gap="sm" style={styles.logo}>
      <LogoMark size={size} />
      <Text {...textProps}>
        {name.slice(0, ACCENT_START_INDEX)}
        <Text {...textProps} color={isTwoTone ? 'accent' : 'text'}>
          {name.slice(ACCENT_START_INDEX)}
        </Text>
      </Text>
    </Row>
  );
}

// The same inset as an `IconButton`'s disc, so that a header aligns either with the page gutter.
const styles = StyleSheet.create({ logo: { paddingHorizontal: spacing.xs } });
