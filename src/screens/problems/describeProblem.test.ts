import { checkDocument, parseDocumentText } from '@terrace/dmn';
import { createDecisionXml, createModelXml, createRequirementXml } from '../../../test/fixtures/reviewModels';
import { i18n } from '../../i18n';
import { describeProblem } from './describeProblem';

function describeFirstProblem(content: string): string {
  return describeProblem(checkDocument(parseDocumentText(createModelXml(content)))[0], i18n.t).message;
}

it.each([
  [['A'], 'A depends on itself.'],
  [['A', ''], 'A and Unnamed depend on each other.'],
  [['A', 'B', 'C'], 'A, B and C depend on each other.'],
  [['A', 'B', 'C', 'D', 'E'], 'A, B and 3 other elements depend on each other.'],
  [['{{second}} $t(common.ok)', '<b>&'], '{{second}} $t(common.ok) and <b>& depend on each other.'],
  [['😀'.repeat(81)], `${'😀'.repeat(80)}… depends on itself.`],
])('describes the cycle of %j', (names, expectedMessage) => {
  const decisions = names.map((name, index) =>
    createDecisionXml(`D${index}`, name, createRequirementXml(`D${(index + 1) % names.length}`)),
  );

  expect(describeFirstProblem(decisions.join(''))).toBe(expectedMessage);
});

it.each([
  ['<knowledgeSource id="K"/>', 'This element has no name.'],
  ['<inputData id="I" name="Age"/>', 'Nothing uses this input.'],
  [createDecisionXml('A', 'Risk', createRequirementXml('')), 'A reference does not say which element it means.'],
])('describes the problem of %s', (content, expectedMessage) => {
  expect(describeFirstProblem(content)).toBe(expectedMessage);
});
