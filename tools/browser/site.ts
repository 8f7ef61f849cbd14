import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

export interface Site {
  url: string;
  close: () => void;
}

/** Serves the web build on loopback as a static host would, with `packFolder` under `/pack/`. */
export async function serveSite(packFolder = 'dist/pack', port = 0): Promise<Site> {
  const app = sirv('dist', { dev: true, single: true });
  const pack = sirv(packFolder, { dev: true });
  const server = createServer((request, response) => {
    if (!request.url?.startsWith('/pack/')) return app(request, response);
    request.url = request.url.slice('/pack'.length);
    return pack(request, response);
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
