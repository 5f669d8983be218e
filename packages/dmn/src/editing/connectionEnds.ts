import type { NodeKey } from '@terrace/xml';

import { beginDiagramEdit, storeDiagram, type DiagramEdit } from '../diagram/diagramEdit';
import { getDiagram, getShape } from '../diagram/queries';
import type { Shape } from '../diagram/types';
import type { DmnDocument } from '../document/DmnDocument';
import { ensureReferenceableIds, getHref } from './elementIds';
import type { ConnectionEnd } from './modelNodes';

/** Begins an edit that refers to the elements of `shapeKeys`, giving them the IDs that this needs. */
export function beginConnectionEdit(
  document: DmnDocument,
  diagramIndex: number,
  shapeKeys: readonly NodeKey[],
): DiagramEdit {
  const diagram = getDiagram(document, diagramIndex);
  const elementKeys = shapeKeys.map((shapeKey) => getShape(diagram, shapeKey).elementKey);
  return beginDiagramEdit(ensureReferenceableIds(storeDiagram(document), elementKeys), diagramIndex);
}

export function getConnectionEnd({ index }: DiagramEdit, { elementKey, kind }: Shape): ConnectionEnd {
  return { key: elementKey, kind, href: getHref(index, elementKey) };
}
