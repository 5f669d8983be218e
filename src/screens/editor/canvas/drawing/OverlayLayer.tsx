import type { Diagram, GeometryChange, NodeKey } from '@terrace/dmn';
import { expandBounds, getBoundingBox, type Bounds, type Point } from '@terrace/layout';
import { createEdgeItem, createEdgePaths } from '@terrace/render';
import { memo, type ReactNode } from 'react';
import { ScenePaths } from '../../../../components/scene/ScenePaths';
import { useEditorState } from '../../useEditorState';
import { useCanvasStore } from '../canvasStore';
import { getGeometryBounds } from '../openDiagram';
import { usePreviewStore, type Preview } from '../previewStore';
import { clipBounds, toDiagramBounds, toViewBounds } from '../viewport/viewport';
import { cullGeometry } from './cullGeometry';
import { GeometryView, showsDetail } from './GeometryView';
import { EdgeHighlights, Guides, Highlight, Outlines, RefusalMark } from './marks';
import { ProblemMarkers } from './ProblemMarkers';
import type { LayerProps } from './SceneLayer';
import { SvgLayer } from './SvgLayer';

const NO_PREVIEW: Preview = {};
const NO_GEOMETRY: GeometryChange = { shapes: [], edges: [] };
/** Space around the content for outlines and the refusal glyph, on screen, and for arrowheads, in the diagram. */
const MARGIN_PT = 20;
/** Keeps a drop zone inside the rounded corners of its service. */
const DROP_ZONE_INSET_PT = 6;
const MIN_BAND_WIDTH_PT = 0.6;

/** Returns the shapes and edges of `keys`, each as `change` has it if it does. */
function resolveKeys(diagram: Diagram, change: GeometryChange, keys: readonly NodeKey[]): GeometryChange {
  const changedShapes = new Map(change.shapes.map((shape) => [shape.key, shape]));
  const changedEdges = new Map(change.edges.map((edge) => [edge.key, edge]));
  return {
    shapes: keys.flatMap((key) => changedShapes.get(key) ?? diagram.shapesByKey.get(key) ?? []),
    edges: keys.flatMap((key) => changedEdges.get(key) ?? diagram.edgesByKey.get(key) ?? []),
  };
}

function listGeometryBounds(...geometries: GeometryChange[]): Bounds[] {
  return geometries.filter(({ shapes, edges }) => shapes.length + edges.length > 0).map(getGeometryBounds);
}

/** The selection and whatever a gesture previews. Its `Svg` is only as large as these, since it changes every frame. */
export const OverlayLayer = memo(function OverlayLayer({
  document,
  diagram,
  viewport,
  paintArea,
}: LayerProps): ReactNode {
  const preview = usePreviewStore((state) => state.preview) ?? NO_PREVIEW;
  const hoveredKey = usePreviewStore((state) => state.hoveredKey);
  const selection = useEditorState((state) => state.selection);
  const sourceKey = useCanvasStore((state) => state.connectionSourceKey);
  const renamingKey = useCanvasStore((state) => state.renamingKey);
  const lastRefusal = useCanvasStore((state) => state.refusal);
  const { geometry = NO_GEOMETRY, guides = [], rubberBand, acceptingShape, selectionRectangle, dropZone } = preview;
  const refusedShape = (preview.refusal ?? lastRefusal)?.shape;
  const { zoom } = viewport;

  const area = toDiagramBounds(viewport, paintArea);
  const selectedKeys = sourceKey === null ? (preview.selection ?? selection) : [sourceKey];
  // The rename field has an outline of its own.
  const shownKeys = selectedKeys.filter((key) => key !== rubberBand?.replacedEdgeKey && key !== renamingKey);
  const changed = cullGeometry(geometry, area);
  const selected = cullGeometry(resolveKeys(diagram, geometry, shownKeys), area);
  const hovered = resolveKeys(diagram, NO_GEOMETRY, hoveredKey === null ? [] : [hoveredKey]);

  const parts: (Point | Bounds)[] = [
    ...listGeometryBounds(changed, selected, hovered),
    ...guides.flatMap(({ start, end }) => [start, end]),
    ...(rubberBand?.waypoints ?? []),
    ...[acceptingShape?.bounds, refusedShape?.bounds, selectionRectangle, dropZone].filter(
      (part) => part !== undefined,
    ),
  ];
  if (parts.length === 0) return null;
  const contentArea = expandBounds(toViewBounds(viewport, getBoundingBox(parts)), MARGIN_PT * Math.max(1, zoom));

  return (
    <SvgLayer viewport={viewport} area={clipBounds(contentArea, paintArea)}>
      {dropZone && <Highlight bounds={expandBounds(dropZone, -DROP_ZONE_INSET_PT)} zoom={zoom} />}
      <Guides guides={guides} zoom={zoom} />
      <GeometryView document={document} geometry={changed} zoom={zoom} isOverlay />
      <Outlines shapes={hovered.shapes} zoom={zoom} emphasis="hover" />
      <Outlines shapes={selected.shapes} zoom={zoom} emphasis="selection" />
      <ScenePaths paths={hovered.edges.flatMap((edge) => createEdgeItem(edge).getPaths())} color="selection" />
      <EdgeHighlights edges={selected.edges} zoom={zoom} />
      {/* Drawn again here, because the selection outline would cross the markers of the scene. */}
      {showsDetail(zoom, selected.shapes.length) && <ProblemMarkers geometry={selected} zoom={zoom} />}
      {acceptingShape && <Outlines shapes={[acceptingShape]} zoom={zoom} emphasis="target" />}
      {rubberBand && (
        <ScenePaths
          paths={createEdgePaths(rubberBand.kind, rubberBand.waypoints)}
          color={refusedShape ? undefined : 'selection'}
          minStrokeWidth={MIN_BAND_WIDTH_PT / zoom}
        />
      )}
      {refusedShape && <RefusalMark shape={refusedShape} zoom={zoom} />}
      {selectionRectangle && <Highlight bounds={selectionRectangle} zoom={zoom} />}
    </SvgLayer>
  );
});
