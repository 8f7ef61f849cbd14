import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

/** File names and their bytes. */
export type Files = Record<string, Uint8Array>;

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

const entries = new Map<string, Promise<string[]>>();
const waiting: (() => void)[] = [];
let freeTurns = availableParallelism() + 1;

/** A whole tour may be asked for at once, but only a few pictures fit in memory. */
async function inTurn(make: () => Promise<Files>): Promise<Files> {
  if (freeTurns > 0) freeTurns -= 1;
  else await new Promise<void>(start => waiting.push(start));
  try {
    return await make();
  } finally {
    const next = waiting.shift();
    if (next) next();
    else freeTurns += 1;
  }
}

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

async function pathsIn(folder: string, make: () => Promise<Files>): Promise<string[]> {
  if (!existsSync(folder)) await publish(folder, await inTurn(make));
  return (await readdir(folder)).sort().map(name => join(folder, name));
}

/** The paths, sorted by name, of the files that `make` gives. `input` is all that they depend on. */
export function cached(input: unknown, make: () => Promise<Files>): Promise<string[]> {
  const key = generatorHash.copy().update(JSON.stringify(input)).digest('hex').slice(0, 24);
  const entry =
    entries.get(key) ?? pathsIn(join(CACHE, key), make).finally(() => entries.delete(key));
  entries.set(key, entry);
  return entry;
}
