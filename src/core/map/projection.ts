import { EARTH_RADIUS_M, toDegrees, toRadians, turnBetween, type LatLng } from '../geo';
import type { Point } from '../plane';
import type { Tour } from '../tour';

/** Mercator, like the phones' own maps, scaled so that one unit is a metre at the origin. */
export interface Projection {
  toPoint: (place: LatLng) => Point;
  toPlace: (point: Point) => LatLng;
}

const northing = (lat: number): number => Math.asinh(Math.tan(toRadians(lat)));

export function projectionAt(origin: LatLng): Projection {
  const radius = EARTH_RADIUS_M * Math.cos(toRadians(origin.lat));
  const originNorthing = northing(origin.lat);
  return {
    toPoint: ({ lat, lng }) => ({
      x: radius * toRadians(turnBetween(origin.lng, lng)),
      y: radius * (originNorthing - northing(lat)),
    }),
    toPlace: ({ x, y }) => ({
      lat: toDegrees(Math.atan(Math.sinh(originNorthing - y / radius))),
      lng: turnBetween(0, origin.lng + toDegrees(x / radius)),
    }),
  };
}

export function tourProjection({ pack }: Tour): Projection {
  return projectionAt(pack.windows[0] ?? { lat: 0, lng: 0 });
}
