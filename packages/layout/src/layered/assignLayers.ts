import { getRequired } from '../lookup';
import { isCluster, type Component, type Link, type TreeNode } from './components';
import { addFlowEdge, createFlowNode, minimizeEdgeLengths, type FlowNode } from './minimizeEdgeLengths';

/** Making a cluster one layer narrower is worth making this many edges one layer longer. */
const CLUSTER_WIDTH_WEIGHT = 2;

interface RankedNode {
  readonly treeNode: TreeNode;
  readonly flowNode: FlowNode;
  /** The targets of directed edges, cycles included. */
  readonly targets: RankedNode[];
  orderIndex: number;
}

/** The leaves in each tree node. A leaf contains itself. */
type LeafIndex = ReadonlyMap<TreeNode, readonly RankedNode[]>;

/**
 * Sets the layer range of every tree node. Linked nodes get different layers, and the source of a directed edge gets
 * the earlier one unless the edge closes a cycle.
 */
export function assignLayers({ treeNodes, links }: Component): void {
  const clusters = treeNodes.filter(isCluster);
  const nodes = treeNodes
    .filter((treeNode) => !isCluster(treeNode))
    .map((treeNode): RankedNode => ({ treeNode, flowNode: createFlowNode(), targets: [], orderIndex: 0 }));
  const leafIndex = indexLeaves(treeNodes, nodes);
  const sortedNodes = addLinkEdges(nodes, links, leafIndex);
  const sides = clusters.map((cluster) => addClusterSides(getRequired(leafIndex, cluster)));
  minimizeEdgeLengths([
    ...sides.map(({ left }) => left),
    ...sortedNodes.map(({ flowNode }) => flowNode),
    ...sides.map(({ right }) => right),
  ]);

  const ranks = [...new Set(nodes.map(({ flowNode }) => flowNode.rank))].sort((first, second) => first - second);
  const layerIndexes = new Map(ranks.map((rank, layerIndex) => [rank, layerIndex]));
  for (const { treeNode, flowNode } of nodes) {
    treeNode.firstLayerIndex = treeNode.lastLayerIndex = getRequired(layerIndexes, flowNode.rank);
  }
  for (const cluster of clusters.reverse()) {
    cluster.firstLayerIndex = cluster.children.reduce((min, child) => Math.min(min, child.firstLayerIndex), Infinity);
    cluster.lastLayerIndex = cluster.children.reduce((max, child) => Math.max(max, child.lastLayerIndex), 0);
  }
}

function indexLeaves(treeNodes: readonly TreeNode[], nodes: readonly RankedNode[]): LeafIndex {
  const leafIndex = new Map<TreeNode, RankedNode[]>(treeNodes.map((treeNode) => [treeNode, []]));
  for (const node of nodes) {
    for (let ancestor: TreeNode | undefined = node.treeNode; ancestor; ancestor = ancestor.parent) {
      getRequired(leafIndex, ancestor).push(node);
    }
  }
  return leafIndex;
}

/**
 * Adds a flow edge for each link, oriented along a topological order, and returns the nodes in that order. A link of
 * a cluster counts as a link of each leaf in it.
 */
function addLinkEdges(nodes: readonly RankedNode[], links: readonly Link[], leafIndex: LeafIndex): RankedNode[] {
  const pairs: { source: RankedNode; target: RankedNode }[] = [];
  for (const link of links) {
    if (isAncestor(link.source, link.target) || isAncestor(link.target, link.source)) continue;
    for (const source of getRequired(leafIndex, link.source)) {
      for (const target of getRequired(leafIndex, link.target)) {
        pairs.push({ source, target });
        if (link.edge.isDirected) source.targets.push(target);
      }
    }
  }

  const sortedNodes = sortTopologically(nodes);
  sortedNodes.forEach((node, index) => (node.orderIndex = index));
  for (const { source, target } of pairs) {
    if (source.orderIndex < target.orderIndex) addFlowEdge(source.flowNode, target.flowNode, 1, 1);
    else addFlowEdge(target.flowNode, source.flowNode, 1, 1);
  }
  return sortedNodes;
}

/** Adds two flow nodes that enclose the leaves of a cluster and pull towards each other. */
function addClusterSides(leaves: readonly RankedNode[]): { left: FlowNode; right: FlowNode } {
  const left = createFlowNode();
  const right = createFlowNode();
  addFlowEdge(left, right, 0, CLUSTER_WIDTH_WEIGHT);
  for (const { flowNode } of leaves) {
    addFlowEdge(left, flowNode, 0, 0);
    addFlowEdge(flowNode, right, 0, 0);
  }
  return { left, right };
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
