import { closeSync, fstatSync, openSync, readSync, writeSync } from 'node:fs';
import { chmod, copyFile } from 'node:fs/promises';

interface Box {
  type: string;
  start: number;
  /** Where its content starts. */
  body: number;
  end: number;
}

interface Mp4Track {
  /** "vide", "soun" and so on. */
  kind: string;
  codec: string;
  /** H.264 only. */
  profile?: number;
}

export interface Mp4 {
  brand: string;
  tracks: Mp4Track[];
  seconds: number;
  /** Boxes that may hold positions, device names and comments. */
  metadata: Box[];
}

// What a player needs of a file, its movie and its tracks. Makers keep inventing other boxes.
const FOR_PLAYING =
  'ftyp mdat moov moof mfra sidx mvhd mvex iods trak tkhd edts tref mdia mdhd hdlr elng minf'.split(
    ' ',
  );
const VISUAL_ENTRY_BYTES = 78;
// MP3 sound bears AAC's name, "mp4a"; only the object type in its descriptor tells them apart.
const MP3_DESCRIPTOR = /esds.{4}\x03[\x80-\xff]*.{4}\x04[\x80-\xff]*.[\x69\x6b]/s;
const ZEROS = Buffer.alloc(1 << 16);

class Damaged extends Error {}

function parseMp4(descriptor: number): Mp4 {
  const read = (position: number, length: number): Buffer => {
    const bytes = Buffer.alloc(length);
    readSync(descriptor, bytes, 0, length, position);
    return bytes;
  };
  const name = (position: number): string => read(position, 4).toString('latin1');

  function boxesIn({ body, end }: Pick<Box, 'body' | 'end'>, skip = 0): Box[] {
    const boxes: Box[] = [];
    for (let start = body + skip; start + 8 <= end;) {
      const header = read(start, 16);
      const short = header.readUInt32BE(0);
      const size = short === 1 ? Number(header.readBigUInt64BE(8)) : short || end - start;
      if (size < 8 || start + size > end) throw new Damaged();
      const type = header.toString('latin1', 4, 8);
      boxes.push({ type, start, body: start + (short === 1 ? 16 : 8), end: start + size });
      start += size;
    }
    return boxes;
  }

  const descend = (from: Pick<Box, 'body' | 'end'>, ...types: string[]) =>
    types.reduce((parent, type) => {
      const child = boxesIn(parent).find(box => box.type === type);
      if (!child) throw new Damaged();
      return child;
    }, from);

  function readTrack(track: Box): Mp4Track {
    const kind = name(descend(track, 'mdia', 'hdlr').body + 8);
    const [entry] = boxesIn(descend(track, 'mdia', 'minf', 'stbl', 'stsd'), 8);
    if (!entry) throw new Damaged();
    if (MP3_DESCRIPTOR.test(read(entry.body, 128).toString('latin1')))
      return { kind, codec: 'mp3' };
    if (!entry.type.startsWith('avc')) return { kind, codec: entry.type };
    const settings = descend({ ...entry, body: entry.body + VISUAL_ENTRY_BYTES }, 'avcC');
    return { kind, codec: entry.type, profile: read(settings.body + 1, 1).readUInt8() };
  }

  const file = { body: 0, end: fstatSync(descriptor).size };
  if (name(4) !== 'ftyp') throw new Damaged();
  descend(file, 'mdat');
  const movie = descend(file, 'moov');
  const tracks = boxesIn(movie).filter(box => box.type === 'trak');
  const header = read(descend(movie, 'mvhd').body, 32);
  const seconds =
    header[0] === 1
      ? Number(header.readBigUInt64BE(24)) / header.readUInt32BE(20)
      : header.readUInt32BE(16) / header.readUInt32BE(12);
  const holders = [file, movie, ...tracks, ...tracks.map(track => descend(track, 'mdia'))];
  const metadata = holders
    .flatMap(box => boxesIn(box))
    .filter(box => !FOR_PLAYING.includes(box.type));
  return { brand: name(8), tracks: tracks.map(readTrack), seconds, metadata };
}

/** Reads only the headers, whatever the film's size. Undefined unless it is a whole MP4. */
export function readMp4(file: string): Mp4 | undefined {
  const descriptor = openSync(file, 'r');
  try {
    return parseMp4(descriptor);
  } catch (error) {
    if (error instanceof Damaged) return undefined;
    throw error;
  } finally {
    closeSync(descriptor);
  }
}

/** Blanks the metadata where it stands, since the tracks find their frames by offset. */
export async function copyWithoutMetadata(file: string, mp4: Mp4, copy: string): Promise<void> {
  await copyFile(file, copy);
  await chmod(copy, 0o644);
  const descriptor = openSync(copy, 'r+');
  try {
    for (const { start, body, end } of mp4.metadata) {
      writeSync(descriptor, 'free', start + 4);
      for (let at = body; at < end; at += ZEROS.length) {
        writeSync(descriptor, ZEROS, 0, Math.min(ZEROS.length, end - at), at);
      }
    }
  } finally {
    closeSync(descriptor);
  }
}
