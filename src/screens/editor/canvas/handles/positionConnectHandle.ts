import { isContainerShape, type Shape } from '@terrace/dmn';
import { createCenteredBounds, expandBounds, intersectsBounds, type Point } from '@terrace/layout';
import { clipBounds } from '../viewport/viewport';

export const CONNECT_HANDLE_RADIUS_PT = 16;
/** From the bottom or the top of a shape to the center of its connect handle, on screen. */
export const CONNECT_HANDLE_OFFSET_PT = 32;

/**
 * Returns the center of the connect handle of `shape`, in diagram coordinates. That is below the shape's middle, unless
 * the handle would take the taps meant for a neighbor there. Its sides are left to the quick-create palettes.
 */
export function positionConnectHandle(shapes: readonly Shape[], shape: Shape, zoom: number): Point {
  const { x, y, width, height } = shape.bounds;
  const offset = CONNECT_HANDLE_OFFSET_PT / zoom;
  const diameter = (2 * CONNECT_HANDLE_RADIUS_PT) / zoom;
  const surroundings = expandBounds(shape.bounds, offset + diameter);
  const neighbors = shapes.filter((other) => intersectsBounds(surroundings, other.bounds) && !isContainerShape(other));

  function measureCoveredArea(center: Point): number {
    const handleBounds = createCenteredBounds(center, { width: diameter, height: diameter });
    const overlaps = neighbors.map(({ bounds }) => clipBounds(bounds, handleBounds));
    return Math.round(overlaps.reduce((sum, overlap) => sum + overlap.width * overlap.height, 0));
  }

  return [x + width / 2, x + width, x]
    .flatMap((centerX) => [y + height + offset, y - offset].map((centerY) => ({ x: centerX, y: centerY })))
    .reduce((best, candidate) => (measureCoveredArea(candidate) < measureCoveredArea(best) ? candidate : best));
}
