import { createEdgePaths } from './edgePaths';

const START = { x: 0, y: 0 };
const END = { x: 100, y: 0 };

describe('createEdgePaths', () => {
  it.each([
    ['information', false, ['M0 0L90 0', 'M89 4.75L100 0L89 -4.75Z']],
    ['knowledge', true, ['M0 0L98 0', 'M89 4.75L99 0L89 -4.75']],
    ['authority', true, ['M0 0L91 0', 'M90 0a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0 -9 0Z']],
    ['association', true, ['M0 0L100 0']],
  ] as const)('draws the line and head of an %s edge', (kind, isDashed, expectedData) => {
    const paths = createEdgePaths(kind, [START, END]);

    expect(paths.map((path) => path.data)).toEqual(expectedData);
    expect(paths[0].style.dashPattern !== undefined).toBe(isDashed);
  });

  it('points the head along the last segment', () => {
    const [, head] = createEdgePaths('information', [START, END, { x: 100, y: 50 }]);

    expect(head.data).toBe('M95.25 39L100 50L104.75 39Z');
  });

  it('ignores a repeated last waypoint', () => {
    expect(createEdgePaths('information', [START, END, END])).toEqual(createEdgePaths('information', [START, END]));
  });

  it('draws no head on an edge of no length', () => {
    expect(createEdgePaths('information', [END, END]).map((path) => path.data)).toEqual(['M100 0L100 0']);
  });
});
