import { useWindowDimensions } from 'react-native';
import { metrics } from '../core/tokens';
import { browserTextScale } from '../services/system';

export interface Viewport {
  width: number;
  height: number;
  wide: boolean;
  landscape: boolean;
  /** How much larger than usual the user has set text. */
  textScale: number;
}

export function useViewport(): Viewport {
  const { width, height, fontScale } = useWindowDimensions();
  const textScale = Math.max(1, fontScale * browserTextScale);
  return { width, height, wide: width >= metrics.wide, landscape: width > height, textScale };
}
