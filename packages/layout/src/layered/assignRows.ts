import { getItem } from '../lookup';
import { createBlocks, getMaximumY, getMinimumY, type Block, type Neighbor } from './blocks';
import type { Layer } from './layeredGraph';
import { separateBlocks } from './separateBlocks';

const RELAXATION_STEP_COUNT = 16;
/** The share of the distance to its neighbors that a block covers in one step. Below 1, so that it cannot oscillate. */
const RELAXATION_RATE = 0.7;
/** The share of its distance from the middle that a block gives up in the first step. It falls to 0 over the steps. */
const INITIAL_GRAVITY = 0.2;
const CENTERING_PASS_COUNT = 3;

/** Sets the `y` of every vertex: in the order of its layer, without overlaps, and close to its neighbors. */
export function assignRows(layers: readonly Layer[]): void {
  const { blocks, columns } = createBlocks(layers);
  // Borders and the unlinked leaves of a cluster have no position of their own: they follow the linked leaves.
  const followers = blocks.filter((block) => !isMovable(block));
  const movableBlocks = blocks.filter(isMovable);

  separateBlocks(blocks, columns);
  for (let step = 0; step < RELAXATION_STEP_COUNT && movableBlocks.length > 0; step++) {
    const gravity = INITIAL_GRAVITY * Math.max(0, 1 - (1.25 * step) / RELAXATION_STEP_COUNT);
    for (const block of movableBlocks) block.targetY = getMeanY(block.neighbors) * (1 - gravity);
    for (const block of movableBlocks) block.y += (block.targetY - block.y) * RELAXATION_RATE;
    fitClusters(followers);
    separateBlocks(blocks, columns);
  }

  // All separations are integers, so rounding cannot violate one. The bias keeps exact halves from rounding apart.
  for (const block of blocks) block.y = Math.round(block.y + 1e-6);
  const reversedMovableBlocks = [...movableBlocks].reverse();
  for (let pass = 0; pass < CENTERING_PASS_COUNT; pass++) {
    movableBlocks.forEach(centerBlock);
    reversedMovableBlocks.forEach(centerBlock);
  }
  fitClusters(followers);
  for (const { vertices, y } of blocks) {
    for (const vertex of vertices) vertex.y = y;
  }
}

function isMovable({ kind, neighbors }: Block): boolean {
  return (kind === 'node' || kind === 'passage') && neighbors.length > 0;
}

function getMeanY(neighbors: readonly Neighbor[]): number {
  let weightedSum = 0;
  let totalWeight = 0;
  for (const { block, weight } of neighbors) {
    weightedSum += block.y * weight;
    totalWeight += weight;
  }
  return weightedSum / totalWeight;
}

/** Moves the borders of each cluster as close to its contents as the margins allow. */
function fitClusters(followers: readonly Block[]): void {
  for (const block of followers) {
    if (block.kind !== 'topBorder' && block.above.length > 0) block.y = getMinimumY(block);
  }
  for (const block of [...followers].reverse()) {
    if (block.kind !== 'bottomBorder' && block.below.length > 0) block.y = getMaximumY(block);
  }
}

/** Centers the block on its neighbors on the side with the greater weight, as far as there is space. */
function centerBlock(block: Block): void {
  const balance = block.neighbors.reduce((sum, { side, weight }) => sum + (side === 'left' ? weight : -weight), 0);
  const mainSide = balance >= 0 ? 'left' : 'right';
  const coordinates = block.neighbors
    .filter(({ side }) => side === mainSide)
    .map((neighbor) => neighbor.block.y)
    .sort((first, second) => first - second);
  const middle = (coordinates.length - 1) / 2;
  const median = (getItem(coordinates, Math.floor(middle)) + getItem(coordinates, Math.ceil(middle))) / 2;
  block.y = Math.min(getMaximumY(block), Math.max(getMinimumY(block), Math.round(median)));
}
