/** Bounds the time on unusual graphs. The ranks are valid after every round, only not yet optimal. */
const MAX_ROUND_COUNT = 200;

export interface FlowNode {
  readonly inEdges: FlowEdge[];
  readonly outEdges: FlowEdge[];
  rank: number;
  /** The flow that the node has yet to send, or if negative, to receive. */
  excess: number;
  /** The last round whose search reached the node. */
  searchRound: number;
}

export interface FlowEdge {
  readonly source: FlowNode;
  readonly target: FlowNode;
  flow: number;
}

/** A node in the search forest, reached from `parent` along or against `edge`. */
interface SearchStep {
  readonly node: FlowNode;
  readonly arrival?: { readonly parent: SearchStep; readonly edge: FlowEdge };
  /** The flow that the node and its descendants can take. */
  demand: number;
}

/**
 * Sets the ranks so that each target comes after its source and the edges are as short in total as possible.
 * `sortedNodes` must be in topological order.
 *
 * This is the dual of a minimum-cost flow, solved by the primal-dual method: a node with more outgoing than incoming
 * edges sends flow along edges of length 1, and the nodes from which the flow cannot drain move right together.
 */
export function minimizeEdgeLengths(sortedNodes: readonly FlowNode[]): void {
  for (const node of sortedNodes) {
    node.rank = node.inEdges.reduce((rank, { source }) => Math.max(rank, source.rank + 1), 0);
    node.excess = node.outEdges.length - node.inEdges.length;
  }
  let senders = sortedNodes.filter(({ excess }) => excess > 0).reverse();
  for (const node of senders) {
    node.rank = node.outEdges.reduce((rank, { target }) => Math.min(rank, target.rank - 1), Infinity);
  }

  for (let round = 1; round <= MAX_ROUND_COUNT && senders.length > 0; round++) {
    const steps = searchResidualGraph(senders, round);
    if (steps.some(({ node }) => node.excess < 0)) sendFlow(steps);
    else moveRight(steps, round);
    senders = senders.filter(({ excess }) => excess > 0);
  }
}

/** Searches breadth-first along edges of length 1, and against edges that carry flow. */
function searchResidualGraph(senders: readonly FlowNode[], round: number): SearchStep[] {
  const steps: SearchStep[] = [];
  const visitNode = (node: FlowNode, arrival: SearchStep['arrival']): void => {
    node.searchRound = round;
    steps.push({ node, arrival, demand: Math.max(0, -node.excess) });
  };
  for (const node of senders) visitNode(node, undefined);
  for (const parent of steps) {
    for (const edge of parent.node.outEdges) {
      if (edge.target.searchRound !== round && getSlack(edge) === 0) visitNode(edge.target, { parent, edge });
    }
    for (const edge of parent.node.inEdges) {
      if (edge.source.searchRound !== round && edge.flow > 0) visitNode(edge.source, { parent, edge });
    }
  }
  return steps;
}

function sendFlow(steps: readonly SearchStep[]): void {
  for (const step of [...steps].reverse()) {
    if (!step.arrival) continue;
    const { parent, edge } = step.arrival;
    if (edge.source === step.node) step.demand = Math.min(step.demand, edge.flow);
    parent.demand += step.demand;
  }
  for (const { node, arrival, demand } of steps) {
    if (!arrival) continue;
    const amount = Math.min(demand, Math.max(0, arrival.parent.node.excess));
    arrival.edge.flow += arrival.edge.target === node ? amount : -amount;
    arrival.parent.node.excess -= amount;
    node.excess += amount;
  }
}

function moveRight(steps: readonly SearchStep[], round: number): void {
  let distance = Infinity;
  for (const { node } of steps) {
    for (const edge of node.outEdges) {
      if (edge.target.searchRound !== round) distance = Math.min(distance, getSlack(edge));
    }
  }
  for (const { node } of steps) node.rank += distance;
}

function getSlack({ source, target }: FlowEdge): number {
  return target.rank - source.rank - 1;
}
