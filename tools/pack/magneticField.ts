import { model } from 'geomagnetism';
import type { LatLng } from '../../src/core/geo';
import type { MagneticField } from '../../src/core/model/content';

// The middle of the World Magnetic Model's five years. Today's date would change the checksum daily.
const FIELD_EPOCH = new Date('2027-07-01T00:00:00Z');

export function magneticFieldAt({ lat, lng }: LatLng): MagneticField {
  const { decl, f, incl } = model(FIELD_EPOCH).point([lat, lng]);
  const tenths = (value: number): number => Number(value.toFixed(1));
  return {
    declinationDeg: tenths(decl),
    strengthMicroTesla: tenths(f / 1000),
    dipDeg: tenths(incl),
  };
}
