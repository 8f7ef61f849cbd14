import type { PlanGeometry, PlanLayer } from '../../../src/core/model/streetPlan';

type Tags = Record<string, unknown>;

const words = (list: string): Set<unknown> => new Set(list.split(' '));

// No museums or theatres: most are rooms in a block, and their names would displace the streets'.
const LANDMARKS = words('place_of_worship townhall courthouse station castle');
const MAIN_STREETS = words('motorway trunk primary secondary');
const STREETS = words('tertiary minor residential unclassified living_street service road');
const PATHS = words('pedestrian footway path cycleway steps track');
const RAILS = words('rail tram light_rail narrow_gauge');
const SQUARES = words('square pedestrian marketplace');
const WATERS = words('water lake pond river riverbank canal stream basin reservoir');
const GREENS = words(
  'park garden grass grassland meadow forest wood scrub village_green recreation_ground allotments cemetery',
);
const KIND_TAGS =
  'class fclass highway railway waterway natural leisure landuse amenity tourism historic place';

// For exports that hold one kind of feature a file and do not tag it.
const BY_FILE_NAME: [RegExp, PlanLayer][] = [
  [/building|gebäude/, 'building'],
  [/water|wasser|wässer/, 'water'],
  [/green|grün|parks?\b/, 'green'],
  [/square|platz|plätze/, 'square'],
  [/rail|tram|gleis/, 'rail'],
  [/path|wege/, 'path'],
  [/street|road|stra(ß|ss)e/, 'street'],
  [/landmark/, 'landmark'],
];

const isSet = (value: unknown): boolean => Boolean(value) && value !== 'no';

/** The layer of a feature from OpenStreetMap, or undefined for what would only clutter the plan. */
export function guessLayer(
  tags: Tags,
  shape: PlanGeometry['type'],
  fileName: string,
): PlanLayer | undefined {
  if (tags.brunnel === 'tunnel' || tags.tunnel === 'yes' || tags.tunnel === 'culvert')
    return undefined;
  const kinds = KIND_TAGS.split(' ')
    .map(tag => tags[tag])
    .filter(kind => typeof kind === 'string')
    .map(kind => kind.replace(/_link$/, ''));
  const is = (group: Set<unknown>): boolean => kinds.some(kind => group.has(kind));
  const name = fileName.normalize('NFC').toLowerCase();
  const ofFile = BY_FILE_NAME.find(([pattern]) => pattern.test(name))?.[1];

  if (shape === 'Point') {
    const isMajor = is(LANDMARKS) || (ofFile === 'landmark' && kinds.length === 0);
    return isMajor && isSet(tags.name) ? 'landmark' : undefined;
  }
  if (is(WATERS)) return 'water';
  if (shape === 'Polygon') {
    if (isSet(tags.building)) return 'building';
    if (is(SQUARES)) return 'square';
    if (is(GREENS)) return 'green';
  } else {
    if (is(RAILS)) return 'rail';
    if (is(MAIN_STREETS)) return 'mainStreet';
    if (is(STREETS)) return 'street';
    if (is(PATHS)) return 'path';
  }
  return ofFile;
}
