import { createBatches } from './createBatches';
import type { PathStyle, SceneItem } from './types';

const BORDER_STYLE: PathStyle = { fill: 'decisionFill', strokeWidth: 1 };
const OTHER_BORDER_STYLE: PathStyle = { fill: 'bkmFill', strokeWidth: 1 };
const MARKER_STYLE: PathStyle = { stroke: 'edge', strokeWidth: 1 };

/** The data of each path is `name` and the path's index. */
function createItem(name: string, x: number, styles: readonly PathStyle[], isEdge = false): SceneItem {
  return {
    key: x,
    isEdge,
    bounds: { x, y: 0, width: 10, height: 10 },
    getPaths: () => styles.map((style, index) => ({ data: `${name}${index}`, style })),
    getTextLines: () => [],
  };
}

function listPathData(items: readonly SceneItem[]): string[] {
  return createBatches(items).flatMap(({ paths }) => paths.map(({ data }) => data));
}

it('merges separate shapes into one path per style', () => {
  const styles = [BORDER_STYLE, MARKER_STYLE];

  expect(listPathData([createItem('a', 0, styles), createItem('b', 20, styles)])).toEqual(['a0b0', 'a1b1']);
});

it('paints a shape after all of the shape that it overlaps', () => {
  const styles = [BORDER_STYLE, MARKER_STYLE];

  expect(listPathData([createItem('a', 0, styles), createItem('b', 5, styles)])).toEqual(['a0', 'a1', 'b0', 'b1']);
});

it('keeps markers above borders of different styles', () => {
  const items = [
    createItem('a', 0, [BORDER_STYLE, MARKER_STYLE]),
    createItem('b', 20, [OTHER_BORDER_STYLE, MARKER_STYLE]),
  ];

  expect(listPathData(items)).toEqual(['a0', 'b0', 'a1b1']);
});

it('merges edges that overlap', () => {
  const items = [createItem('a', 0, [MARKER_STYLE], true), createItem('b', 5, [MARKER_STYLE], true)];

  expect(listPathData(items)).toEqual(['a0b0']);
});

it('keeps edges between the shapes below and above them', () => {
  const items = [
    createItem('a', 0, [BORDER_STYLE]),
    createItem('b', 20, [MARKER_STYLE], true),
    createItem('c', 40, [BORDER_STYLE]),
  ];

  expect(listPathData(items)).toEqual(['a0', 'b0', 'c0']);
});
