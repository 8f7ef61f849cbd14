import { memo, useEffect, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { inView, type Camera } from '../../../core/map/camera';
import type { Point } from '../../../core/plane';
import { metrics } from '../../../core/tokens';
import type { Stop } from '../../../core/tour';
import { StopBadge } from '../../StopBadge';
import { Tappable } from '../../ui/Tappable';
import { usePinLook } from '../usePinLook';
import { anchored } from './anchored';

const SETTLE = { duration: 160 };
const BOX = anchored(metrics.touch);

interface Props extends Point {
  stop: Stop;
  live: SharedValue<Camera>;
  onPress: (stop: Stop) => void;
  onFocus: (at: Point) => void;
}

export const PlanPin = memo(function PlanPin(props: Props): ReactNode {
  const { stop, x, y, live, onPress, onFocus } = props;
  const { visited, identity } = usePinLook(stop);
  const at = useSharedValue({ x, y });
  useEffect(() => {
    const now = at.get();
    if (now.x !== x || now.y !== y) at.set(withTiming({ x, y }, SETTLE));
  }, [at, x, y]);
  const placed = useAnimatedStyle(() => {
    const place = inView(at.get(), live.get());
    return { transform: [{ translateX: place.x }, { translateY: place.y }] };
  });

  return (
    <Animated.View pointerEvents="box-none" style={[BOX, placed]}>
      <Tappable
        {...identity}
        className="h-touch w-touch items-center justify-center rounded-full"
        onPress={() => onPress(stop)}
        onFocus={() => onFocus({ x, y })}
      >
        <StopBadge stop={stop} visited={visited} />
      </Tappable>
    </Animated.View>
  );
});
