import { isContainerShape, type Diagram, type DmnDocument } from '@terrace/dmn';
import { getBoundingBox } from '@terrace/layout';
import { createEdgeItem, createShapeItem } from './sceneItems';
import type { Scene, SceneItem } from './types';

/** Turns a diagram into the items that every picture of it draws: the canvas, PNG, PDF and file previews. */
export function createScene(document: DmnDocument, diagram: Diagram): Scene {
  const containerItems: SceneItem[] = [];
  const shapeItems: SceneItem[] = [];
  for (const shape of diagram.shapes) {
    (isContainerShape(shape) ? containerItems : shapeItems).push(createShapeItem(document, shape));
  }
  const items = containerItems.concat(diagram.edges.map(createEdgeItem), shapeItems);
  return { items, bounds: getBoundingBox(items.map((item) => item.bounds)) };
}
