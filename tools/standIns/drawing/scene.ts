import type { DrawingRecipe, Part } from '../recipe';
import { joined, placed, type Shapes } from '../svg';
import { chanceOf, type Chance } from './chance';
import { PALETTES, type Palette } from './palette';

export const DRAWING_WIDTH = 1500;
export const DRAWING_HEIGHT = 1000;
export const MIDDLE = DRAWING_WIDTH / 2;
/** Where the buildings stand. A depth is the distance from this line down the picture. */
export const GROUND = 716;

export interface Scene extends DrawingRecipe {
  palette: Palette;
  /** The middle of the landmark. */
  centre: number;
  has(part: Part): boolean;
  /** The same in both views and in every light. */
  chance(concern: string): Chance;
  /** Another in each view. */
  passingChance(concern: string): Chance;
}

export function sceneOf(recipe: DrawingRecipe, seed: string): Scene {
  return {
    ...recipe,
    palette: PALETTES[recipe.light],
    centre: recipe.secondView ? MIDDLE - 70 : MIDDLE,
    has: part => recipe.parts.includes(part),
    chance: concern => chanceOf(seed, concern),
    passingChance: concern => chanceOf(seed, concern, recipe.secondView),
  };
}

/** Something on the ground. Nearer things are drawn later. */
export interface Standing {
  depth: number;
  shapes: string;
}

/** Things on the ground are drawn in units of which a person has 100. */
export const scaleAt = (depth: number): number => 0.36 + depth * 0.0062;

export const standing = (x: number, depth: number, ...shapes: Shapes[]): Standing => ({
  depth,
  shapes: placed(x, GROUND + depth, scaleAt(depth), joined(shapes)),
});

export const times = <Item>(count: number, make: (index: number) => Item): Item[] =>
  Array.from({ length: count }, (_, index) => make(index));

/** `count` things, `pitch` apart, centred on 0. */
export const row = (
  count: number,
  pitch: number,
  make: (x: number, index: number) => Shapes,
): Shapes[] => times(count, index => make((index - (count - 1) / 2) * pitch, index));
