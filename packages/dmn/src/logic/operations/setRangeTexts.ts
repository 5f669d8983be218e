import { listChildren, replaceChild, type XmlElement } from '@terrace/xml';

import { setChildText, setOptionalChildText } from '../../document/childElements';
import type { DmnDocument } from '../../document/DmnDocument';
import { getColumnCount, getEntries } from '../tableCells';
import type { CellRange, ColumnAddress, DecisionTable } from '../types';
import { ENTRY_NAMES, padEntries } from './ruleNodes';
import { assertIndex, assertRuleIndex, mapRules, updateTable, type TableParameters } from './tableNodes';

export interface RangeParameters extends TableParameters {
  readonly range: CellRange;
}

/** Returns the new text of a cell of the range, or `undefined` to leave it. */
type TextSource = (ruleOffset: number, columnOffset: number, column: ColumnAddress) => string | undefined;

/** The extra entries of a mismatched rule are addressable too. */
function assertRange(table: DecisionTable, { ruleIndex, ruleCount, columns }: CellRange): void {
  assertRuleIndex(table, ruleIndex);
  assertRuleIndex(table, ruleIndex + ruleCount - 1, 'ruleIndex + ruleCount - 1 =');
  const rules = table.rules.slice(ruleIndex, ruleIndex + ruleCount);
  for (const { kind, columnIndex } of columns) {
    if (kind === 'description') continue;
    const columnCount = getColumnCount(table, kind);
    const limit = rules.reduce((count, rule) => Math.max(count, getEntries(rule, kind).length), columnCount);
    assertIndex('columnIndex', columnIndex, limit, `${columnCount} ${kind} columns`);
  }
}

function setRuleText(document: DmnDocument, ruleNode: XmlElement, column: ColumnAddress, text: string): XmlElement {
  const { kind, columnIndex } = column;
  if (kind === 'description') return setOptionalChildText(document, ruleNode, 'description', text);
  const entryNode = listChildren(ruleNode, ENTRY_NAMES[kind])[columnIndex];
  if (entryNode) return replaceChild(ruleNode, entryNode, setChildText(document, entryNode, 'text', text));
  if (text === '') return ruleNode;
  return setRuleText(document, padEntries(document, ruleNode, kind, columnIndex + 1), column, text);
}

/** Writes the cells of `range`. Text for a missing entry adds it, and the missing entries before it. */
export function setRangeTexts(
  document: DmnDocument,
  { tableKey, range }: RangeParameters,
  getText: TextSource,
): DmnDocument {
  return updateTable(document, tableKey, (tableNode, table) => {
    assertRange(table, range);
    return mapRules(tableNode, (ruleNode, ruleIndex) => {
      const ruleOffset = ruleIndex - range.ruleIndex;
      if (ruleOffset < 0 || ruleOffset >= range.ruleCount) return ruleNode;
      return range.columns.reduce((result, column, columnOffset) => {
        const text = getText(ruleOffset, columnOffset, column);
        return text === undefined ? result : setRuleText(document, result, column, text);
      }, ruleNode);
    });
  });
}
