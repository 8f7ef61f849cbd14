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

/** Bare brick, cracks, boarded windows and open rafters. */
function ruin(house: House, eaves: number, paint: Paint, chance: Chance): Shapes {
  const half = halfOf(house);
  const plank = mix(paint.trim, paint.wall, 0.3);
  return [
    times(house.storeys - 1, storey =>
      row(house.bays, BAY, x =>
        at(
          x,
          (storey + 1) * STOREY + 22,
          chance.pick<Shapes>([
            '',
            box(12, -3, 33, paint.roof),
            [box(12, -3, 33, paint.roof), stroke('M-13-26L13-5M-13-7L13-24', plank, 4.5)],
          ]),
        ),
      ),
    ),
    stroke(
      `M${Math.round(chance.between(20 - half, half - 20))} ${-eaves}l-8 30l13 18l-11 34l9 16l-6 28`,
      paint.roof,
      3,
    ),
    at(
      chance.between(-20, 20),
      eaves + 4,
      polygon([-40, 0, -28, -34, 6, -43, 34, -26, 42, 0], paint.bright),
      stroke('M-22 0v-36M-7 0v-40M8 0v-42M23 0v-33M-36-16H38', paint.roof, 4),
    ),
    polygon([-half, 0, 14 - half, -16, 34 - half, -24, 50 - half, -10, 70 - half, 0], paint.roof),
  ];
}

const barePatches = (half: number, eaves: number, paint: Paint, chance: Chance): Shapes =>
  times(4, () =>
    at(
      chance.between(32 - half, half - 32),
      chance.between(70, eaves - 40),
      shape('M-30 0h14v-16h28v10h18v22h-10v16h-32v-11h-18Z', mix(paint.wall, paint.trim, 0.55)),
    ),
  );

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
    decay && barePatches(half, eaves, paint, decay),
    times(storeys - 1, storey =>
      windowRow(bays, BAY, (storey + 1) * STOREY + 22, 29, 'flat', paint),
    ),
    row(bays, BAY, x => at(x, 0, archway(14, 44, bays % 2 ? 'round' : 'flat', paint.pane()))),
    [STOREY + 10, eaves].map(height => cornice(half - 4, height, paint)),
    decay && ruin(house, eaves, paint, decay),
  ];
}

/** Three tall houses as the main motif. */
export function houses(scene: Scene, paint: Paint): Shapes {
  const chance = scene.chance('main houses');
  const decay = scene.has('decay') ? scene.chance('decay') : undefined;
  const sides = [-1, 1].map(side => {
    const house: House = {
      bays: 4,
      storeys: chance.pick([4, 5]),
      roof: chance.pick(['steep', 'mansard', 'gable']),
    };
    const colour = mix(paint.wall, chance.pick(scene.palette.houseWalls), 0.6);
    return at(side * 200, 0, townHouse(house, { ...paint, wall: colour }, decay));
  });
  const middle: House = {
    bays: 5,
    storeys: chance.pick([5, 6]),
    roof: scene.variants.includes('gable') ? 'gable' : 'turret',
  };
  return [sides, townHouse(middle, paint, decay)];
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
