import { open } from 'node:fs/promises';

const CLASSIC_TIFF = 42;
const SUBFILE_TYPE_TAG = 254;
const ENTRY_BYTES = 12;

/** The pages that a TIFF marks as smaller copies of another, which sharp does not tell. */
export async function previewPages(file: string, pageCount: number): Promise<Set<number>> {
  const previews = new Set<number>();
  const handle = await open(file);
  try {
    const bytesAt = async (position: number, length: number): Promise<Buffer> =>
      (await handle.read(Buffer.alloc(length), 0, length, position)).buffer;
    const order = (await bytesAt(0, 2)).toString() === 'II' ? 'readUIntLE' : 'readUIntBE';
    const numberAt = async (position: number, length: number): Promise<number> =>
      (await bytesAt(position, length))[order](0, length);

    let directory = (await numberAt(2, 2)) === CLASSIC_TIFF ? await numberAt(4, 4) : 0;
    for (let page = 0; page < pageCount && directory > 0; page += 1) {
      // Entries are sorted by tag, and none is lower than this one.
      const entries = directory + 2;
      const hasType = (await numberAt(entries, 2)) === SUBFILE_TYPE_TAG;
      if (hasType && (await numberAt(entries + 8, 4)) % 2 === 1) previews.add(page);
      directory = await numberAt(entries + (await numberAt(directory, 2)) * ENTRY_BYTES, 4);
    }
  } finally {
    await handle.close();
  }
  return previews.size < pageCount ? previews : new Set();
}
