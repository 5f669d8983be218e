import { getDiagram, type DmnDocument } from '@terrace/dmn';
import { createScene, renderSvg, type SceneItem, type SvgFonts } from '@terrace/render';
import { THEME_COLORS } from '@terrace/ui/theme/colors';

const FONTS: SvgFonts = {
  regular: { family: 'Inter', weight: 400 },
  semibold: { family: 'Inter', weight: 600 },
  monospace: { family: 'JetBrains Mono', weight: 400 },
};
const MIN_HEIGHT_TO_WIDTH_RATIO = 0.6;
const MIN_STROKE_WIDTH_PX = 0.6;
/** Below this scale, labels are under 1.5 px high, and laying them out would take most of the time. */
const MIN_LABEL_PIXELS_PER_POINT = 0.1;

/** Keeps the outlines of `item` visible at a small scale, and leaves out labels that would be specks. */
function adaptItemToScale(item: SceneItem, pixelsPerPoint: number): SceneItem {
  const minStrokeWidth = MIN_STROKE_WIDTH_PX / pixelsPerPoint;
  return {
    ...item,
    getPaths: () =>
      item.getPaths().map(({ data, style }) => ({
        data,
        style: { ...style, strokeWidth: Math.max(style.strokeWidth, minStrokeWidth) },
      })),
    getTextLines: () => (pixelsPerPoint < MIN_LABEL_PIXELS_PER_POINT ? [] : item.getTextLines()),
  };
}

/** Draws the first diagram of `document`, centered in a picture that is at least as wide as it is high. */
export function renderThumbnailSvg(document: DmnDocument, widthPx: number): string {
  const { items, bounds } = createScene(document, getDiagram(document, 0));
  if (items.length === 0) {
    throw new Error('the first diagram of the document is empty');
  }
  const width = Math.max(bounds.width, bounds.height);
  const height = Math.max(bounds.height, width * MIN_HEIGHT_TO_WIDTH_RATIO);
  const scene = {
    items: items.map((item) => adaptItemToScale(item, widthPx / width)),
    bounds: { x: bounds.x - (width - bounds.width) / 2, y: bounds.y - (height - bounds.height) / 2, width, height },
  };
  const palette = THEME_COLORS.terracotta;
  return renderSvg(scene, { palette, fonts: FONTS, backgroundColor: palette.canvas });
}
