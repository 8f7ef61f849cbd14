const MAX_NAME_LENGTH = 255;
const MAX_PATH_LENGTH = 700;

/** Spells out each character that a file system or a file URL could take for another. */
function escaped(path: string): string {
  return path.replace(/[^\w./-]/g, character => `~${character.charCodeAt(0).toString(16)}~`);
}

/** Where a file of the zip lies in an installed pack's folder. */
export function storedPath(path: string): string {
  return `files/${escaped(path)}`;
}

/** Whether a path stays inside its pack, and fits on every phone. */
export function isSafePath(path: string): boolean {
  const stored = escaped(path);
  return (
    !/^[a-z]:|[\x00-\x1f]/i.test(path) &&
    stored.length <= MAX_PATH_LENGTH &&
    stored.split('/').every(name => !/^\.{0,2}$/.test(name) && name.length <= MAX_NAME_LENGTH)
  );
}

/** The absolute form of an http or https link; undefined for anything else. */
export function webUrl(link: string, base?: string): string | undefined {
  try {
    const url = new URL(link, base);
    return /^https?:$/.test(url.protocol) ? url.href : undefined;
  } catch {
    return undefined;
  }
}
