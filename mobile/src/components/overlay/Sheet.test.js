import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { ThemeScope } from '../../theme/ThemeContext.js';
import { OverlayProvider } from './Overlay.js';
import { Sheet } from './Sheet.js';
import { ToastProvider } from './Toast.js';

const Stack = createNativeStackNavigator();

async function dragSheet(dragEvent) {
  const onClose = jest.fn();
  render(
    <ThemeScope scheme="light">
      <NavigationContainer>
        <ToastProvider>
          <OverlayProvider>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="First">{() => <Sheet title="Venue" onClose={onClose} />}</Stack.Screen>
            </Stack.Navigator>
          </OverlayProvider>
        </ToastProvider>
      </NavigationContainer>
    </ThemeScope>,
  );
  await act(async () => fireGestureHandler(getByGestureTestId('sheet-drag'), [dragEvent]));
  return { onClose };
}

test('a long drag on the header closes a sheet', async () => {
  const { onClose } = await dragSheet({ translationY: 120, velocityY: 0 });

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a short, fast drag closes a sheet', async () => {
  const { onClose } = await dragSheet({ translationY: 30, velocityY: 1200 });

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a short, slow drag leaves a sheet open', async () => {
  const { onClose } = await dragSheet({ translationY: 30, velocityY: 100 });

  expect(onClose).not.toHaveBeenCalled();
});
