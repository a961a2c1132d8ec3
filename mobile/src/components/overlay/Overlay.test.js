import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, TextInput } from 'react-native';
import { Overlay, OverlayProvider } from './Overlay.js';

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();
const backListeners = new Set();

function TestApp({ children }) {
  return (
    <NavigationContainer ref={navigationRef}>
      <OverlayProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="First">{() => children}</Stack.Screen>
          <Stack.Screen name="Second">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </OverlayProvider>
    </NavigationContainer>
  );
}

function TestOverlay({ label, onClose = () => {} }) {
  return (
    <Overlay onClose={onClose}>
      <TextInput aria-label={label} />
    </Overlay>
  );
}

const renderOverlays = (overlays) => render(overlays, { wrapper: TestApp });
const pressBackButton = () => act(() => [...backListeners].reverse().some((listener) => listener()));

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
});

test('the back button closes the top overlay, also after the one below renders again', () => {
  const onClose = jest.fn();
  const buildOverlays = () => (
    <>
      <TestOverlay label="Sheet" />
      <TestOverlay label="Dialog" onClose={onClose} />
    </>
  );
  renderOverlays(<></>);
  screen.rerender(buildOverlays());
  screen.rerender(buildOverlays());

  pressBackButton();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a screen reader reaches only the top overlay', () => {
  renderOverlays(
    <>
      <TestOverlay label="Sheet" />
      <TestOverlay label="Dialog" />
    </>,
  );

  expect(screen.queryByLabelText('Sheet')).toBeNull();
  expect(screen.getByLabelText('Dialog')).toBeOnTheScreen();
});

test("VoiceOver's escape gesture closes an overlay", () => {
  const onClose = jest.fn();
  renderOverlays(<TestOverlay label="Sheet" onClose={onClose} />);

  fireEvent(screen.getByLabelText('Sheet'), 'accessibilityEscape');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('an overlay is hidden while another screen covers its own', () => {
  renderOverlays(<TestOverlay label="Sheet" />);

  act(() => navigationRef.navigate('Second'));

  expect(screen.queryByLabelText('Sheet')).toBeNull();
});

test('an overlay returns with its screen, and keeps its text', () => {
  renderOverlays(<TestOverlay label="Sheet" />);
  fireEvent.changeText(screen.getByLabelText('Sheet'), 'Pitch 2');
  act(() => navigationRef.navigate('Second'));

  act(() => navigationRef.goBack());

  expect(screen.getByLabelText('Sheet')).toHaveDisplayValue('Pitch 2');
});
