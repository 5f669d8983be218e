import { findChild, getAttribute, listChildren } from '@terrace/xml';

import { getChildText } from '../document/childElements';
import type { DmnDocument } from '../document/DmnDocument';
import { getTypeName } from '../model/typeChoices';
import { splitUnaryTests } from './feel';
import { listDecisionTables } from './getLogic';
import { getCellText } from './tableCells';
import type { ColumnAddress, DecisionTable } from './types';

const MAX_USED_VALUE_COUNT = 50;
const STRING_LITERAL_PATTERN = /^"[^"]*"$/;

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

function listTypeValues({ root }: DmnDocument, typeRef: string): string[] {
  if (typeRef.endsWith('boolean')) return ['true', 'false'];
  const typeName = getTypeName(typeRef);
  const definition = listChildren(root, 'itemDefinition').find((node) => getAttribute(node, 'name') === typeName);
  const valuesNode = definition && (findChild(definition, 'allowedValues') ?? findChild(definition, 'typeConstraint'));
  return valuesNode ? splitUnaryTests(getChildText(valuesNode, 'text')) : [];
}

/** Lists the strings that the tables give for `name`, which is that of a decision, of an output, or `decision.output`. */
function listResultValues(document: DmnDocument, name: string): string[] {
  return listDecisionTables(document).flatMap((table) => {
    const { elementName, entryNames, outputs } = table;
    const isWholeResult = name === elementName && outputs.length === 1 && entryNames.length === 0;
    const columnIndex = isWholeResult
      ? 0
      : outputs.findIndex((output) => name === output.name || name === `${elementName}.${output.name}`);
    const values = columnIndex === -1 ? [] : listCellSuggestions(table, { kind: 'output', columnIndex });
    return values.filter((value) => STRING_LITERAL_PATTERN.test(value));
  });
}

/** Lists the values that the rest of the model implies for a column: those of its type and of the table that it reads. */
export function listModelValues(document: DmnDocument, table: DecisionTable, column: ColumnAddress): string[] {
  if (getAllowedValues(table, column) !== '') return [];
  const input = column.kind === 'input' ? table.inputs[column.columnIndex] : undefined;
  const typeRef = (column.kind === 'output' ? table.outputs[column.columnIndex] : input)?.typeRef;
  const name = input?.expressionText.trim();
  const values = [
    ...(typeRef ? listTypeValues(document, typeRef) : []),
    ...(name ? listResultValues(document, name) : []),
  ];
  return Array.from(new Set(values));
}
