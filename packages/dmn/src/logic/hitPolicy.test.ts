import { getHitPolicyBadge } from './hitPolicy';
import { AGGREGATIONS, HIT_POLICIES } from './types';

it('abbreviates each hit policy', () => {
  expect(HIT_POLICIES.map((hitPolicy) => getHitPolicyBadge({ hitPolicy }))).toEqual([
    'U',
    'A',
    'P',
    'F',
    'R',
    'O',
    'C',
  ]);
});

it('abbreviates each aggregation', () => {
  expect(AGGREGATIONS.map((aggregation) => getHitPolicyBadge({ hitPolicy: 'COLLECT', aggregation }))).toEqual([
    'C+',
    'C<',
    'C>',
    'C#',
  ]);
});
