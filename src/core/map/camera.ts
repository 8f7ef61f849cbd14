import {
  boxAround,
  boxAt,
  centreOf,
  clamp,
  sizeOf,
  type Box,
  type Point,
  type Size,
} from '../plane';

/** The point in the middle of the view, and the pixels that a metre takes. */
export type Camera = { x: number; y: number; scale: number };

export interface CameraLimits {
  area: Box;
  leastScale: number;
}

export const MOST_SCALE = 4;
/** Close enough to tell one street corner from the next. */
export const STREET_SCALE = 1.2;

/** Pixels from the middle of the view, as all frames and focal points here are. */
export function inView(point: Point, { x, y, scale }: Camera): Point {
  'worklet';
  return { x: (point.x - x) * scale, y: (point.y - y) * scale };
}

export function areaSeen(camera: Camera, { width, height }: Size): Box {
  return boxAt(camera, { width: width / camera.scale, height: height / camera.scale });
}

export function centredOn(point: Point, frame: Box, scale: number): Camera {
  const middle = centreOf(frame);
  return { x: point.x - middle.x / scale, y: point.y - middle.y / scale, scale };
}

/** Shows all the points inside the frame, from no closer than street level. */
export function fitted(points: readonly Point[], frame: Box): Camera {
  const box = boxAround(points);
  const needed = sizeOf(box);
  const room = sizeOf(frame);
  const scale = Math.min(
    Math.max(room.width, 1) / needed.width,
    Math.max(room.height, 1) / needed.height,
    STREET_SCALE,
  );
  return centredOn(centreOf(box), frame, scale);
}

/** A camera that is beyond the limits already may stay there, but goes no further. */
export function panned(camera: Camera, by: Point, { area }: CameraLimits): Camera {
  'worklet';
  const { x, y, scale } = camera;
  return {
    x: clamp(x - by.x / scale, Math.min(area.left, x), Math.max(area.right, x)),
    y: clamp(y - by.y / scale, Math.min(area.top, y), Math.max(area.bottom, y)),
    scale,
  };
}

/** Keeps what lies under the focal point in its place. */
export function zoomed(camera: Camera, factor: number, focal: Point, limits: CameraLimits): Camera {
  'worklet';
  const least = Math.min(limits.leastScale, camera.scale);
  const scale = clamp(camera.scale * factor, least, MOST_SCALE);
  const drift = 1 - scale / camera.scale;
  return panned({ ...camera, scale }, { x: focal.x * drift, y: focal.y * drift }, limits);
}

/** The longest round distance whose bar is no wider than `widest` pixels. */
export function scaleBarMetres(scale: number, widest: number): number {
  const most = widest / scale;
  const magnitude = 10 ** Math.floor(Math.log10(most));
  return magnitude * ([5, 2].find(step => step * magnitude <= most) ?? 1);
}
