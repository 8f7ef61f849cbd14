/** An `stss` box that lists one key frame, the first. */
const KEY_FRAME_TABLE = Buffer.from(
  '00000014 73747373 00000000 00000001 00000001'.replace(/ /g, ''),
  'hex',
);

/**
 * Mends two faults in the encoder's file, whose boxes follow its frames. It holds the time of day,
 * so no two are alike. And it lists no key frames, so a player takes each frame for one and cannot seek.
 */
export function mendMp4(encoded: Uint8Array): Buffer {
  const film = Buffer.from(encoded);
  const startOf = (box: string): number => film.lastIndexOf(box) - 4;
  for (const header of ['mvhd', 'tkhd', 'mdhd'].map(startOf))
    film.fill(0, header + 12, header + 20);
  for (const holder of ['moov', 'trak', 'mdia', 'minf', 'stbl'].map(startOf)) {
    film.writeUInt32BE(film.readUInt32BE(holder) + KEY_FRAME_TABLE.length, holder);
  }
  const gap = startOf('stsz');
  return Buffer.concat([film.subarray(0, gap), KEY_FRAME_TABLE, film.subarray(gap)]);
}
