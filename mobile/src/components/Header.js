import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { useStyles, useTheme } from '../theme/ThemeContext.js';
import { NARROW_WIDTH } from '../theme/tokens.js';
import { FocusedStatusBar } from './FocusedStatusBar.js';
import { IconButton } from './IconButton.js';
import { Column, Row } from './Stack.js';
import { Text } from './Text.js';

/** Cupside's diagonal stripes, filling the right edge of their parent. */
export function Wedges({ color, opacity = 1 }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.wedges} aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 140 112" preserveAspectRatio="xMaxYMid slice">
        <Path d="M0 112h6L56 0h-6ZM14 112h12L76 0H64ZM36 112H140V0H86Z" fill={color} opacity={opacity} />
      </Svg>
    </View>
  );
}

/**
 * The header of a pushed screen. `variant` is `plain`, `band` (yellow) or `onImage`; the `IconButton`s in `actions`
 * take the matching variant. `isModal` turns the back arrow into a cross.
 */
export function Header({ title, subtitle, actions, variant = 'plain', isModal, isCentered, onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  const isBand = variant === 'band';
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: 1.4, align: isCentered ? 'center' : undefined };
  return (
    <View style={[{ paddingTop: insets.top }, isBand && styles.band]}>
      <FocusedStatusBar isOnDark={!isBand && (isDark || variant === 'onImage')} />
      {isBand && <Wedges color={colors.accentLight} />}
      <Row style={styles.bar}>
        <IconButton
          icon={isModal ? 'close' : 'arrow-left'}
          label={t(isModal ? 'common.close' : 'common.back')}
          variant={{ plain: 'outlined', band: 'onAccent', onImage: 'onImage' }[variant]}
          onPress={onBack ?? (() => navigation.goBack())}
        />
        <Column
          isFlexible
          style={[styles.titles, isCentered && (actions ? styles.centeredTitles : styles.balancedTitles)]}
        >
          {Boolean(title) && (
            <Text
              variant="heading"
              role="heading"
              weight={isBand ? 800 : 700}
              color={isBand ? 'onAccent' : 'text'}
              {...textProps}
              size={isBand || variant === 'onImage' ? 17 : undefined}
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </Text>
          )}
          {Boolean(subtitle) && (
            <Text
              variant="detail"
              weight={isBand ? 500 : 400}
              color={isBand ? 'onAccentSecondary' : 'textSecondary'}
              {...textProps}
              maxFontSizeMultiplier={1.2}
              numberOfLines={isBand ? 2 : 1}
              size={isNarrow ? 12 : undefined}
            >
              {subtitle}
            </Text>
          )}
        </Column>
        {actions}
      </Row>
    </View>
  );
}

/** The header of a root tab. */
export function RootHeader({ title, actions }) {
  const styles = useStyles(createStyles);
  const { isDark } = useTheme();
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: insets.top }}>
      <FocusedStatusBar isOnDark={isDark} />
      <Row style={styles.bar}>
        <Text
          variant="title"
          role="heading"
          size={isNarrow ? 24 : undefined}
          maxFontSizeMultiplier={1.1}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.rootTitle}
        >
          {title}
        </Text>
        {actions}
      </Row>
    </View>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    band: { backgroundColor: colors.accent, overflow: 'hidden' },
    wedges: { position: 'absolute', top: 0, right: 0, bottom: 0, aspectRatio: 140 / 112, pointerEvents: 'none' },
    bar: { minHeight: 65, paddingHorizontal: spacing.md },
    titles: { marginLeft: 6, paddingVertical: spacing.sm },
    title: { letterSpacing: -0.4 },
    centeredTitles: { marginRight: 6 },
    balancedTitles: { marginRight: 54 },
    rootTitle: { flex: 1, marginLeft: spacing.xs },
  });
