import { palette } from './tokens';

function luminance(hexColour: string): number {
  const channel = (at: number): number => {
    const value = parseInt(hexColour.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
}

/** WCAG's contrast ratio of two #RRGGBB colours. */
export function contrast(one: string, other: string): number {
  const ratio = (luminance(one) + 0.05) / (luminance(other) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** The text colour for a ground that a curator chose. */
export function readableOn(ground: string): string {
  return contrast(ground, palette.night) >= contrast(ground, palette.chalk)
    ? palette.night
    : palette.chalk;
}
