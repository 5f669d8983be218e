import type { Diagram, DmnDocument } from '@terrace/dmn';
import type { Bounds } from '@terrace/layout';
import { memo, useMemo, type ReactNode } from 'react';
import { usePreviewStore } from '../previewStore';
import { toDiagramBounds, type Viewport } from '../viewport/viewport';
import { cullGeometry } from './cullGeometry';
import { DotGrid } from './DotGrid';
import { GeometryView, showsDetail } from './GeometryView';
import { ProblemMarkers } from './ProblemMarkers';
import { SvgLayer } from './SvgLayer';

export interface LayerProps {
  readonly document: DmnDocument;
  readonly diagram: Diagram;
  readonly viewport: Viewport;
  /** The view and its overscan, in view coordinates. */
  readonly paintArea: Bounds;
}

/** The part of the diagram that is in view, less what a preview draws. A drag renders it only as it starts and ends. */
export const SceneLayer = memo(function SceneLayer({ document, diagram, viewport, paintArea }: LayerProps): ReactNode {
  const hiddenKeys = usePreviewStore((state) => state.hiddenKeys);
  const area = useMemo(() => toDiagramBounds(viewport, paintArea), [paintArea, viewport]);
  const { shapes, edges } = useMemo(() => cullGeometry(diagram, area), [area, diagram]);
  const geometry = {
    shapes: shapes.filter(({ key }) => !hiddenKeys.has(key)),
    edges: edges.filter(({ key }) => !hiddenKeys.has(key)),
  };
  return (
    <SvgLayer viewport={viewport} area={paintArea}>
      <DotGrid area={area} zoom={viewport.zoom} />
      <GeometryView document={document} geometry={geometry} zoom={viewport.zoom} />
      {showsDetail(viewport.zoom, geometry.shapes.length) && (
        <ProblemMarkers geometry={geometry} zoom={viewport.zoom} />
      )}
    </SvgLayer>
  );
});
