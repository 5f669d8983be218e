import { createKeyPress } from '../../test/fakes/fakeKeyboard';
import { belongsToFocusTarget, matchesShortcut } from './matchShortcut';

describe('matchesShortcut', () => {
  it.each([
    ['D', { key: 'd' }],
    ['D', { key: 'D' }],
    ['Mod+Shift+Z', { key: 'Z', hasPrimary: true, hasShift: true }],
    ['Space', { key: ' ' }],
    ['Mod+S', { key: 'і', code: 'KeyS', hasPrimary: true }],
    ['Alt+E', { key: 'Dead', code: 'KeyE', hasAlt: true }],
    ['Shift+1', { key: '!', code: 'Digit1', hasShift: true }],
    ['Mod+0', { key: 'à', code: 'Digit0', hasPrimary: true }],
    ['Mod+/', { key: '/', code: 'Digit7', hasPrimary: true, hasShift: true }],
    ['Mod+=', { key: '+', code: 'NumpadAdd', hasPrimary: true }],
  ])('matches %s with %j', (shortcut, keyPress) => {
    expect(matchesShortcut(shortcut, createKeyPress(keyPress), 'standard')).toBe(true);
  });

  it.each([
    ['D', { key: 'd', hasPrimary: true }],
    ['D', { key: 'd', hasAlt: true }],
    ['Mod+Z', { key: 'Z', hasPrimary: true, hasShift: true }],
    ['Mod+Z', { key: 'y', code: 'KeyZ', hasPrimary: true }],
    ['Mod+M', { key: ',', code: 'KeyM', hasPrimary: true }],
    ['Mod+6', { key: '-', code: 'Digit6', hasPrimary: true }],
    ['Delete', { key: 'Backspace' }],
  ])('does not match %s with %j', (shortcut, keyPress) => {
    expect(matchesShortcut(shortcut, createKeyPress(keyPress), 'standard')).toBe(false);
  });

  it('takes Backspace for Delete on an Apple keyboard', () => {
    expect(matchesShortcut('Delete', createKeyPress({ key: 'Backspace' }), 'apple')).toBe(true);
  });
});

describe('belongsToFocusTarget', () => {
  it.each([
    [true, { key: 'd' }],
    [true, { key: 'Delete' }],
    [true, { key: 'ArrowLeft', hasAlt: true }],
    [true, { key: 'ArrowLeft', hasPrimary: true }],
    [true, { key: 'Delete', hasPrimary: true }],
    [true, { key: 'z', hasPrimary: true }],
    [true, { key: 'с', code: 'KeyC', hasPrimary: true }],
    [false, { key: 's', hasPrimary: true }],
    [false, { key: 'Enter', hasPrimary: true }],
    [false, { key: 'F1' }],
  ])('is %s in a text field for %j', (expected, keyPress) => {
    expect(belongsToFocusTarget(createKeyPress({ ...keyPress, focusTarget: 'textField' }))).toBe(expected);
  });

  it.each([
    [true, { key: 'Enter' }],
    [true, { key: ' ' }],
    [true, { key: 'Tab', hasShift: true }],
    [false, { key: 'd' }],
    [false, { key: 'Enter', hasPrimary: true }],
  ])('is %s on a button for %j', (expected, keyPress) => {
    expect(belongsToFocusTarget(createKeyPress({ ...keyPress, focusTarget: 'control' }))).toBe(expected);
  });
});
