export type Vector = readonly [number, number, number];

export const ZERO: Vector = [0, 0, 0];

export const dot = (a: Vector, b: Vector): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

export const cross = (a: Vector, b: Vector): Vector => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];

export const scale = (a: Vector, factor: number): Vector => [
  a[0] * factor,
  a[1] * factor,
  a[2] * factor,
];

export const add = (a: Vector, b: Vector): Vector => [a[0] + b[0], a[1] + b[1], a[2] + b[2]];

export const subtract = (a: Vector, b: Vector): Vector => [a[0] - b[0], a[1] - b[1], a[2] - b[2]];

/** The point that lies `share` of the way from `a` to `b`. */
export const mix = (a: Vector, b: Vector, share: number): Vector => [
  a[0] + (b[0] - a[0]) * share,
  a[1] + (b[1] - a[1]) * share,
  a[2] + (b[2] - a[2]) * share,
];

export const length = (a: Vector): number => Math.sqrt(dot(a, a));

/** Not a number for the zero vector. */
export const unit = (a: Vector): Vector => scale(a, 1 / length(a));

/** `a` turned right-handedly about `rotation`, by as many radians as that is long. */
export function rotate(a: Vector, rotation: Vector): Vector {
  const angle = length(rotation);
  if (angle === 0) return a;
  const axis = scale(rotation, 1 / angle);
  const turned = add(scale(a, Math.cos(angle)), scale(cross(axis, a), Math.sin(angle)));
  return add(turned, scale(axis, dot(axis, a) * (1 - Math.cos(angle))));
}
