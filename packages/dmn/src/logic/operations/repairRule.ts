import { listChildren, removeChildren, type XmlElement } from '@terrace/xml';

import type { DmnDocument } from '../../document/DmnDocument';
import { COLUMN_KINDS, getColumnCount } from '../tableCells';
import type { ColumnKind } from '../types';
import { ENTRY_NAMES, padEntries } from './ruleNodes';
import { assertRuleIndex, mapRules, updateTable, type RuleParameters } from './tableNodes';

function resizeEntries(document: DmnDocument, ruleNode: XmlElement, kind: ColumnKind, entryCount: number): XmlElement {
  const extraEntries = listChildren(ruleNode, ENTRY_NAMES[kind]).slice(entryCount);
  const truncatedRule = removeChildren(ruleNode, (child) => extraEntries.includes(child));
  return kind === 'annotation' ? truncatedRule : padEntries(document, truncatedRule, kind, entryCount);
}

/** Appends the rule's missing input and output entries as blank cells, and removes the entries beyond the columns. */
export function repairRule(document: DmnDocument, { tableKey, ruleIndex }: RuleParameters): DmnDocument {
  return updateTable(document, tableKey, (tableNode, table) => {
    assertRuleIndex(table, ruleIndex);
    return mapRules(tableNode, (ruleNode, index) => {
      if (index !== ruleIndex) return ruleNode;
      return COLUMN_KINDS.reduce(
        (result, kind) => resizeEntries(document, result, kind, getColumnCount(table, kind)),
        ruleNode,
      );
    });
  });
}
