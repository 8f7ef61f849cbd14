export interface LatLng {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_M = 6_371_000;

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
export const toDegrees = (radians: number): number => (radians * 180) / Math.PI;

/** Haversine distance in metres. */
export function metresBetween(from: LatLng, to: LatLng): number {
  const northward = Math.sin(toRadians(to.lat - from.lat) / 2);
  const eastward = Math.sin(toRadians(to.lng - from.lng) / 2);
  const haversine =
    northward ** 2 + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * eastward ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The short way from one bearing to another, in degrees; positive is to the right. */
export function turnBetween(fromDeg: number, toDeg: number): number {
  return ((((toDeg - fromDeg) % 360) + 540) % 360) - 180;
}
