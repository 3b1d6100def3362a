import { act, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { ZoomView } from './ZoomView';

const ANIMATION_DURATION_MS = 1000;
const { width, height } = Dimensions.get('window');
const CENTRE = { x: width / 2, y: height / 2 };
const onDismiss = jest.fn();

async function fireGesture(testId, events) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await act(() => jest.advanceTimersByTimeAsync(ANIMATION_DURATION_MS));
}

function firePinch(scale, focalX = CENTRE.x) {
  const focalPoint = { focalX, focalY: CENTRE.y };
  return fireGesture('zoom-pinch', [
    { ...focalPoint, state: State.BEGAN, scale: 1 },
    { ...focalPoint, state: State.ACTIVE, scale: 1 },
    { ...focalPoint, state: State.ACTIVE, scale },
    { ...focalPoint, state: State.END, scale },
  ]);
}

function fireDoubleTap(point = CENTRE) {
  return fireGesture('zoom-double-tap', [{ ...point, state: State.END }]);
}

function fireDrag(translation) {
  return fireGesture('zoom-pan', [
    { state: State.BEGAN, translationX: 0, translationY: 0 },
    { state: State.ACTIVE, translationX: 0, translationY: 0 },
    { state: State.ACTIVE, translationX: 0, translationY: 0, ...translation },
    { state: State.END },
  ]);
}

function getTransform() {
  const { transform } = getAnimatedStyle(screen.getByTestId('zoom-content'));
  return Object.assign({}, ...transform);
}

beforeEach(() => {
  jest.useFakeTimers();
  onDismiss.mockClear();
  render(<ZoomView onDismiss={onDismiss} />, {
    wrapper: GestureHandlerRootView,
  });
});

afterEach(() => {
  jest.useRealTimers();
});

test('a pinch zooms around the point between the fingers', async () => {
  await firePinch(2, CENTRE.x + 100);

  expect(getTransform()).toMatchObject({ scale: 2, translateX: -100 });
});

test.each([
  [10, 4],
  [0.5, 1],
])('a pinch by %d stops at scale %d', async (pinchScale, expectedScale) => {
  await firePinch(pinchScale);

  expect(getTransform().scale).toBe(expectedScale);
});

test('a double tap zooms in on the tapped point', async () => {
  await fireDoubleTap({ x: CENTRE.x + 100, y: CENTRE.y - 40 });

  expect(getTransform()).toEqual({
    scale: 2.5,
    translateX: -150,
    translateY: 60,
  });
});

test('a second double tap zooms out', async () => {
  await fireDoubleTap();

  await fireDoubleTap();

  expect(getTransform().scale).toBe(1);
});

test('a drag past the edge of a zoomed photo returns to that edge', async () => {
  await firePinch(2);

  await fireDrag({ translationX: 5000 });

  expect(getTransform().translateX).toBe(width / 2);
});

test('a vertical drag dismisses an unzoomed photo', async () => {
  await fireDrag({ translationY: 200 });

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('a vertical drag does not dismiss a zoomed photo', async () => {
  await firePinch(2);

  await fireDrag({ translationY: 200 });

  expect(onDismiss).not.toHaveBeenCalled();
});
