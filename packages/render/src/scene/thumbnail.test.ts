import { getDiagram, parseDocumentText, type Diagram } from '@terrace/dmn';
import { createDecisionXml, createModelXml, createRequirementXml } from '../../../../test/fixtures/reviewModels';
import { createOverview } from './overview';
import { parseThumbnail, serializeThumbnail } from './thumbnail';

function createChain(length: number): Diagram {
  const decisions = Array.from({ length }, (_, index) =>
    createDecisionXml(`D${index}`, 'Confidential', index > 0 ? createRequirementXml(`D${index - 1}`) : ''),
  );
  return getDiagram(parseDocumentText(createModelXml(decisions.join(''))), 0);
}

function countSubpaths(paths: readonly { data: string }[] = []): number[] {
  return paths.map(({ data }) => data.split('M').length - 1);
}

describe('createOverview', () => {
  it('merges all edges of a kind, and all shapes of a kind, into one path', () => {
    expect(countSubpaths(createOverview(createChain(500)).paths)).toEqual([499, 500]);
  });
});

describe('thumbnails', () => {
  it('restores the overview of a small diagram', () => {
    const diagram = createChain(3);

    expect(parseThumbnail(serializeThumbnail(diagram))).toEqual(createOverview(diagram));
  });

  it('keeps 60 shapes of a large diagram', () => {
    expect(countSubpaths(parseThumbnail(serializeThumbnail(createChain(500)))?.paths)[1]).toBe(60);
  });

  it('stores no name', () => {
    expect(serializeThumbnail(createChain(3))).not.toContain('Confidential');
  });

  it.each([
    ['empty text', ''],
    ['truncated text', serializeThumbnail(createChain(2)).slice(0, -5)],
    ['another format version', serializeThumbnail(createChain(2)).replace('"formatVersion":1', '"formatVersion":2')],
    ['an unknown color role', serializeThumbnail(createChain(2)).replace('decisionFill', 'red')],
  ])('reads nothing from %s', (_, text) => {
    expect(parseThumbnail(text)).toBeUndefined();
  });
});
