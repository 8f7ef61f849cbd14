import * as z from 'zod';

export const FILM_FOLDER = 'films';

export const mediaCacheSchema = z.object({
  /** As the pack gives it, so that a film stays saved when the pack moves to another host. */
  url: z.string(),
  /** From the app's documents folder, which iOS moves at an update. */
  localPath: z.string(),
  bytes: z.int().nonnegative(),
  state: z.enum(['missing', 'downloading', 'ready', 'failed']),
});

export type MediaCache = z.infer<typeof mediaCacheSchema>;
