import * as dmn from '@terrace/dmn';
import type { Diagram, DmnDocument, Shape } from '@terrace/dmn';
import { addPoints, getCenter, subtractPoints, type Point } from '@terrace/layout';

import type { Random } from './random';
import type { RandomEdit, RandomEdits } from './randomEdit';

const MAX_SELECTION_SIZE = 4;
const CONNECTION_ATTEMPT_COUNT = 10;

interface EditContext {
  readonly document: DmnDocument;
  readonly random: Random;
  readonly diagramIndex: number;
  readonly diagram: Diagram;
  readonly shape: Shape | undefined;
  readonly service: Shape | undefined;
  readonly shapeKeys: readonly number[];
  readonly center: Point;
  readonly delta: Point;
}

function onDiagram(edit: (context: EditContext) => DmnDocument | undefined): RandomEdit {
  return (document, random) => {
    const diagramIndex = random.pickInteger(0, dmn.listDiagrams(document).length - 1);
    const diagram = dmn.getDiagram(document, diagramIndex);
    return edit({
      document,
      random,
      diagramIndex,
      diagram,
      shape: random.pickItem(diagram.shapes),
      service: random.pickItem(diagram.shapes.filter(({ kind }) => kind === 'decisionService')),
      shapeKeys: random.pickItems(diagram.shapes, MAX_SELECTION_SIZE).map(({ key }) => key),
      center: { x: random.pickInteger(-100, 900), y: random.pickInteger(-100, 700) },
      delta: { x: random.pickInteger(-200, 200), y: random.pickInteger(-200, 200) },
    });
  };
}

function connectRandomShapes({ document, random, diagramIndex, diagram }: EditContext): DmnDocument | undefined {
  for (let attempt = 0; attempt < CONNECTION_ATTEMPT_COUNT; attempt += 1) {
    const source = random.pickItem(diagram.shapes);
    const target = random.pickItem(diagram.shapes);
    if (!source || !target) return undefined;
    const kind = random.pickOption([undefined, 'information', 'knowledge', 'authority', 'association']);
    const parameters = { diagramIndex, sourceShapeKey: source.key, targetShapeKey: target.key, kind };
    if (dmn.checkConnection(document, parameters).isAllowed) return dmn.connectShapes(document, parameters).document;
  }
  return undefined;
}

function reconnectRandomEdge({ document, random, diagramIndex, diagram }: EditContext): DmnDocument | undefined {
  const edge = random.pickItem(diagram.edges);
  if (!edge) return undefined;
  const end = random.pickOption(['source', 'target']);
  const candidates = diagram.shapes.map(({ key }) => ({ diagramIndex, edgeKey: edge.key, end, shapeKey: key }));
  const parameters = random.pickItem(candidates.filter((other) => dmn.checkReconnection(document, other).isAllowed));
  return parameters && dmn.reconnectEdge(document, parameters);
}

