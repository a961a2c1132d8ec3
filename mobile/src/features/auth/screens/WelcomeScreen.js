import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import stadiumImage from '../../../assets/artwork/stadium-welcome.svg';
import { FocusedStatusBar } from '../../../components/FocusedStatusBar.js';
import { Logo } from '../../../components/Logo.js';
import { Screen } from '../../../components/Screen.js';
import { Column } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { useSession } from '../../../queries/session/SessionContext.js';
import { ThemeScope } from '../../../theme/ThemeContext.js';
import { spacing } from '../../../theme/tokens.js';
import { EntryActions } from '../components/EntryActions.js';
import { ScoreArtwork } from '../components/ScoreArtwork.js';
import { SkyFade } from '../components/SkyFade.js';
import { SuspensionNotice } from '../components/SuspensionNotice.js';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { status } = useSession();
  // A returning user gets a notice, which needs the summary's space on a small phone.
  const isReturningUser = ['suspended', 'ended', 'deleted'].includes(status);
  return (
    <ThemeScope scheme="dark">
      <Screen>
        <FocusedStatusBar isOnDark />
        <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}>
          <Column gap="xxl" justify="space-between" style={[styles.artwork, { paddingTop: insets.top + spacing.xl }]}>
            <Image source={stadiumImage} accessibilityLabel="" style={styles.stadium} />
            <SkyFade height={insets.top + 112} />
            <Column align="center">
              <Logo size={40} isTwoTone />
            </Column>
            <ScoreArtwork />
          </Column>
          <Column gap="xxl" padding="xxl">
            <Column gap="md">
              <Text variant="hero" role="heading" align="center" maxFontSizeMultiplier={1}>
                {t('auth.welcome.headline')}
                {'\n'}
                <Text variant="hero" color="accent" maxFontSizeMultiplier={1}>
                  {t('auth.welcome.headlineAccent')}
                </Text>
              </Text>
              {!isReturningUser && (
                <Text color="textSecondary" align="center" maxFontSizeMultiplier={1.5}>
                  {t('auth.welcome.summary')}
                </Text>
              )}
            </Column>
            <Column gap="md">{status === 'suspended' ? <SuspensionNotice /> : <EntryActions />}</Column>
          </Column>
        </ScrollView>
      </Screen>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  // Anchored to the score card, so that a short window crops the sky and not the wedges.
  stadium: { position: 'absolute', bottom: spacing.xxxl, left: 0, right: 0, aspectRatio: 390 / 412 },
  artwork: { flexGrow: 1, paddingHorizontal: spacing.xxl, overflow: 'hidden' },
});
