import type { NodeKey } from '@terrace/xml';

import { appendToList } from '../model/maps';
import type { Connection } from '../model/types';

/** The edge lists and stacks are linked lists, because growing an array is slow on Hermes. */
interface Vertex {
  readonly key: NodeKey;
  /** The first outgoing edge that the search has not followed yet. */
  pendingEdge: Edge | undefined;
  /** 0 until the search reaches the vertex. */
  discoveryIndex: number;
  lowLink: number;
  /** The vertex from which the search reached this one. */
  parent: Vertex | undefined;
  /** The next vertex on the stack of those that have no component yet. */
  nextUnassigned: Vertex | undefined;
  componentRoot: Vertex | undefined;
}

interface Edge {
  readonly key: NodeKey;
  readonly source: Vertex;
  readonly target: Vertex;
  /** Another edge of `source`. */
  readonly nextEdge: Edge | undefined;
}

/** Elements that all depend on each other, and the requirements between them. */
export interface Cycle {
  readonly memberKeys: readonly NodeKey[];
  /** In document order. */
  readonly connectionKeys: readonly NodeKey[];
}

function createEdges(connections: readonly Connection[]): Edge[] {
  const vertices = new Map<NodeKey, Vertex>();
  function getVertex(key: NodeKey): Vertex {
    let vertex = vertices.get(key);
    if (!vertex) {
      vertex = {
        key,
        pendingEdge: undefined,
        discoveryIndex: 0,
        lowLink: 0,
        parent: undefined,
        nextUnassigned: undefined,
        componentRoot: undefined,
      };
      vertices.set(key, vertex);
    }
    return vertex;
  }
  return connections.flatMap(({ key, kind, sourceKey, targetKey }) => {
    if ((kind !== 'information' && kind !== 'knowledge') || sourceKey === undefined || targetKey === undefined)
      return [];
    const source = getVertex(sourceKey);
    source.pendingEdge = { key, source, target: getVertex(targetKey), nextEdge: source.pendingEdge };
    return source.pendingEdge;
  });
}

/** Tarjan's strongly connected components, without recursion because a chain can be thousands of elements long. */
function assignComponents(edges: readonly Edge[]): void {
  let unassigned: Vertex | undefined;
  let discoveryCount = 0;

  function enterVertex(vertex: Vertex, parent: Vertex | undefined): Vertex {
    discoveryCount += 1;
    vertex.discoveryIndex = discoveryCount;
    vertex.lowLink = discoveryCount;
    vertex.parent = parent;
    vertex.nextUnassigned = unassigned;
    unassigned = vertex;
    return vertex;
  }

  function leaveVertex(vertex: Vertex): Vertex | undefined {
    if (vertex.lowLink === vertex.discoveryIndex) {
      for (; unassigned && !vertex.componentRoot; unassigned = unassigned.nextUnassigned) {
        unassigned.componentRoot = vertex;
      }
    }
    return vertex.parent;
  }

  for (const { source } of edges) {
    let vertex = source.discoveryIndex === 0 ? enterVertex(source, undefined) : undefined;
    while (vertex) {
      const edge = vertex.pendingEdge;
      if (!edge) {
        vertex = leaveVertex(vertex);
      } else if (edge.target.discoveryIndex === 0) {
        vertex = enterVertex(edge.target, vertex);
      } else {
        if (!edge.target.componentRoot) vertex.lowLink = Math.min(vertex.lowLink, edge.target.lowLink);
        vertex.pendingEdge = edge.nextEdge;
      }
    }
  }
}

export function findCycles(connections: readonly Connection[]): Cycle[] {
  const edges = createEdges(connections);
  assignComponents(edges);
  const edgesByComponent = new Map<Vertex | undefined, Edge[]>();
  for (const edge of edges) {
    const { componentRoot } = edge.source;
    if (componentRoot === edge.target.componentRoot) appendToList(edgesByComponent, componentRoot, edge);
  }
  return Array.from(edgesByComponent.values(), (cycleEdges) => ({
    memberKeys: Array.from(new Set(cycleEdges.map(({ source }) => source.key))),
    connectionKeys: cycleEdges.map(({ key }) => key),
  }));
}
