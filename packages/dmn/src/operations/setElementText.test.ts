import { createElementXml, getKey, parseModel } from '../../../../test/fixtures/diagramModels';
import { serializeToText, setElementText } from '..';

const document = parseModel(
  createElementXml('decision', 'risk', '<question>How?</question><variable name="risk"/>') +
    createElementXml('inputData', 'age'),
);
const elementKey = getKey(document, 'risk');

it('inserts a property where the schema requires it', () => {
  const text = serializeToText(setElementText(document, { elementKey, property: 'allowedAnswers', text: 'Low' }));

  expect(text).toContain('<question>How?</question><allowedAnswers>Low</allowedAnswers><variable');
});

it('removes a property that becomes empty', () => {
  expect(serializeToText(setElementText(document, { elementKey, property: 'question', text: '' }))).not.toContain(
    'question',
  );
});

it('refuses a question for input data', () => {
  expect(() =>
    setElementText(document, { elementKey: getKey(document, 'age'), property: 'question', text: 'Why?' }),
  ).toThrow('kind inputData has no property question');
});
