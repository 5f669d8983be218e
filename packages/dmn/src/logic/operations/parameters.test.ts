import { getKeyById, parseModelBody } from '../../../../../test/fixtures/logicDocuments';
import { serializeToText, type DmnDocument } from '../../document';
import { addParameter, deleteParameter, getLogic, renameParameter, setParameterType } from '..';

const MODEL_BODY = `
  <decision id="risk" name="Risk"/>
  <businessKnowledgeModel id="empty" name="Empty"><variable name="Empty"/></businessKnowledgeModel>
  <businessKnowledgeModel id="score" name="Score">
    <encapsulatedLogic><formalParameter id="income" name="income"/><context/></encapsulatedLogic>
  </businessKnowledgeModel>`;

const document = parseModelBody(MODEL_BODY);
const parameterKey = getIncomeKey(document);

function getIncomeKey(source: DmnDocument): number {
  return getLogic(source, getKeyById(source, 'score'))?.parameters[0]?.key ?? 0;
}

function addRate(source: DmnDocument, id: string): string {
  return serializeToText(addParameter(source, { elementKey: getKeyById(source, id), name: 'rate' }));
}

it('adds a parameter after the others and before the body', () => {
  expect(addRate(document, 'score')).toMatch(
    /name="income"\/>\s*<formalParameter id="\w+" name="rate" ?\/>\s*<context/,
  );
});

it.each([
  ['1.1', /<encapsulatedLogic id="\w+">\s*<formalParameter [^>]*>\s*<\/encapsulatedLogic>\s*<variable/],
  ['1.5', /<variable name="Empty"\/>\s*<encapsulatedLogic id="\w+">\s*<formalParameter /],
] as const)('gives a BKM without logic its function where the DMN %s schema has it', (version, expectedPattern) => {
  expect(addRate(parseModelBody(MODEL_BODY, version), 'empty')).toMatch(expectedPattern);
});

it('refuses to add a parameter to a decision', () => {
  expect(() => addRate(document, 'risk')).toThrow('which cannot have parameters');
});

it('changes only the name when a parameter is renamed', () => {
  expect(serializeToText(renameParameter(document, { parameterKey, name: 'a < b' }))).toBe(
    serializeToText(document).replace('name="income"', 'name="a &lt; b"'),
  );
});

it('keeps the required attribute when the name is emptied', () => {
  expect(serializeToText(renameParameter(document, { parameterKey, name: '' }))).toContain('id="income" name=""');
});

it.each([
  ['1.1', 'typeRef="feel:dateTime"'],
  ['1.5', 'typeRef="date and time"'],
] as const)('writes the type in the form of DMN %s', (version, expectedText) => {
  const source = parseModelBody(MODEL_BODY, version);

  const typedDocument = setParameterType(source, {
    parameterKey: getIncomeKey(source),
    typeName: 'date and time',
  });

  expect(serializeToText(typedDocument)).toContain(expectedText);
});

it('keeps the body when a parameter is deleted', () => {
  expect(serializeToText(deleteParameter(document, { parameterKey }))).toContain('<encapsulatedLogic><context/>');
});

it('refuses to delete a node that is not a parameter', () => {
  expect(() => deleteParameter(document, { parameterKey: getKeyById(document, 'risk') })).toThrow(
    'not a formalParameter',
  );
});
