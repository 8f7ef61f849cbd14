/** In drawing order. */
export const PLAN_LAYERS = [
  'green',
  'water',
  'square',
  'building',
  'rail',
  'path',
  'street',
  'mainStreet',
  'landmark',
] as const;
export type PlanLayer = (typeof PLAN_LAYERS)[number];

export type Coordinate = [lng: number, lat: number];

export type PlanGeometry =
  | { type: 'Point'; coordinates: Coordinate }
  | { type: 'LineString'; coordinates: Coordinate[] }
  | { type: 'Polygon'; coordinates: Coordinate[][] };

export interface PlanFeature {
  type: 'Feature';
  properties: { layer: PlanLayer; name?: string };
  geometry: PlanGeometry;
}

/** The GeoJSON that the builder makes of a tour's plan files. */
export interface StreetPlan {
  type: 'FeatureCollection';
  features: PlanFeature[];
}
