import { placePopover } from './placePopover';

const size = { width: 200, height: 100 };
const windowSize = { width: 800, height: 600 };

it.each([
  ['centered below a control', { x: 380, y: 100, width: 40, height: 40 }, { x: 300, y: 144 }],
  ['above a control near the bottom', { x: 380, y: 540, width: 40, height: 40 }, { x: 300, y: 436 }],
  ['inside the window for a control in the corner', { x: 760, y: 0, width: 40, height: 40 }, { x: 592, y: 44 }],
  ['from a pointer position', { x: 300, y: 200, width: 0, height: 0 }, { x: 300, y: 204 }],
])('positions the popover %s', (_name, anchor, expectedPosition) => {
  expect(placePopover({ anchor, size, windowSize })).toEqual(expectedPosition);
});
