import { disc, placed, rect, shape, stroke, type Shapes } from '../svg';
import { LINEN, mix, sheer } from './palette';
import { DRAWING_WIDTH, GROUND, times, type Scene } from './scene';

const RINGS = 9;
const CLOUD =
  'M-150 0a17 17 0 0 1 0-34h36a42 42 0 0 1 72-22a54 54 0 0 1 98 22h94a17 17 0 0 1 0 34Z';
const SKYLINE = [
  'M0 0V-250l20-36h70l20 36V0Z',
  'M0 0V-230l55-70l55 70V0Z',
  'M0 0V-270h20v-26h14v26h76V0Z',
  'M0 0V-240h34v-70l20-86l20 86v70h36V0Z',
  'M0 0V-310h110V0Z',
  'M0 0V-235l25-40h85V0Z',
] as const;

/** Rings of colour around the sun, as a screen print would give a glow. */
export function sky(scene: Scene): Shapes {
  const { light, palette } = scene;
  const chance = scene.passingChance('sky');
  const side = chance.pick([-1, 1]);
  const outer = chance.pick(palette.sky.outer);
  const sunX = scene.centre + side * chance.between(130, 190) + (scene.secondView ? 50 : 0);
  const sunY = light === 'dusk' ? chance.between(230, 290) : chance.between(150, 220);
  // By night the glow rises from the street.
  const [glowX, glowY] = light === 'night' ? [scene.centre, GROUND - 120] : [sunX, sunY];
  const tone = (share: number): string =>
    share < 0.4
      ? mix(palette.sky.inner, palette.sky.middle, share / 0.4)
      : mix(palette.sky.middle, outer, (share - 0.4) / 0.6);
  const cloud =
    light === 'today'
      ? sheer('#FFFFFF', 0.85)
      : sheer(palette.sky.inner, light === 'night' ? 0.2 : 0.45);
  const birdsX = scene.centre - side * 190;
  return [
    rect(0, 0, DRAWING_WIDTH, GROUND, outer),
    times(RINGS, ring =>
      disc(glowX, glowY, 170 + (RINGS - 1 - ring) * 88, tone((RINGS - 1 - ring) / RINGS)),
    ),
    !scene.has('rain') &&
      (light === 'night'
        ? [
            times(46, () =>
              disc(
                chance.between(0, DRAWING_WIDTH),
                chance.between(10, 330),
                chance.between(1.2, 2.8),
                sheer(LINEN, 0.75),
              ),
            ),
            placed(sunX, sunY - 55, 1, shape('M8-40a41 41 0 1 0 30 56a34 34 0 0 1-30-56Z', LINEN)),
          ]
        : [
            disc(sunX, sunY, light === 'dusk' ? 104 : 66, '#FFFCEE'),
            times(4, () =>
              placed(
                birdsX + chance.between(-70, 70),
                chance.between(90, 180),
                chance.between(0.7, 1.1),
                stroke('M-13-4Q-6-8 0 1Q6-8 13-4', palette.roof, 2.6),
              ),
            ),
          ]),
    (scene.has('rain') ? [-640, -420, -200, 0, 220, 430, 650] : [-540, -270 * side, 560]).map(
      (x, index) =>
        placed(
          scene.centre + x + chance.between(-40, 40),
          (index % 2 ? 250 : 110) + chance.between(0, 50),
          chance.between(0.65, 1.05),
          shape(CLOUD, cloud),
        ),
    ),
  ];
}

export function skyline(scene: Scene): Shapes {
  const chance = scene.chance('skyline');
  return times(15, index =>
    placed(
      index * 108 - (scene.secondView ? 40 : 10),
      GROUND,
      chance.between(1, 1.22),
      shape(chance.pick(SKYLINE), scene.palette.haze),
    ),
  );
}
