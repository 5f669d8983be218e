import { getFirstTable, getKeyById, parseModelBody, readSavedCells } from '../../../../../test/fixtures/logicDocuments';
import { serializeToText } from '../../document';
import { createLogic, getLogic, removeLogic, setLiteralText, setLiteralType } from '..';

const document = parseModelBody(`
  <inputData id="age" name="Age"><variable name="Age" typeRef="number"/></inputData>
  <decision id="plan" name="Plan"><literalExpression><text>"A"</text></literalExpression></decision>
  <decision id="risk" name="Risk">
    <variable name="Risk" typeRef="string"/>
    <informationRequirement><requiredInput href="#age"/></informationRequirement>
    <informationRequirement><requiredDecision href="#plan"/></informationRequirement>
  </decision>
  <businessKnowledgeModel id="empty" name="Empty"/>
  <businessKnowledgeModel id="score" name="Score">
    <encapsulatedLogic kind="Java"><formalParameter name="income" typeRef="number"/><context/></encapsulatedLogic>
  </businessKnowledgeModel>`);

const createTable = (id: string) =>
  createLogic(document, { elementKey: getKeyById(document, id), kind: 'decisionTable' });

it('starts a table with an input per information requirement', () => {
  expect(getFirstTable(createTable('risk'))).toMatchObject({
    inputs: [
      { label: 'Age', expressionText: 'Age', typeRef: 'number' },
      { label: 'Plan', typeRef: undefined },
    ],
    outputs: [{ name: 'Risk', typeRef: 'string' }],
  });
});

it('starts the table of a BKM with an input per parameter', () => {
  expect(getFirstTable(createTable('score')).inputs).toMatchObject([{ expressionText: 'income', typeRef: 'number' }]);
});

it('starts a table without requirements with one input and one blank rule', () => {
  expect(readSavedCells(createTable('empty'))).toEqual([['-', '']]);
});

it('replaces existing logic', () => {
  expect(serializeToText(createTable('plan'))).not.toContain('literalExpression');
});

it('turns a Java function into a FEEL function', () => {
  expect(serializeToText(createTable('score'))).toContain('<encapsulatedLogic kind="FEEL">');
});

it('declares the prefix of a DMN 1.1 type that only the variable declares', () => {
  const legacyDocument = parseModelBody(
    '<decision id="d"><variable xmlns:f="urn:feel" name="d" typeRef="f:number"/></decision>',
    '1.1',
  );

  const updatedDocument = createLogic(legacyDocument, {
    elementKey: getKeyById(legacyDocument, 'd'),
    kind: 'decisionTable',
  });

  expect(serializeToText(updatedDocument)).toMatch(/<output [^>]*xmlns:f="urn:feel" typeRef="f:number"/);
});

it('refuses an element that cannot have logic', () => {
  expect(() => createTable('age')).toThrow('which cannot have logic');
});

it('removes the body of a BKM and keeps its parameters', () => {
  const elementKey = getKeyById(document, 'score');

  expect(getLogic(removeLogic(document, { elementKey }), elementKey)).toMatchObject({
    expression: undefined,
    parameters: [{ name: 'income' }],
  });
});

it('edits the text and the type of a new literal', () => {
  const elementKey = getKeyById(document, 'risk');
  const literalDocument = createLogic(document, { elementKey, kind: 'literal' });
  const literalKey = getLogic(literalDocument, elementKey)?.expression?.key ?? 0;

  const updatedDocument = setLiteralType(setLiteralText(literalDocument, { literalKey, text: 'a\nb' }), {
    literalKey,
    typeName: 'date',
  });

  expect(getLogic(updatedDocument, elementKey)?.expression).toMatchObject({ text: 'a\nb', typeRef: 'date' });
});
