import { formatShortcut } from './formatShortcut';

it.each([
  ['Mod+Shift+Enter', ['Ctrl', 'Shift', 'Enter'], ['⇧', '⌘', '↩']],
  ['Mod+Alt+S', ['Ctrl', 'Alt', 'S'], ['⌥', '⌘', 'S']],
  ['Alt+ArrowLeft', ['Alt', '←'], ['⌥', '←']],
  ['Mod+=', ['Ctrl', '+'], ['⌘', '+']],
])('shows %s as %j, and as %j on a Mac', (shortcut, standardCaptions, appleCaptions) => {
  expect(formatShortcut(shortcut, 'standard')).toEqual(standardCaptions);
  expect(formatShortcut(shortcut, 'apple')).toEqual(appleCaptions);
});
