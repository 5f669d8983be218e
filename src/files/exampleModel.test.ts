import { parser } from '@bpmn-io/lezer-feel';
import { checkDocument, getLogic, listDiagrams, listElements, parseDocumentText } from '@terrace/dmn';
import { i18n } from '../i18n';
import { LANGUAGES } from '../i18n/languages';
import { createExampleModelXml } from './exampleModel';

describe.each(LANGUAGES)('the example in the language %s', (language) => {
  const t = i18n.getFixedT(language);
  const document = parseDocumentText(createExampleModelXml(t));

  it('has no problems', () => {
    expect(checkDocument(document)).toEqual([]);
  });

  it('draws its nine elements and nine edges', () => {
    const [{ shapes, edges }] = listDiagrams(document);

    expect([shapes.length, edges.length]).toEqual([9, 9]);
  });

  it('has only valid FEEL in its literal and input expressions', () => {
    const feelTexts = listElements(document).flatMap(({ key }) => {
      const expression = getLogic(document, key)?.expression;
      if (expression?.kind === 'decisionTable') return expression.inputs.map((input) => input.expressionText);
      return expression?.kind === 'literal' ? [expression.text] : [];
    });
    const strictParser = parser.configure({ strict: true });

    expect(feelTexts.map((text) => strictParser.parse(text).length === text.length)).toEqual(Array(6).fill(true));
  });
});
