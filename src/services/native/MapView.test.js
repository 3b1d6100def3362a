import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { MapView } from './MapView';

const { animateToRegion } = jest.requireMock('react-native-maps');

const LISBON = { lat: 38.72, lng: -9.14 };
const PIN = {
  id: 'plan-1',
  ...LISBON,
  label: 'Brunch',
  view: <Text>Pin</Text>,
};
const COORDINATE_EVENT = { coordinate: { latitude: 38.7, longitude: -9.2 } };

function createMap(props) {
  return <MapView accessibilityLabel="Map" center={{ ...LISBON }} {...props} />;
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.useRealTimers());

test('reports the id of a pressed pin', () => {
  const onPinPress = jest.fn();
  render(createMap({ pins: [PIN], onPinPress }));

  fireEvent.press(screen.getByLabelText('Brunch'));

  expect(onPinPress).toHaveBeenCalledWith('plan-1');
});

test('does not move the movable pin when a pin is pressed', () => {
  const onMovablePinChange = jest.fn();
  render(createMap({ movablePin: PIN, onMovablePinChange }));

  fireEvent.press(screen.getByLabelText('Map'), {
    nativeEvent: { ...COORDINATE_EVENT, action: 'marker-press' },
  });

  expect(onMovablePinChange).not.toHaveBeenCalled();
});

test.each([
  ['press', 'Map'],
  ['dragEnd', 'Brunch'],
])('moves the movable pin on %s', (eventName, label) => {
  const onMovablePinChange = jest.fn();
  render(createMap({ movablePin: PIN, onMovablePinChange }));

  fireEvent(screen.getByLabelText(label), eventName, {
    nativeEvent: COORDINATE_EVENT,
  });

  expect(onMovablePinChange).toHaveBeenCalledWith({ lat: 38.7, lng: -9.2 });
});

test('moves the camera to a new centre', () => {
  render(createMap());

  screen.rerender(createMap({ center: { lat: 41.15, lng: -8.61 } }));

  expect(animateToRegion).toHaveBeenCalledWith(
    expect.objectContaining({ latitude: 41.15, longitude: -8.61 }),
  );
});

test('keeps the camera when it renders again with an equal centre', () => {
  render(createMap());

  screen.rerender(createMap());

  expect(animateToRegion).not.toHaveBeenCalled();
});

test('redraws a pin whose view has changed', () => {
  jest.useFakeTimers();
  render(createMap({ pins: [PIN] }));
  act(() => jest.advanceTimersByTime(1000));

  screen.rerender(createMap({ pins: [{ ...PIN, view: <Text>2</Text> }] }));

  expect(screen.getByLabelText('Brunch')).toHaveProp('tracksViewChanges', true);
});
