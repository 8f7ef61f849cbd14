import type { PackContent } from './content';

interface LinkFields {
  windows: 'id' | 'number' | 'subjectId' | 'eventDate' | 'themeIds' | 'audioId' | 'overlayIds';
  subjects: 'id' | 'kind' | 'date' | 'backgroundIds';
  overlays: 'id' | 'windowId';
  sources: 'id' | 'windowIds';
  themes: 'id' | 'routeWindowIds';
  tracks: 'id';
}
export type LinkTable = keyof LinkFields;

/** A pack's ids and links. A field that is left out goes unchecked: its fault lies elsewhere. */
export type LinkedContent = {
  [Table in LinkTable]: readonly Partial<
    Pick<PackContent[Table][number], LinkFields[Table] & keyof PackContent[Table][number]>
  >[];
};

export interface LinkProblem {
  table: LinkTable;
  /** The row's index in its table. */
  row: number;
  field: string;
  message: string;
  /** Set where the link names a row that this table lacks. */
  missingFrom?: LinkTable;
}

type Place = Pick<LinkProblem, 'table' | 'row' | 'field'>;

/** Every broken link of a pack, in time linear in its size. */
export function findLinkProblems(content: LinkedContent): LinkProblem[] {
  const problems: LinkProblem[] = [];
  const report = (place: Place, message: string): void => void problems.push({ ...place, message });

  function indexBy<Row>(table: LinkTable, rows: readonly Row[], field: keyof Row & string) {
    const index = new Map<unknown, Row>();
    rows.forEach((values, row) => {
      const key = values[field];
      if (index.has(key)) report({ table, row, field }, `an earlier row has the ${field} "${key}"`);
      else if (key !== undefined) index.set(key, values);
    });
    return index;
  }
  const byId = {
    windows: indexBy('windows', content.windows, 'id'),
    subjects: indexBy('subjects', content.subjects, 'id'),
    overlays: indexBy('overlays', content.overlays, 'id'),
    sources: indexBy('sources', content.sources, 'id'),
    themes: indexBy('themes', content.themes, 'id'),
    tracks: indexBy('tracks', content.tracks, 'id'),
  };
  indexBy('windows', content.windows, 'number');

  function follow(place: Place, target: LinkTable, ids: string | readonly string[] = []): void {
    const seen = new Set<string>();
    for (const id of typeof ids === 'string' ? [ids] : ids) {
      if (seen.has(id)) report(place, `names "${id}" twice`);
      else if (!byId[target].has(id)) {
        const message = `there is no ${target.slice(0, -1)} "${id}"`;
        problems.push({ ...place, message, missingFrom: target });
      }
      seen.add(id);
    }
  }

  content.windows.forEach((window, row) => {
    const at = (field: string): Place => ({ table: 'windows', row, field });
    follow(at('subjectId'), 'subjects', window.subjectId);
    follow(at('themeIds'), 'themes', window.themeIds);
    follow(at('audioId'), 'tracks', window.audioId);
    follow(at('overlayIds'), 'overlays', window.overlayIds);
    const date = byId.subjects.get(window.subjectId)?.date;
    if (date && window.eventDate && date !== window.eventDate) {
      report(at('eventDate'), `"${window.eventDate}" differs from its subject's date, "${date}"`);
    }
    for (const id of window.overlayIds ?? []) {
      const owner = byId.overlays.get(id)?.windowId;
      if (window.id && owner !== window.id && byId.windows.has(owner)) {
        report(at('overlayIds'), `the overlay "${id}" belongs to the window "${owner}"`);
      }
    }
  });

  const shownSubjects = new Set(content.windows.map(window => window.subjectId));
  content.subjects.forEach(({ id, kind, backgroundIds = [] }, row) => {
    const at = (field: string): Place => ({ table: 'subjects', row, field });
    if (id !== undefined && !shownSubjects.has(id)) {
      const message = `no window has the subject "${id}"`;
      problems.push({ ...at('id'), message, missingFrom: 'windows' });
    }
    if (kind === 'aspect' && backgroundIds.length > 0) {
      return report(at('backgroundIds'), 'only an event has backgrounds, and this is an aspect');
    }
    follow(at('backgroundIds'), 'subjects', backgroundIds);
    for (const background of backgroundIds) {
      if (byId.subjects.get(background)?.kind === 'event') {
        report(at('backgroundIds'), `"${background}" is an event, but a background is an aspect`);
      }
    }
  });

  content.overlays.forEach(({ windowId }, row) =>
    follow({ table: 'overlays', row, field: 'windowId' }, 'windows', windowId),
  );
  content.sources.forEach(({ windowIds }, row) =>
    follow({ table: 'sources', row, field: 'windowIds' }, 'windows', windowIds),
  );
  content.themes.forEach(({ routeWindowIds }, row) =>
    follow({ table: 'themes', row, field: 'routeWindowIds' }, 'windows', routeWindowIds),
  );
  return problems;
}
