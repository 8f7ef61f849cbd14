import { useEffect, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { Overlay } from '../../core/model/content';
import {
  coverSize,
  nudged,
  UNMOVED,
  type Nudge,
  type Placement,
} from '../../core/overlay/alignment';
import { likelyScreenAngle, pinnedPlacement, viewOf, type View } from '../../core/overlay/anchor';
import type { Size } from '../../core/plane';
import { useCompassStore } from '../../stores/compassStore';
import { usePrefsStore } from '../../stores/prefsStore';

/** All that moves is a shared value, so that neither fingers nor sensors cause a render. */
export interface OverlayControl {
  frame: Size;
  cover: Size;
  /** 0-100 */
  opacity: SharedValue<number>;
  alignment: SharedValue<Placement>;
  /** Where the phone's movement since pinning puts the photograph; undefined is out of sight. */
  drift: SharedValue<Placement | undefined>;
  pinned: boolean;
  nudge: (nudge: Nudge) => void;
  togglePin: () => void;
  reset: () => void;
}

interface Pin {
  overlay: Overlay;
  view: View;
  /** Kept, so that the photograph holds its size when the screen turns. */
  cover: Size;
}

function currentView(frame: Size): View | undefined {
  const { orientation } = useCompassStore.getState();
  if (!orientation) return undefined;
  const { attitude, screenAngleDeg = likelyScreenAngle(attitude, frame) } = orientation;
  return viewOf(attitude, screenAngleDeg);
}

export function useOverlay(overlay: Overlay, frame: Size): OverlayControl {
  const opacity = useSharedValue(usePrefsStore.getState().value.overlayOpacity);
  const alignment = useSharedValue(UNMOVED);
  const drift = useSharedValue<Placement | undefined>(UNMOVED);
  const [pin, setPin] = useState<Pin>();
  if (pin && pin.overlay !== overlay) setPin(undefined);
  const cover = pin?.cover ?? coverSize(overlay, frame);

  useEffect(() => alignment.set(UNMOVED), [overlay, alignment]);

  useEffect(() => {
    if (!pin) return drift.set(UNMOVED);
    const follow = (): void => {
      const view = currentView(frame);
      if (view) drift.set(pinnedPlacement(pin.view, view, frame));
    };
    follow();
    return useCompassStore.subscribe(follow);
  }, [pin, frame, drift]);

  return {
    frame,
    cover,
    opacity,
    alignment,
    drift,
    pinned: pin !== undefined,
    nudge: step => {
      'worklet';
      alignment.set(nudged(alignment.get(), step, cover, frame));
    },
    togglePin: () => {
      const view = currentView(frame);
      setPin(view && !pin ? { overlay, view, cover } : undefined);
    },
    reset: () => {
      alignment.set(UNMOVED);
      setPin(undefined);
    },
  };
}
