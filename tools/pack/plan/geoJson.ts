import * as z from 'zod';
import type { Coordinate, PlanGeometry } from '../../../src/core/model/streetPlan';

const NOT_DEGREES = 'has coordinates that are not longitude and latitude: export it as WGS 84';

// Six places are about 10 cm.
const degrees = (limit: number) =>
  z
    .number()
    .min(-limit, NOT_DEGREES)
    .max(limit, NOT_DEGREES)
    .transform(value => Math.round(value * 1e6) / 1e6);

const point = z
  .tuple([degrees(180), degrees(90)], z.unknown())
  .transform(([lng, lat]): Coordinate => [lng, lat]);
const line = z.array(point);
const polygon = z.array(line);

const shape = <Type extends string, Coordinates extends z.ZodType>(
  type: Type,
  coordinates: Coordinates,
) => z.object({ type: z.literal(type), coordinates });

const simpleShapes = [
  shape('Point', point),
  shape('LineString', line),
  shape('Polygon', polygon),
  shape('MultiPoint', line),
  shape('MultiLineString', polygon),
  shape('MultiPolygon', z.array(polygon)),
] as const;

const geometrySchema = z.discriminatedUnion('type', [
  ...simpleShapes,
  z.object({
    type: z.literal('GeometryCollection'),
    geometries: z.array(z.discriminatedUnion('type', simpleShapes)),
  }),
]);

export const collectionSchema = z.object({
  attribution: z.string().optional().catch(undefined),
  features: z.array(
    z.object({
      properties: z.record(z.string(), z.unknown()).nullish(),
      geometry: geometrySchema.nullish(),
    }),
  ),
});

/** Splits Multi* geometries, and drops lines and areas with too few points to draw. */
export function simpleGeometries(geometry: z.infer<typeof geometrySchema>): PlanGeometry[] {
  switch (geometry.type) {
    case 'Point':
      return [geometry];
    case 'LineString':
      return geometry.coordinates.length >= 2 ? [geometry] : [];
    case 'Polygon':
      return (geometry.coordinates[0]?.length ?? 0) >= 3 ? [geometry] : [];
    case 'MultiPoint':
      return geometry.coordinates.map(coordinates => ({ type: 'Point', coordinates }));
    case 'MultiLineString':
      return geometry.coordinates.flatMap(coordinates =>
        simpleGeometries({ type: 'LineString', coordinates }),
      );
    case 'MultiPolygon':
      return geometry.coordinates.flatMap(coordinates =>
        simpleGeometries({ type: 'Polygon', coordinates }),
      );
    case 'GeometryCollection':
      return geometry.geometries.flatMap(simpleGeometries);
  }
}
