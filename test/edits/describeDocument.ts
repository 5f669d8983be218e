import * as dmn from '@terrace/dmn';
import type { DmnDocument } from '@terrace/dmn';

/**
 * Returns the projection of a document with each key replaced by an index, so that a reopened file compares equal.
 * A generated layout is left out: it fits the names that the elements had when the file was opened.
 */
export function describeDocument(document: DmnDocument): unknown {
  const labelsByKey = new Map<unknown, string>();
  dmn.listElements(document).forEach(({ key }, index) => labelsByKey.set(key, `element ${index}`));
  dmn.listImportedElements(document).forEach(({ key, id }) => labelsByKey.set(key, `imported ${id}`));
  dmn.listConnections(document).forEach(({ key }, index) => labelsByKey.set(key, `connection ${index}`));
  const importedKeys = new Set(dmn.listImportedElements(document).map(({ key }) => key));
  const description = {
    properties: dmn.getModelProperties(document),
    elements: dmn.listElements(document),
    connections: dmn.listConnections(document),
    diagrams: dmn.listDiagrams(document).map(({ name, isGenerated, shapes, edges }) => {
      // The kind of a placeholder is inferred from the references that the file had when it was opened.
      const ownShapes = shapes.filter(({ elementKey }) => !importedKeys.has(elementKey));
      const placeholders = shapes
        .filter(({ elementKey }) => importedKeys.has(elementKey))
        .map(({ key, bounds }) => ({ key, bounds }));
      const ownEdges = edges.map((edge) =>
        importedKeys.has(edge.sourceShapeKey) || importedKeys.has(edge.targetShapeKey) ? { key: edge.key } : edge,
      );
      return isGenerated ? { name } : { name, shapes: ownShapes, placeholders, edges: ownEdges };
    }),
    tables: dmn.listDecisionTables(document),
  };
  const replaceKeys = (name: string, value: unknown): unknown => {
    if (!/^key$|Keys?$/.test(name)) return value;
    return [value].flat().map((key) => labelsByKey.get(key) ?? typeof key);
  };
  return JSON.parse(JSON.stringify(description, replaceKeys));
}
