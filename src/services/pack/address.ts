import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { webUrl } from '../../core/pack/paths';

function ownServer(): string | undefined {
  if (Platform.OS === 'web') return window.location.origin;
  const developmentHost = Constants.expoConfig?.hostUri;
  return developmentHost && `http://${developmentHost}`;
}

/** The published manifest; without one, the pack on the server that the app itself came from. */
export function manifestAddress(): string | undefined {
  return webUrl(process.env.EXPO_PUBLIC_PACK_URL || '/pack/manifest.json', ownServer());
}
