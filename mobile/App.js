import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useLayoutEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AdaptersContext, useAdapters } from './src/adapters/AdaptersContext.js';
import { ErrorBoundary } from './src/components/ErrorBoundary.js';
import { i18n } from './src/i18n/i18n.js';
import { useAppLanguage } from './src/i18n/useAppLanguage.js';
import { AppNavigation } from './src/navigation/AppNavigation.js';
import { DeviceSettingsProvider, useDeviceSettings } from './src/queries/DeviceSettings.js';
import { SessionProvider } from './src/queries/session/SessionProvider.js';
import { fontSources } from './src/theme/fonts.js';
import { ThemeScope } from './src/theme/ThemeContext.js';

preventAutoHideAsync();

function ThemedApp() {
  const { appearance, language } = useDeviceSettings().settings;
  useAppLanguage(language);
  const { setNativeAppearance } = useAdapters();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useLayoutEffect(() => {
    setNativeAppearance(appearance);
  }, [appearance, setNativeAppearance]);
  return (
    <ThemeScope scheme={appearance === 'system' ? systemScheme : appearance}>
      <ErrorBoundary onCrash={hideSplashScreen}>
        <SessionProvider>
          <AppNavigation />
        </SessionProvider>
      </ErrorBoundary>
    </ThemeScope>
  );
}

export function App({ adapters }) {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <AdaptersContext value={adapters}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <DeviceSettingsProvider>
                <ThemedApp />
              </DeviceSettingsProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </AdaptersContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
