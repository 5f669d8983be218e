import { createCenteredBounds, getCenter } from '@terrace/layout';
import type { Overview } from '@terrace/render';
import type { ReactNode } from 'react';
import { SceneFrame } from './SceneFrame';
import { ScenePaths } from './ScenePaths';

/** The share of the width or the height that the diagram may fill. */
const FILL_RATIO = 0.86;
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
  const scale = Math.min(MAX_SCALE, (FILL_RATIO * width) / bounds.width, (FILL_RATIO * height) / bounds.height);
  const viewBox = createCenteredBounds(getCenter(bounds), { width: width / scale, height: height / scale });
  return (
    <SceneFrame viewBox={viewBox} width={width} height={height}>
      <ScenePaths paths={paths} minStrokeWidth={MIN_STROKE_WIDTH_PT / scale} />
    </SceneFrame>
  );
}
