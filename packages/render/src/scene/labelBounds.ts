import { isContainerShape, type Shape } from '@terrace/dmn';
import type { Bounds } from '@terrace/layout';
import { COLLAPSED_MARKER_SIZE_PT } from './markers';

const PADDING_PT = 6;
const VERTICAL_PADDING_PT = 3;
const TITLE_HEIGHT_PT = 20;

function insetBounds({ x, y, width, height }: Bounds, horizontal: number, top: number, bottom = top): Bounds {
  return {
    x: x + horizontal,
    y: y + top,
    width: Math.max(1, width - 2 * horizontal),
    height: Math.max(1, height - top - bottom),
  };
}

/** Returns the area of `shape` that its label may fill. */
export function getLabelBounds(shape: Shape): Bounds {
  const { bounds } = shape;
  if (isContainerShape(shape)) return { ...insetBounds(bounds, 14, 5), height: TITLE_HEIGHT_PT };
  switch (shape.kind) {
    case 'inputData':
      return insetBounds(bounds, Math.max(PADDING_PT, Math.min(bounds.width, bounds.height) / 5), VERTICAL_PADDING_PT);
    case 'knowledgeSource':
      return insetBounds(bounds, PADDING_PT, VERTICAL_PADDING_PT, Math.min(12, bounds.height / 5));
    case 'decisionService':
      return insetBounds(bounds, 10, VERTICAL_PADDING_PT, COLLAPSED_MARKER_SIZE_PT + 5);
    case 'textAnnotation':
      return { ...insetBounds(bounds, 0, 2), x: bounds.x + 10, width: Math.max(1, bounds.width - 10) };
    case 'bkm':
      return insetBounds(bounds, 8, VERTICAL_PADDING_PT);
    default:
      return insetBounds(bounds, PADDING_PT, VERTICAL_PADDING_PT);
  }
}
