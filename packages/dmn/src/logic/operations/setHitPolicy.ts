import { setAttributes } from '@terrace/xml';

import type { DmnDocument } from '../../document/DmnDocument';
import type { Aggregation, HitPolicy } from '../types';
import { updateTable, type TableParameters } from './tableNodes';

interface SetHitPolicyParameters extends TableParameters {
  readonly hitPolicy: HitPolicy;
  /** Ignored unless `hitPolicy` is `COLLECT`. */
  readonly aggregation?: Aggregation;
}

export function setHitPolicy(document: DmnDocument, parameters: SetHitPolicyParameters): DmnDocument {
  const { tableKey, hitPolicy } = parameters;
  const aggregation = hitPolicy === 'COLLECT' ? parameters.aggregation : undefined;
  return updateTable(document, tableKey, (tableNode, table) => {
    const isUnchanged = table.hitPolicy === hitPolicy && table.aggregation === aggregation;
    return isUnchanged ? tableNode : setAttributes(tableNode, { hitPolicy, aggregation });
  });
}
