import { getRequired } from '../lookup';
import { isCluster, type Component, type TreeNode } from './components';
import { minimizeEdgeLengths, type FlowNode } from './minimizeEdgeLengths';

interface RankedNode extends FlowNode {
  readonly treeNode: TreeNode;
  /** The targets of directed edges, cycles included. */
  readonly targets: RankedNode[];
  orderIndex: number;
}

/**
 * Sets the layer range of every tree node. Linked nodes get different layers, and the source of a directed edge gets
 * the earlier one unless the edge closes a cycle.
 */
export function assignLayers(component: Component): void {
  const nodes = createAcyclicGraph(component);
  minimizeEdgeLengths(nodes);
  gatherUnlinkedLeaves(nodes);

  const ranks = [...new Set(nodes.map((node) => node.rank))].sort((first, second) => first - second);
  const layerIndexes = new Map(ranks.map((rank, layerIndex) => [rank, layerIndex]));
  for (const { treeNode, rank } of nodes) {
    treeNode.firstLayerIndex = treeNode.lastLayerIndex = getRequired(layerIndexes, rank);
  }
  for (const cluster of component.treeNodes.filter(isCluster).reverse()) {
    cluster.firstLayerIndex = cluster.children.reduce((min, child) => Math.min(min, child.firstLayerIndex), Infinity);
    cluster.lastLayerIndex = cluster.children.reduce((max, child) => Math.max(max, child.lastLayerIndex), 0);
  }
}

/** Returns the leaves in topological order. An edge of a cluster counts as an edge of each leaf in it. */
function createAcyclicGraph({ treeNodes, links }: Component): RankedNode[] {
  const nodes: RankedNode[] = [];
  const leavesByTreeNode = new Map<TreeNode, RankedNode[]>(treeNodes.map((treeNode) => [treeNode, []]));
  for (const treeNode of treeNodes) {
    if (isCluster(treeNode)) continue;
    const node: RankedNode = {
      treeNode,
      targets: [],
      orderIndex: 0,
      inEdges: [],
      outEdges: [],
      rank: 0,
      excess: 0,
      searchRound: 0,
    };
    nodes.push(node);
    for (let ancestor: TreeNode | undefined = treeNode; ancestor; ancestor = ancestor.parent) {
      getRequired(leavesByTreeNode, ancestor).push(node);
    }
  }

  const pairs: { source: RankedNode; target: RankedNode }[] = [];
  for (const link of links) {
    if (isAncestor(link.source, link.target) || isAncestor(link.target, link.source)) continue;
    for (const source of getRequired(leavesByTreeNode, link.source)) {
      for (const target of getRequired(leavesByTreeNode, link.target)) {
        pairs.push({ source, target });
        if (link.edge.isDirected) source.targets.push(target);
      }
    }
  }

  const sortedNodes = sortTopologically(nodes);
  sortedNodes.forEach((node, index) => (node.orderIndex = index));
  for (const { source, target } of pairs) {
    const edge =
      source.orderIndex < target.orderIndex ? { source, target, flow: 0 } : { source: target, target: source, flow: 0 };
    edge.source.outEdges.push(edge);
    edge.target.inEdges.push(edge);
  }
  return sortedNodes;
}

function isAncestor(candidate: TreeNode, treeNode: TreeNode): boolean {
  return treeNode.parent !== undefined && (treeNode.parent === candidate || isAncestor(candidate, treeNode.parent));
}

/** Returns the reverse postorder of a depth-first search, in which only edges that close a cycle point backwards. */
function sortTopologically(nodes: readonly RankedNode[]): RankedNode[] {
  const postorder: RankedNode[] = [];
  const visitedNodes = new Set<RankedNode>();
  // Notes are visited last and so come first, which keeps them from separating the nodes that they describe.
  const isNote = (node: RankedNode): boolean => node.treeNode.node.isNote === true;
  for (const root of [...nodes.filter((node) => !isNote(node)), ...nodes.filter(isNote)]) {
    if (visitedNodes.has(root)) continue;
    visitedNodes.add(root);
    const stack = [{ node: root, targetIndex: 0 }];
    for (let frame = stack.at(-1); frame; frame = stack.at(-1)) {
      const target = frame.node.targets[frame.targetIndex++];
      if (!target) {
        postorder.push(frame.node);
        stack.pop();
      } else if (!visitedNodes.has(target)) {
        visitedNodes.add(target);
        stack.push({ node: target, targetIndex: 0 });
      }
    }
  }
  return postorder.reverse();
}

/** Moves each leaf without edges to the first layer of its linked siblings, so that it does not widen its cluster. */
function gatherUnlinkedLeaves(nodes: readonly RankedNode[]): void {
  const isLinked = ({ inEdges, outEdges }: RankedNode): boolean => inEdges.length + outEdges.length > 0;
  const firstRanks = new Map<TreeNode | undefined, number>();
  for (const { treeNode, rank } of nodes.filter(isLinked)) {
    firstRanks.set(treeNode.parent, Math.min(rank, firstRanks.get(treeNode.parent) ?? rank));
  }
  for (const node of nodes) {
    if (!isLinked(node)) node.rank = firstRanks.get(node.treeNode.parent) ?? 0;
  }
}
