import { getOutlineKind, type Shape } from '@terrace/dmn';
import { createOutlinePathData } from '@terrace/layout';
import { createCollapsedMarker, createImportMarker, createLogicMarker } from './markers';
import { createPolylineData } from './pathData';
import type { ShapeContent } from './shapeContent';
import { SHAPE_STYLES, SOLID_LINE_STYLE } from './styles';
import type { ScenePath } from './types';

const BRACKET_WIDTH_PT = 12;
const PLACEHOLDER_DASH_PATTERN = [5, 4];

/** Returns the border of a shape, which for a text annotation is its bracket. */
export function createBorderData(shape: Shape): string {
  if (shape.kind !== 'textAnnotation') {
    return createOutlinePathData({ kind: getOutlineKind(shape), bounds: shape.bounds });
  }
  const { x, y, width, height } = shape.bounds;
  const right = x + Math.min(BRACKET_WIDTH_PT, width);
  return createPolylineData([
    { x: right, y },
    { x, y },
    { x, y: y + height },
    { x: right, y: y + height },
  ]);
}

export function createShapePaths(shape: Shape, content: ShapeContent): ScenePath[] {
  const { kind, bounds, dividerY } = shape;
  const style = content.isImported
    ? { ...SHAPE_STYLES[kind], dashPattern: PLACEHOLDER_DASH_PATTERN }
    : SHAPE_STYLES[kind];
  const paths: ScenePath[] = [{ data: createBorderData(shape), style }];

  if (dividerY !== undefined) {
    const divider = [bounds.x, bounds.x + bounds.width].map((x) => ({ x, y: dividerY }));
    paths.push({ data: createPolylineData(divider), style: SOLID_LINE_STYLE });
  }
  if (shape.isCollapsed && kind === 'decisionService') paths.push(createCollapsedMarker(shape));
  if (content.logicKind !== undefined) paths.push(createLogicMarker(shape, content.logicKind));
  if (content.isImported) paths.push(...createImportMarker(shape));
  return paths;
}
