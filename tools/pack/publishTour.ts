import { statSync } from 'node:fs';
import path from 'node:path';
import { contentSchema, type PackContent } from '../../src/core/model/content';
import { CONTENT_FILE } from '../../src/core/model/manifest';
import { fail, succeed, type Result } from '../../src/core/result';
import { assemble } from './assemble';
import { isMissingFile } from './files';
import { Folder } from './folder';
import { limitProblems } from './limits';
import { magneticFieldAt } from './magneticField';
import { MediaCache } from './media/cache';
import { MediaOrders } from './media/orders';
import { neutralFilmThumbnail } from './media/pictures';
import { prepareOrders } from './media/prepareOrders';
import { outputProblem, publish, type Release } from './output/publish';
import { PackFiles } from './packFiles';
import { checkPlaces } from './places';
import { readPlan } from './plan/readPlan';
import { inReadingOrder, type Findings, type Problem } from './problems';
import { checkLinks } from './tables/checkLinks';
import { readTour } from './tables/readTour';

interface PublishOptions {
  /** The tour folder. */
  folder: string;
  out: string;
  onProgress?: (step: string, done?: number, total?: number) => void;
  /** For prepared media; the project's .cache/pack unless given. */
  cacheFolder?: string;
  /** The clock, in milliseconds. */
  now?: () => number;
}

interface Publication extends Release {
  content: PackContent;
  notices: Problem[];
}

const PROJECT_CACHE = path.join(__dirname, '../../.cache/pack');
const PLAN_FILE = 'plan.geojson';
const MOST_ATTEMPTS = 3;

async function build(options: PublishOptions): Promise<Result<Publication, Problem[]>> {
  const { out, onProgress, cacheFolder = PROJECT_CACHE, now = Date.now } = options;
  if (!statSync(options.folder, { throwIfNoEntry: false })?.isDirectory()) {
    return fail([{ file: options.folder, message: 'is not a folder' }]);
  }
  const folder = new Folder(path.resolve(options.folder));
  const occupied = await outputProblem(out, options.folder);
  const findings: Findings = { problems: occupied ? [occupied] : [], notices: [] };

  onProgress?.('Checking the tables');
  const tables = readTour(folder, findings);
  checkLinks(tables);
  const centre = checkPlaces(tables.windows);
  const streets = readPlan(
    folder.subfolder('plan'),
    { row: tables.tour[0]?.row, centre },
    findings,
  );
  const orders = new MediaOrders(folder.subfolder('media'));
  const finish = assemble(tables, orders);

  const cache = new MediaCache(cacheFolder);
  onProgress?.('Preparing media', 0, orders.all.length);
  await prepareOrders(orders.all, cache, findings, (done, total) =>
    onProgress?.('Preparing media', done, total),
  );
  if (findings.problems.length > 0 || !centre) return fail(inReadingOrder(findings.problems));

  onProgress?.('Writing the pack');
  const files = new PackFiles();
  const addJson = async (name: string, value: unknown): Promise<string> =>
    files.add(name, await cache.storeBytes('.json', JSON.stringify(value)));
  const content = contentSchema.parse({
    ...finish(files, await neutralFilmThumbnail(cache)),
    magneticField: magneticFieldAt(centre),
    streetPlan: streets && { url: await addJson(PLAN_FILE, streets.plan), credit: streets.credit },
  });
  await addJson(CONTENT_FILE, content);
  const overLimits = limitProblems(files);
  if (overLimits.length > 0) return fail(overLimits);

  const release = await publish(out, files, cache, now());
  return succeed({ ...release, content, notices: inReadingOrder(findings.notices) });
}

/** Checks a tour folder and publishes it, or returns all its problems and leaves `out` alone. */
export async function publishTour(
  options: PublishOptions,
): Promise<Result<Publication, Problem[]>> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await build(options);
    } catch (error) {
      // The caches may be deleted in mid-build. The next attempt makes their files again.
      if (!isMissingFile(error) || attempt === MOST_ATTEMPTS) throw error;
    }
  }
}
