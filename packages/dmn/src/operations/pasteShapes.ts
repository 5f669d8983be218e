import { getBoundingBox, roundPoint, subtractPoints, type Point } from '@terrace/layout';
import type { NodeKey } from '@terrace/xml';

import { beginDiagramEdit, writeGeometry } from '../diagram/diagramEdit';
import { translateEdge } from '../diagram/edgeRouting';
import { createRoundedBounds, findFreePosition, translateShape } from '../diagram/placement';
import { getDiagram } from '../diagram/queries';
import type { Diagram, GeometryChange } from '../diagram/types';
import type { DmnDocument } from '../document/DmnDocument';
import { DmnParseError } from '../document/DmnParseError';
import { parseDocumentText } from '../document/parseDocument';
import { cloneElements } from '../editing/cloneElements';
import { insertNodes } from '../editing/modelNodes';
import { PasteError } from '../editing/PasteError';
import { listElements } from '../model/queries';

interface PasteShapesParameters {
  readonly diagramIndex: number;
  /** The result of `copyShapes`, or any DMN document. */
  readonly text: string;
  /** Defaults to the position that the shapes were copied from. They move below whatever is in the way. */
  readonly center?: Point;
}

export interface PastedShapes {
  readonly document: DmnDocument;
  readonly shapeKeys: readonly NodeKey[];
}

function parseClipboard(text: string): DmnDocument {
  try {
    return parseDocumentText(text);
  } catch (error) {
    if (!(error instanceof DmnParseError)) throw error;
    throw new PasteError('notDiagramContent', 'text is not a DMN document', { cause: error });
  }
}

/** Returns the geometry of the copies: one shape per element and one edge per connection. */
function mapGeometry(diagram: Diagram, keysBySourceKey: ReadonlyMap<NodeKey, NodeKey>): GeometryChange {
  const shapes = diagram.shapes.flatMap((shape) => {
    const key = keysBySourceKey.get(shape.key);
    return key === undefined ? [] : { ...shape, key, elementKey: key };
  });
  const edges = diagram.edges.flatMap((edge) => {
    const key = keysBySourceKey.get(edge.key);
    const sourceShapeKey = keysBySourceKey.get(edge.sourceShapeKey);
    const targetShapeKey = keysBySourceKey.get(edge.targetShapeKey);
    const isCopied = key !== undefined && sourceShapeKey !== undefined && targetShapeKey !== undefined;
    return isCopied ? { ...edge, key, connectionKey: key, sourceShapeKey, targetShapeKey } : [];
  });
  return { shapes, edges };
}

/** Adds the elements of clipboard text, converted to the document's DMN version. @throws PasteError */
export function pasteShapes(
  document: DmnDocument,
  { diagramIndex, text, center }: PasteShapesParameters,
): PastedShapes {
  const clipboard = parseClipboard(text);
  if (listElements(clipboard).length === 0) throw new PasteError('notDiagramContent', 'text has no DMN element');
  const edit = beginDiagramEdit(document, diagramIndex);
  const { nodes, keysBySourceKey } = cloneElements(clipboard, edit.document);
  const { shapes, edges } = mapGeometry(getDiagram(clipboard, 0), keysBySourceKey);
  const copiedBounds = getBoundingBox(shapes.map(({ bounds }) => bounds));
  const freeBounds = findFreePosition(
    center ? createRoundedBounds(center, copiedBounds) : copiedBounds,
    edit.diagram.shapes,
    shapes.some(({ kind }) => kind === 'group'),
  );
  const offset = roundPoint(subtractPoints(freeBounds, copiedBounds));
  const change = {
    shapes: shapes.map((shape) => translateShape(shape, offset)),
    edges: edges.map((edge) => translateEdge(edge, offset)),
  };
  return {
    document: writeGeometry({ ...edit, document: insertNodes(edit.document, edit.document.root.key, nodes) }, change),
    shapeKeys: shapes.map(({ key }) => key),
  };
}
