import { oval, polygon, rect, stroke, type Shapes } from '../svg';
import { archway, at } from './masonry';
import { LINEN, mix, sheer } from './palette';
import { DRAWING_HEIGHT, DRAWING_WIDTH, GROUND, row, scaleAt, times, type Scene } from './scene';

const NEAREST = DRAWING_HEIGHT - GROUND;
const BANDS = [0, 14, 34, 62, 100, 150, 212];

const across = (depth: number, height: number, fill: string): string =>
  rect(0, GROUND + depth, DRAWING_WIDTH, height, fill);

/** The two ends of a line that runs towards the viewer, `offset` units beside the landmark. */
const ends = (scene: Scene, offset: number, from = 0): [number[], number[]] => [
  [scene.centre + offset * scaleAt(from), GROUND + from],
  [scene.centre + offset * scaleAt(NEAREST), DRAWING_HEIGHT],
];

const strip = (scene: Scene, left: number, right: number, fill: string, from = 0): string =>
  polygon([...ends(scene, left, from), ...ends(scene, right, from).reverse()].flat(), fill);

function ringRoad(scene: Scene): Shapes {
  const { ground, ink, trim } = scene.palette;
  return [
    across(18, NEAREST, sheer(ink, 0.16)),
    across(15, 4, trim),
    [36, 44, 66, 77].map(depth => across(depth, 2.5, mix(ground.near, ink, 0.45))),
    row(7, 86, x => {
      const [near, far] = [scaleAt(260), scaleAt(110)];
      const corner = (offset: number, scale: number): number[] => [
        scene.centre + (x + offset) * scale,
        GROUND + (scale === far ? 110 : 260),
      ];
      return polygon(
        [corner(-22, far), corner(22, far), corner(22, near), corner(-22, near)].flat(),
        sheer(trim, 0.6),
      );
    }),
  ];
}

function river(scene: Scene): Shapes {
  const { ink, roof, trim, landmarkWalls } = scene.palette;
  const chance = scene.passingChance('river');
  const clean = scene.light === 'today';
  const rail = (offset: number): Shapes => {
    const post = (depth: number): string =>
      `${scene.centre + offset * scaleAt(depth)} ${GROUND + depth - 42 * scaleAt(depth)}`;
    const posts = [70, 95, 126, 165, 214, 276, 350].map(
      depth => `M${post(depth)}v${42 * scaleAt(depth)}`,
    );
    return stroke(`M${post(70)}L${post(350)}${posts.join('')}`, ink, 4);
  };
  return [
    strip(scene, -165, 165, mix(landmarkWalls[0], ink, 0.3), 70),
    strip(scene, -125, 125, clean ? '#5C9FC7' : roof, 118),
    at(scene.centre, -GROUND - 119, archway(46, 47, 'round', trim), archway(39, 40, 'round', ink)),
    times(26, () => {
      const depth = chance.between(126, NEAREST);
      const scale = scaleAt(depth);
      return oval(
        scene.centre + chance.between(-95, 95) * scale,
        GROUND + depth,
        chance.between(8, 24) * scale,
        (clean ? 1 : 2.4) * scale,
        sheer(LINEN, 0.7),
      );
    }),
    rail(-168),
    rail(168),
  ];
}

export function ground(scene: Scene): Shapes {
  const { far, near } = scene.palette.ground;
  const joint = sheer(scene.palette.ink, 0.09);
  return [
    BANDS.map((depth, index) =>
      across(depth, NEAREST - depth, mix(far, near, index / (BANDS.length - 1))),
    ),
    scene.setting === 'ring'
      ? ringRoad(scene)
      : row(40, 110, offset => strip(scene, offset - 1.2, offset + 1.2, joint)),
    across(0, 5, joint),
    strip(scene, -330, 330, sheer(LINEN, 0.1)),
    scene.has('river') && river(scene),
  ];
}
