import { disc, placed, polygon, rect, stroke, turned, type Shapes } from '../svg';
import { FLAME, LINEN, RED, mix, sheer } from './palette';
import { DRAWING_HEIGHT, DRAWING_WIDTH, GROUND, times, type Scene } from './scene';

export function rain(scene: Scene): Shapes {
  const chance = scene.passingChance('rain');
  const drops = times(
    190,
    () =>
      `M${Math.round(chance.between(0, DRAWING_WIDTH + 20))} ${Math.round(chance.between(-30, DRAWING_HEIGHT))}l-12 44`,
  );
  return stroke(drops.join(''), sheer(LINEN, 0.38), 2);
}

export function leaflets(scene: Scene): Shapes {
  const chance = scene.passingChance('leaflets');
  return times(26, () =>
    placed(
      chance.between(250, 1250),
      chance.between(300, 760),
      chance.between(0.6, 1.3),
      turned(
        chance.between(-60, 60),
        rect(-11, -15, 22, 30, LINEN),
        stroke('M-6-8H6M-6-1H6M-6 6H2', scene.palette.roof, 1.6),
      ),
    ),
  );
}

export function bunting(): Shapes {
  return [
    [250, 330],
    [420, 370],
  ].map(([left = 0, right = 0]) => {
    const heightAt = (share: number): number =>
      left + (right - left) * share + 380 * share * (1 - share);
    const line = times(41, index => `${(index * DRAWING_WIDTH) / 40} ${heightAt(index / 40) - 60}`);
    return [
      stroke(`M${line.join(' ')}`, LINEN, 2),
      times(40, index =>
        placed(
          ((index + 0.5) * DRAWING_WIDTH) / 40,
          heightAt((index + 0.5) / 40) - 60,
          1,
          polygon([-13, 0, 13, 0, 0, 32], [RED, FLAME, RED, LINEN][index % 4] ?? RED),
        ),
      ),
    ];
  });
}

/** Billows that rise around the landmark. */
export function dust(scene: Scene): Shapes {
  const chance = scene.chance('dust');
  return times(3, layer => {
    const colour = mix(scene.palette.haze, LINEN, 0.25 + layer * 0.3);
    return times(13, index => {
      const x = (index - 6) * (48 + layer * 12) + chance.between(-14, 14);
      const radius = chance.between(52, 84) - layer * 10;
      const y = GROUND - radius - (2 - layer) * chance.between(40, 85) * (1 - Math.abs(x) / 520);
      return [
        rect(scene.centre + x - radius, y, 2 * radius, GROUND - y, colour),
        disc(scene.centre + x, y, radius, mix(colour, scene.palette.roof, 0.14)),
        disc(scene.centre + x - 6, y + 7, radius - 5, colour),
      ];
    });
  });
}
