import { splitList } from '../lists';

const NAMES_OSM = /open\s?street\s?map/i;
const BETWEEN_NOTICES = /[,;·|]|(?<=©[^©]*)(?=©)/;

const withoutOsm = (attribution: string): string =>
  splitList(attribution, BETWEEN_NOTICES)
    .filter(notice => !NAMES_OSM.test(notice))
    .join(', ');

/**
 * The typed credit, and what the files' own attributions add to it. OpenStreetMap is named once,
 * although its credit has many wordings.
 */
export function planCredit(typed: string, attributions: string[]): string {
  return attributions.reduce((credit, attribution) => {
    const added =
      NAMES_OSM.test(credit) && NAMES_OSM.test(attribution) ? withoutOsm(attribution) : attribution;
    if (credit.includes(attribution) || credit.includes(added)) return credit;
    return credit ? `${credit}; ${added}` : added;
  }, typed);
}
