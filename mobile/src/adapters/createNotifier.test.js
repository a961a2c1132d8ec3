import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { createNotifier } from './createNotifier.js';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const DATA = { id: 'goal-1', type: 'goal', tournamentId: 'tournament-1', matchId: 'match-1' };
const MESSAGE = { id: 'goal-1', title: 'Goal!', subtitle: 'Fox & Hounds', body: '', category: 'goals', data: DATA };
const PRESS_EVENT = { type: EventType.PRESS, detail: { notification: { id: 'goal-1', data: DATA } } };

const emitEvent = (registerHandler, event) => registerHandler.mock.lastCall[0](event);

async function subscribeToPresses(notifier) {
  const listener = jest.fn();
  notifier.subscribeToPresses(listener);
  await notifee.getInitialNotification.mock.results.at(-1).value;
  return listener;
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
});

test.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
])('the status %s reads as isGranted=%s', async (statusName, expected) => {
  const settings = { authorizationStatus: AuthorizationStatus[statusName] };
  notifee.getNotificationSettings.mockResolvedValue(settings);
  notifee.requestPermission.mockResolvedValue(settings);
  const notifier = createNotifier();

  expect([await notifier.checkPermission(), await notifier.requestPermission()]).toEqual([expected, expected]);
});

test('a notification passes notifee’s validation with its id and channel', async () => {
  const { default: validateNotification } = require('@notifee/react-native/dist/validators/validateNotification');

  await createNotifier().displayNotification(MESSAGE);

  const [notification] = notifee.displayNotification.mock.lastCall;
  expect(validateNotification(notification)).toMatchObject({ id: 'goal-1', data: DATA });
  expect(notification.android).toMatchObject({ channelId: 'goals', pressAction: { id: 'default' } });
});

test('text is escaped only where it is rendered as HTML', async () => {
  await createNotifier().displayNotification(MESSAGE);

  const expected = Platform.select({ android: 'Fox &amp; Hounds', ios: 'Fox & Hounds' });
  expect(notifee.displayNotification.mock.lastCall[0].subtitle).toBe(expected);
});

test('the settings open through the call that works on the platform', async () => {
  jest.spyOn(Linking, 'openSettings').mockResolvedValue();

  await createNotifier().openSettings();

  expect(Platform.select({ android: notifee.openNotificationSettings, ios: Linking.openSettings })).toHaveBeenCalled();
});

test('a background tap waits for the listener', async () => {
  const notifier = createNotifier();
  await emitEvent(notifee.onBackgroundEvent, PRESS_EVENT);

  expect((await subscribeToPresses(notifier)).mock.calls).toEqual([[DATA]]);
});

test('the tap that launched the app is reported', async () => {
  notifee.getInitialNotification.mockResolvedValue(PRESS_EVENT.detail);

  expect((await subscribeToPresses(createNotifier())).mock.calls).toEqual([[DATA]]);
});

test('a tap that arrives as an event and as the initial notification is reported once', async () => {
  notifee.getInitialNotification.mockResolvedValue(PRESS_EVENT.detail);
  const listener = await subscribeToPresses(createNotifier());

  await emitEvent(notifee.onForegroundEvent, PRESS_EVENT);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a dismissal is not a tap', async () => {
  const listener = await subscribeToPresses(createNotifier());

  await emitEvent(notifee.onForegroundEvent, { ...PRESS_EVENT, type: EventType.DISMISSED });

  expect(listener).not.toHaveBeenCalled();
});
