import { removeChildren } from '@terrace/xml';

import type { DmnDocument } from '../../document/DmnDocument';
import { listRuleNodes, updateTable, type RuleRangeParameters } from './tableNodes';

export function deleteRules(
  document: DmnDocument,
  { tableKey, ruleIndex, ruleCount = 1 }: RuleRangeParameters,
): DmnDocument {
  return updateTable(document, tableKey, (tableNode) => {
    const ruleNodes = new Set(listRuleNodes(tableNode, ruleIndex, ruleCount));
    return removeChildren(tableNode, (child) => ruleNodes.has(child));
  });
}
