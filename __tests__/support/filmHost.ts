import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { withPackServer } from './packApp';
import { sample, SAMPLE_FOLDER } from './samplePack';

export const sampleFilms = sample.sources.filter(source => source.type === 'film');
export const filmBytes = (url: string) => readFileSync(join(SAMPLE_FOLDER, url));

/** Serves the sample's films. `fault` answers in the host's place when it returns true. */
export function withFilmHost() {
  const server = withPackServer();
  const filmHost = {
    fault: (_url: string, _response, _bytes: Buffer): unknown => false,
    requested: [] as string[],
  };
  beforeEach(() => {
    Object.assign(filmHost, { fault: () => false, requested: [] });
    server.host.publishFolder(SAMPLE_FOLDER);
    server.host.intercept = (request, response) => {
      const url = request.url.replace('/pack/', '');
      if (!url.startsWith('films/')) return false;
      filmHost.requested.push(url);
      const bytes = filmBytes(url);
      return filmHost.fault(url, response, bytes) || response.end(bytes);
    };
  });
  return filmHost;
}
