import type { NodeKey } from '@terrace/xml';

import type { Connection } from '../model/types';

interface Vertex {
  readonly key: NodeKey;
  readonly edges: { readonly key: NodeKey; readonly target: Vertex }[];
  nextEdgeIndex: number;
  /** 0 until the search reaches the vertex. */
  discoveryIndex: number;
  lowLink: number;
  component: readonly Vertex[] | undefined;
}

/** Elements that all depend on each other, and the requirements between them. */
export interface Cycle {
  readonly memberKeys: readonly NodeKey[];
  readonly connectionKeys: readonly NodeKey[];
}

function buildGraph(connections: readonly Connection[]): Map<NodeKey, Vertex> {
  const vertices = new Map<NodeKey, Vertex>();
  function getVertex(key: NodeKey): Vertex {
    let vertex = vertices.get(key);
    if (!vertex) {
      vertex = { key, edges: [], nextEdgeIndex: 0, discoveryIndex: 0, lowLink: 0, component: undefined };
      vertices.set(key, vertex);
    }
    return vertex;
  }
  connections.forEach(({ key, kind, sourceKey, targetKey }) => {
    if ((kind !== 'information' && kind !== 'knowledge') || sourceKey === undefined || targetKey === undefined) return;
    getVertex(sourceKey).edges.push({ key, target: getVertex(targetKey) });
  });
  return vertices;
}

/** Tarjan's strongly connected components, with an explicit stack because a chain can be thousands of elements long. */
export function findCycles(connections: readonly Connection[]): Cycle[] {
  const cycles: Cycle[] = [];
  const unassigned: Vertex[] = [];
  const path: Vertex[] = [];
  let discoveryCount = 0;

  function enterVertex(vertex: Vertex): void {
    discoveryCount += 1;
    vertex.discoveryIndex = discoveryCount;
    vertex.lowLink = discoveryCount;
    unassigned.push(vertex);
    path.push(vertex);
  }

  function closeComponent(root: Vertex): void {
    const component = unassigned.splice(unassigned.lastIndexOf(root));
    for (const member of component) member.component = component;
    if (!root.edges.some(({ target }) => target.component === component)) return;
    const edges = component.flatMap((member) => member.edges).filter(({ target }) => target.component === component);
    cycles.push({ memberKeys: component.map(({ key }) => key), connectionKeys: edges.map(({ key }) => key) });
  }

  buildGraph(connections).forEach((start) => {
    if (start.discoveryIndex === 0) enterVertex(start);
    for (let vertex = path[path.length - 1]; vertex; vertex = path[path.length - 1]) {
      const target = vertex.edges[vertex.nextEdgeIndex]?.target;
      if (target?.discoveryIndex === 0) {
        enterVertex(target);
      } else if (target) {
        if (!target.component) vertex.lowLink = Math.min(vertex.lowLink, target.lowLink);
        vertex.nextEdgeIndex += 1;
      } else {
        path.pop();
        if (vertex.lowLink === vertex.discoveryIndex) closeComponent(vertex);
      }
    }
  });
  return cycles;
}
