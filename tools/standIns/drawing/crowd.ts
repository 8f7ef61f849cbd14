import { disc, placed, rect, shape, stroke, turned, type Shapes } from '../svg';
import type { Chance } from './chance';
import { FLAME, LINEN, RED, sheer } from './palette';
import { arm, back, distantBack, lookOf, type Look } from './person';
import {
  DRAWING_WIDTH,
  MIDDLE,
  scaleAt,
  standing,
  times,
  type Scene,
  type Standing,
} from './scene';

const ROWS = [8, 22, 40, 62, 90, 126, 172, 230, 304, 400, 520];
const DISTANT = 70;
/** With a police line before it, the crowd keeps to the foreground. */
const BEHIND_CORDON = 380;

export const candle = (x: number, y: number): string =>
  placed(
    x,
    y,
    1,
    disc(0, -14, 15, sheer(FLAME, 0.18)),
    disc(0, -14, 8.5, sheer(FLAME, 0.35)),
    rect(-1.7, -9, 3.4, 11, LINEN),
    shape('M0-20Q5-12 0-10Q-5-12 0-20Z', '#FFF0B0'),
  );

const umbrella = (look: Look): Shapes => [
  stroke('M8-70V-126', look.ink, 1.4),
  shape('M-22-104a30 20 0 0 1 60 0q-7.5-5-15 0q-7.5-5-15 0q-7.5-5-15 0q-7.5-5-15 0Z', look.coat),
  shape('M-22-104a30 20 0 0 1 30-20q-13 6-15 20q-7.5-5-15 0Z', sheer(look.rim, 0.5)),
];

function held(scene: Scene, look: Look, chance: Chance): Shapes {
  const raised = [arm('M13-76L22-84L21-99', look), disc(21, -102, 3.2, look.skin)];
  if (scene.has('candles') && chance.oneIn(3.5)) return [candle(21, -104), raised];
  if (scene.has('rain') && chance.oneIn(4)) return umbrella(look);
  if (scene.has('leaflets') && chance.oneIn(6)) return [rect(16, -117, 11, 15, LINEN), raised];
  return chance.oneIn(22) && raised;
}

export function crowd(scene: Scene): Standing[] {
  const { palette } = scene;
  const chance = scene.passingChance('crowd');
  return ROWS.filter(depth => !scene.has('police') || depth > BEHIND_CORDON).flatMap(depth => {
    const pitch = 31 * scaleAt(depth);
    const [tint, share] =
      depth < 200
        ? [palette.ground.far, 0.5 * (1 - depth / 200) ** 1.5]
        : [palette.ink, (depth - 200) / 560];
    return times(Math.ceil(DRAWING_WIDTH / pitch) + 1, index => {
      const look = lookOf(palette, chance, tint, share);
      const body = placed(
        0,
        chance.between(-4, 5),
        1,
        held(scene, look, chance),
        (depth < DISTANT ? distantBack : back)(look),
      );
      return standing(
        (index + chance.between(-0.3, 0.3)) * pitch,
        depth * chance.between(0.93, 1.07),
        body,
      );
    });
  });
}

/** Where things are held up: one in the middle third, clear of a stage, and the others beside it. */
const spots = (scene: Scene, chance: Chance): [number, number][] => [
  scene.has('stage') ? [MIDDLE + 200, 250] : [MIDDLE + chance.between(-50, 50), 290],
  [chance.between(230, 400), 150],
  [chance.between(1100, 1270), 150],
  [chance.between(470, 540), 52],
  [chance.between(960, 1040), 52],
  [chance.between(60, 140), 76],
  [chance.between(1360, 1440), 76],
];

/** Brush strokes stand for the words: the drawings invent no slogan. */
export function banners(scene: Scene): Standing[] {
  const chance = scene.passingChance('banners');
  const { ink } = scene.palette;
  return spots(scene, chance).map(([x, depth]) => {
    const colour = chance.pick([RED, ink]);
    const words = (y: number): string => {
      const gap = chance.between(-30, 24);
      return stroke(
        `M-56 ${y}L${gap - 6} ${y + 2}M${gap + 6} ${y + 2}L${chance.between(42, 58)} ${y}`,
        colour,
        5,
      );
    };
    return standing(
      x,
      depth,
      turned(
        chance.between(-3, 3),
        stroke('M-72-50V-158M72-50V-158', ink, 2.4),
        shape('M-72-154Q0-146 72-154V-112Q0-104-72-112Z', LINEN),
        words(-138),
        words(-123),
      ),
    );
  });
}

export function flags(scene: Scene): Standing[] {
  const chance = scene.passingChance('flags');
  return [...spots(scene, chance), ...spots(scene, chance).slice(1)].map(([x, depth]) =>
    standing(
      x + chance.between(-90, 30),
      depth,
      turned(
        chance.between(-9, 9),
        stroke('M0-50V-166', scene.palette.ink, 2),
        ['#1E1518', RED, '#F5BE3A'].map((colour, band) =>
          shape(`M0 ${band * 12 - 164}q16-8 32 0t32 0v12.5q-16 8-32 0t-32 0Z`, colour),
        ),
      ),
    ),
  );
}
