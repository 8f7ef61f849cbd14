import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDeviceStore } from '../stores/deviceStore';

/**
 * Runs a memoised effect while this screen is on top and the app is in front. Unlike
 * `useIsShowing`, it does not render the caller again when another screen opens.
 */
export function useWhileShowing(effect: () => (() => void) | undefined): void {
  const inForeground = useDeviceStore(state => state.inForeground);
  useFocusEffect(useCallback(() => (inForeground ? effect() : undefined), [inForeground, effect]));
}
