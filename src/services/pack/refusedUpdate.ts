import * as z from 'zod';
import { PACK_FORMAT_VERSION } from '../../core/model/packFormat';
import type { Manifest } from '../../core/model/manifest';
import { readRecord, writeRecord } from '../records';

const NAME = 'refusedUpdate';

/** Differs with any field of the manifest, and in an app that reads another format. */
const signature = (manifest: Manifest): string => JSON.stringify([PACK_FORMAT_VERSION, manifest]);

export async function wasRefused(manifest: Manifest): Promise<boolean> {
  const refused = await readRecord(NAME, z.string());
  return refused.ok && refused.value === signature(manifest);
}

/** If this cannot be saved, the next launch only tries the update once more. */
export async function rememberRefused(manifest: Manifest): Promise<void> {
  await writeRecord(NAME, z.string(), signature(manifest));
}
