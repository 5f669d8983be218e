import type { Diagram } from '@terrace/dmn';
import { expandBounds } from '@terrace/layout';
import { createOverview } from '@terrace/render';
import { memo, useEffect, useState, type ReactNode } from 'react';
import { ScenePaths } from '../../../../components/scene/ScenePaths';
import { useInteractionStore } from '../../../../store/interactionStore';
import { alignViewport, toViewBounds } from '../viewport/viewport';
import { SvgLayer } from './SvgLayer';
import { PaintedFrame } from './ViewportFrame';

/** The longer side of the underlay's bitmap. */
const UNDERLAY_SIZE_PT = 640;
/** The underlay is out of sight at rest, so it follows an edit only once the user pauses. */
const UPDATE_DELAY_MS = 500;
const MARGIN_PT = 4;
const MIN_STROKE_WIDTH_PT = 0.25;

const DiagramOverview = memo(function DiagramOverview({ diagram }: { readonly diagram: Diagram }): ReactNode {
  const overview = createOverview(diagram);
  const bounds = expandBounds(overview.bounds, MARGIN_PT);
  const zoom = Math.min(1, UNDERLAY_SIZE_PT / Math.max(bounds.width, bounds.height));
  const viewport = alignViewport(bounds, { x: 0, y: 0 }, zoom);
  return (
    <PaintedFrame viewport={viewport}>
      <SvgLayer viewport={viewport} area={toViewBounds(viewport, bounds)}>
        <ScenePaths paths={overview.paths} minStrokeWidth={MIN_STROKE_WIDTH_PT / zoom} />
      </SvgLayer>
    </PaintedFrame>
  );
});

/** The whole diagram without labels. It shows wherever a pan or a pinch outruns the painted scene. */
export function Underlay({ diagram }: { readonly diagram: Diagram }): ReactNode {
  const [shownDiagram, setShownDiagram] = useState<Diagram | null>(null);
  useEffect(() => {
    let timer = setTimeout(updateWhenIdle, UPDATE_DELAY_MS);
    function updateWhenIdle(): void {
      if (useInteractionStore.getState().isDragging) timer = setTimeout(updateWhenIdle, UPDATE_DELAY_MS);
      else setShownDiagram(diagram);
    }
    return () => clearTimeout(timer);
  }, [diagram]);
  return shownDiagram && <DiagramOverview diagram={shownDiagram} />;
}
