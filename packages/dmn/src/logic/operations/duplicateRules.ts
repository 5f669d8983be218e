import type { DmnDocument } from '../../document/DmnDocument';
import {
  cloneWithNewIds,
  insertAmongSiblings,
  listRuleNodes,
  updateTable,
  type RuleRangeParameters,
} from './tableNodes';

/** Inserts copies of consecutive rules, with new IDs, after the last of them. */
export function duplicateRules(
  document: DmnDocument,
  { tableKey, ruleIndex, ruleCount = 1 }: RuleRangeParameters,
): DmnDocument {
  return updateTable(document, tableKey, (tableNode) => {
    const copies = listRuleNodes(tableNode, ruleIndex, ruleCount).map(cloneWithNewIds);
    return insertAmongSiblings(document, tableNode, ruleIndex + ruleCount, copies);
  });
}
