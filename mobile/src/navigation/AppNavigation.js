import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { DialogProvider } from '../components/overlay/Dialog.js';
import { OverlayProvider } from '../components/overlay/Overlay.js';
import { ToastProvider } from '../components/overlay/Toast.js';
import { Screen } from '../components/Screen.js';
import { GuestNamePromptProvider } from '../features/auth/components/GuestNamePromptProvider.js';
import { LinkProvider } from '../features/link/components/LinkProvider.js';
import { useIncomingLinks } from '../features/link/hooks/useIncomingLinks.js';
import { useSession } from '../queries/session/SessionContext.js';
import { useTheme } from '../theme/ThemeContext.js';
import { navigationRef } from './navigationRef.js';
import { RootNavigator } from './RootNavigator.js';

export function AppNavigation() {
  const { status } = useSession();
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
  useIncomingLinks();
  if (status === 'loading') return <Screen />;

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={hideSplashScreen}
    >
      <ToastProvider>
        <OverlayProvider>
          <DialogProvider>
            <GuestNamePromptProvider>
              <LinkProvider navigation={navigationRef}>
                <RootNavigator />
              </LinkProvider>
            </GuestNamePromptProvider>
          </DialogProvider>
        </OverlayProvider>
      </ToastProvider>
    </NavigationContainer>
  );
}
