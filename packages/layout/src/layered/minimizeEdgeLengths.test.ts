import { getItem } from '../lookup';
import { addFlowEdge, createFlowNode, minimizeEdgeLengths } from './minimizeEdgeLengths';

/** `edges` are pairs of node indexes, each from a lower to a higher one. */
function computeRanks(nodeCount: number, edges: [number, number][]): number[] {
  const nodes = Array.from({ length: nodeCount }, createFlowNode);
  for (const [source, target] of edges) addFlowEdge(getItem(nodes, source), getItem(nodes, target), 1, 1);
  minimizeEdgeLengths(nodes);
  return nodes.map(({ rank }) => rank);
}

describe('minimizeEdgeLengths', () => {
  it('moves a source next to its only target', () => {
    // prettier-ignore
    expect(computeRanks(4, [[0, 1], [1, 3], [2, 3]])).toEqual([0, 1, 1, 2]);
  });

  it('moves a subtree of which no single node could move', () => {
    // prettier-ignore
    expect(computeRanks(7, [[0, 1], [1, 2], [2, 6], [3, 5], [4, 5], [5, 6]])).toEqual([0, 1, 2, 1, 1, 2, 3]);
  });

  it('keeps a node in the earliest of several equally good ranks', () => {
    // prettier-ignore
    expect(computeRanks(5, [[0, 1], [1, 2], [2, 4], [0, 3], [3, 4]])).toEqual([0, 1, 2, 1, 3]);
  });
});
