import { parseModelBody } from '../../../../test/fixtures/logicDocuments';
import { listDiagrams, listElements, parseDocument, serializeDocument, type DmnDocument } from '..';
import { checkDocument } from './checkDocument';
import { fixProblem, isFixableProblem } from './fixProblem';
import { hasId } from './idUsage';

function fixFirstProblem(document: DmnDocument): DmnDocument {
  const problem = checkDocument(document).find(isFixableProblem);
  if (!problem) throw new Error('The document has no fixable problem');
  return fixProblem(document, problem);
}

const createRequirementXml = (href: string, id = 'r') =>
  `<knowledgeSource name="K"><authorityRequirement id="${id}"><requiredAuthority href="${href}"/></authorityRequirement></knowledgeSource>`;

it.each([
  ['a dangling requirement', createRequirementXml('#gone')],
  ['a dangling association', '<association><sourceRef href="#a"/><targetRef href="#b"/></association>'],
  ['a dangling service member', '<decisionService name="S"><outputDecision href="#gone"/></decisionService>'],
  ['a forbidden requirement', `<group id="g"/>${createRequirementXml('#g')}`],
  ['an ID with three uses', '<group id="g"/><group id="g"/><itemDefinition id="g"/>'],
  [
    'a required element with the ID of an item definition',
    `<itemDefinition id="s"/><knowledgeSource id="s" name="S"/>${createRequirementXml('#s')}`,
  ],
  [
    'a rule of a nested table',
    '<decision name="A"><list><decisionTable><output/><rule/></decisionTable></list></decision>',
  ],
])('leaves no problem after fixing %s', (_name, body) => {
  expect(checkDocument(fixFirstProblem(parseModelBody(body)))).toEqual([]);
});

describe('a duplicate ID', () => {
  const createShapeXml = (x: number) =>
    `<d:DMNShape dmnElementRef="g"><d:Bounds x="${x}" y="0" width="50" height="50"/></d:DMNShape>`;
  const document = parseModelBody(`<group id="g" name="First"/><group id="g" name="Second"/>
    <d:DMNDI xmlns:d="https://www.omg.org/spec/DMN/20230324/DMNDI/"><d:DMNDiagram>${createShapeXml(0)}${createShapeXml(100)}</d:DMNDiagram></d:DMNDI>`);

  it('stays with its first element', () => {
    expect(listElements(fixFirstProblem(document))[0]?.id).toBe('g');
  });

  it('leaves each element its shape', () => {
    const reopenedDocument = parseDocument(serializeDocument(fixFirstProblem(document)));

    expect(listDiagrams(reopenedDocument)[0]?.shapes.map(({ elementKey }) => elementKey)).toEqual(
      listElements(reopenedDocument).map(({ key }) => key),
    );
  });

  it('is free again in the revision before the fix', () => {
    const fixedDocument = fixFirstProblem(document);
    const newId = listElements(fixedDocument)[1]?.id ?? '';

    expect([hasId(fixedDocument, newId), hasId(document, newId), hasId(document, 'g')]).toEqual([true, false, true]);
  });
});
