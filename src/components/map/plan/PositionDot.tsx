import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { Fix } from '../../../core/arrival';
import { inView, type Camera } from '../../../core/map/camera';
import type { Projection } from '../../../core/map/projection';
import { clamp } from '../../../core/plane';
import { inks } from '../../../core/tokens';
import { useWording } from '../../../shared/useWording';
import { useLocationStore } from '../../../stores/locationStore';
import { anchored } from './anchored';

const DOT = 18;
const HALO = 200;
const HALO_LOOK = { borderRadius: HALO / 2, backgroundColor: inks.position, opacity: 0.18 };

interface Props {
  live: SharedValue<Camera>;
  projection: Projection;
}

function Dot({ fix, live, projection }: Props & { fix: Fix }): ReactNode {
  const { t } = useWording();
  const point = projection.toPoint(fix);
  const doubtM = 2 * (fix.accuracyM ?? 0);
  const placed = useAnimatedStyle(() => {
    const { x, y } = inView(point, live.get());
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const sized = useAnimatedStyle(() => ({
    transform: [{ scale: clamp(doubtM * live.get().scale, 2 * DOT, 2 * HALO) / HALO }],
  }));

  return (
    <Animated.View pointerEvents="none" style={[anchored(DOT), placed]}>
      <Animated.View style={[anchored(HALO), HALO_LOOK, sized]} />
      <View
        accessible
        role="img"
        aria-label={t('map.yourPosition')}
        className="flex-1 rounded-full border-[3px] border-chalk"
        style={{ backgroundColor: inks.position }}
      />
    </Animated.View>
  );
}

/** The only part of the plan that hears of a new position. */
export function PositionDot(props: Props): ReactNode {
  const fix = useLocationStore(state => state.fix);
  return fix && <Dot fix={fix} {...props} />;
}
