import { fitSizeToName } from './fitSizeToName';

describe('fitSizeToName', () => {
  it.each([
    ['a name that wraps within the size', 'Required monthly installment', { width: 160, height: 80 }],
    ['a long word', 'compareAgainstThreshold', { width: 200, height: 80 }],
    ['Japanese, which wraps anywhere', '申込者の信用リスク区分を判定する', { width: 160, height: 80 }],
    ['many short lines', 'a\nb\nc\nd\ne', { width: 160, height: 120 }],
    ['a text too long for any size', 'word '.repeat(2000), { width: 320, height: 320 }],
  ])('fits %s', (_description, name, expectedSize) => {
    expect(fitSizeToName({ width: 160, height: 80 }, name)).toEqual(expectedSize);
  });
});
