import type { ElementKind, LogicKind, Shape } from '@terrace/dmn';
import type { Bounds } from '@terrace/layout';
import { createCircleData, createRectangleData, positionRelativeData } from './pathData';
import { SHAPE_STYLES } from './styles';
import type { PathStyle, ScenePath } from './types';

const MARKER_STROKE_WIDTH_PT = 1.15;
const LOGIC_MARKER_SIZE = { width: 10, height: 9 };
const COMPACT_SHAPE_HEIGHT_PT = 64;
export const COLLAPSED_MARKER_SIZE_PT = 12;
const IMPORT_MARKER_RADIUS_PT = 7.5;

// Relative path data, from the top-left corner of the marker.
const TABLE_ICON = 'h10v9h-10Zm0 1h10m-10 4h10m-5 -4v8';
const LITERAL_ICON = 'm3 1l-3 3.5l3 3.5m4 -7l3 3.5l-3 3.5';
const BOXED_ICON = 'h10v9h-10Zm3.5 0v9m0 -4.5h6.5';

const markerStylesByKind: Partial<Record<ElementKind, PathStyle>> = {};

/** Returns one object per kind, so that the markers of many shapes can be merged. */
function getMarkerStyle({ kind }: Shape): PathStyle {
  return (markerStylesByKind[kind] ??= { stroke: SHAPE_STYLES[kind].stroke, strokeWidth: MARKER_STROKE_WIDTH_PT });
}

/** The marker is at the top left, except on a BKM, whose top-left corner is clipped. */
export function getLogicMarkerBounds({ kind, bounds }: Shape): Bounds {
  const inset = bounds.height < COMPACT_SHAPE_HEIGHT_PT ? 5 : 9;
  const x = kind === 'bkm' ? bounds.x + bounds.width - inset - LOGIC_MARKER_SIZE.width : bounds.x + inset;
  return { x, y: bounds.y + inset, ...LOGIC_MARKER_SIZE };
}

/** Tells a decision table, a literal and any other boxed expression apart. */
export function createLogicMarker(shape: Shape, logicKind: LogicKind): ScenePath {
  const icon = logicKind === 'decisionTable' ? TABLE_ICON : logicKind === 'literal' ? LITERAL_ICON : BOXED_ICON;
  return { data: positionRelativeData(getLogicMarkerBounds(shape), icon), style: getMarkerStyle(shape) };
}

/** The boxed plus sign of a collapsed decision service. */
export function createCollapsedMarker(shape: Shape): ScenePath {
  const { x, y, width, height } = shape.bounds;
  const size = COLLAPSED_MARKER_SIZE_PT;
  const box = { x: x + (width - size) / 2, y: y + height - size - 4, width: size, height: size };
  return {
    data: createRectangleData(box) + positionRelativeData(box, 'm3 6h6m-3 -3v6'),
    style: getMarkerStyle(shape),
  };
}

/** A badge with an incoming arrow, on the top border of an element that belongs to another model. */
export function createImportMarker(shape: Shape): ScenePath[] {
  const center = { x: shape.bounds.x + shape.bounds.width / 2, y: shape.bounds.y };
  const style = getMarkerStyle(shape);
  return [
    { data: createCircleData(center, IMPORT_MARKER_RADIUS_PT), style: { ...style, fill: 'surface' } },
    { data: positionRelativeData(center, 'm0 -3.75v7.5m-3 -3l3 3l3 -3'), style },
  ];
}
