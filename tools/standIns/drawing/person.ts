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
const COAT = 'M-4-83Q-13-81-14-73L-12-38H12L14-73Q13-81 4-83Z';

export function lookOf(palette: Palette, chance: Chance, tint: string, share: number): Look {
  const tinted = (colour: string): string => mix(colour, tint, share);
  return {
    coat: tinted(chance.pick(palette.coats)),
    hair: tinted(chance.pick(HAIR)),
    skin: tinted(chance.pick(SKINS)),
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

export const arm = (path: string, look: Look): string =>
  stroke(path, mix(look.coat, look.ink, 0.2), 6);

/** A whole figure from the front. `stride` parts the feet; `arms` is a path from the shoulders. */
export const figure = (look: Look, stride: number, arms = 'M-12-76L-16-48M12-76L16-48'): Shapes => [
  oval(5, 0, 22, 3.2, sheer(look.ink, 0.22)),
  stroke(`M-5-42L${-4 - stride}-3M5-42L${4 + stride}-3`, look.ink, 7.5),
  look.style === 'long' && shape(LONG_HAIR, look.hair),
  shape(COAT, look.coat),
  arm(arms, look),
  oval(0, -92, 7.4, 7.6, look.hair),
  oval(0.5, -89.3, 6.2, 7, look.skin),
  shape('M-7-91Q-5-100 3-98Q8-96 7-91Q0-96-7-91Z', look.hair),
  headwear(look),
];
