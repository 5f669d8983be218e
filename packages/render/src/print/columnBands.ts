import {
  BORDER_WIDTH_PX,
  CELL_PADDING_X_PX,
  COMPACT_TYPOGRAPHY,
  CONTENT_WIDTH_PX,
  REGULAR_TYPOGRAPHY,
  RULE_NUMBER_WIDTH_PX,
  type TableTypography,
} from './pageMetrics';
import type { PrintColumn } from './printColumns';
import { getReservedWidthPx } from './printText';

/** The part of a column's width that is not text. */
export const CELL_INSET_PX = 2 * (CELL_PADDING_X_PX + BORDER_WIDTH_PX);

const AVAILABLE_WIDTH_PX = CONTENT_WIDTH_PX - RULE_NUMBER_WIDTH_PX - BORDER_WIDTH_PX;
const MIN_COLUMN_WIDTH_EM = 4;
/** Text wider than this wraps when space is short, and no column is squeezed below it. */
const WRAPPED_COLUMN_WIDTH_EM = 13;

export interface SizedColumn extends PrintColumn {
  readonly widthPx: number;
}

export interface ColumnBands {
  readonly typography: TableTypography;
  /** The columns that stand side by side on a page. A table that fits the page has one band. */
  readonly bands: readonly (readonly SizedColumn[])[];
}

function getWidthPx(widthEm: number, { fontSizePx }: TableTypography): number {
  return getReservedWidthPx(Math.max(MIN_COLUMN_WIDTH_EM, widthEm), fontSizePx) + CELL_INSET_PX;
}

function getMinWidthPx(column: PrintColumn, typography: TableTypography): number {
  return getWidthPx(Math.min(column.contentWidthEm, WRAPPED_COLUMN_WIDTH_EM), typography);
}

function sumMinWidthsPx(columns: readonly PrintColumn[], typography: TableTypography): number {
  return columns.reduce((sum, column) => sum + getMinWidthPx(column, typography), 0);
}

/** Fills the page's width. Free space goes first to the columns that would wrap, least needy first. */
function sizeColumns(columns: readonly PrintColumn[], typography: TableTypography): SizedColumn[] {
  const sizedColumns = columns.map((column) => ({ ...column, widthPx: getMinWidthPx(column, typography) }));
  const getShortfallPx = (column: SizedColumn): number =>
    getWidthPx(column.contentWidthEm, typography) - column.widthPx;
  let freeWidthPx = AVAILABLE_WIDTH_PX - sumMinWidthsPx(columns, typography);

  [...sizedColumns]
    .sort((first, second) => getShortfallPx(first) - getShortfallPx(second))
    .forEach((column, index) => {
      const addedPx = Math.min(getShortfallPx(column), Math.floor(freeWidthPx / (columns.length - index)));
      column.widthPx += addedPx;
      freeWidthPx -= addedPx;
    });
  sizedColumns.forEach((column, index) => {
    const addedPx = Math.floor(freeWidthPx / (columns.length - index));
    column.widthPx += addedPx;
    freeWidthPx -= addedPx;
  });
  return sizedColumns;
}

/** Splits `columns` into bands of about equal width, none wider than the page. */
function splitColumns(columns: readonly PrintColumn[], typography: TableTypography): PrintColumn[][] {
  const totalWidthPx = sumMinWidthsPx(columns, typography);
  const evenWidthPx = totalWidthPx / Math.ceil(totalWidthPx / AVAILABLE_WIDTH_PX);
  let band: PrintColumn[] = [];
  const bands = [band];
  let bandWidthPx = 0;
  let offsetPx = 0;
  for (const column of columns) {
    const widthPx = getMinWidthPx(column, typography);
    const isPastEvenSplit = offsetPx + widthPx / 2 > bands.length * evenWidthPx;
    if (isPastEvenSplit || bandWidthPx + widthPx > AVAILABLE_WIDTH_PX) {
      band = [];
      bands.push(band);
      bandWidthPx = 0;
    }
    band.push(column);
    bandWidthPx += widthPx;
    offsetPx += widthPx;
  }
  return bands;
}

export function createColumnBands(columns: readonly PrintColumn[]): ColumnBands {
  const fitsRegularSize = sumMinWidthsPx(columns, REGULAR_TYPOGRAPHY) <= AVAILABLE_WIDTH_PX;
  const typography = fitsRegularSize ? REGULAR_TYPOGRAPHY : COMPACT_TYPOGRAPHY;
  return { typography, bands: splitColumns(columns, typography).map((band) => sizeColumns(band, typography)) };
}
