import { dirname } from 'node:path/posix';

const FIRST_CONTAINER = '/containers/first';

/** The device's disk and its faults. They outlive a restart of the app within one test. */
export const files = {
  /** By path from the app's container, such as `/document/films/a.mp4`. */
  contents: new Map<string, Uint8Array>(),
  folders: new Set<string>(),
  container: FIRST_CONTAINER,
  /** The disk's size; what the files leave of it is free. */
  capacityBytes: 0,
  failWrites: false,
  /** How many changes the disk has seen. */
  changes: 0,
  /** The app dies in the middle of the change with this number. */
  dieAtChange: Infinity,
  died: false,

  usedBytes: () => [...files.contents.values()].reduce((sum, bytes) => sum + bytes.length, 0),
  freeBytes: () => Math.max(0, files.capacityBytes - files.usedBytes()),
  setFreeBytes(bytes: number) {
    files.capacityBytes = files.usedBytes() + bytes;
  },
  /** As iOS does when the app is updated: all earlier URIs stop working. */
  moveContainer() {
    files.container += '-moved';
  },
  /** The paths of all files below a folder. */
  list: (folder = '/document') =>
    [...files.contents.keys()].filter(path => path.startsWith(`${folder}/`)).sort(),
  /** The file behind a `file://` URI. */
  read: (uri: string) => files.contents.get(pathOf(uri)),
  /** Places a file without the app's doing. */
  put(path: string, bytes: Uint8Array) {
    makeFolders(dirname(path));
    files.contents.set(path, bytes);
  },
  reset() {
    Object.assign(files, {
      contents: new Map(),
      folders: new Set(['/', '/document', '/cache']),
      container: FIRST_CONTAINER,
      capacityBytes: 8e9,
      failWrites: false,
      changes: 0,
      dieAtChange: Infinity,
      died: false,
    });
  },
};
files.reset();

export function makeFolders(path: string) {
  for (let folder = path; !files.folders.has(folder); folder = dirname(folder)) {
    files.folders.add(folder);
  }
}

export function pathOf(uri: string) {
  const path = decodeURIComponent(uri.replace(/^file:\/\//, '')).replace(/\/$/, '');
  const inside = path.startsWith(`${files.container}/`);
  return inside ? path.slice(files.container.length) : `/outside${path}`;
}

export const uriOf = (path: string) =>
  `file://${files.container}${path.split('/').map(encodeURIComponent).join('/')}`;

/** One run of the app's view of the disk. Once that run has died, it changes nothing more. */
export function openDisk() {
  let dead = false;

  function change(whole: () => void, half = () => {}) {
    if (!dead && ++files.changes === files.dieAtChange) {
      half();
      dead = files.died = true;
    }
    if (dead) throw new Error('The app is dead');
    whole();
  }

  /** A write that fails leaves as much as it got done. */
  function write(path: string, bytes: Uint8Array, at?: number) {
    const store = (part: Uint8Array) => {
      if (files.failWrites || path.startsWith('/outside')) throw new Error('Permission denied');
      if (!files.folders.has(dirname(path))) throw new Error('No such file or directory');
      if (files.folders.has(path)) throw new Error('Is a directory');
      const before = files.contents.get(path) ?? new Uint8Array(0);
      const kept = at === undefined ? new Uint8Array(0) : before;
      const fitting = part.subarray(0, files.freeBytes() + before.length - (at ?? 0));
      const after = new Uint8Array(Math.max(kept.length, (at ?? 0) + fitting.length));
      after.set(kept);
      after.set(fitting, at ?? 0);
      files.contents.set(path, after);
      if (fitting.length < part.length) throw new Error('No space left on device');
    };
    change(
      () => store(bytes),
      () => store(bytes.subarray(0, bytes.length >> 1)),
    );
  }

  function remove(path: string) {
    const within = (other: string) => other === path || other.startsWith(`${path}/`);
    const doomed = [...files.contents.keys()].filter(within);
    const forget = (paths: string[]) => paths.forEach(file => files.contents.delete(file));
    change(
      () => {
        forget(doomed);
        [...files.folders].filter(within).forEach(folder => files.folders.delete(folder));
      },
      () => forget(doomed.slice(0, doomed.length >> 1)),
    );
  }

  return { change, write, remove };
}
