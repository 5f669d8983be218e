import type { NodeKey } from '@terrace/xml';

import { createEdge } from '../diagram/edgeRouting';
import { getShape } from '../diagram/queries';
import type { DmnDocument } from '../document/DmnDocument';
import { beginConnectionEdit, getConnectionEnd } from '../editing/connectionEnds';
import { commitDiagramEdit } from '../editing/geometryChange';
import { insertConnectionNode } from '../editing/modelNodes';
import { checkConnection, getAllowedKind, type ConnectionParameters } from '../rules/checkConnection';

interface AddedConnection {
  readonly document: DmnDocument;
  /** Also the key of the new edge. */
  readonly connectionKey: NodeKey;
}

/** Adds a requirement or an association and its edge. @throws RangeError if `checkConnection` refuses it. */
export function connectShapes(document: DmnDocument, parameters: ConnectionParameters): AddedConnection {
  const { diagramIndex, sourceShapeKey, targetShapeKey } = parameters;
  const kind = getAllowedKind(checkConnection(document, parameters));
  const edit = beginConnectionEdit(document, diagramIndex, [sourceShapeKey, targetShapeKey]);
  const source = getShape(edit.diagram, sourceShapeKey);
  const target = getShape(edit.diagram, targetShapeKey);
  const connected = insertConnectionNode(
    edit.document,
    kind,
    getConnectionEnd(edit, source),
    getConnectionEnd(edit, target),
  );
  const edge = createEdge(connected.connectionKey, kind, source, target);
  return {
    document: commitDiagramEdit({ ...edit, document: connected.document }, { shapes: [], edges: [edge] }),
    connectionKey: connected.connectionKey,
  };
}
