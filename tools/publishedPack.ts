import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { contentSchema, type PackContent } from '../src/core/model/content';
import { CONTENT_FILE, manifestSchema } from '../src/core/model/manifest';

export function readPublishedFile(folder: string, path: string): Uint8Array {
  const manifest = manifestSchema.parse(
    JSON.parse(readFileSync(join(folder, 'manifest.json'), 'utf8')),
  );
  const zip = new Uint8Array(readFileSync(join(folder, manifest.url)));
  const bytes = unzipSync(zip, { filter: entry => entry.name === path })[path];
  if (!bytes) throw new Error(`The pack in ${folder} has no ${path}`);
  return bytes;
}

export function readPublishedContent(folder: string): PackContent {
  return contentSchema.parse(JSON.parse(strFromU8(readPublishedFile(folder, CONTENT_FILE))));
}
