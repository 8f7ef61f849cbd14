import { model } from 'geomagnetism';
import { metresBetween, type LatLng } from '../../src/core/geo';
import type { MagneticField } from '../../src/core/model/content';
import type { TourTables } from './tables/readTour';

export const TOUR_RADIUS_M = 50_000;
const CENTRE_CANDIDATES = 99;
// The middle of the World Magnetic Model's five years. Today's date would change the checksum daily.
const FIELD_EPOCH = new Date('2027-07-01T00:00:00Z');

/** Reports windows far from the others, and returns the place of the most central one. */
export function checkPlaces(windows: TourTables['windows']): LatLng | undefined {
  const places = windows.flatMap(({ row, values: { lat, lng } }) =>
    lat === undefined || lng === undefined ? [] : { row, lat, lng },
  );
  const [central] = places
    .slice(0, CENTRE_CANDIDATES)
    .map(place => ({ place, sum: places.reduce((sum, to) => sum + metresBetween(place, to), 0) }))
    .sort((a, b) => a.sum - b.sum);
  if (!central) return undefined;

  const centre = central.place;
  for (const { row, lat, lng } of places) {
    const metres = metresBetween(centre, { lat, lng });
    if (metres <= TOUR_RADIUS_M) continue;
    const swapped = metresBetween(centre, { lat: lng, lng: lat }) <= TOUR_RADIUS_M;
    const cause = swapped ? 'latitude and longitude are swapped' : 'check both numbers';
    const distance = `${Math.round(metres / 1000)} km from the one in row ${centre.row.number}`;
    row.report('lat and lng', `this window is far from the others, ${distance}: ${cause}`);
  }
  return { lat: centre.lat, lng: centre.lng };
}

export function magneticFieldAt({ lat, lng }: LatLng): MagneticField {
  const { decl, f, incl } = model(FIELD_EPOCH).point([lat, lng]);
  const tenths = (value: number): number => Number(value.toFixed(1));
  return {
    declinationDeg: tenths(decl),
    strengthMicroTesla: tenths(f / 1000),
    dipDeg: tenths(incl),
  };
}
