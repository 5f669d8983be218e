import type { FontRole } from '../text/measureText';
import * as metrics from './pageMetrics';
import type { PrintOptions } from './types';

export const SIGN_OFF_FIELD_HEIGHT_PX = 56;
export const TITLE_RULE_HEIGHT_PX = 8;

/** Every rule is scoped to `.page`, because the desktop app prints this content as part of its own page. */
export function createPrintStyles({ palette, fonts }: PrintOptions): string {
  const formatFont = (role: FontRole): string => `font-family:${fonts[role].family};font-weight:${fonts[role].weight}`;
  const border = `${metrics.BORDER_WIDTH_PX}px solid`;
  return `
@page { size: A4 landscape; margin: ${metrics.PRINT_PAGE.marginPt}pt; }
body { margin: 0; -webkit-text-size-adjust: none; }
.page {
  position: relative; overflow: hidden; break-after: page; page-break-after: always;
  width: ${metrics.CONTENT_WIDTH_PX}px; height: ${metrics.CONTENT_HEIGHT_PX + metrics.FOOTER_HEIGHT_PX}px;
  ${formatFont('regular')}; font-size: 12px; color: ${palette.text}; white-space: pre;
  font-synthesis: none; font-variant-ligatures: none; -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
.page:last-child { break-after: auto; page-break-after: auto; }
.page * { margin: 0; box-sizing: border-box; }
.page section + section { margin-top: ${metrics.BLOCK_GAP_PX}px; }
.page h1, .page h2, .page thead th { ${formatFont('semibold')}; }
.page h1 { font-size: ${metrics.TITLE_FONT_SIZE_PX}px; line-height: ${metrics.TITLE_LINE_HEIGHT_PX}px; }
.page h2 { font-size: ${metrics.HEADING_FONT_SIZE_PX}px; line-height: ${metrics.HEADING_LINE_HEIGHT_PX}px; }
.page hr { height: ${TITLE_RULE_HEIGHT_PX}px; border: 0; border-bottom: 2px solid ${palette.primary}; }
.page .caption { height: ${metrics.CAPTION_LINE_HEIGHT_PX}px; line-height: 16px; color: ${palette.textSecondary}; }
.page figure { display: flex; align-items: center; justify-content: center; }
.page svg { display: block; width: 100%; height: 100%; text-rendering: geometricPrecision; }
.page table { width: 100%; table-layout: fixed; border-collapse: collapse; }
.page th, .page td {
  padding: ${metrics.CELL_PADDING_Y_PX}px ${metrics.CELL_PADDING_X_PX}px; border: ${border} ${palette.canvasGrid};
  text-align: left; vertical-align: top; white-space: pre; font-size: inherit; line-height: inherit;
}
.page .group + .group { border-left: 3px double ${palette.outline}; }
.page td, .page .detail, .page .monospace { ${formatFont('monospace')}; }
.page .note, .page tbody th { ${formatFont('regular')}; }
.page .detail, .page .caps, .page tbody th { color: ${palette.textSecondary}; }
.page tbody th { padding-left: 0; text-align: right; }
.page tbody th, .page .policy, .page .annotations { background: ${palette.surfaceVariant}; }
.page .inputs { background: ${palette.inputDataFill}; }
.page .outputs { background: ${palette.decisionFill}; }
.page .caps { overflow: hidden; text-overflow: ellipsis; text-transform: uppercase; }
.page .policy { padding: 0; text-align: center; vertical-align: middle; }
.page .policy span {
  display: inline-block; width: 28px; line-height: 28px; border-radius: 8px; font-size: 13px;
  background: ${palette.primary}; color: ${palette.onPrimary};
}
.page .box {
  box-sizing: content-box; padding: ${metrics.TEXT_BOX_PADDING_PX}px; border: ${border} ${palette.canvasGrid};
  font-size: ${metrics.REGULAR_TYPOGRAPHY.fontSizePx}px; line-height: ${metrics.REGULAR_TYPOGRAPHY.lineHeightPx}px;
}
.page .fields { display: flex; align-items: flex-end; height: ${SIGN_OFF_FIELD_HEIGHT_PX}px; }
.page .fields p { flex: 1; border-top: ${border} ${palette.outline}; line-height: 20px; color: ${palette.textSecondary}; }
.page .fields p + p { margin-left: 32px; }
.page footer {
  position: absolute; left: 0; right: 0; bottom: 0; display: flex; justify-content: space-between;
  font-size: 10px; line-height: 14px; color: ${palette.textSecondary};
}
.page footer span:first-child { margin-right: 24px; overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
`;
}
