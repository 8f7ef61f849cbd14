import { disc, polygon, stroke, turned, type Shapes } from '../svg';
import {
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
  spire,
  wall,
  windowRow,
  type Paint,
} from './masonry';
import { row, times, type Scene } from './scene';

const domedTower = (paint: Paint): Shapes => [
  wall(58, 0, 350, paint),
  wall(48, 350, 460, paint),
  [170, 270].map(height => cornice(58, height, paint)),
  at(0, 190, framedWindow(14, 58, 'round', paint)),
  clock(308, 19, paint),
  cornice(62, 352, paint),
  windowRow(3, 29, 378, 54, 'round', paint),
  cupola(50, 460, paint),
  cornice(49, 460, paint),
];

const spiredTower = (paint: Paint): Shapes => [
  wall(54, 0, 420, paint),
  at(0, 165, framedWindow(19, 92, 'pointed', paint)),
  clock(298, 18, paint),
  windowRow(2, 42, 342, 56, 'pointed', paint),
  spire(44, 420, 185, paint),
  finial(600, paint),
  bothSides(() => at(49, 0, box(8, 420, 446, paint.wall), spire(11, 446, 48, paint))),
  [148, 328, 420].map(height => cornice(54, height, paint)),
];

const lanternTower = (paint: Paint): Shapes => [
  wall(42, 0, 300, paint),
  box(38, 300, 500, paint.wall),
  box(34, 300, 500, paint.trim),
  at(27, 0, box(9, 300, 500, paint.shadow)),
  [200, 330, 420].map(sill => at(0, sill, framedWindow(10, 46, 'round', paint))),
  [300, 400].map(height => cornice(40, height, paint)),
  box(44, 492, 502, paint.roof),
  cupola(36, 502, paint),
];

const roseWindow = (radius: number, paint: Paint): Shapes => [
  disc(0, 0, radius + 6, paint.trim),
  disc(0, 0, radius, paint.dark),
  times(8, petal => turned(petal * 45, disc(0, radius * 0.64, radius * 0.22, paint.bright))),
  disc(0, 0, radius * 0.26, paint.trim),
];

const gableOutline = (fill: string): string =>
  polygon([-165, 0, -165, -270, 0, -545, 165, -270, 165, 0], fill);

const gableFront = (paint: Paint): Shapes => [
  gableOutline(paint.wall),
  polygon([149, 0, 149, -268, 0, -517, 0, -545, 165, -270, 165, 0], paint.shadow),
  stroke('M-168-268L0-545L168-268', paint.trim, 9),
  finial(548, paint),
  cornice(165, 272, paint),
  at(0, 358, roseWindow(44, paint)),
  windowRow(3, 24, 428, 34, 'pointed', paint),
  at(0, 135, framedWindow(30, 115, 'pointed', paint, paint.bright)),
  bothSides(() => [
    at(112, 70, framedWindow(17, 165, 'pointed', paint)),
    at(88, 290, framedWindow(7, 46, 'pointed', paint)),
    [62, 165].map(x =>
      at(x, 0, wall(11, 0, x > 99 ? 310 : 262, paint), spire(13, x > 99 ? 310 : 262, 52, paint)),
    ),
  ]),
  portal(26, 74, 'pointed', paint),
];

/** A new building that keeps the outline of a lost church. */
const glassGable = (paint: Paint): Shapes => [
  gableOutline(paint.bright),
  row(15, 22, x => at(x, 0, box(3, 0, 540 - Math.abs(x) * 1.67, paint.trim))),
  stroke('M-165-4V-270L0-545L165-270V-4', paint.trim, 11),
  at(0, 358, roseWindow(44, paint)),
  at(0, 135, framedWindow(30, 135, 'pointed', paint, paint.dark)),
  box(159, 0, 54, paint.dark),
  row(7, 44, x => at(x, 0, box(3, 0, 54, paint.trim))),
];

const nave = (paint: Paint): Shapes => [
  hipRoof(330, 225, 165, 70, paint),
  dormers(7, 76, 250, paint),
  dormers(6, 76, 320, paint),
  wall(330, 0, 225, paint),
  cornice(330, 225, paint),
  row(7, 92, x => at(x, 58, framedWindow(19, 138, 'pointed', paint))),
  row(8, 92, x => at(x, 0, wall(9, 0, 180, paint), spire(11, 180, 26, paint))),
];

const westFront = (paint: Paint, domed: boolean): Shapes => [
  hipRoof(205, 200, 120, 110, paint),
  wall(205, 0, 200, paint),
  cornice(205, 200, paint),
  bothSides(() => [
    at(172, 60, framedWindow(14, 105, domed ? 'round' : 'pointed', paint)),
    domed
      ? at(
          96,
          0,
          wall(40, 0, 320, paint),
          cupola(34, 320, paint),
          [170, 320].map(height => cornice(40, height, paint)),
          [80, 225].map(sill => at(0, sill, framedWindow(11, 56, 'round', paint))),
        )
      : at(104, 60, framedWindow(14, 105, 'pointed', paint)),
  ]),
];

export function church(scene: Scene, paint: Paint): Shapes {
  const { variants } = scene;
  const domed = variants.includes('tower');
  const tower = domed ? domedTower : variants.includes('lantern') ? lanternTower : spiredTower;
  if (variants.includes('gable')) {
    const rebuilt = variants.includes('rebuilt') && scene.light === 'today';
    const towered = variants.some(variant => ['tower', 'spire', 'lantern'].includes(variant));
    return [towered && at(150, 0, tower(paint)), rebuilt ? glassGable(paint) : gableFront(paint)];
  }
  const entrance = [tower(paint), portal(22, 72, domed ? 'round' : 'pointed', paint)];
  return variants.includes('nave')
    ? [nave(paint), at(domed ? -92 : 92, 0, entrance)]
    : [westFront(paint, domed), entrance];
}
