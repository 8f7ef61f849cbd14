import { createH264MP4Encoder } from 'h264-mp4-encoder';

const uint32 = value => Buffer.from([value >>> 24, value >>> 16, value >>> 8, value]);

export function box(type, ...parts) {
  const body = Buffer.concat(parts.map(part => Buffer.from(part)));
  return Buffer.concat([uint32(body.length + 8), Buffer.from(type, 'latin1'), body]);
}

/** A real H.264 film of three seconds in one shade of grey. */
export async function greyFilm(shade = 128) {
  const encoder = await createH264MP4Encoder();
  Object.assign(encoder, { width: 32, height: 32, frameRate: 2 });
  encoder.initialize();
  for (let frame = 0; frame < 6; frame++) encoder.addFrameRgba(Buffer.alloc(32 * 32 * 4, shade));
  encoder.finalize();
  const film = Buffer.from(encoder.FS.readFile(encoder.outputFilename));
  encoder.delete();
  return film;
}

/** The encoder writes the movie's header last, so it can grow without moving a frame. */
export function addToMovie(film, ...boxes) {
  const start = film.lastIndexOf('moov') - 4;
  const content = film.subarray(start + 8, start + film.readUInt32BE(start));
  return Buffer.concat([film.subarray(0, start), box('moov', content, ...boxes)]);
}

export function track(kind, codec, ...settings) {
  const samples = box(
    'stbl',
    box('stsd', uint32(0), uint32(1), box(codec, Buffer.alloc(28), ...settings)),
  );
  const handler = box('hdlr', Buffer.alloc(8), kind, Buffer.alloc(13));
  return box('trak', box('mdia', handler, box('minf', samples)));
}

export async function silentMp3(seconds) {
  const { Mp3Encoder } = await import('@breezystack/lamejs');
  const encoder = new Mp3Encoder(1, 22_050, 32);
  const sound = Buffer.from(encoder.encodeBuffer(new Int16Array(22_050 * seconds)));
  return Buffer.concat([sound, Buffer.from(encoder.flush())]);
}

export function silentWav(seconds, comment) {
  const chunk = (name, body) =>
    Buffer.concat([Buffer.from(name), uint32(body.length).reverse(), body]);
  const mono8kHz = Buffer.from('01000100401f0000401f000001000800', 'hex');
  const parts = [
    Buffer.from('WAVE'),
    chunk('fmt ', mono8kHz),
    chunk('LIST', Buffer.concat([Buffer.from('INFO'), chunk('ICMT', Buffer.from(comment))])),
    chunk('data', Buffer.alloc(8000 * seconds, 128)),
  ];
  return chunk('RIFF', Buffer.concat(parts));
}
