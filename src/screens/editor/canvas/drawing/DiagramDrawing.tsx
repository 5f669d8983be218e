import type { Diagram, DmnDocument } from '@terrace/dmn';
import { expandBounds } from '@terrace/layout';
import { useMemo, type ReactNode } from 'react';
import { useLayoutAnimation } from '../layoutAnimation';
import type { LiveViewport } from '../viewport/useLiveViewport';
import { OVERSCAN_PT } from '../viewport/viewport';
import { useViewportStore } from '../viewport/viewportStore';
import { CarriedLayer } from './CarriedLayer';
import { OverlayLayer } from './OverlayLayer';
import { SceneLayer } from './SceneLayer';
import { Underlay } from './Underlay';
import { LiveFrame, PaintedFrame } from './ViewportFrame';

interface DiagramDrawingProps {
  readonly document: DmnDocument;
  readonly diagram: Diagram;
  readonly diagramIndex: number;
  readonly live: LiveViewport;
}

/** Everything that moves with the viewport, from the bottom layer to the top. None of it takes touches. */
export function DiagramDrawing({ document, diagram, diagramIndex, live }: DiagramDrawingProps): ReactNode {
  const viewport = useViewportStore((state) => state.viewport);
  const width = useViewportStore(({ frame }) => frame.width);
  const height = useViewportStore(({ frame }) => frame.height);
  const paintArea = useMemo(() => expandBounds({ x: 0, y: 0, width, height }, OVERSCAN_PT), [width, height]);
  const layerProps = { document, diagram, viewport, paintArea };
  useLayoutAnimation(diagram);

  return (
    <LiveFrame live={live}>
      <Underlay key={diagramIndex} diagram={diagram} />
      <PaintedFrame viewport={viewport}>
        <SceneLayer {...layerProps} />
        <CarriedLayer {...layerProps} />
        <OverlayLayer {...layerProps} />
      </PaintedFrame>
    </LiveFrame>
  );
}
