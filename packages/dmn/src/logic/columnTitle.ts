import type { ColumnAddress, DecisionTable } from './types';

/** Returns the name by which users know a column, or `''` if it has none. The description column never has one. */
export function getColumnTitle(table: DecisionTable, { kind, columnIndex }: ColumnAddress): string {
  const input = kind === 'input' ? table.inputs[columnIndex] : undefined;
  if (input) return input.label || input.expressionText;
  const output = kind === 'output' ? table.outputs[columnIndex] : undefined;
  if (output) return output.label || output.name || table.outputLabel;
  return kind === 'annotation' ? (table.annotations[columnIndex]?.name ?? '') : '';
}
