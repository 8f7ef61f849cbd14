import { act, fireEvent, screen } from '@testing-library/react-native';
import { settle } from './app';

/** Presses a control by its label, which is far quicker to find than its role. */
export async function tap(label: string | RegExp) {
  fireEvent.press(await screen.findByLabelText(label));
  await settle();
}

export const windowRow = (number: number) => new RegExp(`^Window ${number},`);

export const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Waits until the next tap no longer counts as part of a double tap. */
export const liftFinger = () => wait(600);

/** Lets a suite move time on, and drops the one warning that the drag list always causes. */
export function prepareRouteTests() {
  const { warn } = console;
  beforeEach(() => {
    jest.useFakeTimers();
    jest.spyOn(console, 'warn').mockImplementation((message, ...rest) => {
      if (!String(message).startsWith('InteractionManager')) warn(message, ...rest);
    });
  });
  afterEach(() => {
    jest.restoreAllMocks();
    jest.useRealTimers();
  });
}
