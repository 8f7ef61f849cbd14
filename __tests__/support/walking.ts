import { act, screen } from '@testing-library/react-native';
import { location } from './device/location';
import { system } from './device/system';

export const northOf = ({ lat, lng }, metres: number) => ({ lat: lat + metres / 111_195, lng });

export const walkTo = (place, accuracy?: number, ageMs?: number) =>
  act(async () => location.moveTo(place, accuracy, ageMs));

export const setAppState = (state: 'active' | 'background') =>
  act(async () => system.setAppState(state));

export const pins = () => screen.queryAllByTestId(/^pin-/);
