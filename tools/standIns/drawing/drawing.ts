import type { DrawingRecipe } from '../recipe';
import { disc, joined, polygon, rect } from '../svg';

export const DRAWING_WIDTH = 1500;
export const DRAWING_HEIGHT = 1000;

export function drawScene(recipe: DrawingRecipe, seed: string): string {
  const [sky, wall, ground] =
    recipe.light === 'today'
      ? ['#BFDDEE', '#7C97A8', '#C9D0CF']
      : ['#E8A850', '#7A3B32', '#3A1F24'];
  const top = 200 + seed.length * 6;
  const x = recipe.secondView ? 700 : 750;
  return joined(
    rect(0, 0, DRAWING_WIDTH, DRAWING_HEIGHT, sky),
    disc(900, 300, 120, '#FFF1C9'),
    rect(0, 480, DRAWING_WIDTH, 300, wall),
    polygon([x - 90, 700, x - 90, top + 90, x, top - 80, x + 90, top + 90, x + 90, 700], wall),
    rect(0, 700, DRAWING_WIDTH, 300, ground),
  );
}
