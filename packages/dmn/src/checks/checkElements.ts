import type { NodeKey } from '@terrace/xml';

import type { DmnDocument } from '../document/DmnDocument';
import { getModelIndex, type ModelIndex } from '../model/modelIndex';
import type { DmnElement } from '../model/types';
import type { ElementProblem } from './types';

function collectUsedKeys({ connections, services }: ModelIndex): Set<NodeKey | undefined> {
  const usedKeys = new Set<NodeKey | undefined>(services.flatMap(({ members }) => members?.inputDataKeys ?? []));
  for (const { kind, sourceKey } of connections) {
    if (kind !== 'association') usedKeys.add(sourceKey);
  }
  return usedKeys;
}

function createWarning(code: ElementProblem['code'], { key, kind, name }: DmnElement): ElementProblem {
  return { id: `${code}:${key}`, code, severity: 'warning', elementKey: key, elementKind: kind, elementName: name };
}

/** Reports unnamed elements, decisions without logic and unused inputs, in document order. */
export function checkElements(document: DmnDocument): ElementProblem[] {
  const index = getModelIndex(document);
  const usedKeys = collectUsedKeys(index);
  const problems: ElementProblem[] = [];
  for (const element of index.elements) {
    const { key, kind, name, logicKind } = element;
    if (kind === 'textAnnotation' || kind === 'group') continue;
    if (name.trim() === '') problems.push(createWarning('unnamedElement', element));
    if (kind === 'decision' && logicKind === undefined) problems.push(createWarning('decisionWithoutLogic', element));
    if (kind === 'inputData' && !usedKeys.has(key)) problems.push(createWarning('unusedInput', element));
  }
  return problems;
}
