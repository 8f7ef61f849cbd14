import { readdirSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { readPublishedContent } from '../../publishedPack';
import { manifestPath, readManifest } from './publish';

/** Trims a copy of a published folder to what its manifest needs: itself, its zip and its films. */
export async function keepOnlyCurrentRelease(copy: string): Promise<void> {
  const manifest = await readManifest(copy);
  if (!manifest) throw new Error(`${copy} holds no published pack`);
  const media = readPublishedContent(copy).sources.flatMap(source => source.mediaUrls);
  const needed = new Set([
    manifestPath(copy),
    ...[manifest.url, ...media].map(address => path.join(copy, address)),
  ]);
  for (const name of readdirSync(copy, { recursive: true, encoding: 'utf8' })) {
    const file = path.join(copy, name);
    if (!needed.has(file) && statSync(file).isFile()) rmSync(file);
  }
}
