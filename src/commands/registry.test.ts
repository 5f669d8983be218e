import { CONNECTION_TOOL_ENTRIES, ELEMENT_TOOL_ENTRIES } from './diagram/toolCommands';
import { i18n } from '../i18n';
import { ALL_ROUTES } from '../navigation/routes';
import type { Command } from './command';
import { SECTION_START_IDS } from './commandGroups';
import { COMMANDS } from './registry';

/** One spelling for each shortcut, of keys that both the page and the native menus know. */
const SHORTCUT_PATTERN =
  /^(Mod\+)?(Alt\+)?(Shift\+)?([A-Z0-9=,./[\]-]|F([1-9]|1[12])|Arrow(Left|Right|Up|Down)|Enter|Tab|Space|Escape|Delete|Backspace)$/;
/** macOS, Windows or a Linux desktop takes these before the app sees them. */
const SYSTEM_SHORTCUT_PATTERN =
  /^(Mod\+(H|M|Space|Tab)|Alt\+(Tab|F4|Space)|Mod\+Alt\+(T|L|D|Delete|(Shift\+)?Arrow\w+))$/;

function listShortcuts({ shortcut, alternateShortcut }: Command): string[] {
  return [shortcut, alternateShortcut].filter((keys) => keys !== undefined);
}

function listDuplicates(values: readonly string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function getLabel(command: Command): string {
  return i18n.t(command.labelKey);
}

it('gives each command its own ID', () => {
  expect(listDuplicates(COMMANDS.map((command) => command.id))).toEqual([]);
});

it('gives each command a shortcut', () => {
  expect(COMMANDS.filter((command) => command.shortcut === undefined).map(getLabel)).toEqual([]);
});

it.each([...ELEMENT_TOOL_ENTRIES, ...CONNECTION_TOOL_ENTRIES])('has a single key for the $kind tool', ({ command }) => {
  expect(COMMANDS).toContain(command);
  expect(command.shortcut).toMatch(/^[A-Z0-9]$/);
});

it('spells each shortcut in the standard way', () => {
  expect(COMMANDS.flatMap(listShortcuts).filter((keys) => !SHORTCUT_PATTERN.test(keys))).toEqual([]);
});

it('uses no shortcut of an operating system', () => {
  expect(COMMANDS.flatMap(listShortcuts).filter((keys) => SYSTEM_SHORTCUT_PATTERN.test(keys))).toEqual([]);
});

it.each(ALL_ROUTES)('has no two commands with one shortcut on the %s screen', (routeName) => {
  const commands = COMMANDS.filter((command) => command.routes.includes(routeName));

  expect(listDuplicates(commands.flatMap(listShortcuts))).toEqual([]);
});

it('names only existing commands as the start of a menu section', () => {
  expect(SECTION_START_IDS.filter((id) => !COMMANDS.some((command) => command.id === id))).toEqual([]);
});

// The palette and the menu bar show commands that share a label as one entry.
describe.each(Object.keys(i18n.options.resources ?? {}))('in the language %s', (language) => {
  beforeEach(() => i18n.changeLanguage(language));
  afterEach(() => i18n.changeLanguage('en'));

  it('has no two commands with one label on a screen', () => {
    const labels = COMMANDS.flatMap((command) => command.routes.map((route) => `${route}: ${getLabel(command)}`));

    expect(listDuplicates(labels)).toEqual([]);
  });

  it('gives commands that share a label the same menu and shortcut', () => {
    const menuItems = new Map(
      COMMANDS.map((command) => [[getLabel(command), command.group, command.shortcut].join(), command]),
    );

    expect(listDuplicates([...menuItems.values()].map(getLabel))).toEqual([]);
  });
});
