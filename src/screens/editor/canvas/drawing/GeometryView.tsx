import { isContainerShape, type DmnDocument, type GeometryChange, type Shape } from '@terrace/dmn';
import { createEdgeItem, createOverview, createShapeItem, type SceneItem, type ScenePath } from '@terrace/render';
import type { ReactNode } from 'react';
import { SceneItemsView } from '../../../../components/scene/SceneItemsView';
import { ScenePaths } from '../../../../components/scene/ScenePaths';

/** Below this zoom, labels and arrowheads are hard to make out. */
const MIN_DETAIL_ZOOM = 0.24;
/** A model that is drawn by hand keeps its labels further out, so that they are there when it is fitted to a phone. */
const SMALL_DIAGRAM = { shapeCount: 80, minLabelZoom: 0.14 };
/** Beyond these counts, shapes or edges are drawn as an overview, without labels and arrowheads. */
const MAX_DETAILED_SHAPE_COUNT = 300;
const MAX_DETAILED_EDGE_COUNT = 450;
/** On screen. */
const MIN_STROKE_WIDTH_PT = 0.6;

export function showsDetail(zoom: number, shapeCount: number): boolean {
  if (shapeCount <= SMALL_DIAGRAM.shapeCount) return zoom >= SMALL_DIAGRAM.minLabelZoom;
  return zoom >= MIN_DETAIL_ZOOM && shapeCount <= MAX_DETAILED_SHAPE_COUNT;
}

function removeFills(paths: readonly ScenePath[]): ScenePath[] {
  return paths.map(({ data, style }) => ({ data, style: { ...style, fill: undefined } }));
}

interface GeometryViewProps {
  readonly document: DmnDocument;
  readonly geometry: GeometryChange;
  readonly zoom: number;
  /** Leaves expanded services unfilled, because their members may be in a layer below. */
  readonly isOverlay?: boolean;
}

/** Draws shapes and edges in painting order, in as much detail as the zoom and their number allow. */
export function GeometryView({ document, geometry: { shapes, edges }, zoom, isOverlay }: GeometryViewProps): ReactNode {
  const hasDetail = showsDetail(zoom, shapes.length);
  const containers = shapes.filter(isContainerShape);
  const leaves = shapes.filter((shape) => !isContainerShape(shape));

  function createContainerItem(shape: Shape): SceneItem {
    const item = createShapeItem(document, shape);
    return isOverlay ? { ...item, getPaths: () => removeFills(item.getPaths()) } : item;
  }
  function renderOverview(part: Partial<GeometryChange>, isUnfilled = false): ReactNode {
    const { paths } = createOverview({ shapes: [], edges: [], ...part });
    return <ScenePaths paths={isUnfilled ? removeFills(paths) : paths} minStrokeWidth={MIN_STROKE_WIDTH_PT / zoom} />;
  }

  return (
    <>
      {hasDetail ? (
        <SceneItemsView items={containers.map(createContainerItem)} />
      ) : (
        renderOverview({ shapes: containers }, isOverlay)
      )}
      {hasDetail && zoom >= MIN_DETAIL_ZOOM && edges.length <= MAX_DETAILED_EDGE_COUNT ? (
        <SceneItemsView items={edges.map(createEdgeItem)} />
      ) : (
        renderOverview({ edges })
      )}
      {hasDetail ? (
        <SceneItemsView items={leaves.map((shape) => createShapeItem(document, shape))} />
      ) : (
        renderOverview({ shapes: leaves })
      )}
    </>
  );
}
