import { storeDiagram } from '../diagram/diagramEdit';
import { resolveSelection } from '../diagram/queries';
import type { DmnDocument } from '../document/DmnDocument';
import { getElement } from '../model/queries';
import { copyShapes } from './copyShapes';
import type { ShapeSelection } from './moveShapes';
import { pasteShapes, type PastedShapes } from './pasteShapes';

/** Adds copies of the shapes in the first free position below them. Placeholders are not copied. */
export function duplicateShapes(document: DmnDocument, selection: ShapeSelection): PastedShapes {
  const { diagramIndex, shapeKeys } = selection;
  const { shapes } = resolveSelection(document, { diagramIndex, keys: shapeKeys });
  if (shapes.every(({ elementKey }) => getElement(document, elementKey).isImported)) return { document, shapeKeys: [] };
  const storedDocument = storeDiagram(document);
  return pasteShapes(storedDocument, { diagramIndex, text: copyShapes(storedDocument, selection) });
}
