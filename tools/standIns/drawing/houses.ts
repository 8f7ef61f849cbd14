import { placed, polygon, rect, shape, stroke, type Shapes } from '../svg';
import type { Chance } from './chance';
import {
  archway,
  at,
  box,
  cornice,
  cupola,
  dormers,
  hipRoof,
  paintOf,
  steppedGable,
  wall,
  windowRow,
  type Paint,
} from './masonry';
import { mix } from './palette';
import { DRAWING_WIDTH, GROUND, row, times, type Scene } from './scene';

const BAY = 40;
const STOREY = 52;

interface House {
  bays: number;
  storeys: number;
  roof: 'mansard' | 'steep' | 'gable' | 'turret';
}

const halfOf = ({ bays }: House): number => (bays * BAY) / 2 + 10;

/** Bare brick, boarded windows and open rafters. */
function ruin(half: number, eaves: number, paint: Paint, chance: Chance): Shapes {
  const somewhere = (shapes: Shapes): string =>
    at(chance.between(32 - half, half - 32), chance.between(60, eaves - 40), shapes);
  return [
    times(4, () =>
      somewhere([
        shape('M-28 0h14v-10h26v8h16v16h-10v12h-30v-9h-16Z', mix(paint.wall, paint.roof, 0.55)),
        stroke('M-18 6h14M4 6h14M-6 16h16M-6-3h12', paint.trim, 2),
      ]),
    ),
    times(2, () => somewhere(stroke('M-15-13L15 11M-15 9L15-11', paint.trim, 6))),
    at(
      chance.between(-20, 20),
      eaves + 6,
      polygon([-34, 0, -22, -30, 6, -38, 30, -22, 36, 0], paint.wall),
      stroke('M-20 0v-30M-6 0v-34M8 0v-36M22 0v-26M-30-14H32', paint.roof, 4),
    ),
  ];
}

function townHouse(house: House, paint: Paint, decay?: Chance): Shapes {
  const { bays, storeys, roof } = house;
  const [half, eaves] = [halfOf(house), storeys * STOREY + 20];
  const rise = roof === 'mansard' ? 46 : 72;
  return [
    rect(half * 0.45, -eaves - rise - 18, 14, 60, paint.roof),
    hipRoof(half - 4, eaves, rise, roof === 'mansard' ? 14 : 24, paint),
    roof === 'gable'
      ? steppedGable(half - 8, eaves, bays, paint)
      : dormers(bays - 1, BAY, eaves + 9, paint),
    roof === 'turret' && [
      box(22, eaves, eaves + 62, paint.wall),
      windowRow(1, BAY, eaves + 18, 28, 'round', paint),
      cupola(24, eaves + 62, paint),
    ],
    wall(half, 0, eaves, paint),
    times(storeys - 1, storey =>
      windowRow(bays, BAY, (storey + 1) * STOREY + 22, 29, 'flat', paint),
    ),
    row(bays, BAY, x => at(x, 0, archway(14, 44, bays % 2 ? 'round' : 'flat', paint.pane()))),
    [STOREY + 10, eaves].map(height => cornice(half - 4, height, paint)),
    decay && ruin(half, eaves, paint, decay),
  ];
}

/** Three tall houses as the main motif. */
export function houses(scene: Scene, paint: Paint): Shapes {
  const chance = scene.chance('main houses');
  const sides = [-1, 1].map(side => {
    const house: House = {
      bays: 4,
      storeys: chance.pick([4, 5]),
      roof: chance.pick(['steep', 'mansard', 'gable']),
    };
    const colour = mix(paint.wall, chance.pick(scene.palette.houseWalls), 0.6);
    return at(side * 200, 0, townHouse(house, { ...paint, wall: colour }));
  });
  const middle: House = {
    bays: 5,
    storeys: chance.pick([5, 6]),
    roof: scene.variants.includes('gable') ? 'gable' : 'turret',
  };
  return [sides, townHouse(middle, paint)];
}

/** The houses on both sides of the landmark, from `gap` outwards. */
export function neighbours(scene: Scene, gap: number, scale: number): Shapes {
  return [-1, 1].map(side => {
    const chance = scene.chance(`neighbours ${side}`);
    const decay = scene.has('decay') ? scene.chance(`decay ${side}`) : undefined;
    const drawn: Shapes[] = [];
    for (let edge = gap; edge * scale < DRAWING_WIDTH * 0.56;) {
      const house: House = {
        bays: chance.pick([3, 4, 4, 5]),
        storeys: chance.pick([3, 4, 4, 5]),
        roof: chance.pick(['mansard', 'mansard', 'steep', 'steep', 'gable', 'turret']),
      };
      const paint = paintOf(scene, chance.pick(scene.palette.houseWalls), 0.22, `${side} ${edge}`);
      drawn.push(at(side * (edge + halfOf(house)), 0, townHouse(house, paint, decay)));
      edge += 2 * halfOf(house);
    }
    return placed(scene.centre, GROUND, scale, drawn);
  });
}
