import { disc, oval, placed, polygon, rect, shape, stroke, type Shapes } from '../svg';
import { houses } from './houses';
import { archway, at, bothSides, box, cornice, hipRoof, wall, type Paint } from './masonry';
import { RED, mix, sheer } from './palette';
import { row, times, type Scene } from './scene';

const slab = (bays: number, storeys: number, paint: Paint): Shapes => {
  const [half, top] = [bays * 17 + 14, storeys * 46 + 30];
  return [
    wall(half, 0, top, paint),
    times(storeys, storey => [
      row(bays, 34, x => rect(x - 13, -storey * 46 - 46, 26, 26, paint.pane())),
      box(half, storey * 46 + 14, storey * 46 + 18, paint.trim),
    ]),
    cornice(half, top, paint),
  ];
};

const highrise = (paint: Paint): Shapes => [
  shape('M-92 0V-520Q10-530 62-640L96-540V0Z', paint.wall),
  polygon([62, -640, 96, -540, 96, 0, 62, 0], paint.shadow),
  stroke('M-92-520Q10-530 62-638V-10', paint.trim, 5),
  times(22, storey => row(8, 17, x => rect(x - 21, -storey * 22 - 36, 12, 12, paint.pane()))),
  at(-240, 0, slab(9, 4, paint)),
  at(250, 0, slab(9, 3, paint)),
];

const concertHall = (paint: Paint): Shapes => [
  polygon([-230, -300, -190, -420, 190, -420, 230, -300], paint.roof),
  row(13, 29, x => stroke(`M${x}-412L${x * 1.18}-310`, sheer(paint.trim, 0.2), 3)),
  wall(350, 0, 240, paint),
  polygon([-280, -70, -305, -290, 305, -290, 280, -70], paint.bright),
  // The painted ceiling of the foyer shows through the glass.
  shape('M-296-210Q-200-300-110-220T70-230T300-240L305-290H-305Z', sheer(RED, 0.45)),
  shape('M-287-130Q-170-210-60-160T130-170T291-160L280-70H-280Z', sheer(paint.wall, 0.4)),
  row(13, 46, x => stroke(`M${x}-72L${x * 1.09}-288`, paint.roof, 4)),
  [145, 218].map(height => box(276 + height / 11, height, height + 4, paint.roof)),
  polygon([-322, -286, -338, -338, 338, -338, 322, -286], paint.wall),
  cornice(336, 338, paint),
  row(9, 60, x => at(x, 0, box(22, 0, 54, paint.pane()))),
  cornice(310, 72, paint),
];

const metalStore = (paint: Paint): Shapes => [
  box(200, 380, 408, paint.roof),
  box(310, 0, 80, paint.dark),
  row(11, 55, x => at(x, 0, box(22, 6, 56, paint.pane()))),
  rect(-335, -385, 670, 318, paint.wall, 46),
  times(9, level =>
    row(level % 2 ? 18 : 19, 33, x =>
      at(
        x,
        98 + level * 32,
        shape(
          'M0-17L-15 0L0 17Z',
          mix(paint.trim, paint.wall, Math.min(1, Math.abs(x + 90) / 430)),
        ),
        shape('M0-17L15 0L0 17Z', paint.shadow),
      ),
    ),
  ),
];

const pavilion = (paint: Paint): Shapes => [
  hipRoof(120, 270, 70, 110, { ...paint, roof: paint.bright }),
  row(5, 58, x => stroke(`M${x}-270L${x / 10}-340`, paint.roof, 4)),
  box(124, 240, 272, paint.roof),
  bothSides(() => [
    polygon([100, 0, 100, -250, 235, -222, 235, 0], paint.wall),
    polygon([100, 0, 100, -250, 235, -222, 235, 0], paint.shadow),
    [135, 170, 205].map(x => at(x, 40, box(8, 0, 180 - x * 0.2, paint.pane()))),
    stroke('M100-250L235-222', paint.trim, 8),
  ]),
  box(100, 0, 250, paint.wall),
  cornice(100, 252, paint),
  archway(66, 216, 'round', paint.trim),
  archway(58, 208, 'round', paint.bright),
  row(3, 30, x => at(x, 0, box(2, 0, 202, paint.roof))),
  [60, 150].map(height => box(58, height, height + 4, paint.roof)),
];

const mast = (colour: string): Shapes => [
  stroke(
    'M-18 0L0-190L18 0M-15-30H15L-11-70H11L-7-110H7M-34-140H34M-22-162H22M0-190v-24',
    colour,
    3.5,
  ),
  oval(24, -92, 9, 18, colour),
  disc(0, -216, 6, RED),
];

export function block(scene: Scene, paint: Paint): Shapes {
  const { variants, palette } = scene;
  if (variants.includes('highrise')) return highrise(paint);
  if (variants.includes('glass')) return concertHall(paint);
  if (variants.includes('metal')) return metalStore(paint);
  if (variants.includes('pavilion')) {
    const fresh = { ...paint, wall: mix(paint.wall, palette.trim, 0.55) };
    return [placed(0, 0, 1.2, houses(scene, paint)), placed(110, 0, 0.56, pavilion(fresh))];
  }
  return [
    variants.includes('mast') &&
      at(40, 400, mast(scene.light === 'night' ? paint.trim : paint.roof)),
    slab(19, 6, paint),
    slab(5, 8, paint),
    box(40, 0, 50, paint.dark),
  ];
}
