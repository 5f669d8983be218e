import {
  containsBounds,
  createCenteredBounds,
  expandBounds,
  getCenter,
  getItem,
  intersectsBounds,
  type Bounds,
  type Point,
} from '@terrace/layout';
import { TOUCH_TARGET_PT } from '../../../../theme';
import { clampBounds, clipBounds } from '../viewport/viewport';
import { CONNECT_HANDLE_OFFSET_PT } from './positionConnectHandle';

/** The border and padding of a palette around its buttons. */
export const PALETTE_INSET_PT = 2;
/** Between a shape and a palette. It leaves the corner handles free. */
const SHAPE_GAP_PT = 22;
const PALETTE_GAP_PT = 4;
const BORDER_GAP_PT = 4;
/** How much further from the shape a lying palette may be, to clear the other one. */
const ROW_DISTANCES_PT = [0, 16, 32, 56, 88, 128, 176, 232];
/** The upright position, and the rows at the first four distances. */
const NEAR_CANDIDATE_COUNT = 9;

/** Beside a narrower shape than this, the palettes would hide its neighbors and take the taps meant for them. */
const DOCKING_SHAPE_WIDTH_PT = 52;
/** In a wider area than this, the bottom corners are too far from the shape. */
const DOCKING_AREA_WIDTH_PT = 500;

/** A neighbor narrower than this is too small to be tapped, and a view of such shapes has thousands. */
const MIN_NEIGHBOR_WIDTH_PT = 24;
/** The covered area of neighbors, in square points, that is as bad as one step down the list of candidates. */
const RANK_COST = 150;

type Side = 'left' | 'right';

interface PaletteRequest {
  readonly side: Side;
  readonly buttonCount: number;
}

/** In view coordinates. */
export interface PaletteSurroundings {
  readonly shape: Bounds;
  readonly connectCenter: Point;
  /** The other shapes in view. */
  readonly neighbors: readonly Bounds[];
  readonly freeArea: Bounds;
}

/**
 * Lists the positions of a palette in order of preference: upright beside the shape, else lying above or below it.
 * On a phone, the palette's bottom corner comes after the nearest of those, or first if it is zoomed far out.
 */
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
  // A lying palette still extends to its side, which tells requirements from dependents.
  const rowX = center.x + (side === 'left' ? -1 : 1) * (length / 2 + PALETTE_GAP_PT);
  const rows = ROW_DISTANCES_PT.flatMap(listRowYs).map((y) =>
    createCenteredBounds({ x: rowX, y }, { width: length, height: thickness }),
  );
  const dockedRows = (area.width < DOCKING_AREA_WIDTH_PT ? [1, 2] : []).map((rowCount) => ({
    x: side === 'left' ? area.x : area.x + area.width - length,
    y: area.y + area.height - rowCount * (thickness + PALETTE_GAP_PT),
    width: length,
    height: thickness,
  }));
  const candidates = [upright, ...rows];
  candidates.splice(shape.width < DOCKING_SHAPE_WIDTH_PT ? 0 : NEAR_CANDIDATE_COUNT, 0, ...dockedRows);
  return candidates.map((candidate) => clampBounds(candidate, area));
}

function getCoveredArea(palette: Bounds, neighbors: readonly Bounds[]): number {
  return neighbors
    .filter((neighbor) => intersectsBounds(neighbor, palette))
    .map((neighbor) => clipBounds(neighbor, palette))
    .reduce((sum, { width, height }) => sum + width * height, 0);
}

/** Moves the candidates that cover neighbors down the list, by how much they cover. */
function rankCandidates(candidates: readonly Bounds[], neighbors: readonly Bounds[]): Bounds[] {
  return candidates
    .map((candidate, index) => ({ candidate, cost: index * RANK_COST + getCoveredArea(candidate, neighbors) }))
    .sort((first, second) => first.cost - second.cost)
    .map(({ candidate }) => candidate);
}

/**
 * Returns the bounds of each palette of quick-create buttons. A palette stays inside `freeArea`, and wherever it can,
 * clear of the shape, its handles and the other palette, and then of the neighbors.
 */
export function positionPalettes(
  { shape, connectCenter, neighbors, freeArea }: PaletteSurroundings,
  requests: readonly PaletteRequest[],
): Bounds[] {
  const area = expandBounds(freeArea, -BORDER_GAP_PT);
  const connectHandle = createCenteredBounds(connectCenter, {
    width: TOUCH_TARGET_PT - 4,
    height: TOUCH_TARGET_PT - 4,
  });
  const shapeObstacles = [expandBounds(shape, SHAPE_GAP_PT / 2), connectHandle];
  const tappableNeighbors = neighbors.filter(({ width }) => width >= MIN_NEIGHBOR_WIDTH_PT);
  const candidateLists = requests.map((request) =>
    rankCandidates(listCandidates(shape, area, request), tappableNeighbors),
  );
  const isFree = (candidate: Bounds, obstacles: readonly Bounds[]): boolean =>
    containsBounds(freeArea, candidate) && !obstacles.some((obstacle) => intersectsBounds(obstacle, candidate));

  const positions: (Bounds | undefined)[] = [];
  const listPalettes = (): Bounds[] =>
    positions.flatMap((position) => (position ? [expandBounds(position, PALETTE_GAP_PT)] : []));
  const findFree = (candidates: readonly Bounds[]): Bounds | undefined =>
    candidates.find((candidate) => isFree(candidate, [...shapeObstacles, ...listPalettes()]));

  // A palette whose first choice is free takes it, and the others fit around those.
  for (const candidates of candidateLists) positions.push(findFree(candidates.slice(0, 1)));
  return candidateLists.map(
    (candidates, index) =>
      (positions[index] ??=
        findFree(candidates) ??
        candidates.find((candidate) => isFree(candidate, listPalettes())) ??
        getItem(candidates, 0)),
  );
}
