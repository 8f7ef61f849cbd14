import { clamp, type Point, type Size } from '../plane';

/** How a picture is moved from the screen's middle, scaled, and turned (radians, clockwise). */
export interface Placement extends Point {
  scale: number;
  rotation: number;
}

/** A step of a gesture or a button. It scales and turns about `pivot`, the middle by default. */
export interface Nudge extends Partial<Placement> {
  pivot?: Point;
}

export const UNMOVED: Placement = { x: 0, y: 0, scale: 1, rotation: 0 };
const LARGEST_SCALE = 4;

/** The smallest size at which the photograph covers the frame, undistorted. */
export function coverSize(photo: Size, frame: Size): Size {
  const scale = Math.max(frame.width / photo.width, frame.height / photo.height);
  return { width: photo.width * scale, height: photo.height * scale };
}

/** Zooming out goes a little beyond the whole photograph, whose edge never passes the middle. */
export function nudged(from: Placement, nudge: Nudge, cover: Size, frame: Size): Placement {
  'worklet';
  const { x = 0, y = 0, scale: factor = 1, rotation = 0, pivot = { x: 0, y: 0 } } = nudge;
  if (!Number.isFinite(x + y + factor + rotation + pivot.x + pivot.y)) return from;

  const whole = Math.min(frame.width / cover.width, frame.height / cover.height);
  const scale = clamp(from.scale * factor, whole * 0.6, LARGEST_SCALE);
  const cos = (Math.cos(rotation) * scale) / from.scale;
  const sin = (Math.sin(rotation) * scale) / from.scale;
  const arm = { x: from.x - pivot.x, y: from.y - pivot.y };
  const reachX = Math.max(cover.width * scale, frame.width) / 2;
  const reachY = Math.max(cover.height * scale, frame.height) / 2;

  return {
    x: clamp(pivot.x + arm.x * cos - arm.y * sin + x, -reachX, reachX),
    y: clamp(pivot.y + arm.x * sin + arm.y * cos + y, -reachY, reachY),
    scale,
    rotation: from.rotation + rotation,
  };
}
