import type { ConnectionKind, ElementKind } from '@terrace/dmn';

/** The order in which tools, lists and counts show the kinds: the most used first. */
export const ELEMENT_KIND_ORDER: readonly ElementKind[] = [
  'decision',
  'inputData',
  'bkm',
  'knowledgeSource',
  'decisionService',
  'textAnnotation',
  'group',
];

export const CONNECTION_KIND_ORDER: readonly ConnectionKind[] = [
  'information',
  'knowledge',
  'authority',
  'association',
];
