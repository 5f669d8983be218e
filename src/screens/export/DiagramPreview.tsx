import type { Diagram, DmnDocument } from '@terrace/dmn';
import { createCenteredBounds, getCenter } from '@terrace/layout';
import { createOverview, createScene, getPictureBounds } from '@terrace/render';
import { memo, type ReactNode } from 'react';
import { EmptyDiagramView } from '../../components/scene/EmptyDiagramView';
import { OverviewView } from '../../components/scene/OverviewView';
import { SceneFrame } from '../../components/scene/SceneFrame';
import { SceneItemsView } from '../../components/scene/SceneItemsView';

/** A larger diagram is previewed without labels, which would be too small to see and slow to mount. */
const MAX_LABELED_SHAPE_COUNT = 120;

interface DiagramPreviewProps {
  readonly document: DmnDocument;
  readonly diagram: Diagram;
  readonly width: number;
  readonly height: number;
  readonly maxScale: number;
}

export const DiagramPreview = memo(function DiagramPreview(props: DiagramPreviewProps): ReactNode {
  const { document, diagram, width, height, maxScale } = props;
  if (diagram.shapes.length === 0) return <EmptyDiagramView width={width} height={height} />;
  if (diagram.shapes.length > MAX_LABELED_SHAPE_COUNT) {
    return <OverviewView overview={createOverview(diagram)} width={width} height={height} />;
  }
  const scene = createScene(document, diagram);
  const bounds = getPictureBounds(scene);
  const scale = Math.min(maxScale, width / bounds.width, height / bounds.height);
  const viewBox = createCenteredBounds(getCenter(bounds), { width: width / scale, height: height / scale });
  return (
    <SceneFrame viewBox={viewBox} width={width} height={height}>
      <SceneItemsView items={scene.items} />
    </SceneFrame>
  );
});
