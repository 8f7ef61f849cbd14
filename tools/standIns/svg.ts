import sharp, { type Sharp } from 'sharp';

type Attributes = Record<string, string | number | undefined>;
export type Shapes = string | false | undefined | Shapes[];

const short = (value: number): number => Math.round(value * 100) / 100;

export const joined = (...shapes: Shapes[]): string =>
  shapes.map(shape => (Array.isArray(shape) ? joined(...shape) : shape || '')).join('');

/** For the generator's own values only: a tour's texts are drawn by `lettering`. */
export function element(name: string, attributes: Attributes, ...children: Shapes[]): string {
  const written = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => ` ${key}="${typeof value === 'number' ? short(value) : value}"`);
  return `<${name}${written.join('')}>${joined(children)}</${name}>`;
}

export const rect = (
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  rx?: number,
): string => element('rect', { x, y, width, height, fill, rx });

export const oval = (cx: number, cy: number, rx: number, ry: number, fill: string): string =>
  element('ellipse', { cx, cy, rx, ry, fill });

export const disc = (cx: number, cy: number, r: number, fill: string): string =>
  oval(cx, cy, r, r, fill);

export const shape = (d: string, fill: string): string => element('path', { d, fill });

export const polygon = (points: number[], fill: string): string =>
  shape(`M${points.map(short).join(' ')}Z`, fill);

export const stroke = (d: string, colour: string, width: number): string =>
  element('path', {
    d,
    fill: 'none',
    stroke: colour,
    'stroke-width': width,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  });

export const placed = (x: number, y: number, scale: number, ...shapes: Shapes[]): string =>
  element('g', { transform: `translate(${short(x)} ${short(y)}) scale(${scale})` }, shapes);

export const turned = (degrees: number, ...shapes: Shapes[]): string =>
  element('g', { transform: `rotate(${short(degrees)})` }, shapes);

export const mirrored = (...shapes: Shapes[]): string =>
  element('g', { transform: 'scale(-1 1)' }, shapes);

export function rasterise(width: number, height: number, ...shapes: Shapes[]): Sharp {
  const svg = element('svg', { xmlns: 'http://www.w3.org/2000/svg', width, height }, shapes);
  return sharp(Buffer.from(svg));
}
