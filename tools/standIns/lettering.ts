import { readFileSync } from 'node:fs';
import { parse, type Font, type Glyph } from 'opentype.js';

const FONT_FILES = {
  title: 'montserrat-alternates/600SemiBold/MontserratAlternates_600SemiBold.ttf',
  body: 'dm-sans/400Regular/DMSans_400Regular.ttf',
  strong: 'dm-sans/600SemiBold/DMSans_600SemiBold.ttf',
  date: 'instrument-serif/400Regular_Italic/InstrumentSerif_400Regular_Italic.ttf',
};

export interface TextStyle {
  face: keyof typeof FONT_FILES;
  size: number;
  colour: string;
}

const fonts: Partial<Record<TextStyle['face'], Font>> = {};
const fontOf = (face: TextStyle['face']): Font =>
  (fonts[face] ??= parse(readFileSync(require.resolve(`@expo-google-fonts/${FONT_FILES[face]}`))));

const outlines = new Map<Glyph, string>();

/** Relative path data that starts and ends at the glyph's origin, so that one string fits anywhere. */
function outlineOf(glyph: Glyph): string {
  let outline = outlines.get(glyph);
  if (outline !== undefined) return outline;
  outline = '';
  let [penX, penY] = [0, 0];
  for (const { type, x, y, x1, y1 } of glyph.path.commands) {
    if (x === undefined || y === undefined) continue;
    const control = x1 === undefined || y1 === undefined ? '' : `${x1 - penX} ${y1 - penY} `;
    outline += `${type.toLowerCase()}${control}${x - penX} ${y - penY}`;
    [penX, penY] = [x, y];
  }
  outlines.set(glyph, outline);
  return outline;
}

/** Each glyph with its left edge, and the whole width, in the font's units. */
function layOut(text: string, font: Font): { placed: [Glyph, number][]; width: number } {
  const placed: [Glyph, number][] = [];
  let width = 0;
  let previous: Glyph | undefined;
  for (const character of text.normalize().replace(/\s/g, ' ')) {
    const glyph = font.charToGlyph(character);
    if (previous) width += font.getKerningValue(previous, glyph);
    placed.push([glyph, width]);
    width += glyph.advanceWidth;
    previous = glyph;
  }
  return { placed, width };
}

export function textWidth(text: string, { face, size }: TextStyle): number {
  const font = fontOf(face);
  return (layOut(text, font).width * size) / font.unitsPerEm;
}

/** One line as an SVG path. Outlines need no system font, and no text can turn into markup. */
export function lettering(text: string, x: number, baseline: number, style: TextStyle): string {
  const font = fontOf(style.face);
  const scale = style.size / font.unitsPerEm;
  const path = layOut(text, font)
    .placed.map(([glyph, left]) => `M${left} 0${outlineOf(glyph)}`)
    .join('');
  const transform = `matrix(${scale} 0 0 ${-scale} ${x} ${baseline})`;
  return `<path transform="${transform}" fill="${style.colour}" d="${path}"/>`;
}

/** Breaks at spaces and after hyphens and slashes; inside a word only if it is wider than a line. */
export function wrap(text: string, width: number, style: TextStyle): string[] {
  const fits = (line: string): boolean => textWidth(line.trimEnd(), style) <= width;
  const pieces = text
    .trim()
    .replace(/[^\S\u00a0]+/g, ' ')
    .split(/(?<=[ ])|(?<=[^ ][-/])(?=\p{L})/u)
    .flatMap(piece => (fits(piece) ? [piece] : [...piece]));
  const lines: string[] = [];
  let line = '';
  for (const piece of pieces) {
    if (!fits(line + piece)) {
      lines.push(line);
      line = '';
    }
    line += piece;
  }
  return [...lines, line].map(each => each.trim()).filter(Boolean);
}
