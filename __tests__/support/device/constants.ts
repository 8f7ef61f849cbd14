import { maps } from './maps';

const mockMaps = maps;

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = {
    get: () => ({
      ...actual.default.expoConfig,
      extra: { hasAndroidMapKey: mockMaps.hasAndroidKey },
    }),
  };
  return { ...actual, __esModule: true, default: Object.create(actual.default, { expoConfig }) };
});
