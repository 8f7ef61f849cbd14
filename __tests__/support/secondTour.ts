import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import iconv from 'iconv-lite';
import sharp from 'sharp';

const PLACES = [
  { id: 'brücke', de: 'Brücke', en: 'Bridge', lat: '50,49512', lng: '12,13834', bearing: '330°' },
  { id: 'markt', de: 'Markt', en: 'Market', lat: '50,49395', lng: '12,13561', bearing: '12,5' },
  {
    id: 'tor',
    de: 'Großes Tor',
    en: 'Great Gate',
    lat: '50,49688',
    lng: '12,13402',
    bearing: '90',
  },
];
const CREDIT = 'Testbild, frei erfunden; CC0';

/** The tables of a made-up town, as a curator in Germany types them. */
export const secondTourTables = (): Record<string, Record<string, string>[]> => ({
  tour: [
    {
      city_de: 'Müsterhausen',
      city_en: 'Sampleton',
      credits_de: 'Eine frei erfundene Tour für Tests.',
      credits_en: 'A fictional tour for tests.',
    },
  ],
  windows: PLACES.map(({ id, de, en, lat, lng }, index) => ({
    id,
    number: `${index + 1}`,
    subjectId: ['umzug', 'fest', 'alltag'][index],
    title_de: `Testort ${de}`,
    title_en: `Test place ${en}`,
    summary_de: `„${de}“ – ein erfundener Ort; hier geschah nichts.`,
    summary_en: `"${en}", a fictional place; nothing happened here.`,
    lat,
    lng,
    placeNow_de: de,
    placeNow_en: en,
    whyHere_de: 'Der Test braucht drei Orte.',
    whyHere_en: 'The test needs three places.',
    themeIds: index === 1 ? 'feste, wege' : 'wege',
  })),
  subjects: [
    ['umzug', 'event', '07.10.1989', 'Der Laternenumzug', 'The lantern parade', 'alltag'],
    ['fest', 'event', 'März 1990', 'Das Frühlingsfest', 'The spring fair', ''],
    ['alltag', 'aspect', '1982-1989', 'Alltag im Testort', 'Daily life in the test town', ''],
  ].map(([id, kind, date, title_de, title_en, backgroundIds]) => ({
    id,
    kind,
    date,
    title_de,
    title_en,
    story_de: 'Diese Geschichte ist erfunden.\n\nSie hat zwei Absätze.',
    story_en: 'This story is fictional.\n\nIt has two paragraphs.',
    significance_de: 'Sie prüft die App.',
    significance_en: 'It tests the app.',
    backgroundIds,
  })),
  facts: [
    {
      subjectId: 'umzug',
      text_de: 'Eine Laterne kostete 2 €.',
      text_en: '',
      reference: 'Erfunden',
    },
  ],
  themes: [
    ['wege', 'Testwege', 'Test walks', '#61A6D3', 'markt; brücke; tor'],
    ['feste', 'Testfeste', 'Test fairs', '#E8A020', 'brücke|markt'],
  ].map(([id, name_de, name_en, colour, routeWindowIds]) => ({
    id,
    name_de,
    name_en,
    colour,
    routeWindowIds,
  })),
  overlays: PLACES.map(({ id, de, en, bearing }) => ({
    id: `${id}-1`,
    windowId: id,
    imageUrl: `${de} damals.tif`,
    referenceUrl: `heute/${de}.jpg`,
    bearingDeg: bearing,
    year: '1989',
    caption_de: `Testbild: ${de}`,
    caption_en: `Test picture: ${en}`,
    credit: CREDIT,
    referenceCredit: CREDIT,
  })),
  sources: [
    ['foto', 'photo', 'brücke', 'um 1988', 'Brücke damals.tif'],
    ['brief', 'document', 'markt, tor', '9. Oktober 1989', 'seite-1.png | seite-2.png'],
  ].map(([id, type, windowIds, date, mediaUrls]) => ({
    id,
    type,
    windowIds,
    title_de: `Test${id}`,
    title_en: `Test ${type}`,
    caption_de: 'Für Tests erzeugt.',
    caption_en: 'Generated for tests.',
    date,
    credit: CREDIT,
    mediaUrls,
  })),
});

export function toCsv(rows: Record<string, string>[], delimiter = ';'): string {
  const columns = [...new Set(rows.flatMap(row => Object.keys(row)))];
  const quoted = (cell = '') =>
    cell.includes(delimiter) || /["\n]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell;
  return [columns, ...rows.map(row => columns.map(column => row[column]))]
    .map(cells => `${cells.map(cell => quoted(cell)).join(delimiter)}\r\n`)
    .join('');
}

function testPicture(towers: number, sky: string, width = 1200, height = 800) {
  const shapes = Array.from(
    { length: towers },
    (_, index) => `<rect x="${14 + index * 26}" y="${24 + index * 9}" width="18" height="100"/>`,
  );
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      viewBox="0 0 100 100" preserveAspectRatio="none">
      <rect width="100" height="100" fill="${sky}"/><g fill="#444">${shapes.join('')}</g></svg>`),
  );
}

/** Three windows in a made-up town, with real picture files, saved as German Excel saves CSV. */
export async function writeSecondTour(folder: string): Promise<void> {
  const media = path.join(folder, 'media');
  await mkdir(path.join(media, 'heute'), { recursive: true });
  for (const [table, rows] of Object.entries(secondTourTables())) {
    await writeFile(path.join(folder, `${table}.csv`), iconv.encode(toCsv(rows), 'windows-1252'));
  }
  for (const [index, { de }] of PLACES.entries()) {
    await testPicture(index + 1, '#cbb994').toFile(path.join(media, `${de} damals.tif`));
    await testPicture(index + 1, '#8fc1e8').toFile(path.join(media, 'heute', `${de}.jpg`));
  }
  for (const page of [1, 2]) {
    await testPicture(page, '#f4f1e8', 600, 850).toFile(path.join(media, `seite-${page}.png`));
  }
}
