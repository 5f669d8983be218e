/** A4 landscape. */
export const PRINT_PAGE = { pageWidthPt: 842, pageHeightPt: 595, marginPt: 30 } as const;

// Pages are laid out here, in whole CSS pixels, because iOS does not repeat a table's header on each page. The content
// is a little lower than the paper allows, so that it also fits where a system adds its own margin.
export const CONTENT_WIDTH_PX = 1040;
export const CONTENT_HEIGHT_PX = 654;
export const FOOTER_HEIGHT_PX = 28;
export const BLOCK_GAP_PX = 22;

export const TITLE_FONT_SIZE_PX = 26;
export const TITLE_LINE_HEIGHT_PX = 32;
export const HEADING_FONT_SIZE_PX = 15;
export const HEADING_LINE_HEIGHT_PX = 20;
export const CAPTION_LINE_HEIGHT_PX = 22;

export const CELL_PADDING_X_PX = 6;
export const CELL_PADDING_Y_PX = 3;
export const TEXT_BOX_PADDING_PX = 8;
export const BORDER_WIDTH_PX = 1;
export const RULE_NUMBER_WIDTH_PX = 46;

export interface TableTypography {
  readonly fontSizePx: number;
  readonly lineHeightPx: number;
}

export const REGULAR_TYPOGRAPHY: TableTypography = { fontSizePx: 12, lineHeightPx: 16 };
/** 7.5 pt on paper: a wider table continues on further pages instead of shrinking more. */
export const COMPACT_TYPOGRAPHY: TableTypography = { fontSizePx: 10, lineHeightPx: 13 };
