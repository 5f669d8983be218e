import { isContainerShape, type Shape } from '@terrace/dmn';
import { expandBounds, intersectsBounds, type Bounds } from '@terrace/layout';
import { fitText, LINE_HEIGHT_RATIO, type FitTextParameters } from '../text/fitText';
import { measureText } from '../text/measureText';
import { getLabelBounds } from './labelBounds';
import { getLogicMarkerBounds } from './markers';
import { roundCoordinate } from './pathData';
import type { ShapeContent } from './shapeContent';
import type { SceneTextLine } from './types';

const NAME_FONT_SIZES: FitTextParameters['fontSizes'] = [14, 13, 12, 11, 10];
const NOTE_FONT_SIZES: FitTextParameters['fontSizes'] = [14, 13, 12, 11, 10, 9];
const TYPE_FONT_SIZE = 10.5;
const TYPE_LINE_HEIGHT_PT = 16;
/** The type shows only where this much of the label's height stays free. */
const TYPE_CLEARANCE_PT = 4;
/** Distance from the middle of a line down to its baseline, as a share of the font size: half of Inter's cap height. */
const BASELINE_OFFSET_RATIO = 0.364;
const MARKER_CLEARANCE_PT = 1.5;

interface Label {
  readonly lines: SceneTextLine[];
  readonly fontSize: number;
  readonly isTruncated: boolean;
}

function getBaseline(lineMiddleY: number, fontSize: number): number {
  return roundCoordinate(lineMiddleY + fontSize * BASELINE_OFFSET_RATIO);
}

/** A placeholder shows the name of its import instead of a type, unless its own name has that already. */
function getTypeText({ name, typeRef = '', isImported, importName = '' }: ShapeContent): string {
  if (!isImported) return typeRef;
  return name.startsWith(`${importName} `) ? '' : importName;
}

function layOutLabel(shape: Shape, content: ShapeContent, area: Bounds): Label {
  const isNote = shape.kind === 'textAnnotation';
  const font = isNote ? 'regular' : 'semibold';
  const fontSizes = isNote ? NOTE_FONT_SIZES : NAME_FONT_SIZES;
  const typeText = getTypeText(content);
  // The name of a placeholder that is a long ID gets a single line, which leaves room for the import's name.
  const height = content.isImported && typeText !== '' ? 0 : area.height;
  const {
    lines: nameLines,
    fontSize,
    isTruncated,
  } = fitText(content.name, { width: area.width, height, font, fontSizes });
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  const nameHeight = nameLines.length * lineHeight;

  const showsType =
    typeText !== '' &&
    nameHeight + TYPE_LINE_HEIGHT_PT + TYPE_CLEARANCE_PT <= area.height &&
    measureText(typeText, 'monospace') * TYPE_FONT_SIZE <= area.width;

  const anchor = isNote || isContainerShape(shape) ? 'start' : 'middle';
  const x = roundCoordinate(anchor === 'start' ? area.x : area.x + area.width / 2);
  const top = area.y + (area.height - nameHeight - (showsType ? TYPE_LINE_HEIGHT_PT : 0)) / 2;
  const color = shape.kind === 'group' ? 'textSecondary' : 'text';
  const lines = nameLines.map((text, index): SceneTextLine => {
    const y = getBaseline(top + (index + 0.5) * lineHeight, fontSize);
    return { text, x, y, anchor, font, fontSize, color };
  });
  if (showsType) {
    const y = getBaseline(top + nameHeight + TYPE_LINE_HEIGHT_PT / 2, TYPE_FONT_SIZE);
    lines.push({ text: typeText, x, y, anchor, font: 'monospace', fontSize: TYPE_FONT_SIZE, color: 'textSecondary' });
  }
  return { lines: lines.filter((line) => line.text !== ''), fontSize, isTruncated };
}

function getCenteredLineBounds({ text, x, y, font, fontSize }: SceneTextLine): Bounds {
  const width = measureText(text, font) * fontSize;
  const capHeight = 2 * BASELINE_OFFSET_RATIO * fontSize;
  return { x: x - width / 2, y: y - capHeight, width, height: capHeight };
}

/** Lays the label out beside and below `marker`, and returns the one that reads better. */
function layOutLabelAroundMarker(shape: Shape, content: ShapeContent, area: Bounds, marker: Bounds): Label {
  const sideInset = Math.min(marker.x + marker.width - area.x, area.x + area.width - marker.x);
  const topInset = marker.y + marker.height - area.y;
  const beside = layOutLabel(shape, content, { ...area, x: area.x + sideInset, width: area.width - 2 * sideInset });
  const below = layOutLabel(shape, content, { ...area, y: area.y + topInset, height: area.height - topInset });
  if (beside.isTruncated !== below.isTruncated) return beside.isTruncated ? below : beside;
  return beside.fontSize > below.fontSize ? beside : below;
}

/** Returns the name of an element, and under it the type or the import's name where that fits. */
export function createLabelLines(shape: Shape, content: ShapeContent): SceneTextLine[] {
  const area = getLabelBounds(shape);
  const { lines } = layOutLabel(shape, content, area);
  if (content.logicKind === undefined) return lines;

  const marker = expandBounds(getLogicMarkerBounds(shape), MARKER_CLEARANCE_PT);
  const coversMarker = lines.some((line) => intersectsBounds(getCenteredLineBounds(line), marker));
  return coversMarker ? layOutLabelAroundMarker(shape, content, area, marker).lines : lines;
}
