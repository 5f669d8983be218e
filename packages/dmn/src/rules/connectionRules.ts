import type { ConnectionKind, ElementKind, RequirementKind } from '../model/types';

interface RequirementRule {
  readonly kind: RequirementKind;
  readonly sourceKinds: readonly ElementKind[];
  readonly targetKinds: readonly ElementKind[];
  /** False for pairs that only an edge tool draws, because other editors do not offer them. */
  readonly isDefault: boolean;
}

const REQUIREMENT_RULES: readonly RequirementRule[] = [
  { kind: 'information', sourceKinds: ['inputData', 'decision'], targetKinds: ['decision'], isDefault: true },
  { kind: 'knowledge', sourceKinds: ['bkm', 'decisionService'], targetKinds: ['decision', 'bkm'], isDefault: true },
  { kind: 'authority', sourceKinds: ['inputData', 'decision'], targetKinds: ['knowledgeSource'], isDefault: true },
  {
    kind: 'authority',
    sourceKinds: ['knowledgeSource'],
    targetKinds: ['decision', 'bkm', 'knowledgeSource'],
    isDefault: true,
  },
  { kind: 'authority', sourceKinds: ['inputData', 'decision'], targetKinds: ['decision', 'bkm'], isDefault: false },
];

function matchesRule(rule: RequirementRule, sourceKind: ElementKind, targetKind: ElementKind): boolean {
  return rule.sourceKinds.includes(sourceKind) && rule.targetKinds.includes(targetKind);
}

/** Returns whether the notation permits a connection of `kind` from `sourceKind` to `targetKind`. */
export function isConnectionAllowed(kind: ConnectionKind, sourceKind: ElementKind, targetKind: ElementKind): boolean {
  if (kind === 'association') {
    return (sourceKind === 'textAnnotation') !== (targetKind === 'textAnnotation');
  }
  return REQUIREMENT_RULES.some((rule) => rule.kind === kind && matchesRule(rule, sourceKind, targetKind));
}

/** Returns whether a connection of `kind` can start at `sourceKind`, whatever its target. */
export function canStartConnection(kind: ConnectionKind, sourceKind: ElementKind): boolean {
  return (
    kind === 'association' ||
    REQUIREMENT_RULES.some((rule) => rule.kind === kind && rule.sourceKinds.includes(sourceKind))
  );
}

/** Returns the kind that the connect handle and quick create draw for a pair, or undefined if they offer none. */
export function findDefaultConnectionKind(
  sourceKind: ElementKind,
  targetKind: ElementKind,
): ConnectionKind | undefined {
  if (isConnectionAllowed('association', sourceKind, targetKind)) {
    return 'association';
  }
  return REQUIREMENT_RULES.find((rule) => rule.isDefault && matchesRule(rule, sourceKind, targetKind))?.kind;
}
