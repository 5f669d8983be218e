/** Bounds the time on unusual graphs. The ranks are valid after every round, only not yet optimal. */
const MAX_ROUND_COUNT = 500;

export interface FlowNode {
  readonly inEdges: FlowEdge[];
  readonly outEdges: FlowEdge[];
  rank: number;
  /** The flow that the node has yet to send, or if negative, to receive. */
  excess: number;
  /** The last round whose search reached the node. */
  searchRound: number;
}

interface FlowEdge {
  readonly source: FlowNode;
  readonly target: FlowNode;
  readonly minLength: number;
  flow: number;
}

/** A node in the search forest, reached from `parent` along or against `edge`. A sender has neither. */
interface SearchStep {
  readonly node: FlowNode;
  readonly parent: SearchStep | undefined;
  readonly edge: FlowEdge | undefined;
  /** The flow that the node and its descendants can take. */
  demand: number;
}

export function createFlowNode(): FlowNode {
  return { inEdges: [], outEdges: [], rank: 0, excess: 0, searchRound: 0 };
}

/** Requires `target` to be at least `minLength` ranks after `source`. Each rank between them costs `weight`. */
export function addFlowEdge(source: FlowNode, target: FlowNode, minLength: number, weight: number): void {
  const edge = { source, target, minLength, flow: 0 };
  source.outEdges.push(edge);
  target.inEdges.push(edge);
  source.excess += weight;
  target.excess -= weight;
}

/**
 * Sets the ranks so that every edge has its minimum length and the weighted total length is as small as possible.
 * `sortedNodes` must be in topological order.
 *
 * This is the dual of a minimum-cost flow, solved by the primal-dual method: a node with more outgoing than incoming
 * weight sends flow along edges without slack, and the nodes from which the flow cannot drain move right together.
 */
export function minimizeEdgeLengths(sortedNodes: readonly FlowNode[]): void {
  for (const node of sortedNodes) {
    node.rank = node.inEdges.reduce((rank, { source, minLength }) => Math.max(rank, source.rank + minLength), 0);
  }
  let senders = sortedNodes.filter(({ excess }) => excess > 0).reverse();
  for (const node of senders) {
    node.rank += node.outEdges.reduce((slack, edge) => Math.min(slack, getSlack(edge)), Infinity);
  }

  for (let round = 1; round <= MAX_ROUND_COUNT && senders.length > 0; round++) {
    const steps = searchResidualGraph(senders, round);
    if (steps.some(({ node }) => node.excess < 0)) sendFlow(steps);
    else moveRight(steps, round);
    senders = senders.filter(({ excess }) => excess > 0);
  }
}

/** Searches breadth-first along edges without slack, and against edges that carry flow. */
function searchResidualGraph(senders: readonly FlowNode[], round: number): SearchStep[] {
  const steps: SearchStep[] = [];
  const visitNode = (node: FlowNode, parent?: SearchStep, edge?: FlowEdge): void => {
    node.searchRound = round;
    steps.push({ node, parent, edge, demand: Math.max(0, -node.excess) });
  };
  for (const node of senders) visitNode(node);
  for (const parent of steps) {
    for (const edge of parent.node.outEdges) {
      if (edge.target.searchRound !== round && getSlack(edge) === 0) visitNode(edge.target, parent, edge);
    }
    for (const edge of parent.node.inEdges) {
      if (edge.source.searchRound !== round && edge.flow > 0) visitNode(edge.source, parent, edge);
    }
  }
  return steps;
}

function sendFlow(steps: readonly SearchStep[]): void {
  for (const step of steps.slice().reverse()) {
    const { node, parent, edge, demand } = step;
    if (!parent || !edge || demand === 0) continue;
    if (edge.source === node) step.demand = Math.min(demand, edge.flow);
    parent.demand += step.demand;
  }
  for (const { node, parent, edge, demand } of steps) {
    if (!parent || !edge || demand === 0) continue;
    const amount = Math.min(demand, Math.max(0, parent.node.excess));
    edge.flow += edge.target === node ? amount : -amount;
    parent.node.excess -= amount;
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

function getSlack({ source, target, minLength }: FlowEdge): number {
  return target.rank - source.rank - minLength;
}
