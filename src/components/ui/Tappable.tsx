import { useState, type KeyboardEvent, type ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';
import { tickForPress } from '../../services/haptics';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: ViewStyle;
  children: ReactNode;
}

const PRESSED: ViewStyle = { opacity: 0.8, transform: [{ scale: 0.97 }] };
const DISABLED: ViewStyle = { opacity: 0.45 };

/** The base of every control: it shrinks under the finger and ticks. */
export function Tappable({ onPress, style, role = 'button', ...props }: TappableProps): ReactNode {
  const [pressed, setPressed] = useState(false);

  // The web build presses only buttons with the space bar; checkboxes and radios need it too.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || role === 'button' || props.disabled) return;
    event.preventDefault();
    onPress();
  };

  return (
    <Pressable
      {...props}
      {...{ onKeyDown }}
      role={role}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      onPress={() => {
        tickForPress();
        onPress();
      }}
      style={[style, pressed && PRESSED, props.disabled && DISABLED]}
    />
  );
}
