import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeScope } from '../../theme/ThemeContext.js';
import { Button } from '../Button.js';
import { Footer } from '../Footer.js';
import { OverlayProvider } from './Overlay.js';
import { Sheet } from './Sheet.js';
import { ToastProvider, useToast } from './Toast.js';

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();

function TestApp({ children }) {
  return (
    <ThemeScope scheme="light">
      <NavigationContainer ref={navigationRef}>
        <ToastProvider>
          <OverlayProvider>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="First">{() => children}</Stack.Screen>
              <Stack.Screen name="Second">{() => null}</Stack.Screen>
            </Stack.Navigator>
          </OverlayProvider>
        </ToastProvider>
      </NavigationContainer>
    </ThemeScope>
  );
}

function SaveButton() {
  const { showToast } = useToast();
  return <Button label="Save" onPress={() => showToast('Saved')} />;
}

/** The layout event bubbles from the button to the `Container`. */
function showToastFrom(Container, { height }) {
  render(
    <Container onClose={() => {}}>
      <SaveButton />
    </Container>,
    { wrapper: TestApp },
  );
  const button = screen.getByRole('button', { name: 'Save' });
  fireEvent(button, 'layout', { nativeEvent: { layout: { height } } });
  fireEvent.press(button);
}

test('a toast floats above a two-button footer', () => {
  showToastFrom(Footer, { height: 137 });

  expect(screen.getByTestId('toast-clearance')).toHaveStyle({ height: 137 });
});

test('a toast floats above an open sheet', () => {
  showToastFrom(Sheet, { height: 420 });

  expect(screen.getByTestId('toast-clearance')).toHaveStyle({ height: 420 });
});

test('a toast ignores the footer of a covered screen', () => {
  showToastFrom(Footer, { height: 137 });

  act(() => navigationRef.navigate('Second'));

  expect(screen.getByTestId('toast-clearance')).toHaveStyle({ height: 8 });
});
