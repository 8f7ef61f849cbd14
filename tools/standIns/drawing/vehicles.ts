import { disc, oval, placed, rect, shape, stroke, type Shapes } from '../svg';
import { LINEN, RED, mix, sheer } from './palette';
import { UNIFORM } from './people';
import { MIDDLE, row, standing, times, type Scene, type Standing } from './scene';

const wheel = (x: number, radius: number, ink: string): Shapes => [
  disc(x, -radius, radius, ink),
  disc(x, -radius, radius * 0.45, mix(UNIFORM, LINEN, 0.3)),
];

export function tram(scene: Scene): Standing[] {
  const { ink, brightGlass, glass } = scene.palette;
  const today = scene.light === 'today';
  const car = [
    [-150, -110, 110, 150].map(x => wheel(x, 15, ink)),
    rect(-235, -170, 470, 154, today ? '#EEF1F2' : '#F7E2AE', 30),
    rect(-235, -62, 470, 22, today ? '#2F6C96' : RED),
    rect(-200, -179, 400, 12, ink, 6),
    row(7, 62, x => [
      rect(x - 26, -148, 52, 66, glass, 8),
      !today && rect(x - 22, -144, 44, 58, brightGlass, 6),
    ]),
  ];
  const pantograph = stroke('M0-178L-44-218L0-258L44-218ZM-30-258H30', ink, 4);
  return [
    standing(scene.centre + 330, 44, placed(-240, 0, 1, car, pantograph), placed(240, 0, 1, car)),
  ];
}

const truck = (scene: Scene, load: Shapes): Shapes => {
  const { ink, brightGlass } = scene.palette;
  return [
    oval(0, 0, 190, 8, sheer(ink, 0.25)),
    rect(-160, -52, 325, 20, ink),
    load,
    shape('M-166-40V-98L-150-146H-76V-40Z', UNIFORM),
    shape('M-154-100L-143-135H-98V-100Z', brightGlass),
    disc(-164, -62, 7, LINEN),
    [-112, 104].map(x => wheel(x, 28, ink)),
  ];
};

export function lorry(scene: Scene): Standing[] {
  const canvas = mix(UNIFORM, LINEN, 0.28);
  const load = [
    rect(-68, -170, 236, 110, canvas, 16),
    rect(-68, -88, 236, 38, UNIFORM),
    stroke('M-10-166v76M50-166v76M110-166v76', UNIFORM, 3),
  ];
  return [standing(MIDDLE + 130, 46, truck(scene, load))];
}

export function waterCannon(scene: Scene): Standing[] {
  const chance = scene.passingChance('spray');
  const load = [
    shape('M-160-186Q-420-260-640-40L-470-30Q-380-210-160-180Z', sheer(LINEN, 0.55)),
    stroke('M-160-183Q-400-240-560-44', LINEN, 5),
    times(36, () =>
      disc(
        chance.between(-680, -430),
        chance.between(-120, -20),
        chance.between(2, 7),
        sheer(LINEN, 0.8),
      ),
    ),
    rect(-68, -150, 236, 100, UNIFORM, 30),
    rect(-68, -108, 236, 10, LINEN),
    stroke('M-108-146V-172L-156-183', scene.palette.ink, 12),
  ];
  return [standing(MIDDLE + 170, 70, truck(scene, load))];
}

export function tank(scene: Scene): Standing[] {
  const { ink } = scene.palette;
  const lit = mix(UNIFORM, LINEN, 0.2);
  return [
    standing(
      MIDDLE + 30,
      205,
      oval(0, 0, 180, 9, sheer(ink, 0.25)),
      stroke('M-50-110L-196-122', UNIFORM, 9),
      rect(-6, -143, 36, 12, UNIFORM, 4),
      shape('M-68-86L-56-126Q0-140 58-128L72-86Z', lit),
      shape('M-160-50L-104-88H124L160-50Z', UNIFORM),
      shape('M-142-54H142Q168-50 156-26L128 0H-128L-156-26Q-168-50-142-54Z', ink),
      row(5, 54, x => [disc(x, -26, 22, UNIFORM), disc(x, -26, 7, lit)]),
      rect(-162, -58, 324, 6, lit, 3),
    ),
  ];
}
