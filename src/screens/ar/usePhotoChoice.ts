import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type { Overlay } from '../../core/model/content';
import type { Stop } from '../../core/tour';

const SWIPE_PX = 60;

export interface PhotoChoice {
  overlay: Overlay;
  index: number;
  count: number;
  /** Goes round at either end. */
  step: (by: 1 | -1) => void;
}

export function usePhotoChoice(overlays: Stop['overlays']): PhotoChoice {
  const [index, setIndex] = useState(0);
  const count = overlays.length;
  return {
    overlay: overlays[index] ?? overlays[0],
    index,
    count,
    step: by => setIndex(current => (current + by + count) % count),
  };
}

export function swipeThrough({ step }: PhotoChoice): PanGesture {
  return Gesture.Pan()
    .withTestId('swipe')
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-24, 24])
    .failOffsetY([-40, 40])
    .onEnd(({ translationX }, finished) => {
      if (finished && Math.abs(translationX) > SWIPE_PX) step(translationX < 0 ? 1 : -1);
    });
}
