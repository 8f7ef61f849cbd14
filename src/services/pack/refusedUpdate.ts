import * as z from 'zod';
import { PACK_FORMAT_VERSION } from '../../core/model/packFormat';
import type { Manifest } from '../../core/model/manifest';
import { readRecord, writeRecord } from '../records';

const NAME = 'refusedUpdate';
/** A pack that was damaged on its way, or mended on its host, keeps its manifest. */
const PASS_OVER_MS = 24 * 60 * 60 * 1000;
const refusalSchema = z.object({ signature: z.string(), at: z.number() });

/** Differs with any field of the manifest, and in an app that reads another format. */
const signature = (manifest: Manifest): string => JSON.stringify([PACK_FORMAT_VERSION, manifest]);

export async function wasRefused(manifest: Manifest): Promise<boolean> {
  const refused = await readRecord(NAME, refusalSchema);
  if (!refused.ok || refused.value?.signature !== signature(manifest)) return false;
  return Math.abs(Date.now() - refused.value.at) < PASS_OVER_MS;
}

/** If this cannot be saved, the next launch only tries the update once more. */
export async function rememberRefused(manifest: Manifest): Promise<void> {
  await writeRecord(NAME, refusalSchema, { signature: signature(manifest), at: Date.now() });
}
