import { getRequired } from '../lookup';
import type { Graph, GraphEdge, GraphNode } from './graph';

/** One note fits above a node and one below. Further notes are laid out like other nodes. */
const MAX_ATTACHED_NOTES = 2;

/** A graph node with its position in the cluster tree and its range of layers. */
export interface TreeNode {
  readonly node: GraphNode;
  readonly parent: TreeNode | undefined;
  readonly compartmentIndex: number;
  /** Empty unless the node is a cluster. */
  children: TreeNode[];
  readonly attachedNotes: { readonly node: GraphNode; readonly edge: GraphEdge }[];
  readonly selfLoops: GraphEdge[];
  firstLayerIndex: number;
  lastLayerIndex: number;
}

/** An edge between two different tree nodes. */
export interface Link {
  readonly edge: GraphEdge;
  readonly source: TreeNode;
  readonly target: TreeNode;
}

/** Nodes that are connected by edges or clusters. A cluster precedes its children. */
export interface Component {
  readonly treeNodes: TreeNode[];
  readonly links: Link[];
}

export function isCluster(treeNode: TreeNode): boolean {
  return treeNode.children.length > 0;
}

/** Splits the graph into connected components, in the order of their first nodes. */
export function listComponents(graph: Graph): Component[] {
  const treeNodes = createTreeNodes(graph.nodes);
  const links: Link[] = [];
  for (const edge of graph.edges) {
    const source = getRequired(treeNodes, edge.source);
    const target = getRequired(treeNodes, edge.target);
    if (source === target) source.selfLoops.push(edge);
    else links.push({ edge, source, target });
  }
  const attachedNotes = attachNotes(links);
  return partitionGraph(
    [...treeNodes.values()].filter((treeNode) => !attachedNotes.has(treeNode)),
    links.filter(({ source, target }) => !attachedNotes.has(source) && !attachedNotes.has(target)),
  );
}

function createTreeNodes(rootNodes: readonly GraphNode[]): Map<GraphNode, TreeNode> {
  const treeNodes = new Map<GraphNode, TreeNode>();
  const addNode = (node: GraphNode, parent: TreeNode | undefined, compartmentIndex: number): void => {
    const treeNode: TreeNode = {
      node,
      parent,
      compartmentIndex,
      children: [],
      attachedNotes: [],
      selfLoops: [],
      firstLayerIndex: 0,
      lastLayerIndex: 0,
    };
    treeNodes.set(node, treeNode);
    parent?.children.push(treeNode);
    node.compartments?.forEach((children, index) => children.forEach((child) => addNode(child, treeNode, index)));
  };
  for (const node of rootNodes) addNode(node, undefined, 0);
  return treeNodes;
}

/** Adds each note that has a single link to the node at its other end, and returns those notes. */
function attachNotes(links: readonly Link[]): Set<TreeNode> {
  const noteDegrees = new Map<TreeNode, number>();
  for (const { source, target } of links) {
    if (source.node.isNote) noteDegrees.set(source, (noteDegrees.get(source) ?? 0) + 1);
    if (target.node.isNote) noteDegrees.set(target, (noteDegrees.get(target) ?? 0) + 1);
  }
  const attachedNotes = new Set<TreeNode>();
  for (const { edge, source, target } of links) {
    const [note, host] = source.node.isNote ? [source, target] : [target, source];
    if (noteDegrees.get(note) !== 1 || !canAttachNote(note, host)) continue;
    host.attachedNotes.push({ node: note.node, edge });
    attachedNotes.add(note);
  }
  const parents = new Set([...attachedNotes].flatMap((note) => note.parent ?? []));
  for (const parent of parents) parent.children = parent.children.filter((child) => !attachedNotes.has(child));
  return attachedNotes;
}

function canAttachNote(note: TreeNode, host: TreeNode): boolean {
  const isSibling = note.parent === host.parent && note.compartmentIndex === host.compartmentIndex;
  const hasSpace = host.attachedNotes.length < MAX_ATTACHED_NOTES;
  return isSibling && hasSpace && !host.node.isNote && !isCluster(host) && note.selfLoops.length === 0;
}

function partitionGraph(treeNodes: readonly TreeNode[], links: readonly Link[]): Component[] {
  const neighbors = new Map(treeNodes.map((treeNode) => [treeNode, [...treeNode.children]]));
  for (const treeNode of treeNodes) {
    if (treeNode.parent) getRequired(neighbors, treeNode).push(treeNode.parent);
  }
  for (const { source, target } of links) {
    getRequired(neighbors, source).push(target);
    getRequired(neighbors, target).push(source);
  }

  const components: Component[] = [];
  const componentsByNode = new Map<TreeNode, Component>();
  for (const start of treeNodes) {
    if (componentsByNode.has(start)) continue;
    const component: Component = { treeNodes: [], links: [] };
    components.push(component);
    // Iterating a set also visits the values that are added meanwhile.
    const reachedNodes = new Set([start]);
    for (const treeNode of reachedNodes) {
      componentsByNode.set(treeNode, component);
      for (const neighbor of getRequired(neighbors, treeNode)) reachedNodes.add(neighbor);
    }
  }
  for (const treeNode of treeNodes) getRequired(componentsByNode, treeNode).treeNodes.push(treeNode);
  for (const link of links) getRequired(componentsByNode, link.source).links.push(link);
  return components;
}
