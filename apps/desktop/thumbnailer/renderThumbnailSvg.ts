import { getDiagram, type DmnDocument } from '@terrace/dmn';
import { createScene, renderSvg, type SvgFonts } from '@terrace/render';
import { THEME_COLORS } from '@terrace/ui/theme/colors';

const FONTS: SvgFonts = {
  regular: { family: 'Inter', weight: 400 },
  semibold: { family: 'Inter', weight: 600 },
  monospace: { family: 'JetBrains Mono', weight: 400 },
};
const MIN_HEIGHT_TO_WIDTH_RATIO = 0.6;
/** Below this many pixels per point, labels are under 1.5 px high, and laying them out would take most of the time. */
const MIN_LABEL_SCALE = 0.1;

/** Draws the first diagram of `document`, centred in a picture that is at least as wide as it is high. */
export function renderThumbnailSvg(document: DmnDocument, widthPx: number): string {
  const { items, bounds } = createScene(document, getDiagram(document, 0));
  if (items.length === 0) {
    throw new Error('the first diagram of the document is empty');
  }
  const width = Math.max(bounds.width, bounds.height);
  const height = Math.max(bounds.height + 2 * width * MIN_HEIGHT_TO_WIDTH_RATIO);
  const pictureBounds = {
    x: bounds.x - (width - bounds.width) / 2,
    y: bounds.y - (height - bounds.height) / 2,
    width,
    height,
  };

  const showsLabels = widthPx / width >= MIN_LABEL_SCALE;
  const drawnItems = showsLabels
    ? items
    : items.map((item) => ({ ...item, getPaths: () => item.getPaths(), getTextLines: () => [] }));
  const palette = THEME_COLORS.terracotta;
  return renderSvg(
    { items: drawnItems, bounds: pictureBounds },
    { palette, fonts: FONTS, backgroundColor: palette.canvas },
  );
}
