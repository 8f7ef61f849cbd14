import { turnBetween } from '../geo';
import type { Point, Size } from '../plane';
import { areaSeen, type Camera } from './camera';
import type { Projection } from './projection';

/** How the phones' own maps name a place and a view. */
export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface Region extends Coordinates {
  latitudeDelta: number;
  longitudeDelta: number;
}

export function toCoordinates(point: Point, projection: Projection): Coordinates {
  const { lat, lng } = projection.toPlace(point);
  return { latitude: lat, longitude: lng };
}

export function toRegion(camera: Camera, view: Size, projection: Projection): Region {
  const { left, top, right, bottom } = areaSeen(camera, view);
  const northWest = projection.toPlace({ x: left, y: top });
  const southEast = projection.toPlace({ x: right, y: bottom });
  return {
    ...toCoordinates(camera, projection),
    latitudeDelta: northWest.lat - southEast.lat,
    longitudeDelta: turnBetween(northWest.lng, southEast.lng),
  };
}

export function toCamera(region: Region, view: Size, projection: Projection): Camera {
  const origin = projection.toPlace({ x: 0, y: 0 });
  const metresPerDegree = projection.toPoint({ ...origin, lng: origin.lng + 1 }).x;
  const scale = view.width / (region.longitudeDelta * metresPerDegree);
  return {
    ...projection.toPoint({ lat: region.latitude, lng: region.longitude }),
    // The span wavers as the map pans, which must not count as a zoom.
    scale: Number(scale.toPrecision(4)),
  };
}
