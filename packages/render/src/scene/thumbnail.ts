import type { Diagram, Shape } from '@terrace/dmn';
import { getCenter, getDistance } from '@terrace/layout';
import { z } from 'zod/v3';
import { createOverview } from './overview';
import { COLOR_ROLES, type Overview } from './types';

const FORMAT_VERSION = 1;
/** More would be a blur at thumbnail size, and would make the list of recent files slow to read. */
const MAX_SHAPE_COUNT = 60;
const MAX_EDGE_COUNT = 120;

const colorRoleSchema = z.enum(COLOR_ROLES).optional();
const thumbnailSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  bounds: z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() }),
  paths: z.array(
    z.object({
      data: z.string(),
      style: z.object({
        fill: colorRoleSchema,
        stroke: colorRoleSchema,
        strokeWidth: z.number(),
        dashPattern: z.array(z.number()).optional(),
      }),
    }),
  ),
});

function selectNearestShapes(shapes: readonly Shape[]): readonly Shape[] {
  const middleShape = shapes[Math.floor(shapes.length / 2)];
  if (middleShape === undefined || shapes.length <= MAX_SHAPE_COUNT) return shapes;
  const center = getCenter(middleShape.bounds);
  return shapes
    .map((shape) => ({ shape, distance: getDistance(center, getCenter(shape.bounds)) }))
    .sort((first, second) => first.distance - second.distance)
    .slice(0, MAX_SHAPE_COUNT)
    .map(({ shape }) => shape);
}

/** Returns a miniature of `diagram` as short text that holds no names. Of a large diagram it shows one region. */
export function serializeThumbnail(diagram: Pick<Diagram, 'shapes' | 'edges'>): string {
  const shapes = selectNearestShapes(diagram.shapes);
  const shapeKeys = new Set(shapes.map((shape) => shape.key));
  const edges = diagram.edges
    .filter((edge) => shapeKeys.has(edge.sourceShapeKey) && shapeKeys.has(edge.targetShapeKey))
    .slice(0, MAX_EDGE_COUNT);
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...createOverview({ shapes, edges }) });
}

/** Returns undefined for text that is damaged or has another format version. */
export function parseThumbnail(text: string): Overview | undefined {
  try {
    const { paths, bounds } = thumbnailSchema.parse(JSON.parse(text));
    return { paths, bounds };
  } catch {
    return undefined;
  }
}
