import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { press, restartApp, settle, storedRecord } from '../../support/app';
import {
  holdStill,
  movePhone,
  openAr,
  photo,
  place,
  secondPhoto,
  styleOf,
  withFakeTimers,
} from '../../support/ar';
import { sensors } from '../../support/device/sensors';
import { storage } from '../../support/device/storage';

withFakeTimers();

const UNMOVED = { translateX: 0, translateY: 0, scale: 1, rotateDeg: 0 };
const slider = () => screen.getByLabelText('Opacity of the photograph');
const gesture = (name, events) =>
  act(async () => fireGestureHandler(getByGestureTestId(name), events));

async function slideTo(value: number) {
  fireEvent(slider(), 'valueChange', value);
  fireEvent(slider(), 'slidingComplete', value);
  await settle();
}

test('acceptance 6: at 0 only the feed shows, and at 100 the photograph covers the view', async () => {
  await openAr();
  expect(screen.getByTestId('camera')).toBeOnTheScreen();
  expect(styleOf('overlay').opacity).toBe(0.5);
  await slideTo(0);
  expect(styleOf('overlay').opacity).toBe(0);
  await slideTo(100);
  expect(styleOf('overlay')).toEqual({ opacity: 1, ...UNMOVED });
  expect(screen.getByTestId('overlay-alignment')).toHaveStyle({
    width: (844 * photo.width) / photo.height,
    height: 844,
  });
});

test('the opacity is saved when the finger lifts, and remembered', async () => {
  await openAr();
  fireEvent(slider(), 'valueChange', 20);
  await settle();
  expect(storedRecord('prefs')).toBeUndefined();
  await slideTo(80);
  await restartApp(`/window/${place.id}/ar`);
  expect(styleOf('overlay').opacity).toBe(0.8);

  storage.failWrites = true;
  await slideTo(10);
  expect(styleOf('overlay').opacity).toBe(0.8);
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});

test('a swipe or a button changes the photograph, with its caption, credit and number', async () => {
  await openAr();
  for (const text of ['1/2', `${photo.year}`, photo.caption.en, photo.credit]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  await gesture('swipe', [{ translationX: 0 }, { state: State.END, translationX: -30 }]);
  expect(screen.getByText('1/2')).toBeOnTheScreen();
  await gesture('swipe', [{ translationX: 0 }, { state: State.END, translationX: -120 }]);
  expect(screen.getByText('2/2')).toBeOnTheScreen();
  expect(screen.getByText(secondPhoto.caption.en)).toBeOnTheScreen();
  await press('Next photograph');
  expect(screen.getByText('1/2')).toBeOnTheScreen();
});

test('two fingers and the buttons line the photograph up, and Reset undoes it', async () => {
  await openAr();
  const middle = { focalX: 195, focalY: 422, anchorX: 195, anchorY: 422, numberOfPointers: 2 };
  await gesture('scale', [
    { ...middle, scale: 1 },
    { ...middle, scale: 1 },
    { ...middle, scale: 0.5 },
  ]);
  await gesture('rotate', [
    { ...middle, rotation: 0 },
    { ...middle, rotation: 0 },
    { ...middle, rotation: Math.PI / 18 },
  ]);
  await gesture('move', [
    { ...middle, translationX: 0 },
    { ...middle, translationX: 0 },
    { ...middle, translationX: 40 },
  ]);
  expect(styleOf('overlay-alignment')).toMatchObject({
    scale: 0.5,
    translateX: 40,
    rotateDeg: expect.closeTo(10),
  });

  await press('Line up', 'switch');
  await press('Move left');
  await press('Move down');
  expect(styleOf('overlay-alignment')).toMatchObject({ translateX: 24, translateY: 16 });
  await press('Reset');
  expect(styleOf('overlay-alignment')).toMatchObject(UNMOVED);
});

test('a pinned photograph stays on its building as the phone turns, tilts and rolls', async () => {
  sensors.pose.bearing = photo.bearingDeg;
  await openAr();
  await holdStill();
  await movePhone({ bearing: photo.bearingDeg + 10 });
  await movePhone({ bearing: photo.bearingDeg });
  expect(styleOf('overlay')).toMatchObject(UNMOVED);

  await press('Pin to the street', 'switch');
  // 844 px span 66°, so 10° is 115 px.
  await movePhone({ bearing: photo.bearingDeg + 10 });
  expect(styleOf('overlay')).toMatchObject({
    translateX: expect.closeTo(-115, -1),
    translateY: expect.closeTo(0, -1),
  });
  await movePhone({ bearing: photo.bearingDeg, pitch: 10 });
  expect(styleOf('overlay')).toMatchObject({
    translateX: expect.closeTo(0, -1),
    translateY: expect.closeTo(115, -1),
  });
  await movePhone({ pitch: 0, roll: 20 });
  expect(styleOf('overlay').rotateDeg).toBeCloseTo(20, 0);
  await movePhone({ bearing: photo.bearingDeg + 180, roll: 0 }, 2000);
  expect(styleOf('overlay').opacity).toBe(0);

  await press('Next photograph');
  expect(screen.getByRole('switch', { name: 'Pin to the street' })).not.toBeChecked();
  expect(styleOf('overlay')).toEqual({ opacity: 0.5, ...UNMOVED });
});
