/** How a film's download is watched, ended and checked. */
export interface Transfer {
  signal: AbortSignal;
  onProgress: (receivedBytes: number) => void;
  /** A file gets its name only once this has passed it. */
  accept: (size: number, head: Uint8Array) => boolean;
}
