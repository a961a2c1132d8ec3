import { LocationError } from '../../src/adapters/LocationError.js';

/** A test changes the phone's side through `state`. With `errorCode`, reading the position fails. */
export function createFakeLocation(initialState) {
  const state = {
    permission: 'requestable',
    isRequestGranted: true,
    position: { lat: 51.48, lng: -0.01 },
    errorCode: null,
    ...initialState,
  };
  return {
    state,
    checkPermission: async () => state.permission,
    async requestPermission() {
      if (state.isRequestGranted) state.permission = 'granted';
      return state.isRequestGranted;
    },
    async getPosition() {
      if (state.errorCode) throw new LocationError(state.errorCode, 'the fake location has no position');
      return state.position;
    },
    openSettings: jest.fn(),
  };
}
