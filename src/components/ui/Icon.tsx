import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { palette } from '../../core/tokens';

interface Props {
  icon: LucideIcon;
  size?: number;
  colour?: string;
  filled?: boolean;
}

/** Always decoration: the words are in the label beside it or on its control. */
export function Icon({ icon: Shape, size = 20, colour = palette.chalk, filled }: Props): ReactNode {
  return (
    <Shape
      aria-hidden
      size={size}
      color={colour}
      fill={filled ? colour : 'none'}
      style={{ flexShrink: 0 }}
    />
  );
}
