import { act, screen, waitFor } from '@testing-library/react-native';
import { USER_ID } from '../../../test/factories.js';
import { renderApp } from '../../../test/renderApp.js';
import { expectText } from '../../../test/screenSteps.js';

const CARD = {
  accountType: 'registered',
  totals: { appearanceCount: 3, goalCount: 2, yellowCardCount: 0, redCardCount: 0 },
  tournaments: [],
};

test('after a launch without a connection, a failed read loads when the connection returns', async () => {
  const { storage } = await renderApp();
  await waitFor(() => expect([...storage.values.keys()].join()).toContain(`"users","${USER_ID}",{}`));
  screen.unmount();
  const route = ['Home', { screen: 'Profile' }];
  const { network } = await renderApp({ storage, isOnline: false, commands: { getPlayerCard: () => CARD }, route });
  await expectText('You’re offline');

  await act(async () => network.setIsOnline(true));

  expect(await screen.findByLabelText('2 goals')).toBeOnTheScreen();
});
