import { createCenteredBounds, getCenter } from '@terrace/layout';
import type { Overview } from '@terrace/render';
import type { ReactNode } from 'react';
import { SceneFrame } from './SceneFrame';
import { ScenePaths } from './ScenePaths';

const MARGIN_PT = 6;
const MIN_STROKE_WIDTH_PT = 0.6;
/** Keeps a diagram of one or two shapes from filling the picture. */
const MAX_SCALE = 0.3;

interface OverviewViewProps {
  readonly overview: Overview;
  readonly width: number;
  readonly height: number;
}

/** A label-free miniature of a whole diagram. */
export function OverviewView({ overview: { paths, bounds }, width, height }: OverviewViewProps): ReactNode {
  const scale = Math.min(MAX_SCALE, (width - 2 * MARGIN_PT) / bounds.width, (height - 2 * MARGIN_PT) / bounds.height);
  const viewBox = createCenteredBounds(getCenter(bounds), { width: width / scale, height: height / scale });
  return (
    <SceneFrame viewBox={viewBox} width={width} height={height}>
      <ScenePaths paths={paths} minStrokeWidth={MIN_STROKE_WIDTH_PT / scale} />
    </SceneFrame>
  );
}
