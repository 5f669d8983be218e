import { splitUnaryTests } from './feel';
import { getCellText } from './tableCells';
import type { ColumnAddress, DecisionTable } from './types';

const MAX_USED_VALUE_COUNT = 50;

function getAllowedValues(table: DecisionTable, { kind, columnIndex }: ColumnAddress): string {
  if (kind === 'input') return table.inputs[columnIndex]?.allowedValues ?? '';
  return kind === 'output' ? (table.outputs[columnIndex]?.allowedValues ?? '') : '';
}

/** Lists the column's allowed values in their order, then the values that its cells use most. */
export function listCellSuggestions(table: DecisionTable, column: ColumnAddress): string[] {
  const { kind, columnIndex } = column;
  const useCounts = new Map<string, number>();
  for (let ruleIndex = 0; ruleIndex < table.rules.length; ruleIndex += 1) {
    const text = getCellText(table, { ruleIndex, kind, columnIndex })?.trim();
    if (text && text !== '-') useCounts.set(text, (useCounts.get(text) ?? 0) + 1);
  }
  const usedValues = Array.from(useCounts)
    .sort((first, second) => second[1] - first[1])
    .slice(0, MAX_USED_VALUE_COUNT)
    .map(([text]) => text);
  return Array.from(new Set([...splitUnaryTests(getAllowedValues(table, column)), ...usedValues]));
}
