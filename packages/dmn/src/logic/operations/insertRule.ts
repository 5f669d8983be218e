import type { DmnDocument } from '../../document/DmnDocument';
import { createRuleTemplate, getColumnCounts } from './ruleNodes';
import { assertIndex, insertAmongSiblings, updateTable, type RuleParameters } from './tableNodes';

/** Inserts a blank rule that gets `ruleIndex`. */
export function insertRule(document: DmnDocument, { tableKey, ruleIndex }: RuleParameters): DmnDocument {
  return updateTable(document, tableKey, (tableNode, table) => {
    assertIndex('ruleIndex', ruleIndex, table.rules.length + 1, `${table.rules.length} rules`);
    return insertAmongSiblings(document, tableNode, ruleIndex, [createRuleTemplate(getColumnCounts(table))]);
  });
}
