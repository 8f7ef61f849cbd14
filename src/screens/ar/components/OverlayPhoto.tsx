import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { PackImage } from '../../../components/PackImage';
import { UNMOVED, type Placement } from '../../../core/overlay/alignment';
import { fromMiddle } from '../../../core/plane';
import { useWording } from '../../../shared/useWording';
import type { OverlayControl } from '../useOverlay';
import { swipeThrough, type PhotoChoice } from '../usePhotoChoice';

function transformOf({ x, y, scale, rotation }: Placement): ViewStyle['transform'] {
  'worklet';
  return [{ translateX: x }, { translateY: y }, { rotate: `${rotation}rad` }, { scale }];
}

/** The photograph over the feed, with the gestures that work on it. */
export function OverlayPhoto({
  photos,
  control,
}: {
  photos: PhotoChoice;
  control: OverlayControl;
}): ReactNode {
  const { local } = useWording();
  const { frame, cover, opacity, alignment, drift, nudge } = control;
  const held = useSharedValue(false);

  const twoFingers = Gesture.Simultaneous(
    Gesture.Pan()
      .withTestId('move')
      .minPointers(2)
      .averageTouches(true)
      .onChange(event => {
        // Lifting one finger moves the fingers' middle, but should not move the photograph.
        if (event.numberOfPointers > 1) nudge({ x: event.changeX, y: event.changeY });
      }),
    Gesture.Pinch()
      .withTestId('scale')
      .onChange(event =>
        nudge({ scale: event.scaleChange, pivot: fromMiddle(event.focalX, event.focalY, frame) }),
      ),
    Gesture.Rotation()
      .withTestId('rotate')
      .onChange(event =>
        nudge({
          rotation: event.rotationChange,
          pivot: fromMiddle(event.anchorX, event.anchorY, frame),
        }),
      ),
  );
  const hold = Gesture.LongPress()
    .withTestId('hold')
    .minDuration(350)
    .onStart(() => held.set(true))
    .onFinalize(() => held.set(false));

  const followsStreet = useAnimatedStyle(() => ({
    opacity: held.get() || !drift.get() ? 0 : opacity.get() / 100,
    transform: transformOf(drift.get() ?? UNMOVED),
  }));
  const followsFingers = useAnimatedStyle(() => ({ transform: transformOf(alignment.get()) }));

  return (
    <GestureDetector gesture={Gesture.Race(twoFingers, swipeThrough(photos), hold)}>
      <View collapsable={false} className="absolute inset-0 overflow-hidden">
        <Animated.View testID="overlay" style={[styles.street, followsStreet]}>
          <Animated.View testID="overlay-alignment" style={[cover, followsFingers]}>
            <PackImage
              path={photos.overlay.imageUrl}
              label={local(photos.overlay.caption)}
              allowDownscaling={false}
              seeThrough
              className="flex-1"
            />
          </Animated.View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  street: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
    // A layer of its own, which a browser fades and moves without painting it again.
    ...Platform.select({ web: { willChange: 'transform, opacity' } }),
  },
});
