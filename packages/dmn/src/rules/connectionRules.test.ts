import { findDefaultConnectionKind } from './connectionRules';

import { ELEMENT_KINDS, isConnectionAllowed, type ElementKind } from '..';

function listPairs(isIncluded: (source: ElementKind, target: ElementKind) => boolean): string[] {
  return ELEMENT_KINDS.flatMap((source) =>
    ELEMENT_KINDS.filter((target) => isIncluded(source, target)).map((target) => `${source} > ${target}`),
  );
}

it('allows information from input data or a decision to a decision', () => {
  expect(listPairs((source, target) => isConnectionAllowed('information', source, target))).toEqual([
    'inputData > decision',
    'decision > decision',
  ]);
});

it('allows knowledge from a BKM or a decision service to a decision or a BKM', () => {
  expect(listPairs((source, target) => isConnectionAllowed('knowledge', source, target))).toEqual([
    'bkm > decision',
    'bkm > bkm',
    'decisionService > decision',
    'decisionService > bkm',
  ]);
});

it('allows authority from input data, a decision or a knowledge source to a decision, a BKM or a knowledge source', () => {
  expect(listPairs((source, target) => isConnectionAllowed('authority', source, target))).toEqual([
    'inputData > decision',
    'inputData > bkm',
    'inputData > knowledgeSource',
    'decision > decision',
    'decision > bkm',
    'decision > knowledgeSource',
    'knowledgeSource > decision',
    'knowledgeSource > bkm',
    'knowledgeSource > knowledgeSource',
  ]);
});

it('offers authority by default only for the five pairs that other editors draw', () => {
  expect(listPairs((source, target) => findDefaultConnectionKind(source, target) === 'authority')).toEqual([
    'inputData > knowledgeSource',
    'decision > knowledgeSource',
    'knowledgeSource > decision',
    'knowledgeSource > bkm',
    'knowledgeSource > knowledgeSource',
  ]);
});

it.each([
  ['decision', 'textAnnotation', true],
  ['textAnnotation', 'group', true],
  ['textAnnotation', 'textAnnotation', false],
  ['decision', 'inputData', false],
] as const)('decides that an association from %s to %s is allowed: %s', (source, target, isAllowed) => {
  expect(isConnectionAllowed('association', source, target)).toBe(isAllowed);
});
