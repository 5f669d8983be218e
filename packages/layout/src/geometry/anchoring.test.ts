import { anchorPolyline, connectOutlines } from './anchoring';
import type { Outline } from './outline';

function createRectangle(x: number, y: number): Outline {
  return { kind: 'rectangle', bounds: { x, y, width: 100, height: 60 } };
}

const source = createRectangle(0, 0);
const target = createRectangle(200, 0);

// prettier-ignore
describe('connectOutlines', () => {
  it('joins the facing sides on the line between the centers', () => {
    expect(connectOutlines(source, target)).toEqual([{ x: 100, y: 30 }, { x: 200, y: 30 }]);
  });

  it('aims each end at the nearest bend point', () => {
    expect(connectOutlines(source, createRectangle(200, 200), [{ x: 50, y: 230 }])).toEqual([
      { x: 50, y: 60 }, { x: 50, y: 230 }, { x: 200, y: 230 },
    ]);
  });

  it('uses the center for shapes at the same position', () => {
    expect(connectOutlines(source, source)).toEqual([{ x: 50, y: 30 }, { x: 50, y: 30 }]);
  });
});

// prettier-ignore
describe('anchorPolyline', () => {
  it('keeps ends that are on the outlines but not aimed at the centers', () => {
    const waypoints = [{ x: 100, y: 10 }, { x: 200, y: 10 }];

    expect(anchorPolyline(waypoints, source, target)).toEqual(waypoints);
  });

  it('crops ends that lie inside the shapes', () => {
    expect(anchorPolyline([{ x: 50, y: 20 }, { x: 250, y: 20 }], source, target)).toEqual([
      { x: 100, y: 20 }, { x: 200, y: 20 },
    ]);
  });

  it('aims at the centers when the edge would run along a side', () => {
    expect(anchorPolyline([{ x: 100, y: 30 }, { x: 100, y: 230 }], source, createRectangle(0, 200))).toEqual([
      { x: 50, y: 60 }, { x: 50, y: 200 },
    ]);
  });

  it('connects the centers when there are no waypoints', () => {
    expect(anchorPolyline([], source, target)).toEqual([{ x: 100, y: 30 }, { x: 200, y: 30 }]);
  });
});
