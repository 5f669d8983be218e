import type { ConnectionKind } from '@terrace/dmn';
import { getDistance, type Point } from '@terrace/layout';
import { createCircleData, createPolylineData } from './pathData';
import { EDGE_STYLES, SOLID_LINE_STYLE } from './styles';
import type { PathStyle, ScenePath } from './types';

export const ARROWHEAD_LENGTH_PT = 11;
const ARROWHEAD_HALF_WIDTH_PT = 4.75;
const DOT_RADIUS_PT = 4.5;
/** Keeps a head off the outline that it points at, whose stroke is painted over it. */
const TIP_GAP_PT = 1;
const FILLED_HEAD_STYLE: PathStyle = { fill: 'edge', strokeWidth: 0 };

/** Returns the line of an edge and its head, in the notation of `kind`. */
export function createEdgePaths(kind: ConnectionKind, waypoints: readonly Point[]): ScenePath[] {
  const style = EDGE_STYLES[kind];
  const tip = waypoints.at(-1);
  if (tip === undefined) return [];
  // Files repeat waypoints, and a segment of no length has no direction.
  const leadingPoints = waypoints.slice(0, -1).filter((point) => getDistance(point, tip) > 0);
  const previous = leadingPoints.at(-1);
  if (kind === 'association' || previous === undefined) return [{ data: createPolylineData(waypoints), style }];

  const segmentLength = getDistance(previous, tip);
  const direction = { x: (tip.x - previous.x) / segmentLength, y: (tip.y - previous.y) / segmentLength };
  const getHeadPoint = (distanceBack: number, distanceAside = 0): Point => ({
    x: tip.x - direction.x * distanceBack - direction.y * distanceAside,
    y: tip.y - direction.y * distanceBack + direction.x * distanceAside,
  });
  const createLine = (distanceBack: number): ScenePath => ({
    data: createPolylineData([...leadingPoints, getHeadPoint(Math.min(distanceBack, segmentLength))]),
    style,
  });
  const createArrowData = (tipGap: number): string =>
    createPolylineData([
      getHeadPoint(ARROWHEAD_LENGTH_PT, ARROWHEAD_HALF_WIDTH_PT),
      getHeadPoint(tipGap),
      getHeadPoint(ARROWHEAD_LENGTH_PT, -ARROWHEAD_HALF_WIDTH_PT),
    ]);

  switch (kind) {
    case 'information':
      return [createLine(ARROWHEAD_LENGTH_PT - 1), { data: `${createArrowData(0)}Z`, style: FILLED_HEAD_STYLE }];
    case 'knowledge':
      return [createLine(2 * TIP_GAP_PT), { data: createArrowData(TIP_GAP_PT), style: SOLID_LINE_STYLE }];
    case 'authority': {
      const dotData = createCircleData(getHeadPoint(DOT_RADIUS_PT + TIP_GAP_PT), DOT_RADIUS_PT);
      return [createLine(2 * DOT_RADIUS_PT), { data: dotData, style: FILLED_HEAD_STYLE }];
    }
  }
}
