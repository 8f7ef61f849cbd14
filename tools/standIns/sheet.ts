import { HOUSE_COLOURS, label, labelWidth } from './label';
import { lettering, textWidth, type TextStyle } from './lettering';
import { INK, PAGE, paginate, type Line } from './pagination';
import type { SheetText } from './sheetTexts';
import { rasterise, rect } from './svg';

const HEADER: TextStyle = { face: 'title', size: 25, colour: HOUSE_COLOURS.gold };
const FOOTER: TextStyle = { face: 'body', size: 21, colour: INK.quiet };
const LABEL_SCALE = 0.85;

function drawPage(text: SheetText, lines: Line[], pageNumber: string): Promise<Buffer> {
  const { width, height, margin } = PAGE;
  const right = width - margin;
  return rasterise(
    width,
    height,
    rect(0, 0, width, height, HOUSE_COLOURS.text),
    rect(0, 0, width, 104, HOUSE_COLOURS.page),
    lettering(text.header, margin, 61, HEADER),
    label(right - labelWidth(LABEL_SCALE) / 2, 52, LABEL_SCALE),
    lines.map(line => lettering(line.text, margin, line.baseline, line.style)),
    rect(margin, height - 96, right - margin, 2, HOUSE_COLOURS.gold),
    lettering(text.footer, margin, height - 54, FOOTER),
    lettering(pageNumber, right - textWidth(pageNumber, FOOTER), height - 54, FOOTER),
  )
    .png({ colours: 16, effort: 1, dither: 0 })
    .toBuffer();
}

/** PNG pages; each text starts on a page of its own. */
export async function makePages(texts: SheetText[]): Promise<Buffer[]> {
  const pages = texts.flatMap(text => paginate(text.paragraphs).map(lines => ({ text, lines })));
  const drawn: Buffer[] = [];
  for (const { text, lines } of pages) {
    drawn.push(await drawPage(text, lines, `${drawn.length + 1}/${pages.length}`));
  }
  return drawn;
}
