import { disc, mirrored, oval, placed, polygon, rect, shape, stroke, type Shapes } from '../svg';
import type { Chance } from './chance';
import { FLAME, LINEN, RED, mix, sheer } from './palette';
import { figure, lookOf } from './person';
import { MIDDLE, row, standing, times, type Scene, type Standing } from './scene';

const BRANCHES =
  'M0-110Q-10-170-62-226M0-140Q14-200 64-244M0-150V-310M-36-196Q-70-196-96-214M-48-212Q-50-256-66-284M36-214Q36-262 48-296M26-200Q70-190 98-212M0-236Q-12-272-30-300M0-262L20-312';

function tree(scene: Scene, chance: Chance): Shapes {
  const { ink, leaves, trim } = scene.palette;
  const bark = mix(ink, scene.palette.haze, 0.15);
  const leaf = chance.pick(leaves);
  const crown = (fill: string, grow: number, shift: number): Shapes =>
    (
      [
        [-62, -190, 56],
        [62, -196, 58],
        [0, -200, 66],
        [-38, -262, 58],
        [40, -268, 54],
        [0, -304, 46],
      ] as const
    ).map(([x, y, radius]) => disc(x - shift, y - shift, radius * grow, fill));
  return [
    oval(14, 0, 84, 8, sheer(ink, 0.14)),
    scene.has('winter')
      ? [disc(0, -232, 112, sheer(leaf, 0.3)), stroke(BRANCHES, bark, 4.5)]
      : [
          crown(mix(leaf, ink, 0.25), 1, 0),
          crown(leaf, 0.82, 9),
          times(14, () => {
            const [x, y] = [chance.between(-80, 66), chance.between(-290, -180)].map(Math.round);
            return stroke(`M${x} ${y}q7 9 15 0`, mix(leaf, trim, 0.35), 3);
          }),
          stroke('M0-110Q-8-160-40-196M0-130Q10-180 38-214', bark, 6),
        ],
    polygon([-9, 0, -4, -130, 0, -240, 4, -130, 9, 0], bark),
  ];
}

export function trees(scene: Scene): Standing[] {
  const planted = scene.light === 'today';
  const spots: [number, number][] =
    scene.setting === 'street'
      ? planted
        ? [[350, 52]]
        : []
      : [
          [470, 10],
          [690, 14],
        ];
  if (planted && scene.setting !== 'street')
    spots.push([330, 8], [640, scene.setting === 'ring' ? 12 : 110]);
  return spots.flatMap(([offset, depth]) =>
    [-1, 1].map(side => {
      const chance = scene.chance(`tree ${side * offset}`);
      const x = scene.centre + side * (offset + chance.between(-25, 25));
      return standing(x, depth, placed(0, 0, chance.between(0.95, 1.25), tree(scene, chance)));
    }),
  );
}

export function lamps(scene: Scene): Standing[] {
  const { ink } = scene.palette;
  const lit = scene.light === 'dusk' || scene.light === 'night';
  const bulb = (x: number, y: number): Shapes => [
    lit && [disc(x, y, 54, sheer(FLAME, 0.16)), disc(x, y, 30, sheer(FLAME, 0.3))],
    disc(x, y, 12, lit ? '#FFF3C0' : LINEN),
    shape(`M${x - 15} ${y - 3}a15 13 0 0 1 30 0Z`, ink),
  ];
  const post = [
    lit && oval(0, 0, 130, 15, sheer(FLAME, 0.3)),
    polygon([-6, 0, -2.5, -60, -2, -300, 2, -300, 2.5, -60, 6, 0], ink),
  ];
  const lamp =
    scene.setting === 'ring'
      ? [
          post,
          stroke('M0-290V-370Q0-412-58-412M0-370Q0-412 58-412', ink, 4),
          bulb(-62, -402),
          bulb(62, -402),
        ]
      : [
          post,
          stroke('M0-280Q0-326-22-326T-40-304M0-280Q0-326 22-326T40-304', ink, 3.5),
          bulb(-40, -290),
          bulb(40, -290),
        ];
  const offset = scene.setting === 'street' ? 500 : 400;
  return [-1, 1].map(side =>
    standing(MIDDLE + side * offset + (scene.secondView ? -120 : 0), 96, lamp),
  );
}

export function loudspeakers(scene: Scene): Standing[] {
  const { ink } = scene.palette;
  const horn = [
    shape('M0-5L20-6L46-22V22L20 6L0 5Z', ink),
    oval(46, 0, 7, 23, ink),
    oval(47, 0, 4, 18, RED),
    times(3, wave =>
      stroke(
        `M${60 + wave * 13} ${-14 - wave * 8}q${9 + wave * 4} ${14 + wave * 8} 0 ${28 + wave * 16}`,
        LINEN,
        3.5,
      ),
    ),
  ];
  const x = MIDDLE + (scene.secondView ? 135 : -135);
  return [
    standing(x, 250, placed(0, -330, 1, horn, mirrored(horn)), rect(-2.5, -350, 5, 350, ink)),
  ];
}

export function cameras(scene: Scene): Standing[] {
  const { ink } = scene.palette;
  return [
    standing(
      MIDDLE + 190,
      150,
      polygon([-58, -322, -420, 10, -120, 10], sheer(LINEN, 0.24)),
      oval(-270, 10, 150, 14, sheer(LINEN, 0.4)),
      rect(-3, -360, 6, 360, ink),
      shape('M-8-378L10-354L-46-314L-68-334Z', ink),
      shape('M-10-371L2-355L-42-324L-56-337Z', LINEN),
      disc(-18, -352, 3.5, RED),
    ),
  ];
}

export function stage(scene: Scene): Standing[] {
  const { palette } = scene;
  const chance = scene.passingChance('stage');
  const speakers = row(5, 50, x =>
    placed(x, -118, 0.68, figure(lookOf(palette, chance, palette.ink, 0), 2)),
  );
  const lectern = polygon([-16, -160, 16, -160, 11, -118, -11, -118], RED);
  return [
    standing(
      scene.centre,
      112,
      rect(-140, -194, 280, 80, LINEN, 4),
      speakers,
      lectern,
      rect(-156, -118, 312, 118, palette.roof),
      rect(-160, -120, 320, 7, RED),
    ),
  ];
}
