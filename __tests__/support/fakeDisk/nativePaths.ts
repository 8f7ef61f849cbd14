import { basename, dirname } from 'node:path/posix';
import { onAndroid } from '../localHttp';
import { files, makeFolders, pathOf, uriOf } from './disk';

const exists = (path: string) => files.contents.has(path) || files.folders.has(path);

/** The native classes that expo-file-system's File and Directory extend. */
export function nativePaths(disk) {
  class NativePath {
    constructor(public uri: string) {}
    validatePath() {}
    get path() {
      return pathOf(this.uri);
    }
    existing() {
      if (!exists(this.path)) throw new Error(`${this.uri} does not exist`);
      return this.path;
    }
    prepareCreate({ intermediates = false, overwrite = false }) {
      if (files.failWrites) throw new Error('Permission denied');
      if (exists(this.path) && !overwrite) throw new Error(`${this.uri} already exists`);
      if (exists(this.path)) disk.remove(this.path);
      if (files.folders.has(dirname(this.path))) return;
      if (!intermediates) throw new Error('No such file or directory');
      disk.change(() => makeFolders(dirname(this.path)));
    }
    delete() {
      disk.remove(this.existing());
    }
    /** No atomic swap: overwriting deletes first, and a folder that exists is moved into. */
    moveSync(destination, { overwrite = false } = {}) {
      const from = this.existing();
      const into = files.folders.has(destination.path);
      const to = into ? `${destination.path}/${basename(from)}` : destination.path;
      if (exists(to) && !overwrite) throw new Error(`${to} already exists`);
      if (!files.folders.has(dirname(to))) throw new Error('No such file or directory');
      if (exists(to)) disk.remove(to);
      disk.change(() => {
        const within = path => path === from || path.startsWith(`${from}/`);
        for (const folder of [...files.folders].filter(within)) {
          files.folders.delete(folder);
          files.folders.add(to + folder.slice(from.length));
        }
        for (const [path, bytes] of [...files.contents].filter(([path]) => within(path))) {
          files.contents.delete(path);
          files.contents.set(to + path.slice(from.length), bytes);
        }
      });
      this.uri = uriOf(to);
    }
    async move(destination, options) {
      this.moveSync(destination, options);
    }
    rename(name: string) {
      const path = `${dirname(this.path)}/${name}`;
      if (exists(path)) throw new Error(`${path} already exists`);
      this.moveSync({ path });
    }
  }

  class FileSystemFile extends NativePath {
    get exists() {
      return files.contents.has(this.path);
    }
    get size() {
      return files.contents.get(this.path)?.length ?? 0;
    }
    create(options = {}) {
      this.prepareCreate(options);
      disk.write(this.path, new Uint8Array(0));
    }
    write(content, { append = false } = {}) {
      let bytes = typeof content === 'string' ? Buffer.from(content) : content;
      // Android makes one call to the channel, which may take only a part.
      if (onAndroid() && bytes === content && files.freeBytes() > 0) {
        bytes = bytes.subarray(0, files.freeBytes() + (append ? 0 : this.size));
      }
      disk.write(this.path, bytes, append ? this.size : undefined);
    }
    bytesSync = () => new Uint8Array(files.contents.get(this.existing()));
    textSync = () => Buffer.from(files.contents.get(this.existing())).toString();
    bytes = async () => this.bytesSync();
    text = async () => this.textSync();
    open(mode = 'rw') {
      const path = this.existing();
      if (mode === 'wt') disk.write(path, new Uint8Array(0));
      return {
        offset: mode === 'wa' ? this.size : 0,
        get size() {
          return this.offset === null ? null : files.contents.get(path).length;
        },
        readBytes(length: number) {
          if (this.offset === null || !mode.includes('r')) throw new Error('Unable to read');
          const bytes = files.contents.get(path).subarray(this.offset, this.offset + length);
          this.offset += bytes.length;
          return new Uint8Array(bytes);
        },
        writeBytes(bytes: Uint8Array) {
          if (this.offset === null || !mode.includes('w')) throw new Error('Unable to write');
          disk.write(path, bytes, this.offset);
          this.offset += bytes.length;
        },
        close() {
          this.offset = null;
        },
      };
    }
  }

  class FileSystemDirectory extends NativePath {
    constructor(uri: string) {
      super(uri.replace(/\/?$/, '/'));
    }
    get exists() {
      return files.folders.has(this.path);
    }
    create({ idempotent = false, ...options } = {}) {
      if (idempotent && this.exists) return;
      this.prepareCreate(options);
      disk.change(() => files.folders.add(this.path));
    }
    listAsRecords() {
      const folder = this.existing();
      return [...files.folders, ...files.contents.keys()]
        .filter(path => dirname(path) === folder)
        .map(path => ({ isDirectory: files.folders.has(path), uri: uriOf(path) }));
    }
  }

  return { FileSystemFile, FileSystemDirectory };
}
