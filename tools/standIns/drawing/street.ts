import { polygon, type Shapes } from '../svg';
import { paintOf } from './masonry';
import { GROUND, scaleAt, times, type Scene } from './scene';

const HOUSES = 5;
const BAYS = 4;
const STOREY = 165;
const HORIZON = GROUND - scaleAt(0) / (scaleAt(1) - scaleAt(0));

/** One side of a street in perspective. `along` counts houses from the far end. */
function streetSide(scene: Scene, side: number): Shapes {
  const chance = scene.chance(`street ${side}`);
  const offset = side * (scene.secondView ? 800 + side * 170 : 760);
  const point = (along: number, height: number, out = 0): number[] => {
    const scale = scaleAt(0) / (1 - along * 0.158);
    const foot = HORIZON + ((GROUND - HORIZON) * scale) / scaleAt(0);
    return [scene.centre + (offset - side * out) * scale, foot - height * scale];
  };
  const panel = (
    from: number,
    to: number,
    bottom: number,
    top: number,
    fill: string,
    lean = 0,
  ): string =>
    polygon(
      [point(from, bottom), point(from, top, lean), point(to, top, lean), point(to, bottom)].flat(),
      fill,
    );

  return times(HOUSES, house => {
    const storeys = chance.pick([4, 4, 5]);
    const eaves = storeys * STOREY + chance.between(30, 80);
    const paint = paintOf(
      scene,
      chance.pick(scene.palette.houseWalls),
      0.26 - house * 0.06,
      `street ${side} ${house}`,
    );
    const whole = (bottom: number, top: number, fill: string, lean = 0): string =>
      panel(house, house + 1, bottom, top, fill, lean);
    const bay = (index: number): Shapes => {
      const from = house + 0.09 + (index * 0.88) / BAYS;
      return times(storeys, storey => {
        const [sill, width] = storey === 0 ? [14, 0.16] : [storey * STOREY + 42, 0.115];
        const top = storey * STOREY + 132;
        return [
          panel(from - 0.015, from + width + 0.015, sill - 9, top + 11, paint.trim),
          panel(from, from + width, sill, top, paint.pane()),
          panel(from, from + width, top - 32, top - 27, paint.wall),
        ];
      });
    };
    return [
      // The party wall shows where a house is taller than the one before it.
      polygon(
        [
          point(house + 1, 0),
          point(house + 1, eaves),
          point(house + 1, eaves + 130, -70),
          point(house + 1, eaves + 130, -900),
          point(house + 1, 0, -900),
        ].flat(),
        paint.roof,
      ),
      whole(eaves, eaves + 130, paint.roof, -70),
      whole(0, eaves, paint.wall),
      times(BAYS, bay),
      whole(STOREY, STOREY + 14, paint.trim),
      whole(eaves - 22, eaves, paint.trim, 16),
      panel(house, house + 0.03, 0, eaves - 22, paint.shadow),
      side > 0 && whole(0, eaves - 22, paint.shadow),
      polygon(
        [
          point(house, 0),
          point(house + 1, 0),
          point(house + 1, 0, 150),
          point(house, 0, 150),
        ].flat(),
        paint.shadow,
      ),
    ];
  });
}

export const streetSides = (scene: Scene): Shapes => [streetSide(scene, -1), streetSide(scene, 1)];
