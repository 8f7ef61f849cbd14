import { files, openDisk, uriOf } from './disk';
import { nativeDownloadTask } from './nativeDownload';
import { nativePaths } from './nativePaths';

/** expo-file-system's native module for one run of the app. */
export function nativeFileSystem() {
  const disk = openDisk();
  const { FileSystemFile, FileSystemDirectory } = nativePaths(disk);
  return {
    FileSystemFile,
    FileSystemDirectory,
    FileSystemDownloadTask: nativeDownloadTask(disk),
    get documentDirectory() {
      return uriOf('/document/');
    },
    get cacheDirectory() {
      return uriOf('/cache/');
    },
    get availableDiskSpace() {
      return files.freeBytes();
    },
  };
}
