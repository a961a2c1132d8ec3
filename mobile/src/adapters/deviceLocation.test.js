import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { check, request, RESULTS } from 'react-native-permissions';
import { deviceLocation } from './deviceLocation.js';
import { locateDevice } from './locateDevice.js';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-geolocation-service', () => ({ getCurrentPosition: jest.fn() }));

const locateWithPrompt = () => locateDevice(deviceLocation, { canPrompt: true });
const locateSilently = () => locateDevice(deviceLocation, { canPrompt: false });

beforeEach(() => {
  jest.clearAllMocks();
  check.mockResolvedValue(RESULTS.GRANTED);
  request.mockResolvedValue(RESULTS.GRANTED);
  Geolocation.getCurrentPosition.mockImplementation((onSuccess) =>
    onSuccess({ coords: { latitude: 51.4769, longitude: -0.0005, accuracy: 65 }, timestamp: 0 }),
  );
});

test('a granted permission yields the position', async () => {
  expect(await locateSilently()).toEqual({ status: 'located', position: { lat: 51.4769, lng: -0.0005 } });
});

test('a silent read never requests the permission', async () => {
  check.mockResolvedValue(RESULTS.DENIED);

  expect(await locateSilently()).toEqual({ status: 'requestable' });
  expect(request).not.toHaveBeenCalled();
});

test('a silent read never shows the dialog that turns location on', async () => {
  await locateSilently();

  expect(Geolocation.getCurrentPosition.mock.calls[0][2].showLocationDialog).toBe(false);
});

test('the request is for the least access that the platform offers', async () => {
  check.mockResolvedValue(RESULTS.DENIED);

  await locateWithPrompt();

  expect(request).toHaveBeenCalledWith(
    Platform.select({
      ios: 'ios.permission.LOCATION_WHEN_IN_USE',
      android: 'android.permission.ACCESS_COARSE_LOCATION',
    }),
  );
});

test.each([RESULTS.BLOCKED, RESULTS.UNAVAILABLE])('a check that returns %s is a denial', async (result) => {
  check.mockResolvedValue(result);

  expect(await locateSilently()).toEqual({ status: 'denied' });
});

test.each([RESULTS.DENIED, RESULTS.BLOCKED])('a request that returns %s is a denial', async (result) => {
  check.mockResolvedValue(RESULTS.DENIED);
  request.mockResolvedValue(result);

  expect(await locateWithPrompt()).toEqual({ status: 'denied' });
});

test.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'unavailable'],
  [4, 'unavailable'],
  [5, 'off'],
  [-1, 'unavailable'],
])('position error %i has the status %s', async (code, expectedStatus) => {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) => onError({ code, message: 'failed' }));

  expect(await locateWithPrompt()).toEqual({ status: expectedStatus });
});
