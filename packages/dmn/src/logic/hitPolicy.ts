import type { Aggregation, HitPolicy } from './types';

const AGGREGATION_SYMBOLS: Readonly<Record<Aggregation, string>> = { SUM: '+', MIN: '<', MAX: '>', COUNT: '#' };

/** Returns the standard's abbreviation: U, A, P, F, R, O, C, C+, C<, C> or C#. */
export function getHitPolicyBadge({
  hitPolicy,
  aggregation,
}: {
  readonly hitPolicy: HitPolicy;
  readonly aggregation?: Aggregation;
}): string {
  return hitPolicy.charAt(0) + (hitPolicy === 'COLLECT' && aggregation ? AGGREGATION_SYMBOLS[aggregation] : '');
}
