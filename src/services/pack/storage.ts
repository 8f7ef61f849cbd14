import { Directory, File, Paths } from 'expo-file-system';
import type { PackLocks, PackStorage } from '../../core/pack/device';
import { createLocalLocks } from '../../core/pack/localLocks';

// In Documents, because the system may empty the cache. iOS moves it, so no URI is ever stored.
const ROOT = 'packs';
const fileAt = (folder: string, path: string): File => new File(Paths.document, ROOT, folder, path);

export const storage: PackStorage = {
  async folders() {
    const root = new Directory(Paths.document, ROOT);
    const entries = root.exists ? root.list() : [];
    return entries.filter(entry => entry instanceof Directory).map(entry => entry.name);
  },
  async read(folder, path) {
    const file = fileAt(folder, path);
    return file.exists ? file.bytes() : undefined;
  },
  async readText(folder, path) {
    const file = fileAt(folder, path);
    return file.exists ? file.text() : undefined;
  },
  async write(folder, path, content) {
    const file = fileAt(folder, path);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    // When the disk fills up, Android writes the bytes that fit and reports nothing.
    if (file.size < content.length) throw new Error(`${path} was cut short`);
  },
  async remove(folder) {
    const directory = new Directory(Paths.document, ROOT, folder);
    if (directory.exists) directory.delete();
  },
  freeBytes: async () => Paths.availableDiskSpace,
};

export const locks: PackLocks = createLocalLocks();

export const storageIsUsable = (): boolean => true;

/** Null if there is no such file. A phone knows at once; a browser has to look. */
export function fileUri(folder: string, path: string): string | null | Promise<string | null> {
  const file = fileAt(folder, path);
  return file.exists ? file.uri : null;
}
