import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { StandInSlot } from './request';

/** File names and their bytes. */
type Files = Record<string, Uint8Array>;

const ROOT = join(__dirname, '..', '..');
const CACHE = join(ROOT, '.cache', 'stand-ins');

/** A change to the generator, to the dates' wording or to a library makes every entry stale. */
const generatorHash = [
  ...readdirSync(__dirname, { recursive: true, encoding: 'utf8' })
    .filter(name => name.endsWith('.ts'))
    .sort()
    .map(name => join(__dirname, name)),
  ...['src/core/dates.ts', 'src/core/texts/dates.ts', 'package.json'].map(name => join(ROOT, name)),
].reduce((hash, file) => hash.update(readFileSync(file)), createHash('sha256'));

const lanes = new Map<StandInSlot, Promise<unknown>>();

/** The folder appears whole or not at all, so that builds can run side by side. */
async function publish(folder: string, files: Files): Promise<void> {
  await mkdir(CACHE, { recursive: true });
  const draft = await mkdtemp(`${folder}.draft-`);
  try {
    for (const [name, bytes] of Object.entries(files)) await writeFile(join(draft, name), bytes);
    await rename(draft, folder);
  } catch (error) {
    await rm(draft, { recursive: true, force: true });
    const anotherBuildWasFirst = existsSync(folder);
    if (!anotherBuildWasFirst) throw error;
  }
}

/**
 * The paths, sorted by name, of the files that `make` gives; `input` is all that they depend on.
 * Each slot makes one thing at a time. That bounds the memory, and lets sharp's threads draw while
 * this one encodes.
 */
export async function cached(
  slot: StandInSlot,
  input: unknown,
  make: () => Promise<Files>,
): Promise<string[]> {
  const key = generatorHash.copy().update(JSON.stringify(input)).digest('hex').slice(0, 24);
  const folder = join(CACHE, `${slot}-${key}`);
  const fill = async (): Promise<void> => {
    if (!existsSync(folder)) await publish(folder, await make());
  };
  const filled = (lanes.get(slot) ?? Promise.resolve()).then(fill, fill);
  lanes.set(slot, filled);
  await filled;
  return (await readdir(folder)).sort().map(name => join(folder, name));
}
