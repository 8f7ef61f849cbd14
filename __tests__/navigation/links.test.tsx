import { screen } from '@testing-library/react-native';
import { launchApp, press } from '../support/app';

test.each(['/no/such/page', '/window/unknown', '/window/unknown/ar', '/subject/unknown'])(
  '%s says so and leads to the map',
  async path => {
    await launchApp(path);
    expect(screen.getByText('Not in this tour')).toBeOnTheScreen();
    await press('Go to the map');
    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  },
);
