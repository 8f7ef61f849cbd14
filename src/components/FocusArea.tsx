import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { lendFocus } from '../services/focus';

/** Has the focus from when it appears until it goes. */
export function FocusArea(props: ViewProps): ReactNode {
  const area = useRef<View>(null);
  useLayoutEffect(() => lendFocus(area.current), []);
  return <View ref={area} {...props} />;
}
