import { useWindowDimensions } from 'react-native';
import { metrics } from '../core/tokens';

export interface Viewport {
  width: number;
  height: number;
  wide: boolean;
  landscape: boolean;
}

export function useViewport(): Viewport {
  const { width, height } = useWindowDimensions();
  return { width, height, wide: width >= metrics.wide, landscape: width > height };
}
