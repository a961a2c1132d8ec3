import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '../src/navigation/navigationRef.js';

export const findButton = (name) => screen.findByRole('button', { name });

/** Waits until the control is enabled and no double-tap guard blocks it, then presses it. */
export async function pressControl(role, name) {
  await screen.findByRole(role, { name, disabled: false });
  await waitFor(() => {
    for (const guard of screen.queryAllByTestId('double-tap-guard')) expect(guard).toHaveProp('pointerEvents', 'auto');
  });
  // The handler's promise is not returned to act(), because it can stay pending until a dialog is answered.
  await act(async () => {
    fireEvent.press(screen.getByRole(role, { name, disabled: false }));
  });
}

export const pressButton = (name) => pressControl('button', name);

export async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

export const enterText = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

export const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

export const expectRoute = (name) => waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe(name));
