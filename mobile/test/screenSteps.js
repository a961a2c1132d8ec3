import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '../src/navigation/navigationRef.js';

/** Does not await the handler, which can stay pending until a dialog is answered. */
export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

export const expectRoute = (name) => waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe(name));
