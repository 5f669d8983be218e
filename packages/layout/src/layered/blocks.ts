import { getItem } from '../lookup';
import { findAlignedPredecessors } from './findAlignedPredecessors';
import type { Layer, Vertex, VertexKind } from './layeredGraph';
import { VERTEX_MARGINS_PT } from './spacing';

/** The weight of a block without edges. */
const BASE_WEIGHT = 0.1;

/** A chain of vertices in consecutive layers that share one y coordinate. */
export interface Block {
  readonly kind: VertexKind;
  readonly vertices: Vertex[];
  /** The blocks directly above and below, with the minimum difference in y. */
  readonly above: Separation[];
  readonly below: Separation[];
  /** The blocks at the other end of this block's edges. */
  readonly neighbors: Neighbor[];
  /** How strongly the block resists being pushed aside. */
  weight: number;
  y: number;
  targetY: number;
  unsortedAboveCount: number;
}

/** The blocks that cross one layer, from the top, each with its y if the layer had no space to spare. */
export type Column = readonly { readonly block: Block; readonly packedY: number }[];

interface Separation {
  readonly block: Block;
  readonly distance: number;
}

export interface Neighbor {
  readonly block: Block;
  readonly side: 'left' | 'right';
  /** 1 if the neighbor has no other edge towards this layer, and less the more it has. */
  readonly weight: number;
}

/**
 * Joins the borders of each cluster, and every chain without branches, into blocks that do not cross each other.
 * Returns them so that each block follows all blocks above it.
 */
export function createBlocks(layers: readonly Layer[]): { blocks: Block[]; columns: Column[] } {
  const blocks: Block[] = [];
  const columns: Column[] = [];
  let previousBlocks: Block[] = [];
  for (const layer of layers) {
    const layerBlocks = findAlignedPredecessors(layer).map((predecessor, position) => {
      const vertex = getItem(layer.vertices, position);
      const block = predecessor ? getItem(previousBlocks, predecessor.position) : createBlock(vertex.kind);
      if (!predecessor) blocks.push(block);
      block.vertices.push(vertex);
      addNeighbors(vertex, block, previousBlocks);
      return block;
    });
    columns.push(createColumn(layer.vertices, layerBlocks));
    previousBlocks = layerBlocks;
  }
  for (const block of blocks) block.weight += block.neighbors.reduce((sum, { weight }) => sum + weight, 0);
  return { blocks: sortFromTop(blocks), columns };
}

export function getMinimumY({ above }: Block): number {
  let minimumY = -Infinity;
  for (const { block, distance } of above) minimumY = Math.max(minimumY, block.y + distance);
  return minimumY;
}

export function getMaximumY({ below }: Block): number {
  let maximumY = Infinity;
  for (const { block, distance } of below) maximumY = Math.min(maximumY, block.y - distance);
  return maximumY;
}

function createBlock(kind: VertexKind): Block {
  return {
    kind,
    vertices: [],
    above: [],
    below: [],
    neighbors: [],
    weight: BASE_WEIGHT,
    y: 0,
    targetY: 0,
    unsortedAboveCount: 0,
  };
}

function addNeighbors(vertex: Vertex, block: Block, previousBlocks: readonly Block[]): void {
  for (const predecessor of vertex.predecessors) {
    const leftBlock = getItem(previousBlocks, predecessor.position);
    if (leftBlock === block) continue;
    block.neighbors.push({ block: leftBlock, side: 'left', weight: 1 / predecessor.successors.length });
    leftBlock.neighbors.push({ block, side: 'right', weight: 1 / vertex.predecessors.length });
  }
}

/** Records the separations between the adjacent blocks of one layer. */
function createColumn(vertices: readonly Vertex[], blocks: readonly Block[]): Column {
  let packedY = 0;
  const column = [{ block: getItem(blocks, 0), packedY }];
  for (let position = 1; position < vertices.length; position++) {
    const upper = getItem(vertices, position - 1);
    const lower = getItem(vertices, position);
    const upperBlock = getItem(blocks, position - 1);
    const lowerBlock = getItem(blocks, position);
    const gap = VERTEX_MARGINS_PT[upper.kind] + VERTEX_MARGINS_PT[lower.kind];
    const distance = upper.extentBelow + gap + lower.extentAbove;
    upperBlock.below.push({ block: lowerBlock, distance });
    lowerBlock.above.push({ block: upperBlock, distance });
    lowerBlock.unsortedAboveCount++;
    packedY += distance;
    column.push({ block: lowerBlock, packedY });
  }
  return column;
}

function sortFromTop(blocks: readonly Block[]): Block[] {
  const sortedBlocks = blocks.filter((block) => block.above.length === 0);
  for (const { below } of sortedBlocks) {
    for (const { block } of below) {
      if (--block.unsortedAboveCount === 0) sortedBlocks.push(block);
    }
  }
  return sortedBlocks;
}
