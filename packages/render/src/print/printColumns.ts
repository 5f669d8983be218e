import {
  getCellText,
  getColumnCount,
  getColumnTitle,
  type ColumnAddress,
  type LocatedDecisionTable,
} from '@terrace/dmn';
import { measureText, type FontRole } from '../text/measureText';
import type { PrintLabels } from './types';

/** A header wraps rather than make its column wider than this. */
const MAX_HEADER_WIDTH_EM = 11;

export interface PrintColumn {
  readonly kind: ColumnAddress['kind'];
  readonly title: string;
  /** The expression, type, allowed values and default, as far as the column has them. */
  readonly details: readonly string[];
  readonly font: FontRole;
  /** One text per rule. */
  readonly cellTexts: readonly string[];
  /** The width at which no cell wraps. */
  readonly contentWidthEm: number;
}

function getTitle(table: LocatedDecisionTable, address: ColumnAddress, labels: PrintLabels): string {
  if (address.kind === 'description') return labels.description;
  if (address.columnIndex >= getColumnCount(table, address.kind)) return labels.extraColumn;
  // A single output often has no name, and then stands for the result as a whole.
  const resultName = address.kind === 'output' ? (table.entryNames.at(-1) ?? table.elementName) : '';
  return getColumnTitle(table, address) || resultName;
}

function listDetails(table: LocatedDecisionTable, { kind, columnIndex }: ColumnAddress, labels: PrintLabels): string[] {
  const input = kind === 'input' ? table.inputs[columnIndex] : undefined;
  if (input) return [input.expressionText, input.typeRef ?? '', input.allowedValues];
  const output = kind === 'output' ? table.outputs[columnIndex] : undefined;
  if (output === undefined) return [];
  const defaultText = output.defaultValue && labels.formatDefaultValue(output.defaultValue);
  return [output.name, output.typeRef ?? '', output.allowedValues, defaultText];
}

function measureWidestLine(texts: Iterable<string>, font: FontRole): number {
  let widthEm = 0;
  for (const text of texts) {
    for (const line of text.split('\n')) widthEm = Math.max(widthEm, measureText(line, font));
  }
  return widthEm;
}

export function createPrintColumn(
  table: LocatedDecisionTable,
  address: ColumnAddress,
  labels: PrintLabels,
): PrintColumn {
  const { kind, columnIndex } = address;
  const title = getTitle(table, address, labels);
  const details = listDetails(table, address, labels).filter((text) => text.trim() !== '' && text !== title);
  const font = kind === 'input' || kind === 'output' ? 'monospace' : 'regular';
  const cellTexts = table.rules.map((_, ruleIndex) => getCellText(table, { kind, columnIndex, ruleIndex }) ?? '');
  const headerWidthEm = Math.max(measureWidestLine([title], 'semibold'), measureWidestLine(details, 'monospace'));
  const contentWidthEm = Math.max(
    Math.min(headerWidthEm, MAX_HEADER_WIDTH_EM),
    measureWidestLine(new Set(cellTexts), font),
  );
  return { kind, title, details, font, cellTexts, contentWidthEm };
}
