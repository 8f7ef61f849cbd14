import { useIsFocused } from '@react-navigation/native';
import { useDeviceStore } from '../stores/deviceStore';

/** Whether this screen is on top and the app is in front. */
export function useIsShowing(): boolean {
  const inForeground = useDeviceStore(state => state.inForeground);
  return useIsFocused() && inForeground;
}
