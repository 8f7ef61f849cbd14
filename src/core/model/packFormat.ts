// Apart from the schemas, which a later start then need not build.

/** Rises only when an older app could not show a pack correctly. */
export const PACK_FORMAT_VERSION = 1;
