import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { unzipSync } from 'fflate';
import { packFolder, RECORD_FILE } from '../../src/core/pack/folders';
import { storedPath } from '../../src/core/pack/paths';
import { files } from './device/files';

const unpackedByFolder = new Map<string, [path: string, bytes: Uint8Array][]>();

function unpack(publishedFolder: string) {
  const manifest = JSON.parse(readFileSync(join(publishedFolder, 'manifest.json'), 'utf8'));
  const { version, publishedAt, checksum, url } = manifest;
  const { 'pack.json': content, ...media } = unzipSync(
    new Uint8Array(readFileSync(join(publishedFolder, url))),
  );
  const pack = { ...JSON.parse(Buffer.from(content).toString()), version, publishedAt, checksum };
  const folder = `/document/packs/${packFolder(manifest)}`;
  return [
    ...Object.entries(media).map(([path, bytes]) => [`${folder}/${storedPath(path)}`, bytes]),
    [`${folder}/${RECORD_FILE}`, Buffer.from(JSON.stringify(pack))],
  ];
}

/** Leaves the fake device as if this published folder had been installed. */
export function placeInstalledPack(publishedFolder: string): void {
  if (!unpackedByFolder.has(publishedFolder)) {
    unpackedByFolder.set(publishedFolder, unpack(publishedFolder));
  }
  for (const [path, bytes] of unpackedByFolder.get(publishedFolder)) files.put(path, bytes);
}
