// The parts of buildings. Each is centred on x = 0; heights count up from the ground.
import { disc, mirrored, placed, polygon, rect, shape, stroke, type Shapes } from '../svg';
import { mix, sheer } from './palette';
import { row, times, type Scene } from './scene';

export interface Paint {
  wall: string;
  trim: string;
  roof: string;
  dark: string;
  /** Sheer, to lay over any of the others. */
  shadow: string;
  bright: string;
  /** The next window's colour. */
  pane(): string;
}

type Arch = 'flat' | 'round' | 'pointed';

export function paintOf(scene: Scene, wall: string, haze: number, concern: string): Paint {
  const { palette } = scene;
  const lights = scene.passingChance(`lights of ${concern}`);
  const hazy = (colour: string): string => mix(colour, palette.haze, haze);
  const dark = hazy(palette.glass);
  return {
    wall: hazy(wall),
    trim: hazy(mix(palette.trim, wall, haze > 0 ? 0.68 : 0.1)),
    roof: hazy(palette.roof),
    dark,
    shadow: sheer(palette.ink, 0.2),
    bright: palette.brightGlass,
    pane: () => (lights.oneIn(palette.brightOdds * (1 + haze * 3)) ? palette.brightGlass : dark),
  };
}

export const at = (x: number, height: number, ...shapes: Shapes[]): string =>
  placed(x, -height, 1, shapes);

export const bothSides = (make: () => Shapes): Shapes => [make(), mirrored(make())];

export const box = (half: number, bottom: number, top: number, fill: string): string =>
  rect(-half, -top, 2 * half, top - bottom, fill);

/** A block that stands proud of what is behind it, with its right edge in shade. */
export const wall = (half: number, bottom: number, top: number, paint: Paint): Shapes => [
  box(half, bottom, top, paint.wall),
  rect(half - Math.min(16, half * 0.3), -top, Math.min(16, half * 0.3), top - bottom, paint.shadow),
];

export const cornice = (half: number, height: number, paint: Paint): Shapes => [
  box(half, height - 12, height, paint.shadow),
  box(half + 5, height - 6, height + 2, paint.trim),
];

export function archway(half: number, height: number, arch: Arch, fill: string): string {
  if (arch === 'flat') return box(half, 0, height, fill);
  const rise = arch === 'round' ? half : half * 1.7;
  const top =
    arch === 'round'
      ? `a${half} ${half} 0 0 1 ${2 * half} 0`
      : `q0 ${-rise * 0.6} ${half} ${-rise}q${half} ${rise * 0.4} ${half} ${rise}`;
  return shape(`M${-half} 0V${rise - height}${top}V0Z`, fill);
}

const glazingBars = (half: number, height: number, colour: string): Shapes => {
  const bars = Math.max(1, Math.round(height / 34));
  const across = times(
    bars,
    bar => `M${-half} ${Math.round((-height * (bar + 1)) / (bars + 1))}H${half}`,
  );
  return stroke(`M0-1V${1 - height}${across.join('')}`, colour, 1.5);
};

export const framedWindow = (
  half: number,
  height: number,
  arch: Arch,
  paint: Paint,
  glass = paint.pane(),
): Shapes => [
  at(0, -3, archway(half + 3, height + 7, arch, paint.trim)),
  archway(half, height, arch, paint.dark),
  at(0, 1.5, archway(half - 1.5, height - 3, arch, glass)),
  half > 7 && glazingBars(half, height, glass === paint.dark ? paint.wall : paint.dark),
];

export const windowRow = (
  count: number,
  pitch: number,
  sill: number,
  height: number,
  arch: Arch,
  paint: Paint,
): Shapes => row(count, pitch, x => at(x, sill, framedWindow(pitch * 0.22, height, arch, paint)));

export const portal = (half: number, height: number, arch: Arch, paint: Paint): Shapes => [
  archway(half + 9, height + 11, arch, paint.trim),
  archway(half, height, arch, paint.dark),
];

export const hipRoof = (
  half: number,
  eaves: number,
  rise: number,
  inset: number,
  paint: Paint,
): Shapes => [
  polygon(
    [-half - 5, -eaves, inset - half, -eaves - rise, half - inset, -eaves - rise, half + 5, -eaves],
    paint.roof,
  ),
  polygon(
    [-half - 5, -eaves, inset - half, -eaves - rise, inset * 1.3 - half, -eaves],
    sheer(paint.trim, 0.2),
  ),
];

export const dormers = (count: number, pitch: number, sill: number, paint: Paint): Shapes =>
  row(count, pitch, x =>
    at(
      x,
      sill,
      archway(9, 23, 'pointed', paint.wall),
      at(0, 3, archway(4.5, 12, 'round', paint.pane())),
    ),
  );

export const clock = (height: number, radius: number, paint: Paint): Shapes => [
  disc(0, -height, radius + 4, paint.roof),
  disc(0, -height, radius, paint.trim),
  stroke(`M0 ${-height - radius * 0.7}V${-height}l${radius * 0.4} ${radius * 0.3}`, paint.roof, 3),
];

export const finial = (height: number, paint: Paint): Shapes => [
  box(1.5, height - 4, height + 30, paint.roof),
  disc(0, -height - 13, 4.5, paint.roof),
];

/** A bell-shaped roof with a lantern. It rises 2.7 times `half`, and the finial 30 more. */
export function cupola(half: number, base: number, paint: Paint): Shapes {
  const side = 'M0 0H-56C-44-10-54-30-40-46C-30-58-18-58-17-70H0Z';
  const cap = 'M0-98H-21C-14-104-20-114-8-122Q-2-127 0-138Z';
  const outline = [shape(side, paint.roof), shape(cap, paint.roof)];
  return [
    placed(
      0,
      -base,
      half / 50,
      outline,
      mirrored(outline),
      box(1, 0, 125, paint.roof),
      shape('M-40 0C-34-14-40-30-30-44Q-22-54-13-62Q-26-34-22 0Z', sheer(paint.trim, 0.24)),
      box(14, 70, 98, paint.wall),
      row(2, 13, x => at(x, 73, archway(4, 21, 'round', paint.dark))),
    ),
    finial(base + half * 2.7, paint),
  ];
}

export const spire = (half: number, base: number, rise: number, paint: Paint): Shapes => [
  polygon([-half, -base, 0, -base - rise, half, -base], paint.roof),
  polygon([-half, -base, 0, -base - rise, -half * 0.35, -base], sheer(paint.trim, 0.24)),
];

export const steppedGable = (half: number, base: number, steps: number, paint: Paint): Shapes => [
  row(steps, 0, (_, step) => {
    const [width, top] = [half * (1 - step / (steps + 0.2)), base + (step + 1) * 30];
    return [box(width, top - 31, top, paint.wall), box(width + 3, top - 3, top + 2, paint.trim)];
  }),
  spire(5, base + steps * 30, 22, paint),
  windowRow(Math.max(1, steps - 2), 30, base + 10, 24, 'flat', paint),
  disc(0, -base - steps * 30 + 38, 6, paint.dark),
];
