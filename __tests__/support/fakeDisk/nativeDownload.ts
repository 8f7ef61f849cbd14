import { dirname } from 'node:path/posix';
import { localGet, NativeEmitter, onAndroid } from '../localHttp';
import { makeFolders, uriOf } from './disk';

/**
 * Android writes to the destination as it goes and leaves that part behind when it fails, and a
 * cancel while the body arrives never settles the promise. iOS moves the whole file there at the end.
 */
export function nativeDownloadTask(disk) {
  return class FileSystemDownloadTask extends NativeEmitter {
    cancel = () => {};
    release() {
      this.cancel();
    }
    start(url, destination, { headers = {} } = {}) {
      const { path } = destination;
      return new Promise((resolve, reject) => {
        const chunks = [];
        let bytesWritten = 0;
        let receiving = false;
        let ended = false;
        const end = (error?) => {
          if (error && !ended) reject(error);
          ended = true;
          stop();
        };
        const guarded = step => value => {
          try {
            if (!ended) step(value);
          } catch (error) {
            end(error);
          }
        };
        const begin = bytes => {
          makeFolders(dirname(path));
          disk.write(path, bytes);
        };
        const onResponse = response => {
          if (response.statusCode >= 300) throw new Error(`HTTP ${response.statusCode}`);
          receiving = true;
          if (onAndroid()) begin(new Uint8Array(0));
          const totalBytes = Number(response.headers['content-length'] ?? -1);
          const onData = chunk => {
            if (onAndroid()) disk.write(path, chunk, bytesWritten);
            else chunks.push(chunk);
            bytesWritten += chunk.length;
            this.emit('progress', { bytesWritten, totalBytes });
          };
          const onEnd = () => {
            if (!onAndroid()) begin(Buffer.concat(chunks));
            ended = true;
            resolve(uriOf(path));
          };
          response.on('data', guarded(onData)).on('end', guarded(onEnd)).on('error', end);
        };
        const stop = localGet(url, headers, guarded(onResponse), end);
        this.cancel = () =>
          end(onAndroid() && receiving ? undefined : new Error('Download was cancelled'));
      });
    }
  };
}
