import type { GeometryChange, ProblemSeverity, Shape } from '@terrace/dmn';
import { getPolylineMidpoint, type Point } from '@terrace/layout';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { useProblems } from '../../../../hooks/useProblems';
import { useTheme } from '../../../../theme';
import { useEditorState } from '../../useEditorState';
import { POINT_HANDLE_RADIUS_PT } from '../handles/listHandles';

const MARKER_RADIUS_PT = 11;
// Relative path data, from the center of a marker.
const DISC = 'm-11 0a11 11 0 1 0 22 0a11 11 0 1 0 -22 0Z';
const SYMBOLS: Readonly<Record<ProblemSeverity, { readonly body: string; readonly sign: string }>> = {
  warning: { body: 'm0 -7l7 12h-14Z', sign: 'm0 -2.2v2.6m0 2.5v0.1' },
  error: { body: 'm-2.9 -7h5.8l4.1 4.1v5.8l-4.1 4.1h-5.8l-4.1 -4.1v-5.8Z', sign: 'm-2.5 -2.5l5 5m0 -5l-5 5' },
};

/** The top-right corner, moved inwards where the outline is round there, and by `clearance` along the top. */
function getMarkerCenter({ kind, bounds: { x, y, width, height } }: Shape, clearance: number): Point {
  const inset = kind === 'inputData' ? Math.min(width, height) * 0.12 : 0;
  return { x: x + width - Math.min(width / 2, Math.max(inset, clearance)), y: y + (clearance > 0 ? 0 : inset) };
}

function MarkerSet({
  severity,
  centers,
}: {
  readonly severity: ProblemSeverity;
  readonly centers: Point[];
}): ReactNode {
  const { colors } = useTheme();
  const repeatData = (data: string): string => centers.map(({ x, y }) => `M${x} ${y}${data}`).join('');
  const fill = colors[`${severity}Container`];
  return (
    <>
      <Path d={repeatData(DISC)} fill={fill} stroke={colors[severity]} strokeWidth={1} />
      <Path d={repeatData(SYMBOLS[severity].body)} fill={colors[severity]} />
      <Path d={repeatData(SYMBOLS[severity].sign)} fill="none" stroke={fill} strokeWidth={1.5} strokeLinecap="round" />
    </>
  );
}

/** Marks the shapes and edges that have a problem: a triangle for a warning, and an octagon for an error. */
export function ProblemMarkers({
  geometry: { shapes, edges },
  zoom,
}: {
  readonly geometry: GeometryChange;
  readonly zoom: number;
}): ReactNode {
  const { severityByKey } = useProblems();
  // Selecting an element without a problem must not repaint the scene.
  const keyWithHandles = useEditorState(({ selection }) =>
    selection.length === 1 ? selection.find((key) => severityByKey.has(key)) : undefined,
  );
  const handleClearance = MARKER_RADIUS_PT + POINT_HANDLE_RADIUS_PT / zoom;
  return (['warning', 'error'] as const).map((severity) => {
    const centers = [
      ...shapes
        .filter((shape) => severityByKey.get(shape.elementKey) === severity)
        .map((shape) => getMarkerCenter(shape, shape.key === keyWithHandles ? handleClearance : 0)),
      ...edges
        .filter((edge) => severityByKey.get(edge.connectionKey) === severity)
        .map((edge) => getPolylineMidpoint(edge.waypoints)),
    ];
    return centers.length > 0 && <MarkerSet key={severity} severity={severity} centers={centers} />;
  });
}
