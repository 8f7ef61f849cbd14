import { lettering, textWidth, type TextStyle } from './lettering';
import { element, placed } from './svg';

/** The app's own colours, so that stand-ins look at home in it. */
export const HOUSE_COLOURS = {
  page: '#141414',
  text: '#F5F0E8',
  secondary: '#B8AF9E',
  gold: '#C9A84C',
};

const WORDS = 'Platzhalter · Stand-in';
const STYLE: TextStyle = { face: 'strong', size: 23, colour: HOUSE_COLOURS.text };
const HEIGHT = 44;

export const labelWidth = (scale: number): number => (textWidth(WORDS, STYLE) + HEIGHT) * scale;

/** The mark on every stand-in's face, centred on the point. */
export function label(x: number, y: number, scale: number): string {
  const width = labelWidth(1);
  const pill = { x: -width / 2, y: -HEIGHT / 2, width, height: HEIGHT, rx: HEIGHT / 2 };
  return placed(
    x,
    y,
    scale,
    element('rect', {
      ...pill,
      fill: HOUSE_COLOURS.page,
      stroke: HOUSE_COLOURS.gold,
      'stroke-width': 1.5,
    }),
    lettering(WORDS, (HEIGHT - width) / 2, 8, STYLE),
  );
}
