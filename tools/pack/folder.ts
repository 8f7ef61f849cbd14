import { existsSync, readdirSync, readFileSync, realpathSync, statSync } from 'node:fs';
import path from 'node:path';
import { fail, succeed, type Result } from '../../src/core/result';
import { fileLimitProblem } from './limits';
import { groupBy } from './lists';

type NotFound = 'missing' | 'folder' | 'outside' | 'ambiguous';

const fold = (name: string): string => name.normalize('NFC').toLowerCase();

/** Finds files as a Mac or Windows would, so that a tour builds alike on every computer. */
export class Folder {
  private readonly listings = new Map<string, Map<string, string[]>>();

  constructor(private readonly root: string) {}

  /** Without hidden files and the lock files of spreadsheets. */
  names(): string[] {
    const names = [...this.listing(this.root).values()].flat();
    return names.filter(name => !/^[.~]/.test(name)).sort();
  }

  subfolder(name: string): Folder {
    const [found = name] = this.matches(this.root, name);
    return new Folder(path.join(this.root, found));
  }

  /** The real path of a file inside this folder. */
  find(name: string): Result<string, NotFound> {
    const steps = name.split(/[\\/]/);
    if (/^([\\/]|[a-z]:)/i.test(name) || steps.includes('..')) return fail('outside');
    let file = this.root;
    for (const step of steps.filter(part => part !== '' && part !== '.')) {
      const [match, another] = this.matches(file, step);
      if (match === undefined) return fail('missing');
      if (another !== undefined) return fail('ambiguous');
      file = path.join(file, match);
    }
    const stats = statSync(file, { throwIfNoEntry: false });
    if (!stats?.isFile()) return fail(stats?.isDirectory() ? 'folder' : 'missing');
    const real = realpathSync(file);
    return real.startsWith(realpathSync(this.root) + path.sep) ? succeed(real) : fail('outside');
  }

  /** The bytes of a table or plan file, or why not. `place` is this folder's name in a message. */
  read(name: string, place: string): Result<Buffer, string> {
    const found = this.find(name);
    if (!found.ok) return fail(`${NOT_FOUND[found.error]} ${place}`);
    const tooLarge = fileLimitProblem(statSync(found.value).size);
    return tooLarge ? fail(tooLarge) : succeed(readFileSync(found.value));
  }

  private matches(folder: string, name: string): string[] {
    const alike = this.listing(folder).get(fold(name)) ?? [];
    const exact = alike.filter(entry => entry.normalize('NFC') === name);
    return exact.length > 0 ? exact : alike;
  }

  private listing(folder: string): Map<string, string[]> {
    const known = this.listings.get(folder);
    if (known) return known;
    const isFolder = existsSync(folder) && statSync(folder).isDirectory();
    const listing = groupBy(isFolder ? readdirSync(folder) : [], fold);
    this.listings.set(folder, listing);
    return listing;
  }
}

export const NOT_FOUND: Record<NotFound, string> = {
  missing: 'is missing from',
  folder: 'names a folder, not a file, in',
  outside: 'lies outside',
  ambiguous: 'fits several files that differ only in letter case in',
};
