import { findPartitionIndex } from '../findPartitionIndex';
import { isBorder, type Layer, type Vertex } from './layeredGraph';

interface Subsequence {
  readonly last: Vertex;
  readonly rest: Subsequence | undefined;
}

/** Returns, for each vertex of the layer, the predecessor whose block it continues. */
export function findAlignedPredecessors({ vertices }: Layer): (Vertex | undefined)[] {
  const candidates = vertices.map(findChainPredecessor);
  // Borders must be straight, so other chains end where they would cross one.
  const borderPositions = candidates.flatMap((candidate) =>
    candidate && isBorder(candidate) ? candidate.position : [],
  );
  let borderCount = 0;
  const uncrossedCandidates = candidates.filter((candidate): candidate is Vertex => {
    if (!candidate) return false;
    const borderCountAbove = findPartitionIndex(borderPositions, (position) => position < candidate.position);
    const isUncrossed = borderCountAbove === borderCount;
    if (isBorder(candidate)) borderCount++;
    return isUncrossed;
  });
  const alignedVertices = findLongestAscendingSubset(uncrossedCandidates);
  return candidates.map((candidate) => (candidate && alignedVertices.has(candidate) ? candidate : undefined));
}

/** Returns the longest subsequence whose positions ascend: the most chains that can continue without crossing. */
function findLongestAscendingSubset(vertices: readonly Vertex[]): Set<Vertex> {
  // For each length, the subsequence that ends at the lowest position.
  const subsequences: Subsequence[] = [];
  for (const vertex of vertices) {
    const index = findPartitionIndex(subsequences, ({ last }) => last.position < vertex.position);
    subsequences[index] = { last: vertex, rest: index > 0 ? subsequences[index - 1] : undefined };
  }
  const subset = new Set<Vertex>();
  for (let subsequence = subsequences.at(-1); subsequence; subsequence = subsequence.rest) subset.add(subsequence.last);
  return subset;
}

function findChainPredecessor(vertex: Vertex): Vertex | undefined {
  if (isBorder(vertex)) return vertex.previousBorder;
  const predecessor = vertex.predecessors[0];
  if (!predecessor || isBorder(predecessor)) return undefined;
  return vertex.predecessors.length === 1 && predecessor.successors.length === 1 ? predecessor : undefined;
}
