import { screen } from '@testing-library/react-native';
import * as subjects from '../../src/core/subjects';
import { launchApp, press } from '../support/app';

test('an error in one screen leaves Retry and the way back', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await launchApp('/window/october-9');
  const broken = jest.spyOn(subjects, 'stopsOf').mockImplementation(() => {
    throw new Error('broken');
  });
  await press('Read the whole story');
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  await press('Back');

  await press('Read the whole story');
  broken.mockRestore();
  await press('Retry');
  expect(screen.getByText('What happened')).toBeOnTheScreen();
  logged.mockRestore();
});
