import { insertChildren, type NewChild, type XmlElement } from '@terrace/xml';

import type { DmnVersion } from './versions';

/** The members of the schemas' `expression` substitution group. */
export const EXPRESSION_NAMES: readonly string[] = [
  'literalExpression',
  'decisionTable',
  'context',
  'invocation',
  'functionDefinition',
  'relation',
  'list',
  'conditional',
  'filter',
  'for',
  'every',
  'some',
];

/** The children of an element in the order of its schema. The names of an inner list may mix in any order. */
type Sequence = readonly (string | readonly string[])[];

const COMMON = ['description', 'extensionElements'];
const REQUIREMENT = [...COMMON, ['requiredDecision', 'requiredInput', 'requiredKnowledge', 'requiredAuthority']];
const TEXT_HOLDER = [...COMMON, 'text', 'importedValues'];
const DIAGRAM_ELEMENT = ['extension', 'Style', 'DMNStyle'];

/** The children of a decision that precede its expression. */
export const DECISION_PROPERTY_NAMES: readonly string[] = [
  ...COMMON,
  'question',
  'allowedAnswers',
  'variable',
  'informationRequirement',
  'knowledgeRequirement',
  'authorityRequirement',
  'supportedObjective',
  'impactedPerformanceIndicator',
  'decisionMaker',
  'decisionOwner',
  'usingProcess',
  'usingTask',
];

const SEQUENCES = new Map<string, Sequence>(
  Object.entries({
    definitions: [
      ...COMMON,
      'import',
      'itemDefinition',
      ['decision', 'businessKnowledgeModel', 'inputData', 'knowledgeSource', 'decisionService'],
      ['textAnnotation', 'association', 'group'],
      'elementCollection',
      ['performanceIndicator', 'organizationUnit'],
      'DMNDI',
    ],
    decision: [...DECISION_PROPERTY_NAMES, EXPRESSION_NAMES],
    businessKnowledgeModel: [
      ...COMMON,
      'variable',
      'encapsulatedLogic',
      'knowledgeRequirement',
      'authorityRequirement',
    ],
    inputData: [...COMMON, 'variable'],
    knowledgeSource: [...COMMON, 'authorityRequirement', 'type', 'owner'],
    decisionService: [...COMMON, 'variable', 'outputDecision', 'encapsulatedDecision', 'inputDecision', 'inputData'],
    textAnnotation: [...COMMON, 'text'],
    association: [...COMMON, 'sourceRef', 'targetRef'],
    informationRequirement: REQUIREMENT,
    knowledgeRequirement: REQUIREMENT,
    authorityRequirement: REQUIREMENT,
    encapsulatedLogic: [...COMMON, 'formalParameter', EXPRESSION_NAMES],
    decisionTable: [...COMMON, 'input', 'output', 'annotation', 'rule'],
    input: [...COMMON, 'inputExpression', 'inputValues'],
    output: [...COMMON, 'outputValues', 'defaultOutputEntry'],
    rule: [...COMMON, 'inputEntry', 'outputEntry', 'annotationEntry'],
    literalExpression: TEXT_HOLDER,
    inputExpression: TEXT_HOLDER,
    inputValues: TEXT_HOLDER,
    outputValues: TEXT_HOLDER,
    inputEntry: TEXT_HOLDER,
    outputEntry: TEXT_HOLDER,
    annotationEntry: ['text'],
    DMNDI: ['DMNDiagram', 'DMNStyle'],
    DMNDiagram: [...DIAGRAM_ELEMENT, 'Size', ['DMNShape', 'DMNEdge']],
    DMNShape: [...DIAGRAM_ELEMENT, 'Bounds', 'DMNLabel', 'DMNDecisionServiceDividerLine'],
    DMNEdge: [...DIAGRAM_ELEMENT, 'waypoint', 'DMNLabel'],
    DMNLabel: [...DIAGRAM_ELEMENT, 'Bounds', 'Text'],
    DMNDecisionServiceDividerLine: [...DIAGRAM_ELEMENT, 'waypoint'],
  }),
);

/** The one sequence that differs between versions. */
const DMN_1_1_BKM_SEQUENCE: Sequence = [
  ...COMMON,
  'encapsulatedLogic',
  'variable',
  'knowledgeRequirement',
  'authorityRequirement',
];

const rankMaps = new Map<Sequence, ReadonlyMap<string, number>>();

function getRanks(version: DmnVersion, parentName: string): ReadonlyMap<string, number> {
  const isLegacyBkm = version === '1.1' && parentName === 'businessKnowledgeModel';
  const sequence: Sequence = isLegacyBkm ? DMN_1_1_BKM_SEQUENCE : (SEQUENCES.get(parentName) ?? COMMON);
  let ranks = rankMaps.get(sequence);
  if (!ranks) {
    ranks = new Map(sequence.flatMap((names, rank) => [names].flat().map((name) => [name, rank] as const)));
    rankMaps.set(sequence, ranks);
  }
  return ranks;
}

/** Returns the index after the last child of `parent` that the schema puts before, or beside, one named `localName`. */
function findSchemaIndex(version: DmnVersion, parent: XmlElement, localName: string): number {
  const ranks = getRanks(version, parent.localName);
  const rank = ranks.get(localName);
  if (rank === undefined) throw new RangeError(`localName ${localName} is not a child of ${parent.localName} in DMN`);
  let index = parent.children.length;
  while (index > 0 && (ranks.get(parent.children[index - 1]?.localName ?? '') ?? Infinity) > rank) index -= 1;
  return index;
}

/** Inserts each child after its existing siblings of the same kind, where the schema's sequence requires it. */
export function insertInSchemaOrder(
  { version }: { readonly version: DmnVersion },
  parent: XmlElement,
  newChildren: readonly NewChild[],
): XmlElement {
  const ranks = getRanks(version, parent.localName);
  const childrenByRank = new Map<number | undefined, [NewChild, ...NewChild[]]>();
  for (const child of newChildren) {
    const rank = ranks.get(child.localName);
    const siblings = childrenByRank.get(rank);
    if (siblings) siblings.push(child);
    else childrenByRank.set(rank, [child]);
  }
  return Array.from(childrenByRank.values()).reduce(
    (result, children) => insertChildren(result, findSchemaIndex(version, result, children[0].localName), children),
    parent,
  );
}
