import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import sharp from 'sharp';
import { draftTour } from './draftTour';
import { addToMovie, box, greyFilm, silentMp3, silentWav, track } from './mediaFiles';

const POSITION = '+51.3439+012.3811/';

async function tourWithFilm(cells, film) {
  const tour = await draftTour();
  if (film) tour.write('media/Film ä.mp4', film);
  tour.edit('sources', 0, { type: 'film', mediaUrls: 'Film ä.mp4', ...cells });
  return tour;
}

test('a local film is measured and lies beside the zip, without its GPS position', async () => {
  const clean = await greyFilm();
  const tagged = Buffer.concat([
    addToMovie(clean, box('udta', box('©xyz', POSITION)), box('meta', Buffer.alloc(4), POSITION)),
    box('uuid', Buffer.alloc(16), POSITION),
  ]);
  const tour = await tourWithFilm({ durationSec: '99', sizeBytes: '1' }, tagged);
  const published = await tour.publish();
  const { mediaUrls, durationSec, sizeBytes, thumbUrl } = published.content.sources[0];
  assert.match(mediaUrls[0], /^films\/[0-9a-f]{20}\.mp4$/);
  const film = fs.readFileSync(`${tour.out}/${mediaUrls[0]}`);
  assert.deepEqual([durationSec, sizeBytes], [3, film.length]);
  assert.equal(film.includes(POSITION), false);
  const frames = [clean.indexOf('mdat'), clean.lastIndexOf('moov') - 4];
  assert.deepEqual(film.subarray(...frames), clean.subarray(...frames));
  assert.deepEqual(fs.readFileSync(`${tour.folder}/media/Film ä.mp4`), tagged);

  const files = tour.unzip(published);
  assert.equal(files.has(mediaUrls[0]), false);
  assert.equal((await sharp(files.get(thumbUrl)).metadata()).format, 'jpeg');
});

const changed = (film, from, to) =>
  Buffer.from(film.toString('latin1').replaceAll(from, to), 'latin1');
const sound = objectType =>
  track(
    'soun',
    'mp4a',
    box('esds', Buffer.from(`0000000003808080250002000480808017${objectType}15`, 'hex')),
  );
const UNFIT_FILMS = {
  'plays \\(mp3': film => addToMovie(film, sound('6b')),
  'is not an MP4 film': () => Buffer.from('RIFF....AVI LIST'),
  'is cut off': film => film.subarray(0, -20),
  'is a QuickTime film': film => changed(film, /ftyp..../g, 'ftypqt  '),
  'has video that not every phone plays \\(hvc1': film => changed(film, 'avc1', 'hvc1'),
  'profile 122': film => changed(film, /avcC../gs, 'avcC\x01\x7a'),
  'has sound that not every phone plays': film => addToMovie(film, track('soun', 'ac-3')),
  'has a data track, which can hold GPS': film => addToMovie(film, track('meta', 'gpmd')),
};
for (const [cause, spoil] of Object.entries(UNFIT_FILMS)) {
  test(`a film is refused: ${cause}`, async () => {
    const tour = await tourWithFilm({}, spoil(await greyFilm()));
    await tour.refuses(new RegExp(`^sources.csv, row 2, column mediaUrls: .*${cause}.*H.264`));
  });
}

test('a film with AAC sound is taken', async () => {
  const tour = await tourWithFilm({}, addToMovie(await greyFilm(), sound('40')));
  assert.equal((await tour.publish()).content.sources[0].durationSec, 3);
});

const HOSTED = {
  mediaUrls: 'https://example.org/films/a,b.mp4',
  durationSec: '95',
  sizeBytes: '12.345.678',
};

test('a film at an https address takes its measures and thumbnail from the row', async () => {
  const tour = await tourWithFilm({ ...HOSTED, thumbUrl: 'seite-1.png' });
  const [film, letter] = (await tour.publish()).content.sources;
  assert.deepEqual(
    [film.mediaUrls, film.durationSec, film.sizeBytes, film.thumbUrl],
    [[HOSTED.mediaUrls], 95, 12_345_678, letter.thumbUrl],
  );
});

for (const [cells, pattern] of [
  [{ mediaUrls: 'http://example.org/a.mp4' }, /mediaUrls: .* starts with https/],
  [{ mediaUrls: 'https://example.org/a.mp4|https://example.org/b.mp4' }, /must be one address/],
  [{ mediaUrls: 'https://me:secret@example.org/a.mp4' }, /user name or password/],
  [{ durationSec: '' }, /durationSec: is empty/],
  [{ durationSec: '1:35' }, /durationSec: "1:35" is not a whole number/],
  [{ sizeBytes: '' }, /sizeBytes: is empty/],
  [{ sizeBytes: '1,23E+07' }, /sizeBytes: "1,23E\+07" is not a whole number/],
  [{ credit: '' }, /credit: is empty/],
]) {
  test(`a hosted film with ${JSON.stringify(cells)} is refused`, async () => {
    await (await tourWithFilm({ ...HOSTED, ...cells })).refuses(pattern);
  });
}

async function tourWithTrack(recordings) {
  const tour = await draftTour();
  const cells = { id: 'intro', title_de: 'Test', transcript_de: 'Stille', credit: 'Test' };
  for (const [language, bytes] of Object.entries(recordings)) {
    tour.write(`media/${language}`, bytes);
    cells[`url_${language}`] = language;
  }
  tour.edit('tracks', 0, cells);
  return tour;
}

test('recordings are measured, and lose their tags', async () => {
  const mp3 = await silentMp3(2);
  const head = Buffer.from('ID3\x03\0\0\0\0\0\x12TPE1\0\0\0\x08\0\0\0PRIVATE', 'latin1');
  const tail = Buffer.from('TAGPRIVATE'.padEnd(128, '\0'));
  const tour = await tourWithTrack({
    de: Buffer.concat([head, mp3, tail]),
    en: silentWav(4, 'PRIVATE\0'),
  });
  const published = await tour.publish();
  const { url, durationSec, standIn } = published.content.tracks[0];
  const files = tour.unzip(published);
  assert.deepEqual(
    [url.de.slice(-4), url.en.slice(-4), durationSec, standIn],
    ['.mp3', '.wav', 4, false],
  );
  assert.deepEqual(files.get(url.de), mp3);
  assert.deepEqual(
    [files.get(url.en).length, files.get(url.en).includes('PRIVATE')],
    [32_044, false],
  );
});

test('a track may have one language only', async () => {
  const tour = await tourWithTrack({ de: await silentMp3(2) });
  const { url, durationSec } = (await tour.publish()).content.tracks[0];
  assert.deepEqual([url.en, durationSec], ['', 2]);
});

test('a text or a film is no recording', async () => {
  const tour = await tourWithTrack({ de: 'hello', en: await greyFilm() });
  await tour.refuses(/is not an MP3/, /is not an MP3/);
});
