import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Padding that keeps a full-screen view's content `gap` clear of notches and system bars. */
export function useSafePadding(gap: number): ViewStyle {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return {
    paddingTop: top + gap,
    paddingRight: right + gap,
    paddingBottom: bottom + gap,
    paddingLeft: left + gap,
  };
}
