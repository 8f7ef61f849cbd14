import { useCallback, useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import type { LatLng } from '../../core/geo';
import {
  centredOn,
  fitted,
  STREET_SCALE,
  zoomed,
  type Camera,
  type CameraLimits,
} from '../../core/map/camera';
import { frameFor } from '../../core/map/pins';
import type { Projection } from '../../core/map/projection';
import { boxAround, centreOf, grown, type Box } from '../../core/plane';
import { useTour } from '../../shared/useTour';
import type { SurfaceHandle } from './surface';

const ROAMING_M = 800;
/** The map zooms out until the tour takes this much of the room it could have. */
const SMALLEST_SHARE = 0.7;

interface MapView {
  surface: RefObject<SurfaceHandle | null>;
  frame: Box;
  camera: Camera;
  limits: CameraLimits;
  onRest: (camera: Camera) => void;
  onGesture: () => void;
  showFocus: () => void;
  showPlace: (place: LatLng) => void;
  zoomBy: (factor: number) => void;
}

/** Keeps the `focus` places in view until the user moves the map. */
export function useMapView(
  focus: LatLng[],
  projection: Projection,
  { free, buttons }: { free: Box; buttons: Box },
): MapView {
  const { stops } = useTour();
  const { tour, area } = useMemo(() => {
    const spots = stops.map(stop => projection.toPoint(stop.window));
    return { tour: spots, area: grown(boxAround(spots), ROAMING_M) };
  }, [stops, projection]);
  const { frame, overview, limits } = useMemo(() => {
    const points = focus.map(projection.toPoint);
    const frame = frameFor(points, free, buttons);
    const leastScale = fitted(tour, frame).scale * SMALLEST_SHARE;
    return { frame, overview: fitted(points, frame), limits: { area, leastScale } };
  }, [focus, tour, area, projection, free, buttons]);

  const surface = useRef<SurfaceHandle>(null);
  const [camera, setCamera] = useState(overview);
  // Where the map is heading, so that quick presses of a zoom button add up.
  const aim = useRef(overview);
  const following = useRef(true);
  const framedFocus = useRef(focus);

  useEffect(() => {
    const glide = framedFocus.current !== focus;
    framedFocus.current = focus;
    if (!following.current || aim.current === overview) return;
    aim.current = overview;
    surface.current?.moveTo(overview, glide);
  }, [overview, focus]);

  const glideTo = (next: Camera): void => {
    following.current = next === overview;
    aim.current = next;
    surface.current?.moveTo(next, true);
  };

  return {
    surface,
    frame,
    camera,
    limits,
    onRest: useCallback((resting: Camera) => {
      aim.current = resting;
      setCamera(resting);
    }, []),
    onGesture: useCallback(() => void (following.current = false), []),
    showFocus: () => glideTo(overview),
    showPlace: place =>
      glideTo(
        centredOn(projection.toPoint(place), frame, Math.max(aim.current.scale, STREET_SCALE)),
      ),
    zoomBy: factor => glideTo(zoomed(aim.current, factor, centreOf(frame), limits)),
  };
}
