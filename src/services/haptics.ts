import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

// A device without a vibrator rejects, and there is nothing to do about it.
const ignore = (): void => undefined;

export function tickForPress(): void {
  // A browser can only buzz, which is too much for every press.
  if (Platform.OS !== 'web') Haptics.selectionAsync().catch(ignore);
}

export function tickForSuccess(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore);
}
