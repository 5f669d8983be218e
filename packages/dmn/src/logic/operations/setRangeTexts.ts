import { listChildren, mapChildren, type NodeKey, type XmlElement } from '@terrace/xml';

import { setChildText, setOptionalChildText } from '../../document/childElements';
import type { DmnDocument } from '../../document/DmnDocument';
import { getColumnCount, getEntries } from '../tableCells';
import type { CellKind, CellRange, ColumnAddress, DecisionTable } from '../types';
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

/** Writes a description, or an entry that the rule lacks. */
function addRuleText(document: DmnDocument, ruleNode: XmlElement, column: ColumnAddress, text: string): XmlElement {
  const { kind, columnIndex } = column;
  if (kind === 'description') return setOptionalChildText(document, ruleNode, 'description', text);
  if (text === '') return ruleNode;
  const paddedRule = padEntries(document, ruleNode, kind, columnIndex + 1);
  const entryNode = listChildren(paddedRule, ENTRY_NAMES[kind])[columnIndex];
  return mapChildren(paddedRule, (child) =>
    child === entryNode ? setChildText(document, child, 'text', text) : child,
  );
}

/** `texts` has an item for each of `columns`. The rule is copied once for all the entries that it has. */
function setRuleTexts(
  document: DmnDocument,
  ruleNode: XmlElement,
  columns: readonly ColumnAddress[],
  texts: readonly (string | undefined)[],
): XmlElement {
  const entryNodesByKind: Partial<Record<CellKind, XmlElement[]>> = {};
  const textsByEntryKey = new Map<NodeKey, string>();
  let extendedRule = ruleNode;
  columns.forEach((column, columnOffset) => {
    const { kind, columnIndex } = column;
    const text = texts[columnOffset];
    if (text === undefined) return;
    const entryNodes =
      kind === 'description' ? [] : (entryNodesByKind[kind] ??= listChildren(ruleNode, ENTRY_NAMES[kind]));
    const entryNode = entryNodes[columnIndex];
    if (entryNode) textsByEntryKey.set(entryNode.key, text);
    else extendedRule = addRuleText(document, extendedRule, column, text);
  });
  return mapChildren(extendedRule, (child) => {
    const text = textsByEntryKey.get(child.key);
    return text === undefined ? child : setChildText(document, child, 'text', text);
  });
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
      const texts = range.columns.map((column, columnOffset) => getText(ruleOffset, columnOffset, column));
      return setRuleTexts(document, ruleNode, range.columns, texts);
    });
  });
}
