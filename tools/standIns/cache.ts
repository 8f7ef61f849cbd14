import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { hashCode, readJson, sha256, shortHash, writeJson, writeWhole } from '../pack/files';
import { createLanes } from '../pack/lanes';
import type { StandInSlot } from './request';

/** File names and their bytes. */
type Files = Record<string, Uint8Array>;

const ROOT = join(__dirname, '..', '..');
const CACHE = join(ROOT, '.cache', 'stand-ins');

/** Stand-ins also depend on the dates' wording and on the libraries. */
const GENERATOR = hashCode(
  __dirname,
  ['src/core/dates.ts', 'src/core/texts/dates.ts', 'package.json'].map(name => join(ROOT, name)),
);

// One thing at a time in each slot bounds the memory, and lets sharp's threads draw while this one encodes.
const LANES = {
  photo: createLanes(1),
  document: createLanes(1),
  film: createLanes(1),
  audio: createLanes(1),
};

/** An entry counts only while all the files on its list are there. The list is written last. */
async function fill(folder: string, make: () => Promise<Files>): Promise<string[]> {
  const list = join(folder, 'files.json');
  const listed = (await readJson(list)) as string[] | undefined;
  if (listed?.every(name => existsSync(join(folder, name)))) return listed;

  const files = await make();
  for (const [name, bytes] of Object.entries(files)) await writeWhole(join(folder, name), bytes);
  const names = Object.keys(files).sort();
  await writeJson(list, names);
  return names;
}

/** The paths, sorted by name, of the files that `make` gives; `input` is all that they depend on. */
export async function cached(
  slot: StandInSlot,
  input: unknown,
  make: () => Promise<Files>,
): Promise<string[]> {
  const folder = join(CACHE, `${slot}-${shortHash(sha256(JSON.stringify([GENERATOR, input])))}`);
  const names = await LANES[slot](() => fill(folder, make));
  return names.map(name => join(folder, name));
}
