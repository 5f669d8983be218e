import type { Bounds, Point } from '@terrace/layout';

/** Rounds to two decimals, which keeps path data and SVG text short. */
export function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

function formatPoint({ x, y }: Point): string {
  return `${roundCoordinate(x)} ${roundCoordinate(y)}`;
}

export function createPolylineData(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

export function createRectangleData({ x, y, width, height }: Bounds): string {
  return `M${formatPoint({ x, y })}h${width}v${height}h${-width}Z`;
}

export function createCircleData({ x, y }: Point, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${formatPoint({ x: x - radius, y })}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

/** Places path data that consists of relative commands at `origin`. */
export function positionRelativeData(origin: Point, relativeData: string): string {
  return `M${formatPoint(origin)}${relativeData}`;
}
