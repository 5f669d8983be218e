import { findElement, type DmnDocument, type Edge, type Shape } from '@terrace/dmn';
import { expandBounds, getBoundingBox } from '@terrace/layout';
import { ARROWHEAD_LENGTH_PT, createEdgePaths } from './edgePaths';
import { createLabelLines } from './label';
import { isSameContent, type ShapeContent } from './shapeContent';
import { createShapePaths } from './shapePaths';
import type { SceneItem, ScenePath, SceneTextLine } from './types';

const NO_TEXT_LINES: readonly SceneTextLine[] = [];

const shapeItems = new WeakMap<Shape, { content: ShapeContent; item: SceneItem }>();
const edgeItems = new WeakMap<Edge, SceneItem>();

/** Returns the same item for as long as `shape` and what it shows of its element stay the same. */
export function createShapeItem(document: DmnDocument, shape: Shape): SceneItem {
  const content = findElement(document, shape.elementKey);
  if (content === undefined) {
    throw new Error(`shape.elementKey ${shape.elementKey} is not an element of the document`);
  }
  const cached = shapeItems.get(shape);
  if (cached && (cached.content === content || isSameContent(cached.content, content))) return cached.item;

  let paths: readonly ScenePath[] | undefined;
  let textLines: readonly SceneTextLine[] | undefined;
  const item: SceneItem = {
    key: shape.key,
    isEdge: false,
    bounds: shape.bounds,
    getPaths: () => (paths ??= createShapePaths(shape, content)),
    getTextLines: () => (textLines ??= createLabelLines(shape, content)),
  };
  shapeItems.set(shape, { content, item });
  return item;
}

/** Returns the same item for the same `edge`. Its bounds include the arrowhead. */
export function createEdgeItem(edge: Edge): SceneItem {
  const cachedItem = edgeItems.get(edge);
  if (cachedItem) return cachedItem;

  let paths: readonly ScenePath[] | undefined;
  const item: SceneItem = {
    key: edge.key,
    isEdge: true,
    bounds: expandBounds(getBoundingBox(edge.waypoints), ARROWHEAD_LENGTH_PT / 2),
    getPaths: () => (paths ??= createEdgePaths(edge.kind, edge.waypoints)),
    getTextLines: () => NO_TEXT_LINES,
  };
  edgeItems.set(edge, item);
  return item;
}