export const DIAGRAM_EDITS: RandomEdits = {
  addElement: onDiagram(({ document, random, diagramIndex, center }) => {
    const kind = random.pickItem(dmn.ELEMENT_KINDS.filter((other) => dmn.isElementKindSupported(document, other)));
    return kind && dmn.addElement(document, { diagramIndex, kind, name: random.pickText(), center }).document;
  }),
  quickCreateElement: onDiagram(({ document, random, diagramIndex, shape }) => {
    const option = shape && random.pickItem(dmn.listQuickCreateOptions(document, shape.elementKey));
    if (!shape || !option) return undefined;
    return dmn.quickCreateElement(document, { diagramIndex, shapeKey: shape.key, option, name: random.pickText() })
      .document;
  }),
  connectShapes: onDiagram(connectRandomShapes),
  reconnectEdge: onDiagram(reconnectRandomEdge),
  moveShapes: onDiagram(({ document, diagramIndex, shapeKeys, delta }) =>
    dmn.moveShapes(document, { diagramIndex, shapeKeys, delta }),
  ),
  dropIntoService: onDiagram(({ document, random, diagramIndex, diagram, service }) => {
    const decision = random.pickItem(diagram.shapes.filter(({ kind }) => kind === 'decision'));
    if (!service || !decision) return undefined;
    const position = addPoints(getCenter(service.bounds), { x: 0, y: random.pickInteger(-60, 60) });
    const delta = subtractPoints(position, getCenter(decision.bounds));
    return dmn.moveShapes(document, { diagramIndex, shapeKeys: [decision.key], delta });
  }),
  resizeShape: onDiagram(({ document, diagramIndex, shape, delta }) => {
    if (!shape) return undefined;
    const bounds = { ...shape.bounds, width: shape.bounds.width + delta.x, height: shape.bounds.height + delta.y };
    return dmn.resizeShape(document, { diagramIndex, shapeKey: shape.key, bounds });
  }),
  moveDivider: onDiagram(({ document, diagramIndex, service, delta }) => {
    if (service?.dividerY === undefined) return undefined;
    return dmn.moveDivider(document, { diagramIndex, shapeKey: service.key, dividerY: service.dividerY + delta.y });
  }),
  setServiceCollapsed: onDiagram(
    ({ document, diagramIndex, service }) =>
      service &&
      dmn.setServiceCollapsed(document, { diagramIndex, shapeKey: service.key, isCollapsed: !service.isCollapsed }),
  ),
  setWaypoints: onDiagram(({ document, random, diagramIndex, diagram, center }) => {
    const edge = random.pickItem(diagram.edges);
    if (!edge) return undefined;
    const bends = random.pickOption([[], [center], [center, addPoints(center, { x: 40, y: 0 })]]);
    const waypoints = [...edge.waypoints.slice(0, 1), ...bends, ...edge.waypoints.slice(-1)];
    return dmn.setWaypoints(document, { diagramIndex, edgeKey: edge.key, waypoints });
  }),
  groupShapes: onDiagram(({ document, random, diagramIndex, shapeKeys }) => {
    if (shapeKeys.length === 0 || !dmn.isElementKindSupported(document, 'group')) return undefined;
    return dmn.groupShapes(document, { diagramIndex, shapeKeys, name: random.pickText() }).document;
  }),
  createDecisionService: onDiagram(({ document, random, diagramIndex, shapeKeys }) => {
    const hasCandidates = dmn.listServiceCandidates(document, { diagramIndex, shapeKeys }).length > 0;
    if (!hasCandidates || !dmn.isElementKindSupported(document, 'decisionService')) return undefined;
    return dmn.createDecisionService(document, { diagramIndex, shapeKeys, name: random.pickText() }).document;
  }),
  fitShapeToName: onDiagram(
    ({ document, diagramIndex, shape }) => shape && dmn.fitShapeToName(document, { diagramIndex, shapeKey: shape.key }),
  ),
  alignShapes: onDiagram(({ document, random, diagramIndex, shapeKeys }) => {
    const alignment = random.pickOption(['left', 'center', 'right', 'top', 'middle', 'bottom']);
    return dmn.alignShapes(document, { diagramIndex, shapeKeys, alignment });
  }),
  distributeShapes: onDiagram(({ document, random, diagramIndex, shapeKeys }) =>
    dmn.distributeShapes(document, { diagramIndex, shapeKeys, axis: random.pickOption(['horizontal', 'vertical']) }),
  ),
  applyAutoLayout: onDiagram(({ document, diagramIndex }) => dmn.applyAutoLayout(document, { diagramIndex })),
  duplicateShapes: onDiagram(
    ({ document, diagramIndex, shapeKeys }) => dmn.duplicateShapes(document, { diagramIndex, shapeKeys }).document,
  ),
  cutAndPaste: onDiagram(({ document, diagramIndex, shapeKeys, center }) => {
    const { elements } = dmn.resolveSelection(document, { diagramIndex, keys: shapeKeys });
    if (elements.every(({ isImported }) => isImported)) return undefined;
    const text = dmn.copyShapes(document, { diagramIndex, shapeKeys });
    const cutDocument = dmn.deleteElements(document, { elementKeys: elements.map(({ key }) => key) });
    return dmn.pasteShapes(cutDocument, { diagramIndex, text, center }).document;
  }),
  deleteElements: (document, random) => {
    const candidates = [
      ...dmn.listElements(document),
      ...dmn.listImportedElements(document),
      ...dmn.listConnections(document),
    ];
    return dmn.deleteElements(document, { elementKeys: random.pickItems(candidates, 2).map(({ key }) => key) });
  },
  removeFromDiagram: onDiagram(
    ({ document, diagramIndex, shape }) =>
      shape && dmn.removeFromDiagram(document, { diagramIndex, shapeKeys: [shape.key] }),
  ),
  addToDiagram: onDiagram(({ document, random, diagramIndex, center }) => {
    const element = random.pickItem(dmn.listElementsNotOnDiagram(document, diagramIndex));
    return element && dmn.addToDiagram(document, { diagramIndex, elementKey: element.key, center });
  }),
};
