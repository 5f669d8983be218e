import { getItem, getRequired } from '../lookup';
import { isCluster, type Component, type Link, type TreeNode } from './components';
import type { Entry, Layer, LayeredGraph, Route, Slice, Vertex, VertexKind } from './layeredGraph';
import { CLUSTER_HEADER_PT, CLUSTER_PADDING_PT, NOTE_GAP_PT, SELF_LOOP_SIZE_PT } from './spacing';

/**
 * Passages can grow quadratically with the graph. If there would be more than the allowance plus this many per link,
 * the links that need more than this many become bypasses.
 */
const PASSAGES_PER_LINK = 8;
const PASSAGE_ALLOWANCE = 4000;

interface GraphBuilder {
  readonly layers: Layer[];
  readonly vertices: Map<TreeNode, Vertex>;
  readonly slices: Map<TreeNode, Slice[]>;
}

/** Creates the vertices of a component whose layers are assigned, so that every edge joins adjacent layers. */
export function createLayeredGraph({ treeNodes, links }: Component): LayeredGraph {
  const layerCount = treeNodes.reduce((count, { lastLayerIndex }) => Math.max(count, lastLayerIndex + 1), 0);
  const builder: GraphBuilder = {
    layers: Array.from({ length: layerCount }, (_, index) => ({ index, entries: [], vertices: [], left: 0, right: 0 })),
    vertices: new Map(),
    slices: new Map(),
  };
  for (const treeNode of treeNodes) {
    if (isCluster(treeNode)) addCluster(builder, treeNode);
    else addLeaf(builder, treeNode);
  }
  const passageCount = links.reduce((count, link) => count + Math.max(0, countPassages(link)), 0);
  const isWithinBudget = passageCount <= PASSAGE_ALLOWANCE + PASSAGES_PER_LINK * links.length;
  const routes = links.map((link) => addRoute(builder, link, isWithinBudget ? Infinity : PASSAGES_PER_LINK));
  return { ...builder, routes };
}

function addLeaf(builder: GraphBuilder, treeNode: TreeNode): void {
  const { node, attachedNotes, selfLoops, firstLayerIndex } = treeNode;
  const [noteAbove, noteBelow] = attachedNotes.map((note) => note.node.size);
  const spaceAbove = noteAbove ? noteAbove.height + NOTE_GAP_PT : selfLoops.length > 0 ? SELF_LOOP_SIZE_PT : 0;
  const spaceBelow = noteBelow ? noteBelow.height + NOTE_GAP_PT : 0;
  const vertex = addVertex(
    getItem(builder.layers, firstLayerIndex),
    'node',
    Math.max(node.size.width, noteAbove?.width ?? 0, noteBelow?.width ?? 0),
    Math.ceil(node.size.height / 2 + spaceAbove),
    Math.ceil(node.size.height / 2 + spaceBelow),
  );
  if (noteAbove) vertex.noteDistance = node.size.height / 2 + NOTE_GAP_PT;
  getSiblingEntries(builder, treeNode, firstLayerIndex).push(vertex);
  builder.vertices.set(treeNode, vertex);
}

function addCluster(builder: GraphBuilder, cluster: TreeNode): void {
  const { node, firstLayerIndex, lastLayerIndex } = cluster;
  const widthPerLayer = (node.size.width - 2 * CLUSTER_PADDING_PT) / (lastLayerIndex - firstLayerIndex + 1);
  const slices: Slice[] = [];
  for (const layer of builder.layers.slice(firstLayerIndex, lastLayerIndex + 1)) {
    const compartments = (node.compartments ?? []).map((): Entry[] => []);
    const borders = [
      addVertex(layer, 'topBorder', widthPerLayer, CLUSTER_HEADER_PT, 0),
      ...compartments.slice(1).map(() => addVertex(layer, 'divider', 0, 0, 0)),
      addVertex(layer, 'bottomBorder', 0, 0, 0),
    ];
    const previous = slices.at(-1);
    const slice: Slice = {
      kind: 'slice',
      borders,
      compartments,
      previous,
      next: undefined,
      position: 0,
      barycenter: 0,
    };
    if (previous) {
      previous.next = slice;
      borders.forEach((border, index) => {
        border.previousBorder = getItem(previous.borders, index);
        connectVertices(border.previousBorder, border);
      });
    }
    slices.push(slice);
    getSiblingEntries(builder, cluster, layer.index).push(slice);
  }
  builder.slices.set(cluster, slices);
  builder.vertices.set(cluster, getItem(getItem(slices, 0).borders, 0));
}

