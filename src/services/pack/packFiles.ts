import { packFolder } from '../../core/pack/folders';
import { isSafePath, storedPath } from '../../core/pack/paths';
import type { Tour } from '../../core/tour';
import { fileUri, storage } from './storage';

export type FileUri = ReturnType<typeof fileUri>;

const urisByTour = new WeakMap<Tour, Map<string, FileUri>>();

/** Asks the storage once a file; after that a browser too answers at once. */
export function packFileUri(tour: Tour, path: string): FileUri {
  const uris = urisByTour.get(tour) ?? new Map<string, FileUri>();
  const known = uris.get(path);
  if (known !== undefined) return known;

  let uri = isSafePath(path) ? fileUri(packFolder(tour.pack), storedPath(path)) : null;
  if (uri !== null && typeof uri !== 'string') {
    uri = uri.catch(() => null);
    void uri.then(found => uris.set(path, found));
  }
  urisByTour.set(tour, uris.set(path, uri));
  return uri;
}

export async function packFileText(tour: Tour, path: string): Promise<string | undefined> {
  return isSafePath(path) ? storage.readText(packFolder(tour.pack), storedPath(path)) : undefined;
}
