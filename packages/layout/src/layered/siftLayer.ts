import { getItem } from '../lookup';
import { isBorder, type Layer, type Vertex } from './layeredGraph';

const MAX_DISTANCE = 32;
/** The search in one direction ends once it is this many crossings worse than the best position. */
const MAX_DETERIORATION = 3;

/**
 * Moves each vertex to a nearby position where its edges to both adjacent layers cross the fewest
 * others. No vertex passes the border of a cluster.
 */
export function siftLayer({ vertices }: Layer): void {
  for (const vertex of [...vertices]) {
    if (isBorder(vertex)) continue;
    let bestPosition = vertex.position;
    let bestChange = 0;
    for (let step = -1; step <= 1; step += 2) {
      let change = 0;
      for (let distance = 1; distance <= MAX_DISTANCE && change - bestChange <= MAX_DETERIORATION; distance++) {
        const position = vertex.position + step * distance;
        const other = position < 0 ? undefined : vertices[position];
        if (!other || isBorder(other)) break;
        change += step * getSwapChange(vertex.predecessors, other.predecessors);
        change += step * getSwapChange(vertex.successors, other.successors);
        // A move that changes nothing is taken too: it shifts a crossing to the next layer, where it may resolve.
        if (change <= bestChange) {
          bestChange = change;
          bestPosition = position;
        }
      }
    }
    moveVertex(vertices, vertex, bestPosition);
  }
}

/** Returns the change in crossings when the vertex with `upperNeighbors` moves below that with `lowerNeighbors`. */
function getSwapChange(upperNeighbors: readonly Vertex[], lowerNeighbors: readonly Vertex[]): number {
  let change = 0;
  for (const upper of upperNeighbors) {
    for (const lower of lowerNeighbors) change += Math.sign(lower.position - upper.position);
  }
  return change;
}

function moveVertex(vertices: Vertex[], vertex: Vertex, position: number): void {
  const step = Math.sign(position - vertex.position);
  for (let index = vertex.position; index !== position; index += step) {
    const other = getItem(vertices, index + step);
    other.position = index;
    vertices[index] = other;
  }
  vertex.position = position;
  vertices[position] = vertex;
}
