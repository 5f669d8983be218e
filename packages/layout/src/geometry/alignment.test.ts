import { getAlignmentOffsets, getDistributionOffsets, type Alignment } from './alignment';
import type { Point } from './point';

describe('getAlignmentOffsets', () => {
  const shapes = [
    { x: 0, y: 0, width: 100, height: 40 },
    { x: 200, y: 100, width: 40, height: 20 },
  ];

  // prettier-ignore
  it.each<[Alignment, Point[]]>([
    ['left', [{ x: 0, y: 0 }, { x: -200, y: 0 }]],
    ['center', [{ x: 70, y: 0 }, { x: -100, y: 0 }]],
    ['right', [{ x: 140, y: 0 }, { x: 0, y: 0 }]],
    ['top', [{ x: 0, y: 0 }, { x: 0, y: -100 }]],
    ['middle', [{ x: 0, y: 40 }, { x: 0, y: -50 }]],
    ['bottom', [{ x: 0, y: 80 }, { x: 0, y: 0 }]],
  ])('aligns %s', (alignment, expectedOffsets) => {
    expect(getAlignmentOffsets(shapes, alignment)).toEqual(expectedOffsets);
  });
});

describe('getDistributionOffsets', () => {
  const shapes = [
    { x: 400, y: 0, width: 100, height: 40 },
    { x: 0, y: 300, width: 100, height: 40 },
    { x: 120, y: 50, width: 40, height: 40 },
  ];

  it('equalizes the horizontal gaps between the outermost shapes', () => {
    expect(getDistributionOffsets(shapes, 'horizontal').map(({ x }) => x)).toEqual([0, 0, 110]);
  });

  it('equalizes the vertical gaps between the outermost shapes', () => {
    expect(getDistributionOffsets(shapes, 'vertical').map(({ y }) => y)).toEqual([0, 0, 100]);
  });
});
