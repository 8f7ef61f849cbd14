import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planCredit } from '../../../tools/pack/plan/planCredit';
import { draftTour } from './draftTour';

const POINT = [12.136, 50.495];
const LINE = [POINT, [12.137, 50.496]];
const AREA = [[...LINE, [12.135, 50.496], POINT]];
const feature = (type, coordinates, properties) => ({
  type: 'Feature',
  properties,
  geometry: { type, coordinates },
});
const collection = (features, extra = { attribution: '© OpenStreetMap contributors' }) =>
  JSON.stringify({ type: 'FeatureCollection', features, ...extra });

async function publishPlan(files) {
  const tour = await draftTour();
  for (const [name, features] of Object.entries(files)) {
    tour.write(`plan/${name}.geojson`, `\ufeff${collection(features)}`);
  }
  const published = await tour.publish();
  const { url, credit } = published.content.streetPlan;
  return { credit, features: JSON.parse(tour.unzip(published).get(url).toString()).features };
}

test('an OpenStreetMap export gets its layers and credit, and loses its clutter', async () => {
  const { credit, features } = await publishPlan({
    buildings: [feature('Polygon', AREA, { h: 12 })],
    landmarks: [
      feature('Point', POINT, { class: 'place_of_worship', name: 'Church' }),
      feature('Point', POINT, { class: 'bank', name: 'Bank' }),
      feature('Point', POINT, { class: 'theatre', name: 'Cabaret' }),
    ],
    streets: [
      feature('LineString', LINE, { class: 'primary', name: 'Ring' }),
      feature('LineString', LINE, { class: 'minor', name: 'Lane' }),
    ],
    rail: [feature('LineString', LINE, { class: 'rail', brunnel: 'tunnel' })],
    export: [
      feature('LineString', LINE, { highway: 'footway', layer: '1', name: 'Footbridge' }),
      feature('LineString', LINE, { waterway: 'river', name: 'River' }),
      feature('Polygon', AREA, { leisure: 'park', name: 'Park' }),
      feature('Polygon', AREA, { highway: 'pedestrian', name: 'Market' }),
      feature('LineString', LINE, { power: 'line' }),
      { type: 'Feature', properties: null, geometry: null },
    ],
  });
  assert.equal(credit, '© OpenStreetMap contributors');
  assert.equal(
    features.map(({ properties }) => Object.values(properties).join(':')).join(' '),
    'green:Park water:River square:Market building path:Footbridge street:Lane mainStreet:Ring landmark:Church',
  );
});

test('a stated layer wins, Multi geometries are split and coordinates rounded', async () => {
  const precise = [[12.13600049, 50.49499951, 340], LINE[1]];
  const { features } = await publishPlan({
    streets: [
      feature('MultiLineString', [precise, LINE, [POINT]], { layer: 'rail' }),
      feature('MultiPolygon', [AREA, AREA], { layer: 'water', private: 'x' }),
    ],
  });
  const water = feature('Polygon', AREA, { layer: 'water' });
  const rail = feature('LineString', LINE, { layer: 'rail' });
  assert.deepEqual(features, [water, water, rail, rail]);
});

const street = (coordinates, layer = 'street') => [feature('LineString', coordinates, { layer })];
for (const [text, pattern] of [
  ['{"type":', /^plan\/a.geojson: is not GeoJSON/],
  [Buffer.from(collection(street(LINE), { name: 'Straße' }), 'latin1'), /is not GeoJSON .*utf-8/],
  ['[]', /^plan\/a.geojson: is not a GeoJSON FeatureCollection/],
  [collection(street([[318_000, 5_690_000], POINT])), /feature 1: .* export it as WGS 84/],
  [collection(street(LINE, 'stret')), /feature 1: the layer "stret" is none of/],
  [collection(street(LINE.map(([lng, lat]) => [lat, lng]))), /lies far from the windows/],
  [collection(street(LINE), {}), /^tour.csv, row 1, column planCredit/],
]) {
  test(`a plan is refused: ${pattern.source}`, async () => {
    const tour = await draftTour();
    tour.write('plan/a.geojson', text);
    await tour.refuses(pattern);
  });
}

test('a plan in another format is refused, unless its export lies beside it', async () => {
  const tour = await draftTour();
  tour.write('plan/map.osm', '<osm/>');
  await tour.refuses(/^plan\/map.osm: cannot be read: export it as GeoJSON/);
  tour.write('plan/map.geojson', collection(street(LINE)));
  assert.ok((await tour.publish()).content.streetPlan);
});

const OSM = '© OpenStreetMap contributors';
for (const [typed, attributions, expected] of [
  [OSM, [`${OSM}, ODbL 1.0`, `${OSM}, ODbL 1.0`], `${OSM}; ODbL 1.0`],
  ['', [OSM, `${OSM}, ODbL 1.0`], `${OSM}; ODbL 1.0`],
  ['', [`${OSM}, ODbL 1.0`, OSM], `${OSM}, ODbL 1.0`],
  ['© OpenStreetMap-Mitwirkende', [`Map data ${OSM}`], '© OpenStreetMap-Mitwirkende'],
  [OSM, [`© OpenMapTiles ${OSM}`], `${OSM}; © OpenMapTiles`],
  ['Museum', [OSM, 'City; CC BY 4.0'], `Museum; ${OSM}; City; CC BY 4.0`],
]) {
  test(`"${typed}" and ${attributions.join(' and ')} name each holder once`, () =>
    assert.equal(planCredit(typed, attributions), expected));
}
