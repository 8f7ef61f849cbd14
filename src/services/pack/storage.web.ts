import type { PackLocks, PackStorage } from '../../core/pack/device';
import { Refusal } from '../../core/pack/failure';

// One cache of the Cache API is one folder.
const PREFIX = 'packs/';
/** Pictures are told by their bytes, but Safari plays no sound without its type. */
const AUDIO_TYPES: Record<string, string> = {
  mp3: 'audio/mpeg',
  m4a: 'audio/mp4',
  wav: 'audio/wav',
};

const find = (folder: string, path: string): Promise<Response | undefined> =>
  caches.match(`/${path}`, { cacheName: PREFIX + folder });

export const storage: PackStorage = {
  async folders() {
    const names = await caches.keys();
    return names.filter(name => name.startsWith(PREFIX)).map(name => name.slice(PREFIX.length));
  },
  async read(folder, path) {
    const response = await find(folder, path);
    return response && new Uint8Array(await response.arrayBuffer());
  },
  readText: async (folder, path) => (await find(folder, path))?.text(),
  async write(folder, path, content) {
    const type = AUDIO_TYPES[path.replace(/.*\./, '').toLowerCase()] ?? 'application/octet-stream';
    try {
      const cache = await caches.open(PREFIX + folder);
      await cache.put(`/${path}`, new Response(content, { headers: { 'Content-Type': type } }));
    } catch (error) {
      // A browser's estimate of its free space is blurred on purpose, so only this tells.
      const full = error instanceof DOMException && error.name === 'QuotaExceededError';
      throw full ? new Refusal('diskFull', String(error)) : error;
    }
  },
  async remove(folder) {
    await caches.delete(PREFIX + folder);
  },
  async freeBytes() {
    const { quota = Infinity, usage = 0 } = (await navigator.storage.estimate?.()) ?? {};
    return quota - usage;
  },
};

export const locks: PackLocks = {
  inTurn: async job => navigator.locks.request(PREFIX, job),
  hold: folder =>
    new Promise((granted, refused) => {
      const untilReleased = (): Promise<void> => new Promise(release => granted(() => release()));
      navigator.locks.request(PREFIX + folder, { mode: 'shared' }, untilReleased).catch(refused);
    }),
  async unlessHeld(folder, job) {
    await navigator.locks.request(PREFIX + folder, { ifAvailable: true }, lock => lock && job());
  },
};

/** Browsers give caches, locks and SHA-256 only to pages on https or localhost. */
export const storageIsUsable = (): boolean => window.isSecureContext;

export async function fileUri(folder: string, path: string): Promise<string | null> {
  const response = await find(folder, path);
  return response ? URL.createObjectURL(await response.blob()) : null;
}
