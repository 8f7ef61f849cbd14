import type { Page } from '@playwright/test';
import { bookmarkOf, idsOf, runOf, userRoute, visitOf } from '../../__tests__/support/routeRecords';
import { sample, windowNumber } from '../../__tests__/support/samplePack';
import type { Wording } from '../../src/core/wording';
import { button, standAt } from './app';
import { northOf } from './map';

export interface ScreenVisit {
  name: string;
  path: string;
  records?: Record<string, unknown>;
  /** What leads from the link to the state that is meant. */
  act?: (page: Page, t: Wording['t']) => Promise<unknown>;
}

const longest = rows => rows.reduce((a, b) => (b.title.de.length > a.title.de.length ? b : a));
export const place = longest(sample.windows);
const WINDOW = `/window/${place.id}`;
const sourceThat = holds => `/source/${sample.sources.find(holds).id}`;
const toggle = (page, name) => page.getByRole('switch', { name }).click();

const route = {
  ...userRoute('Klasse 9b: Friedensgebete & Montagsdemonstrationen', idsOf(1, 2, 3, 4)),
  id: 'class',
};
const routes = [route];

/** Every screen, and every sheet and dialog that has a layout of its own. */
export const SCREENS: ScreenVisit[] = [
  { name: 'map', path: '/' },
  { name: 'nearby', path: '/', act: (page, t) => button(page, t('map.nearby')).click() },
  { name: 'legend', path: '/', act: (page, t) => button(page, t('map.legend')).click() },
  { name: 'window', path: WINDOW },
  { name: 'subject', path: `/subject/${place.subjectId}` },
  { name: 'navigate', path: `${WINDOW}/navigate` },
  { name: 'ar', path: `${WINDOW}/ar` },
  { name: 'line-up', path: `${WINDOW}/ar`, act: (page, t) => toggle(page, t('ar.lineUp')) },
  { name: 'compare', path: `${WINDOW}/ar`, act: (page, t) => toggle(page, t('ar.compare')) },
  {
    name: 'story',
    path: `${WINDOW}/ar`,
    act: (page, t) => button(page, new RegExp(`^${t('ar.openStory')}`)).click(),
  },
  { name: 'routes', path: '/routes', records: { routes, run: runOf(route, 1, 'paused') } },
  { name: 'editor', path: '/routes/edit' },
  {
    name: 'order',
    path: '/routes/edit?routeId=class',
    records: { routes },
    act: (page, t) => page.getByRole('radio', { name: t('routes.editor.order') }).click(),
  },
  { name: 'add', path: `${WINDOW}/add`, records: { routes } },
  { name: 'run', path: '/routes/run', records: { run: runOf(route, 1) } },
  { name: 'run-end', path: '/routes/run', records: { run: runOf(route, 4, 'finished') } },
  { name: 'sources', path: '/sources' },
  {
    name: 'filter',
    path: `${WINDOW}/sources`,
    act: (page, t) => button(page, new RegExp(`^${t('sources.filter.window')}:`)).click(),
  },
  { name: 'document', path: sourceThat(source => source.mediaUrls.length > 1) },
  { name: 'film', path: sourceThat(source => source.type === 'film') },
  { name: 'audio', path: '/audio' },
  { name: 'track', path: `/audio/${longest(sample.tracks).id}` },
  {
    name: 'saved',
    path: '/saved',
    records: {
      visits: idsOf(1, 2).map(visitOf),
      bookmarks: sample.sources.slice(0, 3).map(({ id }) => bookmarkOf(id)),
    },
  },
  {
    name: 'reset',
    path: '/saved',
    records: { visits: idsOf(1).map(visitOf) },
    act: (page, t) => button(page, t('saved.reset')).click(),
  },
  { name: 'settings', path: '/settings' },
  { name: 'not-found', path: '/window/nowhere' },
  {
    name: 'arrival',
    path: `/window/${windowNumber(2).id}/navigate`,
    act: async page => {
      await standAt(page, northOf(windowNumber(2), 5));
      await page.getByRole('dialog').waitFor();
    },
  },
];
