import {
  containsBounds,
  createCenteredBounds,
  expandBounds,
  getCenter,
  getItem,
  intersectsBounds,
  type Bounds,
} from '@terrace/layout';
import { TOUCH_TARGET_PT } from '../../../../theme';
import { clampBounds, clipBounds } from '../viewport/viewport';
import { CONNECT_HANDLE_OFFSET_PT } from './listHandles';

/** The border and padding of a palette around its buttons. */
export const PALETTE_INSET_PT = 2;
/** Between a shape and a palette. It leaves the corner handles free. */
const SHAPE_GAP_PT = 22;
const PALETTE_GAP_PT = 4;
const BORDER_GAP_PT = 4;
/** How much further from the shape a lying palette may be, to clear the other one. */
const ROW_DISTANCES_PT = [0, 16, 32, 56, 88, 128, 176, 232];

export type Side = 'left' | 'right';

export interface PaletteRequest {
  readonly side: Side;
  readonly buttonCount: number;
}

/** Lists the positions of a palette in order of preference: upright beside the shape, else lying above or below. */
function listCandidates(shape: Bounds, area: Bounds, { side, buttonCount }: PaletteRequest): Bounds[] {
  const length = buttonCount * TOUCH_TARGET_PT + 2 * PALETTE_INSET_PT;
  const thickness = TOUCH_TARGET_PT + 2 * PALETTE_INSET_PT;
  const center = getCenter(clipBounds(shape, area));
  const sideOffset = SHAPE_GAP_PT + thickness / 2;
  const sideX = side === 'left' ? shape.x - sideOffset : shape.x + shape.width + sideOffset;
  const upright = createCenteredBounds({ x: sideX, y: center.y }, { width: thickness, height: length });
  const aboveY = shape.y - sideOffset;
  const belowY = shape.y + shape.height + CONNECT_HANDLE_OFFSET_PT + sideOffset;
  const listRowYs = (distance: number): number[] =>
    side === 'left' ? [aboveY - distance, belowY + distance] : [belowY + distance, aboveY - distance];
  const rows = ROW_DISTANCES_PT.flatMap(listRowYs).map((y) =>
    createCenteredBounds({ x: center.x, y }, { width: length, height: thickness }),
  );
  return [upright, ...rows].map((candidate) => clampBounds(candidate, area));
}

/**
 * Returns the bounds of each palette of quick-create buttons, in the view coordinates of `shape` and `freeArea`.
 * A palette stays inside `freeArea`, and clear of the shape, its handles and the other palette wherever it can.
 */
export function positionPalettes(shape: Bounds, freeArea: Bounds, requests: readonly PaletteRequest[]): Bounds[] {
  const area = expandBounds(freeArea, -BORDER_GAP_PT);
  const connectCenter = { x: getCenter(shape).x, y: shape.y + shape.height + CONNECT_HANDLE_OFFSET_PT };
  const connectHandle = createCenteredBounds(connectCenter, {
    width: TOUCH_TARGET_PT - 4,
    height: TOUCH_TARGET_PT - 4,
  });
  const shapeObstacles = [expandBounds(shape, SHAPE_GAP_PT / 2), connectHandle];
  const candidateLists = requests.map((request) => listCandidates(shape, area, request));
  const isFree = (candidate: Bounds, obstacles: readonly Bounds[]): boolean =>
    containsBounds(freeArea, candidate) && !obstacles.some((obstacle) => intersectsBounds(obstacle, candidate));

  // Upright palettes keep their positions, and the others fit around them.
  const positions = candidateLists.map(([upright]) =>
    upright && isFree(upright, shapeObstacles) ? upright : undefined,
  );
  return candidateLists.map((candidates, index) => {
    const palettes = positions.flatMap((position) => (position ? [expandBounds(position, PALETTE_GAP_PT)] : []));
    return (positions[index] ??=
      candidates.find((candidate) => isFree(candidate, [...shapeObstacles, ...palettes])) ??
      candidates.find((candidate) => isFree(candidate, palettes)) ??
      getItem(candidates, 0));
  });
}
