import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { ThemeScope } from '../theme/ThemeContext.js';
import { GoogleMap } from './GoogleMap.js';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));

const AREA = { center: { lat: 60, lng: 10 }, radiusMeters: 111_195 };
const COORDINATE = { latitude: 51.5, longitude: -0.1 };

function renderMap(props, nativeMap = {}) {
  render(
    <ThemeScope scheme="light">
      <GoogleMap label="Map" initialArea={AREA} markers={[]} {...props} />
    </ThemeScope>,
    { createNodeMock: () => nativeMap },
  );
  return screen.getByLabelText('Map');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the initial region spans the diameter of the area at its latitude', () => {
  expect(renderMap().props.initialRegion).toEqual({
    latitude: 60,
    longitude: 10,
    latitudeDelta: 2,
    longitudeDelta: expect.closeTo(4),
  });
});

test.each(['press', 'poiClick'])('a %s event reports its point', (eventName) => {
  const onPress = jest.fn();

  fireEvent(renderMap({ onPress }), eventName, { nativeEvent: { coordinate: COORDINATE } });

  expect(onPress).toHaveBeenCalledWith({ lat: 51.5, lng: -0.1 });
});

test('a press on a marker is not a press on the map', () => {
  const onPress = jest.fn();

  fireEvent.press(renderMap({ onPress }), { nativeEvent: { action: 'marker-press', coordinate: COORDINATE } });

  expect(onPress).not.toHaveBeenCalled();
});

test('a marker stops tracking view changes after its first second', () => {
  renderMap({ markers: [{ key: 'venue', point: AREA.center, label: 'Venue', anchorY: 1 }] });
  expect(screen.getByLabelText('Venue')).toHaveProp('tracksViewChanges', true);

  act(() => jest.advanceTimersByTime(1000));

  expect(screen.getByLabelText('Venue')).toHaveProp('tracksViewChanges', false);
});

test('zooming is relative to the current camera', async () => {
  const ref = createRef();
  const animateCamera = jest.fn();
  renderMap({ ref }, { getCamera: async () => ({ zoom: 12 }), animateCamera });

  await ref.current.zoomBy(-1);

  expect(animateCamera).toHaveBeenCalledWith({ zoom: 11 }, expect.anything());
});
