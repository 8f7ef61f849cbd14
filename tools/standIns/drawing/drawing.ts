import type { DrawingRecipe, Landmark, Part } from '../recipe';
import { joined, placed, type Shapes } from '../svg';
import { bunting, dust, leaflets, rain } from './air';
import { block } from './blocks';
import { church } from './churches';
import { banners, crowd, flags } from './crowd';
import { cameras, lamps, loudspeakers, stage, trees } from './furniture';
import { ground } from './ground';
import { hall } from './halls';
import { houses, neighbours } from './houses';
import { paintOf, type Paint } from './masonry';
import { group, musicians, police, queue, readers, watchers } from './people';
import { GROUND, sceneOf, type Scene, type Standing } from './scene';
import { sky, skyline } from './sky';
import { streetSides } from './street';
import { lorry, tank, tram, waterCannon } from './vehicles';

const LANDMARKS = { church, hall, block, houses };
/** Where the neighbouring houses begin. */
const GAPS = { church: 160, hall: 380, block: 225, houses: 285 };

const ON_THE_GROUND: Partial<Record<Part, (scene: Scene) => Standing[]>> = {
  ...{ crowd, group, queue, police, watchers, musicians, readers },
  ...{ banners, flags, stage, loudspeakers, cameras },
  ...{ tram, lorry, tank, 'water-cannon': waterCannon },
};
const IN_THE_AIR: Partial<Record<Part, (scene: Scene) => Shapes>> = { rain, leaflets };

/** The second view steps back from what is tall, and up to what is low. */
function zoomOf({ building, variants, secondView }: Scene): number {
  const tall =
    building === 'church' ||
    variants.some(variant => ['tower', 'dome', 'highrise', 'mast', 'pavilion'].includes(variant));
  if (tall) return secondView ? 0.88 : 1.02;
  return secondView ? 1.26 : 1.08;
}

/** The landmark alone, centred on 0 and standing on it, at most 800 wide and 670 high. */
export function drawLandmark(landmark: Landmark, seed: string, paint: Paint): Shapes {
  const scene = sceneOf(
    { ...landmark, setting: 'square', parts: [], light: 'day', secondView: false },
    seed,
  );
  return LANDMARKS[landmark.building](scene, paint);
}

/** The seed places the buildings, so a place looks the same in every light. */
export function drawScene(recipe: DrawingRecipe, seed: string): string {
  const scene = sceneOf(recipe, seed);
  const zoom = zoomOf(scene);
  const paint = paintOf(
    scene,
    scene.chance('stone').pick(scene.palette.landmarkWalls),
    0,
    'landmark',
  );
  const things = [
    ...trees(scene),
    ...lamps(scene),
    ...(scene.light === 'today' ? group(scene, 7) : []),
    ...scene.parts.flatMap(part => ON_THE_GROUND[part]?.(scene) ?? []),
  ];
  return joined(
    sky(scene),
    skyline(scene),
    neighbours(scene, GAPS[scene.building], zoom * 0.94),
    placed(scene.centre, GROUND, zoom, LANDMARKS[scene.building](scene, paint)),
    scene.has('dust') && dust(scene),
    ground(scene),
    scene.setting === 'street' && streetSides(scene),
    scene.has('bunting') && bunting(),
    things.sort((far, near) => far.depth - near.depth).map(thing => thing.shapes),
    scene.parts.map(part => IN_THE_AIR[part]?.(scene)),
  );
}
