import { containsBounds, getItem, intersectsBounds, type Bounds } from '@terrace/layout';
import fc from 'fast-check';
import { positionPalettes } from './positionPalettes';

const SMALL_PHONE_AREA = { x: 0, y: 60, width: 360, height: 540 };
const REQUESTS = [
  { side: 'left', buttonCount: 5 },
  { side: 'right', buttonCount: 3 },
] as const;

function positionOnPhone(
  shape: Bounds,
  requests: readonly (typeof REQUESTS)[number][],
  neighbors: Bounds[] = [],
): Bounds[] {
  const connectCenter = { x: shape.x + shape.width / 2, y: shape.y + shape.height + 32 };
  return positionPalettes({ shape, connectCenter, neighbors, freeArea: SMALL_PHONE_AREA }, requests);
}

it('stands the palettes on both sides of a centered decision', () => {
  expect(positionOnPhone({ x: 100, y: 300, width: 160, height: 80 }, REQUESTS)).toEqual([
    { x: 30, y: 228, width: 48, height: 224 },
    { x: 282, y: 272, width: 48, height: 136 },
  ]);
});

it('lays a palette above the shape where its side has no space', () => {
  const [left] = positionOnPhone({ x: 10, y: 300, width: 160, height: 80 }, [REQUESTS[0]]);

  expect(left).toEqual({ x: 4, y: 230, width: 224, height: 48 });
});

it('lays a palette above the shape where it would cover the neighbor at its side', () => {
  const neighbor = { x: 10, y: 300, width: 88, height: 44 };

  const [left] = positionOnPhone({ x: 140, y: 300, width: 88, height: 44 }, [REQUESTS[0]], [neighbor]);

  expect(left).toEqual({ x: 4, y: 230, width: 224, height: 48 });
});

it('docks a palette at the bottom where neighbors surround the shape', () => {
  const neighbors = [
    { x: 10, y: 300, width: 88, height: 44 },
    { x: 10, y: 60, width: 258, height: 220 },
    { x: 10, y: 390, width: 258, height: 140 },
  ];

  const [left] = positionOnPhone({ x: 140, y: 300, width: 88, height: 44 }, [REQUESTS[0]], neighbors);

  expect(left).toEqual({ x: 4, y: 544, width: 224, height: 48 });
});

it('docks the palettes at the bottom for a tiny shape, one above the other where they must', () => {
  expect(positionOnPhone({ x: 160, y: 300, width: 40, height: 20 }, REQUESTS)).toEqual([
    { x: 4, y: 544, width: 224, height: 48 },
    { x: 220, y: 492, width: 136, height: 48 },
  ]);
});

it('keeps both palettes on a small phone, apart and off the shape, wherever the shape is', () => {
  const shapes = fc.record({
    x: fc.integer({ min: -100, max: 340 }),
    y: fc.integer({ min: 30, max: 580 }),
    width: fc.integer({ min: 110, max: 240 }),
    height: fc.integer({ min: 40, max: 120 }),
  });
  fc.assert(
    fc.property(shapes, (shape) => {
      const palettes = positionOnPhone(shape, REQUESTS);

      expect(palettes.every((palette) => containsBounds(SMALL_PHONE_AREA, palette))).toBe(true);
      expect(palettes.some((palette) => intersectsBounds(shape, palette))).toBe(false);
      expect(intersectsBounds(getItem(palettes, 0), getItem(palettes, 1))).toBe(false);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
