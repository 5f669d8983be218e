import {
  createCenteredBounds,
  expandBounds,
  findFreeBounds,
  getBoundingBox,
  getCenter,
  intersectsBounds,
  roundPoint,
  translateBounds,
  type Bounds,
  type Point,
  type Size,
} from '@terrace/layout';
import type { NodeKey } from '@terrace/xml';

import type { ElementKind } from '../model/types';
import { DEFAULT_SIZES } from './shapeGeometry';
import type { Shape } from './types';

const FREE_SPACE_GAP_PT = 20;
const FRAME_PADDING_PT = 16;
const FRAME_TITLE_HEIGHT_PT = 18;

export function createRoundedBounds(center: Point, size: Size): Bounds {
  return { ...roundPoint(createCenteredBounds(center, size)), width: size.width, height: size.height };
}

function listHorizontalBorders({ bounds }: Shape): Bounds[] {
  return [bounds.y, bounds.y + bounds.height].map((y) => ({ ...bounds, y, height: 0 }));
}

/** A border becomes an obstacle only if the result crosses it, because a group's padding is less than the gap. */
function avoidBorders(bounds: Bounds, obstacles: readonly Bounds[], borders: readonly Bounds[]): Bounds {
  const freeBounds = findFreeBounds(bounds, obstacles, FREE_SPACE_GAP_PT);
  const crossedBorder = borders.find((border) => intersectsBounds(border, freeBounds));
  return crossedBorder ? avoidBorders(freeBounds, [...obstacles, crossedBorder], borders) : freeBounds;
}

/**
 * Returns `bounds`, or the first position below it that is clear of `shapes`. Unless `isForGroup`, it may lie inside a
 * group, but not across its top or bottom.
 */
export function findFreePosition(bounds: Bounds, shapes: readonly Shape[], isForGroup = false): Bounds {
  const left = bounds.x - FREE_SPACE_GAP_PT;
  const right = bounds.x + bounds.width + FREE_SPACE_GAP_PT;
  const columnShapes = shapes.filter((shape) => shape.bounds.x < right && shape.bounds.x + shape.bounds.width > left);
  const obstacles = columnShapes.filter(({ kind }) => isForGroup || kind !== 'group').map((shape) => shape.bounds);
  const borders = columnShapes.filter(({ kind }) => kind === 'group').flatMap(listHorizontalBorders);
  const freeBounds = avoidBorders(bounds, obstacles, borders);
  return { ...bounds, y: bounds.y + Math.ceil(freeBounds.y - bounds.y) };
}

/** Returns the first shape of an element. A decision service is expanded, with its divider in the middle. */
export function createShape(elementKey: NodeKey, kind: ElementKind, bounds: Bounds): Shape {
  const dividerY = kind === 'decisionService' ? bounds.y + bounds.height / 2 : undefined;
  return { key: elementKey, elementKey, kind, bounds, dividerY, isCollapsed: false };
}

export function createDefaultBounds(kind: ElementKind, center: Point): Bounds {
  return createRoundedBounds(center, DEFAULT_SIZES[kind]);
}

/** Returns the bounds of a group or a decision service around `shapes`, with space for its title. */
export function createFrameBounds(shapes: readonly Shape[]): Bounds {
  const body = expandBounds(getBoundingBox(shapes.map(({ bounds }) => bounds)), FRAME_PADDING_PT);
  const frame = { ...body, y: body.y - FRAME_TITLE_HEIGHT_PT, height: body.height + FRAME_TITLE_HEIGHT_PT };
  return createRoundedBounds(getCenter(frame), { width: Math.ceil(frame.width), height: Math.ceil(frame.height) });
}

export function translateShape(shape: Shape, offset: Point): Shape {
  const { bounds, dividerY } = shape;
  return {
    ...shape,
    bounds: translateBounds(bounds, offset),
    dividerY: dividerY === undefined ? undefined : dividerY + offset.y,
  };
}
