import {
  gapBetween,
  grown,
  holds,
  scaled,
  sizeOf,
  type Box,
  type Point,
  type Size,
} from '../plane';
import type { Stop } from '../tour';
import { fitted, inView } from './camera';
import type { Projection } from './projection';
import { PIN_GAP, spreadPins } from './spread';

/** A spot nearer than this to its pin's middle lies under the badge. */
const LEADER_FROM_PX = 17;

export interface Pin {
  stop: Stop;
  spot: Point;
  /** Where the pin stands, which in a crowd is beside its spot. */
  at: Point;
  hasLeader: boolean;
}

export function placePins(stops: Stop[], projection: Projection, scale: number, room: Size): Pin[] {
  const pins = stops.map(stop => ({ stop, spot: projection.toPoint(stop.window) }));
  const places = spreadPins(
    pins.map(({ spot }) => scaled(spot, scale)),
    room,
  );
  return pins.map((pin, index) => {
    const place = places[index];
    const at = place ? scaled(place, 1 / scale) : pin.spot;
    return { ...pin, at, hasLeader: gapBetween(at, pin.spot) * scale > LEADER_FROM_PX };
  });
}

/**
 * The frame for the middles of these spots' pins. It takes the whole of `free` where no pin then
 * comes under the buttons in its lower right corner, and otherwise stops short of them.
 */
export function frameFor(spots: Point[], free: Box, buttons: Box): Box {
  const whole = grown(free, -PIN_GAP / 2);
  const covered = grown(buttons, PIN_GAP / 2);
  const camera = fitted(spots, whole);
  const pins = spreadPins(
    spots.map(spot => inView(spot, camera)),
    sizeOf(whole),
  );
  return pins.some(pin => holds(covered, pin)) ? { ...whole, right: covered.left } : whole;
}
