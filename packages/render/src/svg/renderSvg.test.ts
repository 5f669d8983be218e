import { getDiagram, parseDocumentText } from '@terrace/dmn';
import { PRINT_OPTIONS } from '../../../../test/fixtures/printOptions';
import {
  createDecisionXml,
  createDiagramsXml,
  createModelXml,
  createShapeXml,
} from '../../../../test/fixtures/reviewModels';
import { createScene } from '../scene/createScene';
import { renderSvg, type SvgOptions } from './renderSvg';

function renderDecision(name: string, options: SvgOptions = PRINT_OPTIONS): string {
  const diagram = createDiagramsXml({ Main: createShapeXml('A', [100, 50, 400, 80]) });
  const document = parseDocumentText(createModelXml(createDecisionXml('A', name) + diagram));
  return renderSvg(createScene(document, getDiagram(document, 0)), options);
}

describe('renderSvg', () => {
  it('shows the whole diagram with a margin', () => {
    expect(renderDecision('Risk')).toContain('width="448" height="128" viewBox="76 26 448 128"');
  });

  it('resolves color roles through the palette', () => {
    expect(renderDecision('Risk')).toContain('fill="#FDE7DA" stroke="#A8502F"');
  });

  it('paints a background under the margin too', () => {
    expect(renderDecision('Risk', { ...PRINT_OPTIONS, backgroundColor: 'white' })).toContain(
      '<rect x="76" y="26" width="448" height="128" fill="white"/>',
    );
  });

  it('writes markup in a name as text', () => {
    expect(renderDecision('</text><script>a & "b"')).toContain(
      '>&lt;/text&gt;&lt;script&gt;a &amp; &quot;b&quot;</text>',
    );
  });
});
