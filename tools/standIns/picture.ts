import { drawScene } from './drawing/drawing';
import { DRAWING_HEIGHT, DRAWING_WIDTH } from './drawing/scene';
import { label } from './label';
import type { DrawingRecipe } from './recipe';
import { rasterise } from './svg';

export function makePicture(recipe: DrawingRecipe, seed: string): Promise<Buffer> {
  // An upright phone shows the middle third, and the app's controls cover top and bottom.
  const mark = label(DRAWING_WIDTH / 2, DRAWING_HEIGHT * 0.6, 1);
  return rasterise(DRAWING_WIDTH, DRAWING_HEIGHT, drawScene(recipe, seed), mark)
    .jpeg({ quality: 68, quantisationTable: 3 })
    .toBuffer();
}
