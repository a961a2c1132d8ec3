import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import stadiumImage from '../../../assets/artwork/stadium-welcome.svg';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { FocusedStatusBar } from '../../../components/FocusedStatusBar.js';
import { Logo } from '../../../components/Logo.js';
import { Screen } from '../../../components/Screen.js';
import { Column } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { getErrorMessage } from '../../../i18n/errorMessages.js';
import { useGuestEntryMutation } from '../../../queries/session/useAuthMutations.js';
import { ThemeScope } from '../../../theme/ThemeContext.js';
import { spacing } from '../../../theme/tokens.js';

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const guestEntry = useGuestEntryMutation();
  return (
    <ThemeScope scheme="dark">
      <Screen>
        <FocusedStatusBar isOnDark />
        <ScrollView
          contentContainerStyle={[
            styles.content,
            { paddingTop: insets.top + spacing.md, paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          <Image source={stadiumImage} alt="" style={styles.stadium} />
          <Column align="center">
            <Logo size={40} isTwoTone />
          </Column>
          <View style={styles.spacer} />
          <Column gap="md" padding="xxl">
            <Text variant="hero" role="heading" align="center">
              {t('auth.welcome.headline')}
              {'\n'}
              <Text variant="hero" color="accent">
                {t('auth.welcome.headlineAccent')}
              </Text>
            </Text>
            <Text color="textSecondary" align="center">
              {t('auth.welcome.summary')}
            </Text>
            {guestEntry.error && (
              <Banner tone="error" icon="alert-circle-outline" title={getErrorMessage(guestEntry.error)} />
            )}
            <Button
              label={t('auth.welcome.guest')}
              isLoading={guestEntry.isPending}
              onPress={() => guestEntry.mutate()}
            />
            <Button
              label={t('auth.welcome.signIn')}
              variant="secondary"
              onPress={() => navigation.navigate('SignIn')}
            />
          </Column>
        </ScrollView>
      </Screen>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  stadium: { position: 'absolute', top: 0, width: '100%', aspectRatio: 390 / 412 },
  spacer: { flexGrow: 1, minHeight: 200 },
});
