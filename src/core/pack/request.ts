import type { HttpReply, HttpRequest, PackDevice } from './device';
import { Refusal } from './failure';

const REQUEST_TIMEOUT_MS = 30_000;
/** A reply that brings this much gets its time anew, so that a slow line finishes. */
const BYTES_THAT_RENEW = 32_000;

/** Makes one request under the deadline, and ends it when `consume` is done with the reply. */
export async function request<Value>(
  device: Pick<PackDevice, 'get'>,
  { url, range, signal }: Omit<HttpRequest, 'signal'> & { signal?: AbortSignal },
  consume: (reply: HttpReply) => Promise<Value>,
): Promise<Value> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer = setTimeout(abort, REQUEST_TIMEOUT_MS);
  let bytesInTime = 0;
  const refuse = (error: unknown): never => {
    throw controller.signal.aborted
      ? new Refusal('timeout', `No answer within ${REQUEST_TIMEOUT_MS / 1000} s`)
      : new Refusal('unreachable', String(error));
  };

  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();
  try {
    const reply = await device.get({ url, range, signal: controller.signal }).catch(refuse);
    // 511 is how a well-mannered hotspot asks for a login.
    if (reply.status === 511) throw new Refusal('notATour', 'HTTP 511');
    if (reply.status === 416) throw new Refusal('damaged', 'The file is shorter than it should be');
    if (reply.status !== 200 && reply.status !== 206) {
      throw new Refusal('server', `HTTP ${reply.status}`);
    }
    const read = async (): Promise<Uint8Array | undefined> => {
      const chunk = await reply.read().catch(refuse);
      bytesInTime += chunk?.length ?? 0;
      if (bytesInTime >= BYTES_THAT_RENEW) {
        clearTimeout(timer);
        timer = setTimeout(abort, REQUEST_TIMEOUT_MS);
        bytesInTime = 0;
      }
      return chunk;
    };
    return await consume({ ...reply, read });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
    abort();
  }
}
