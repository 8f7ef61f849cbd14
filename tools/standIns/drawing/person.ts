import { disc, oval, rect, shape, stroke, type Shapes } from '../svg';
import type { Chance } from './chance';
import { SKINS, mix, sheer, type Palette } from './palette';

export interface Look {
  coat: string;
  hair: string;
  skin: string;
  ink: string;
  /** The light that catches heads and shoulders. */
  rim: string;
  style: 'short' | 'long' | 'cap' | 'bun' | 'hat';
}

const HAIR = ['#3A2020', '#5A3020', '#8A5228', '#C08A45', '#2A181C'] as const;
const JACKET = 'M-3-83Q-10-82-11.5-76L-9.5-58L-10.5-43Q0-40 10.5-43L9.5-58L11.5-76Q10-82 3-83Z';
const LONG_COAT = 'M-3-83Q-10-82-11-76L-7.5-60L-13.5-27Q0-23 13.5-27L7.5-60L11-76Q10-82 3-83Z';

export function lookOf(palette: Palette, chance: Chance, tint: string, share: number): Look {
  const tinted = (colour: string): string => mix(colour, tint, share);
  return {
    coat: tinted(chance.pick(palette.coats)),
    hair: tinted(chance.pick(HAIR)),
    skin: mix(chance.pick(SKINS), tint === palette.ink ? palette.coats[0] : tint, share),
    ink: tinted(palette.ink),
    rim: palette.ground.far,
    style: chance.pick(['short', 'short', 'short', 'long', 'long', 'cap', 'bun']),
  };
}

function headwear({ style, hair, coat, ink }: Look): Shapes {
  if (style === 'cap') return shape('M-7.8-91a7.8 8.6 0 0 1 15.6 0Z', coat);
  if (style === 'hat') return [rect(-6.5, -103, 13, 9, ink, 3), oval(0, -94.5, 12, 2, ink)];
  return style === 'bun' && disc(0, -99.5, 3.6, hair);
}

const LONG_HAIR = 'M-7.6-91a7.6 8 0 0 1 15.2 0l1.4 13q-9 4-18 0Z';

/** Head and coat from behind, as in a crowd. The feet are at 0 and the crown at -100. */
export const back = (look: Look): Shapes => [
  shape('M-4-83Q-15-81-16.5-72L-18-20H18L16.5-72Q15-81 4-83Z', look.coat),
  stroke('M-5-82.5Q-14-80.5-16-73', sheer(look.rim, 0.55), 1.1),
  rect(-3.4, -87, 6.8, 5.5, look.skin, 2),
  oval(-0.6, -92, 7.4, 7.9, look.rim),
  look.style === 'long' ? shape(LONG_HAIR, look.hair) : oval(0, -91.3, 7.3, 7.7, look.hair),
  headwear(look),
];

/** All that shows of someone far back in a crowd. */
export const distantBack = (look: Look): Shapes => [
  rect(-16, -83, 32, 64, look.coat, 11),
  disc(0, -91, 7.6, look.hair),
];

export const arm = (path: string, look: Look, width = 6): string =>
  stroke(path, mix(look.coat, look.ink, 0.2), width);

/** The elbow and the hand of each arm, as x, y, x, y. */
export type Arms = readonly (readonly [number, number, number, number])[];

const hanging = (swing: number): Arms => [
  [-13 - swing * 0.2, -62, -12 - swing * 0.8, -48],
  [13, -62, 12 + swing * 0.7, -49 - swing * 0.4],
];

/** A whole figure from the front. With a `stride` it walks to the right; `held` lies under its hands. */
export function figure(look: Look, stride: number, arms = hanging(stride), held?: Shapes): Shapes {
  const [back, front] = [-4 - stride * 1.3, 4 + stride];
  const longCoat = look.style === 'long' || look.style === 'bun';
  return [
    oval(5, 0, 22, 2.8, sheer(look.ink, 0.2)),
    stroke(
      `M-4.5-44L${-4 - stride * 0.2}-23L${back}-4M4.5-44L${4 + stride * 0.8}-24L${front}-4`,
      look.ink,
      longCoat ? 5 : 7,
    ),
    stroke(`M${back - 1}-2h5M${front - 1}-2h6`, look.ink, 4),
    look.style === 'long' && shape(LONG_HAIR, look.hair),
    shape(longCoat ? LONG_COAT : JACKET, look.coat),
    stroke('M1-80V-44', sheer(look.ink, 0.25), 0.9),
    shape('M-3-87H3.5V-82L0.8-77L-3-82Z', look.skin),
    arms.map(joints => arm(`M${Math.sign(joints[0]) * 9.5} -77L${joints.join(' ')}`, look, 5)),
    held,
    arms.map(([, , x, y]) => disc(x, y, 2.5, look.skin)),
    oval(0, -92.5, 6.9, 7.2, look.hair),
    oval(0.9, -90.4, 5.4, 6.4, look.skin),
    shape('M-6.5-90Q-5-100 3-98.5Q7.5-97 6.6-92.5Q0-96-6.5-90Z', look.hair),
    headwear(look),
  ];
}
