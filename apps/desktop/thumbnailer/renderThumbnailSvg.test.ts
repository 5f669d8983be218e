import { parseDocumentText, type DmnDocument } from '@terrace/dmn';
import { renderThumbnailSvg } from './renderThumbnailSvg';

function createModel(content: string): DmnDocument {
  return parseDocumentText(`<definitions xmlns="https://www.omg.org/spec/DMN/20191111/MODEL/"
    xmlns:dmndi="https://www.omg.org/spec/DMN/20191111/DMNDI/" xmlns:dc="http://www.omg.org/spec/DMN/20180521/DC/"
    id="model" name="Model" namespace="urn:test">${content}</definitions>`);
}

function createModelOfSize(width: number, height: number): DmnDocument {
  return createModel(`<decision id="risk" name="Risk"/><dmndi:DMNDI><dmndi:DMNDiagram>
    <dmndi:DMNShape dmnElementRef="risk"><dc:Bounds x="0" y="0" width="${width}" height="${height}"/></dmndi:DMNShape>
    </dmndi:DMNDiagram></dmndi:DMNDI>`);
}

it('draws a generated layout for a model without a diagram', () => {
  expect(renderThumbnailSvg(createModel('<decision id="risk" name="Risk"/>'), 256)).toContain('>Risk</text>');
});

it('centers a tall diagram in a square', () => {
  expect(renderThumbnailSvg(createModelOfSize(100, 500), 256)).toContain('viewBox="-224 -24 548 548"');
});

it('centers a flat diagram in a picture of 5 by 3', () => {
  expect(renderThumbnailSvg(createModelOfSize(500, 100), 256)).toContain('viewBox="-24 -124 548 348"');
});

it('leaves out the labels of a very large diagram', () => {
  expect(renderThumbnailSvg(createModelOfSize(2560, 100), 128)).not.toContain('<text');
});

it('widens the strokes of a very large diagram', () => {
  expect(renderThumbnailSvg(createModelOfSize(2048, 100), 128)).toContain('stroke-width="9.6"');
});

it('refuses an empty model', () => {
  expect(() => renderThumbnailSvg(createModel(''), 256)).toThrow('the first diagram of the document is empty');
});
