import { manifestSchema, PACK_LIMITS, type Manifest } from '../model/manifest';
import type { Result } from '../result';
import type { HttpReply, PackDevice } from './device';
import { attempt, Refusal, type InstallFailure } from './failure';
import { parseJson } from './json';
import { webUrl } from './paths';
import { request } from './request';

const MAX_MANIFEST_BYTES = 16_000;

async function readSmallBody(reply: HttpReply): Promise<Uint8Array> {
  const body = new Uint8Array(MAX_MANIFEST_BYTES);
  let length = 0;
  for (let chunk = await reply.read(); chunk; chunk = await reply.read()) {
    if (length + chunk.length > body.length) {
      throw new Refusal('notATour', 'The answer is too long for a manifest');
    }
    body.set(chunk, length);
    length += chunk.length;
  }
  return body.subarray(0, length);
}

/** The published manifest, past all caches, with the zip's URL made absolute. */
export function fetchManifest(
  device: Pick<PackDevice, 'get'>,
  address: string,
): Promise<Result<Manifest, InstallFailure>> {
  return attempt(async () => {
    const fresh = new URL(address);
    fresh.searchParams.set('t', `${Date.now()}`);
    const body = await request(device, { url: fresh.href }, readSmallBody);

    const manifest = manifestSchema.safeParse(parseJson(body)).data;
    if (!manifest) throw new Refusal('notATour', 'The answer is not a manifest');
    const url = webUrl(manifest.url, address);
    if (!url) throw new Refusal('damaged', "The manifest's url is not an http or https link");
    if (manifest.sizeBytes > PACK_LIMITS.packBytes) {
      throw new Refusal('tooLarge', `The zip has more than ${PACK_LIMITS.packBytes} bytes`);
    }
    return { ...manifest, url };
  });
}
