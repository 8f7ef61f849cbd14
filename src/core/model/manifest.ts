import * as z from 'zod';
import type { PackContent } from './content';

export const manifestSchema = z.object({
  version: z.int().positive(),
  publishedAt: z.iso.datetime({ offset: true }),
  checksum: z.string().regex(/^[0-9a-f]{64}$/),
  /** The zip, absolute or from the manifest. */
  url: z.string().min(1),
  sizeBytes: z.int().positive(),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type ContentPack = PackContent & Pick<Manifest, 'version' | 'publishedAt' | 'checksum'>;

export const CONTENT_FILE = 'pack.json';

/** The builder and the app both refuse more. */
export const PACK_LIMITS = { packBytes: 1_000_000_000, fileBytes: 50_000_000, files: 20_000 };

/** The text whose SHA-256 is a pack's checksum, from each unpacked file's SHA-256 by its path. */
export function checksumListing(hashByPath: ReadonlyMap<string, string>): string {
  return [...hashByPath.keys()]
    .sort()
    .map(path => `${hashByPath.get(path)}  ${path}\n`)
    .join('');
}
