import { act, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { launchApp } from './app';
import { sensors } from './device/sensors';
import { overlaysOf, sample, windowNumber } from './samplePack';

export const place = windowNumber(1);
export const [photo, secondPhoto] = overlaysOf(place);

export function withFakeTimers() {
  beforeEach(() => jest.useFakeTimers());
  afterAll(() => jest.useRealTimers());
}

export const openAr = () => launchApp(`/window/${place.id}/ar`);

export const movePhone = (pose, ms = 1000) =>
  act(async () => sensors.move(sample.magneticField, pose, ms));
export const holdStill = (ms = 1000) => movePhone({}, ms);

/** A layer's opacity and transform after the next frame. */
export function styleOf(testID: string) {
  act(() => jest.advanceTimersByTime(50));
  const { opacity, transform } = getAnimatedStyle(screen.getByTestId(testID));
  const { rotate, ...rest } = Object.assign({}, ...transform);
  return { opacity, ...rest, rotateDeg: (parseFloat(rotate) * 180) / Math.PI };
}
