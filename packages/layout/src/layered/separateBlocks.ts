import { getMaximumY, getMinimumY, type Block, type Column } from './blocks';

/** Adjacent blocks of one column that touch each other and move as one. */
interface Pool {
  readonly startIndex: number;
  readonly weight: number;
  /** The y at which the column's first block would be if the whole column were packed like this pool. */
  readonly origin: number;
}

/** Moves the blocks as little as it can to where none overlaps. `blocks` must be sorted from the top. */
export function separateBlocks(blocks: readonly Block[], columns: readonly Column[]): void {
  for (const block of blocks) block.targetY = 0;
  for (const column of columns) separateColumn(column);
  for (const block of blocks) block.y = block.targetY;
  removeOverlaps(blocks);
}

/**
 * Finds the least-squares solution for one column by pooling adjacent violators. A block in several columns takes the
 * mean of their solutions, which can leave small overlaps.
 */
function separateColumn(column: Column): void {
  const pools: Pool[] = [];
  column.forEach(({ block, packedY }, index) => {
    let startIndex = index;
    let { weight } = block;
    let origin = block.y - packedY;
    for (let above = pools.at(-1); above && above.origin > origin; above = pools.at(-1)) {
      origin = (origin * weight + above.origin * above.weight) / (weight + above.weight);
      weight += above.weight;
      startIndex = above.startIndex;
      pools.pop();
    }
    pools.push({ startIndex, weight, origin });
  });

  let poolIndex = 0;
  let origin = 0;
  column.forEach(({ block, packedY }, index) => {
    const pool = pools[poolIndex];
    if (pool?.startIndex === index) {
      origin = pool.origin;
      poolIndex++;
    }
    block.targetY += (origin + packedY) / block.vertices.length;
  });
}

/** Resolves overlaps once by pushing down and once by pushing up. The mean of two valid solutions is valid too. */
function removeOverlaps(blocks: readonly Block[]): void {
  for (const block of blocks) block.y = Math.max(block.y, getMinimumY(block));
  for (const block of [...blocks].reverse()) {
    const loweredY = block.y;
    block.y = Math.min(block.targetY, getMaximumY(block));
    block.targetY = loweredY;
  }
  for (const block of blocks) block.y = (block.y + block.targetY) / 2;
}
