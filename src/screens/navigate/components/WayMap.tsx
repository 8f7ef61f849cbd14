import { useMemo, useState, type ReactNode } from 'react';
import { TourMap } from '../../../components/map/TourMap';
import { metresBetween, type LatLng } from '../../../core/geo';
import { IN_TOWN_M, steadied } from '../../../core/nearby';
import type { Box } from '../../../core/plane';
import type { Stop } from '../../../core/tour';
import { useWording } from '../../../shared/useWording';

/** The map closes in each time the walker has covered this share of the way, or this far. */
const REFRAME_SHARE = 0.15;
const REFRAME_M = 20;

interface Props {
  stop: Stop;
  position: LatLng | undefined;
  way: LatLng[] | undefined;
  covered: Box;
}

export function WayMap({ stop, position, way, covered }: Props): ReactNode {
  const { t } = useWording();
  const metres = position ? metresBetween(position, stop.window) : Infinity;
  const [held, setHeld] = useState<LatLng>();
  const inTown = metres <= IN_TOWN_M ? position : undefined;
  const start = steadied(held, inTown, Math.max(metres * REFRAME_SHARE, REFRAME_M));
  if (start !== held) setHeld(start);

  const stops = useMemo(() => [stop], [stop]);
  const focus = useMemo(() => (start ? [start, stop.window] : [stop.window]), [start, stop]);

  return (
    <TourMap
      stops={stops}
      focus={focus}
      focusLabel={t('navigate.wholeWay')}
      way={way}
      covered={covered}
      margin={24}
    />
  );
}
