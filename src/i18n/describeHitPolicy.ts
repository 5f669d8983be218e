import type { DecisionTable } from '@terrace/dmn';
import { i18n } from './index';

export function describeHitPolicy({ hitPolicy, aggregation }: DecisionTable): string {
  const name = i18n.t(`export.document.hitPolicies.${hitPolicy}`);
  return aggregation
    ? i18n.t('export.document.aggregatedHitPolicy', {
        name,
        aggregation: i18n.t(`export.document.aggregations.${aggregation}`),
      })
    : i18n.t('export.document.hitPolicy', { name });
}
