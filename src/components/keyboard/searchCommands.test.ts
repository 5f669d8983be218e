import type { Command } from '../../commands/command';
import { i18n } from '../../i18n';
import { searchCommands } from './searchCommands';

function createCommand(label: string, overrides: Partial<Command> = {}): Command {
  i18n.addResource('en', 'translation', label, label);
  const labelKey = label as Command['labelKey'];
  return { id: label, labelKey, icon: 'plus', group: 'edit', routes: ['Start'], executeCommand() {}, ...overrides };
}

function searchLabels(commands: Command[], query: string, recentIds: string[] = []): string[] {
  return searchCommands(commands, query, recentIds).map((entry) => entry.label);
}

it.each([
  ['rule', 'Add rule below'],
  ['arb', 'Add rule below'],
  ['below add', 'Add rule below'],
  ['regle', 'Ajouter une règle'],
  ['LOSCHEN', 'Regel löschen'],
  ['прав', 'Додати правило'],
  ['追加', 'ルールを追加'],
])('finds with "%s" the command "%s"', (query, label) => {
  expect(searchLabels([createCommand('Undo'), createCommand(label)], query)).toEqual([label]);
});

it('marks the matching part of a label with accents', () => {
  const [entry] = searchCommands([createCommand('Ajouter une règle')], 'regle', []);

  expect(entry?.labelParts.filter(Boolean)).toEqual(['Ajouter une ', { matchedText: 'règle' }]);
});

it('lists recent commands first, the latest at the top', () => {
  const commands = ['Copy', 'Paste', 'Undo'].map((label) => createCommand(label));

  expect(searchLabels(commands, '', ['Undo', 'Paste'])).toEqual(['Undo', 'Paste', 'Copy']);
});

it("lists the screen's own commands before general ones", () => {
  const commands = [createCommand('Save', { routes: ['Start', 'Editor'] }), createCommand('Copy')];

  expect(searchLabels(commands, '')).toEqual(['Copy', 'Save']);
});

it('ranks a recent command above an equal match', () => {
  const commands = ['Add rule above', 'Add rule below'].map((label) => createCommand(label));

  expect(searchLabels(commands, 'add', ['Add rule below'])).toEqual(['Add rule below', 'Add rule above']);
});

it('ranks an exact match above a recent command', () => {
  const commands = ['Save', 'Save as'].map((label) => createCommand(label));

  expect(searchLabels(commands, 'save', ['Save as'])).toEqual(['Save', 'Save as']);
});

it("lists disabled commands and other screens' commands last", () => {
  const commands = [
    createCommand('Copy', { isEnabled: () => false }),
    createCommand('Paste', { routes: ['Logic'] }),
    createCommand('Undo'),
  ];

  expect(searchLabels(commands, '', ['Copy'])).toEqual(['Undo', 'Copy', 'Paste']);
});
