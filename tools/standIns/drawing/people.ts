import {
  disc,
  joined,
  mirrored,
  oval,
  placed,
  rect,
  shape,
  stroke,
  turned,
  type Shapes,
} from '../svg';
import { candle } from './crowd';
import { LINEN, RED, mix, sheer } from './palette';
import { arm, back, figure, lookOf, type Arms, type Look } from './person';
import {
  DRAWING_WIDTH,
  MIDDLE,
  scaleAt,
  standing,
  times,
  type Scene,
  type Standing,
} from './scene';

export const UNIFORM = '#55583A';
const WOOD = '#E39A3B';
const holding = (x: number, y: number): Arms => [
  [-15, -62, -x, y],
  [15, -62, x, y],
];

/** Makes one look after another, paler with distance. */
function looks(scene: Scene, concern: string): (depth: number) => Look {
  const chance = scene.passingChance(`looks of ${concern}`);
  return depth =>
    lookOf(scene.palette, chance, scene.palette.ground.far, Math.max(0, 0.25 - depth / 400));
}

/** People in ones, twos and threes, all over the place. */
export function group(scene: Scene, knots = 15): Standing[] {
  const chance = scene.passingChance('group');
  const lookAt = looks(scene, 'group');
  return times(knots, knot => {
    const x = ((knot + chance.between(0.2, 0.8)) * DRAWING_WIDTH) / knots;
    const depth = ([24, 170, 60, 225, 100][knot % 5] ?? 0) * chance.between(0.8, 1.15);
    const inTheWay =
      (scene.has('river') || scene.has('musicians') || scene.has('tank') || scene.has('readers')) &&
      depth > 50 &&
      Math.abs(x - scene.centre) < 250 * scaleAt(depth);
    const stride = chance.pick([0, 7, 9]);
    const facing = chance.pick([mirrored, joined]);
    return times(inTheWay ? 0 : chance.pick([1, 2, 2, 3]), member => {
      const size = member === 2 ? chance.pick([0.66, 1]) : chance.between(0.92, 1.03);
      const person = scene.has('candles')
        ? figure(lookAt(depth), 0, holding(2, -57), candle(0, -59))
        : figure(lookAt(depth), stride);
      return standing(
        x + member * 34 * scaleAt(depth),
        depth + member * 4,
        placed(0, 0, size, facing(person)),
      );
    });
  }).flat();
}

export function queue(scene: Scene): Standing[] {
  const lookAt = looks(scene, 'queue');
  const chance = scene.passingChance('queue');
  return times(38, place => {
    const depth = 4 + place * 1.6 + place ** 2 * 0.15;
    const x = scene.centre + Math.sin(place / 5.4) * (scene.secondView ? 1 : -1) * (60 + place * 9);
    return standing(
      x,
      depth,
      placed(0, 0, chance.between(0.9, 1.04), figure(lookAt(depth), chance.between(0, 3))),
    );
  });
}

export function police(scene: Scene): Standing[] {
  const lookAt = looks(scene, 'police');
  const { ink } = scene.palette;
  const gear = scene.has('shields')
    ? [
        shape('M-9-88v-4a9 9.5 0 0 1 18 0v4l-3-5H-6Z', LINEN),
        rect(-15, -70, 26, 50, sheer(LINEN, 0.8), 5),
        rect(-15, -56, 26, 5, UNIFORM),
      ]
    : [
        rect(-12.5, -56, 25, 3, ink),
        shape('M-7-94L-10-100Q0-104 10-100L7-94Z', UNIFORM),
        oval(0, -94, 8, 1.7, ink),
      ];
  const depth = scene.has('musicians') ? 76 : 104;
  const pitch = 39 * scaleAt(depth);
  return times(Math.ceil(DRAWING_WIDTH / pitch) + 1, index =>
    standing(
      index * pitch,
      depth + (index % 2) * 5,
      figure({ ...lookAt(depth), coat: UNIFORM, style: 'short' }, 3),
      gear,
    ),
  );
}

/** Two men in the foreground; one of them takes pictures. */
export function watchers(scene: Scene): Standing[] {
  const { ink, ground } = scene.palette;
  const look: Look = {
    coat: mix(UNIFORM, LINEN, 0.42),
    hair: mix(ink, ground.near, 0.45),
    skin: ground.far,
    ink,
    rim: ground.far,
    style: 'hat',
  };
  const camera = [
    arm('M13-76L27-76L22-92', look),
    rect(11, -101, 17, 11, ink, 2),
    rect(14, -104, 6, 4, ink),
    disc(21, -95.5, 3, ground.far),
  ];
  return [
    standing(MIDDLE - 150, 600, placed(0, -34, 1, back(look), camera)),
    standing(MIDDLE + 190, 640, placed(0, -28, 1, back(look))),
  ];
}

export function musicians(scene: Scene): Standing[] {
  const lookAt = looks(scene, 'musicians');
  const { ink } = scene.palette;
  const strings = (x: number, y: number, size: number, tilt: number): string =>
    placed(
      x,
      y,
      size,
      turned(
        tilt,
        disc(0, 3, 11, WOOD),
        disc(0, -10, 8, WOOD),
        rect(-1.5, -42, 3, 44, ink),
        disc(0, -3, 3.2, ink),
      ),
    );
  const accordion = [
    rect(-17, -72, 34, 22, RED, 3),
    stroke('M-8-71v20M-3-71v20M2-71v20M7-71v20', LINEN, 1.8),
  ];
  const players: [Arms, Shapes][] = [
    [
      [
        [-17, -62, -4, -54],
        [17, -60, 26, -67],
      ],
      strings(-2, -52, 1, 62),
    ],
    [holding(19, -61), accordion],
    [
      [
        [-13, -63, 4, -67],
        [19, -67, 28, -79],
      ],
      [strings(11, -79, 0.5, 88), stroke('M4-66L20-94', LINEN, 1)],
    ],
    [
      [
        [-11, -58, 9, -46],
        [24, -70, 19, -84],
      ],
      strings(13, -24, 1.7, 6),
    ],
  ];
  return players.map(([arms, instrument], index) =>
    standing(
      MIDDLE - 180 + index * 114,
      222 + (index % 2) * 16,
      figure(lookAt(220), 3, arms, instrument),
    ),
  );
}

export function readers(scene: Scene): Standing[] {
  const lookAt = looks(scene, 'readers');
  const { ink } = scene.palette;
  const paper = [
    shape('M-23-82L0-78L23-82V-52L0-48L-23-52Z', LINEN),
    shape('M0-78L23-82V-52L0-48Z', sheer(ink, 0.14)),
    stroke('M-19-75L-4-72.5', RED, 3.4),
    stroke(
      'M-19-68l15 2.5M-19-63l15 2.5M-19-58l15 2.5M4-72l15-2.5M4-66l15-2.5M4-60l15-2.5',
      ink,
      1,
    ),
  ];
  const spots = [
    [-120, 330],
    [135, 262],
    [20, 90],
    [-400, 150],
    [430, 215],
    [260, 60],
  ] as const;
  return spots.map(([x, depth]) =>
    standing(
      MIDDLE + (scene.secondView ? -x : x),
      depth,
      figure(lookAt(depth), 2, holding(23, -63), paper),
    ),
  );
}
