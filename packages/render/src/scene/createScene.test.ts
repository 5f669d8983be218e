import { getDiagram, listElements, parseDocumentText, renameElement, type DmnDocument } from '@terrace/dmn';
import {
  createDecisionXml,
  createDiagramsXml,
  createLiteralXml,
  createModelXml,
  createRequirementXml,
  createShapeXml,
} from '../../../../test/fixtures/reviewModels';
import { createScene } from './createScene';
import type { SceneItem } from './types';

function listItems(document: DmnDocument): readonly SceneItem[] {
  return createScene(document, getDiagram(document, 0)).items;
}

/** Draws `elementXml`, whose ID is `E`, at the origin. */
function drawElement(elementXml: string, [width, height] = [160, 76], shapeAttributes = ''): SceneItem {
  const diagram = createDiagramsXml({ Main: createShapeXml('E', [0, 0, width, height], shapeAttributes) });
  return listItems(parseDocumentText(createModelXml(elementXml + diagram)))[0];
}

function listTexts(item: SceneItem): string[] {
  return item.getTextLines().map((line) => line.text);
}

const TYPE_XML = '<variable name="v" typeRef="string"/>';

const GROUPED_MODEL_XML = createModelXml(
  createDecisionXml('A', 'First') +
    createDecisionXml('B', 'Second', createRequirementXml('A')) +
    '<group id="G" name="Both"/>' +
    createDiagramsXml({
      Main:
        createShapeXml('A', [20, 40, 160, 80]) +
        createShapeXml('B', [300, 40, 160, 80]) +
        createShapeXml('G', [0, 0, 500, 140]),
    }),
);

describe('createScene', () => {
  it('paints groups first, then edges, then the other shapes', () => {
    expect(listItems(parseDocumentText(GROUPED_MODEL_XML)).map(listTexts)).toEqual([
      ['Both'],
      [],
      ['First'],
      ['Second'],
    ]);
  });

  it('replaces only the item of a renamed element', () => {
    const document = parseDocumentText(GROUPED_MODEL_XML);
    const items = listItems(document);

    const renamedItems = listItems(renameElement(document, { elementKey: listElements(document)[0].key, name: 'New' }));

    expect(renamedItems.map((item, index) => item === items[index])).toEqual([true, true, false, true]);
    expect(listTexts(renamedItems[2])).toEqual(['New']);
  });

  it.each([
    ['decision', 'decisionFill', 'decisionStroke'],
    ['inputData', 'inputDataFill', 'inputDataStroke'],
    ['businessKnowledgeModel', 'bkmFill', 'bkmStroke'],
    ['knowledgeSource', 'knowledgeSourceFill', 'knowledgeSourceStroke'],
    ['decisionService', 'surface', 'edge'],
    ['textAnnotation', undefined, 'edge'],
    ['group', undefined, 'edge'],
  ])('fills a %s with %s and strokes it with %s', (tagName, expectedFill, expectedStroke) => {
    const { fill, stroke } = drawElement(`<${tagName} id="E"/>`).getPaths()[0].style;

    expect([fill, stroke]).toEqual([expectedFill, expectedStroke]);
  });

  it('draws a text annotation as a bracket with its text beside it', () => {
    const item = drawElement('<textAnnotation id="E"><text>Reviewed</text></textAnnotation>', [140, 40]);

    expect(item.getPaths().map((path) => path.data)).toEqual(['M12 0L0 0L0 40L12 40']);
    expect(item.getTextLines()).toMatchObject([{ text: 'Reviewed', x: 10, anchor: 'start', font: 'regular' }]);
  });

  it('divides an expanded decision service', () => {
    expect(drawElement('<decisionService id="E"/>', [200, 200]).getPaths()[1].data).toBe('M0 100L200 100');
  });

  it('marks a collapsed decision service with a boxed plus sign', () => {
    const item = drawElement('<decisionService id="E"/>', [160, 76], 'isCollapsed="true"');

    expect(item.getPaths()[1].data).toBe('M74 60h12v12h-12ZM74 60m3 6h6m-3 -3v6');
  });

  it('gives no logic, a literal, a table and a context each a different look', () => {
    const logicXmls = ['', createLiteralXml('1'), '<decisionTable/>', '<context/>'];

    const markers = logicXmls.map((xml) => drawElement(createDecisionXml('E', 'Risk', xml)).getPaths()[1]?.data);

    expect(new Set(markers).size).toBe(4);
  });

  it('draws an imported element dashed, with the name of its import', () => {
    const document = parseDocumentText(
      createModelXml(
        '<import name="Rates" namespace="urn:rates" importType="https://www.omg.org/spec/DMN/20191111/MODEL/"/>' +
          createDecisionXml(
            'A',
            'Offer',
            '<informationRequirement><requiredDecision href="urn:rates#Base"/></informationRequirement>',
          ),
      ),
    );

    const placeholder = listItems(document).find((item) => listTexts(item)[0] === 'Base');

    expect(placeholder && listTexts(placeholder)).toEqual(['Base', 'Rates']);
    expect(placeholder?.getPaths()[0].style.dashPattern).toEqual([5, 4]);
  });
});

describe('labels', () => {
  it('shows the type under the name where it fits', () => {
    expect(listTexts(drawElement(createDecisionXml('E', 'Risk category', TYPE_XML)))).toEqual([
      'Risk category',
      'string',
    ]);
  });

  it('drops the type before it shrinks the name', () => {
    const item = drawElement(createDecisionXml('E', 'Risk category', TYPE_XML), [100, 50]);

    expect(item.getTextLines()).toMatchObject([
      { text: 'Risk', fontSize: 14 },
      { text: 'category', fontSize: 14 },
    ]);
  });

  it('keeps the name clear of the logic marker', () => {
    const item = drawElement(createDecisionXml('E', 'Application risk score', '<decisionTable/>'), [100, 50]);

    const [{ y, fontSize }] = item.getTextLines();
    expect(y - 0.73 * fontSize).toBeGreaterThan(14);
  });

  it('has no line for an unnamed element', () => {
    expect(listTexts(drawElement('<decision id="E"/>'))).toEqual([]);
  });
});
