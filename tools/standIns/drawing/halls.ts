import { disc, polygon, rect, shape, stroke, type Shapes } from '../svg';
import {
  archway,
  at,
  bothSides,
  box,
  clock,
  cornice,
  cupola,
  dormers,
  finial,
  framedWindow,
  hipRoof,
  portal,
  steppedGable,
  wall,
  windowRow,
  type Paint,
} from './masonry';
import { sheer } from './palette';
import { row, times, type Scene } from './scene';

const HALF = 390;
const EAVES = 230;

const wings = (paint: Paint, roofRise: number): Shapes => [
  hipRoof(HALF, EAVES, roofRise, 50, paint),
  wall(HALF, 0, EAVES, paint),
  box(HALF, 0, 76, paint.shadow),
  row(15, 50, x => at(x, 0, archway(15, 56, 'round', paint.pane()))),
  windowRow(15, 50, 96, 48, 'flat', paint),
  windowRow(15, 50, 170, 34, 'flat', paint),
  [80, EAVES].map(height => cornice(HALF, height, paint)),
];

const pediment = (half: number, base: number, paint: Paint): Shapes => [
  polygon([-half - 12, -base, 0, -base - half * 0.42, half + 12, -base], paint.trim),
  polygon([26 - half, -base - 8, 0, -base - half * 0.42 + 12, half - 26, -base - 8], paint.wall),
  disc(0, -base - half * 0.17, half * 0.075, paint.trim),
];

const portico = (paint: Paint): Shapes => [
  box(160, 0, 262, paint.dark),
  row(5, 58, x => [
    at(x, 24, archway(12, 66, 'round', paint.bright)),
    at(x, 150, archway(10, 62, 'flat', paint.pane())),
  ]),
  row(6, 58, x =>
    at(
      x,
      0,
      box(11, 20, 250, paint.trim),
      rect(4, -250, 7, 230, paint.shadow),
      box(16, 238, 250, paint.trim),
      box(15, 20, 30, paint.trim),
    ),
  ),
  box(166, 250, 282, paint.wall),
  cornice(166, 282, paint),
  pediment(166, 282, paint),
  times(3, step =>
    box(200 - step * 14, step * 7, step * 7 + 7, step % 2 ? paint.wall : paint.trim),
  ),
];

const stageHouse = (paint: Paint): Shapes => [
  hipRoof(215, 400, 44, 90, paint),
  wall(215, EAVES, 400, paint),
  windowRow(9, 44, 340, 36, 'flat', paint),
  cornice(215, 400, paint),
  cupola(18, 440, paint),
];

const dome = (half: number, base: number, paint: Paint): Shapes => {
  const rise = half * 1.1;
  const rib = (x: number): string =>
    `M${x} ${-base}C${x} ${-base - rise * 0.6} ${x * 0.55} ${-base - rise} 0 ${-base - rise}`;
  return [
    wall(half + 4, EAVES, base, paint),
    windowRow(5, half * 0.37, base - 62, 42, 'round', paint),
    bothSides(() => shape(`${rib(half)}H-1V${-base}Z`, paint.roof)),
    row(4, half * 0.46, x => stroke(rib(x), sheer(paint.trim, 0.35), 3)),
    cornice(half + 4, base, paint),
    cupola(20, base + rise - 5, paint),
  ];
};

const tower = (paint: Paint, top: number): Shapes => [
  wall(50, 0, top - 90, paint),
  wall(40, top - 90, top, paint),
  windowRow(2, 36, top - 200, 30, 'flat', paint),
  clock(top - 132, 22, paint),
  windowRow(3, 24, top - 66, 42, 'round', paint),
  cupola(42, top, paint),
  cornice(56, top - 88, paint),
  cornice(41, top, paint),
];

const stationFront = (paint: Paint): Shapes => [
  hipRoof(235, 350, 84, 100, paint),
  wall(235, 0, 350, paint),
  row(5, 86, x => [
    at(x, 100, framedWindow(27, 196, 'round', paint, paint.bright)),
    at(x, 0, portal(20, 56, 'flat', paint)),
  ]),
  row(6, 86, x =>
    at(
      x,
      0,
      box(7, 84, 318, paint.trim),
      at(0, 350, archway(7, 28, 'round', paint.trim)),
      disc(0, -384, 5, paint.trim),
    ),
  ),
  [84, 322, 350].map(height => cornice(235, height, paint)),
  at(0, 350, archway(36, 72, 'round', paint.wall)),
  clock(386, 22, paint),
];

/** A cylinder: its windows narrow and its bands sink towards the edges. */
function roundCorner(paint: Paint): Shapes {
  const radius = 170;
  const band = (height: number): string =>
    `M${-radius} ${-height}Q0 ${-height * 1.2} ${radius} ${-height}`;
  const body = (left: number, fill: string): string => rect(left, -300, radius - left, 300, fill);
  return [
    shape(`M${-radius - 6}-300Q-120-400 0-412Q120-400 ${radius + 6}-300Z`, paint.roof),
    finial(410, paint),
    shape(`${band(300)}V0H${-radius}Z`, paint.wall),
    body(112, paint.shadow),
    body(148, paint.shadow),
    row(7, 0.39, angle =>
      [24, 98, 168, 238].map(sill =>
        at(
          Math.sin(angle) * radius,
          sill * (1 + 0.1 * Math.cos(angle) ** 2),
          framedWindow(15 * Math.cos(angle), 44, sill === 238 ? 'round' : 'flat', paint),
        ),
      ),
    ),
    [82, 224, 300].map(height => stroke(band(height), paint.trim, height === 300 ? 12 : 6)),
    portal(22, 70, 'round', paint),
  ];
}

const plainFront = (paint: Paint): Shapes => [
  wall(130, 0, 310, paint),
  [96, 170, 240].map(sill => windowRow(5, 48, sill, 44, sill === 240 ? 'round' : 'flat', paint)),
  [80, 310].map(height => cornice(130, height, paint)),
  pediment(130, 310, paint),
  row(3, 74, x => at(x, 0, portal(18, 56, 'round', paint))),
];

export function hall(scene: Scene, paint: Paint): Shapes {
  const has = (variant: (typeof scene.variants)[number]): boolean =>
    scene.variants.includes(variant);
  const front = (): Shapes => {
    if (has('portico')) return portico(paint);
    if (has('arches')) return stationFront(paint);
    if (has('round')) return roundCorner(paint);
    if (has('gables'))
      return row(5, 150, x =>
        at(x, 0, steppedGable(x === 0 ? 74 : 52, EAVES, x === 0 ? 6 : 4, paint)),
      );
    if (has('tower')) return bothSides(() => at(150, 0, steppedGable(70, EAVES, 5, paint)));
    return plainFront(paint);
  };
  const steep = has('gables') || has('tower');
  return [
    has('dome') && dome(has('round') ? 70 : 104, has('round') ? 470 : 430, paint),
    has('portico') && !has('dome') && stageHouse(paint),
    wings(paint, steep ? 130 : 56),
    !steep && dormers(14, 50, EAVES + 10, paint),
    front(),
    has('tower') && [tower(paint, has('gables') ? 450 : 500), portal(22, 68, 'round', paint)],
  ];
}
