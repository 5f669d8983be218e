import type { DecisionTable, Expression } from '@terrace/dmn';
import type { ScenePalette } from '../scene/types';
import type { SvgFonts } from '../svg/renderSvg';

/** Counts from 1, and includes `last`. */
export interface NumberRange {
  readonly first: number;
  readonly last: number;
  readonly total: number;
}

/** The translated texts of a printed model. They are escaped on use. */
export interface PrintLabels {
  /** A BCP 47 tag, which selects the right form of Japanese characters. */
  readonly language: string;
  readonly title: string;
  readonly subtitle: string;
  readonly unnamed: string;
  readonly emptyDiagram: string;
  readonly inputs: string;
  readonly outputs: string;
  readonly annotations: string;
  readonly description: string;
  /** The title above the entries of a mismatched rule that have no column. */
  readonly extraColumn: string;
  /** The heading and the explanation above the elements whose logic is not printed. */
  readonly omittedTitle: string;
  readonly omittedNotice: string;
  readonly signOffTitle: string;
  readonly signOffFields: readonly string[];
  formatDiagramTitle(name: string, diagramIndex: number): string;
  formatHitPolicy(table: DecisionTable): string;
  formatRuleCount(ruleCount: number): string;
  formatRuleRange(range: NumberRange): string;
  formatColumnRange(range: NumberRange): string;
  formatDefaultValue(text: string): string;
  formatExpressionKind(kind: Expression['kind']): string;
  formatPartNumber(partNumber: number, partCount: number): string;
  formatPageNumber(pageNumber: number, pageCount: number): string;
}

type PrintPalette = ScenePalette &
  Readonly<Record<'primary' | 'onPrimary' | 'outline' | 'surfaceVariant' | 'canvasGrid', string>>;

export interface PrintOptions {
  readonly labels: PrintLabels;
  readonly palette: PrintPalette;
  readonly fonts: SvgFonts;
}

/** Content that stays together on one page. */
export interface PrintBlock {
  readonly html: string;
  readonly heightPx: number;
}

/** Work that pauses at each `yield`, so that its caller can show progress or abandon it. */
export type ProgressTask<Result> = Generator<number, Result, void>;
