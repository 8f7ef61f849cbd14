import { files } from '../fakeDisk/disk';
import { nativeFileSystem } from '../fakeDisk/nativeModule';

export { files };
const mockNativeFileSystem = nativeFileSystem;

// Only the native side is faked: File, Directory, Paths and DownloadTask are the library's own.
jest.mock('../../../node_modules/expo-file-system/src/ExpoFileSystem', () => ({
  __esModule: true,
  default: mockNativeFileSystem(),
}));

beforeEach(files.reset);