/** Returns the number of layers between the ends. It is negative if their layer ranges overlap. */
function countPassages({ source, target }: Link): number {
  return Math.max(target.firstLayerIndex - source.lastLayerIndex, source.firstLayerIndex - target.lastLayerIndex) - 1;
}

function addRoute(builder: GraphBuilder, link: Link, maxPassageCount: number): Route {
  const isReversed = link.target.lastLayerIndex < link.source.firstLayerIndex;
  const [left, right] = isReversed ? [link.target, link.source] : [link.source, link.target];
  const start = builder.slices.get(left)?.at(-1)?.borders[0] ?? getRequired(builder.vertices, left);
  const end = getRequired(builder.vertices, right);
  const passageCount = countPassages(link);
  const isBypass = passageCount < 0 || passageCount > maxPassageCount;
  const passages: Vertex[] = [];
  if (!isBypass) {
    for (let layerIndex = start.layer.index + 1; layerIndex < end.layer.index; layerIndex++) {
      const passage = addVertex(getItem(builder.layers, layerIndex), 'passage', 0, 0, 0);
      getPassageEntries(builder, left, right, layerIndex).push(passage);
      connectVertices(passages.at(-1) ?? start, passage);
      passages.push(passage);
    }
    connectVertices(passages.at(-1) ?? start, end);
  }
  return { link, isReversed, isBypass, start, passages, end };
}

/** An edge runs inside the clusters of its ends wherever they reach, so that it enters and leaves by their sides. */
function getPassageEntries(builder: GraphBuilder, left: TreeNode, right: TreeNode, layerIndex: number): Entry[] {
  const leftSibling = findAncestorBesideLayer(left, layerIndex);
  const rightSibling = findAncestorBesideLayer(right, layerIndex);
  return getSiblingEntries(builder, rightSibling.parent ? rightSibling : leftSibling, layerIndex);
}

/** Returns `treeNode` or its nearest ancestor whose parent reaches the layer, or else its root. */
function findAncestorBesideLayer(treeNode: TreeNode, layerIndex: number): TreeNode {
  const { parent } = treeNode;
  if (!parent || (parent.firstLayerIndex <= layerIndex && layerIndex <= parent.lastLayerIndex)) return treeNode;
  return findAncestorBesideLayer(parent, layerIndex);
}

/** Returns the entries of one layer that share the compartment of `treeNode`. */
function getSiblingEntries(builder: GraphBuilder, treeNode: TreeNode, layerIndex: number): Entry[] {
  const { parent, compartmentIndex } = treeNode;
  if (!parent) return getItem(builder.layers, layerIndex).entries;
  const slice = getItem(getRequired(builder.slices, parent), layerIndex - parent.firstLayerIndex);
  return getItem(slice.compartments, compartmentIndex);
}

function addVertex(layer: Layer, kind: VertexKind, width: number, extentAbove: number, extentBelow: number): Vertex {
  const vertex: Vertex = {
    kind,
    layer,
    predecessors: [],
    successors: [],
    width,
    extentAbove,
    extentBelow,
    noteDistance: Infinity,
    previousBorder: undefined,
    position: layer.vertices.length,
    barycenter: 0,
    y: 0,
    slope: 0,
  };
  layer.vertices.push(vertex);
  return vertex;
}

function connectVertices(predecessor: Vertex, successor: Vertex): void {
  predecessor.successors.push(successor);
  successor.predecessors.push(predecessor);
}
