import { createFakeServices, type FakeServices } from '../../test/fakes/createFakeServices';
import { createTableModel } from '../../test/fixtures/tableModels';
import { openTable, readOpenCells } from '../../test/support/logicScreen';
import { getOpenModelText } from '../../test/support/renderApp';
import { selectPosition, selectRange } from '../screens/logic/table/selection';
import { useOverlayStore } from '../store/overlayStore';
import { isCommandEnabled, runCommand } from './command';
import { clearCellsCommand, copyCellsCommand, cutCellsCommand, pasteCellsCommand } from './table/cellCommands';
import {
  addAnnotationCommand,
  addColumnBeforeCommand,
  deleteColumnCommand,
  duplicateColumnCommand,
  moveColumnLeftCommand,
  moveColumnRightCommand,
} from './table/columnCommands';
import { addRuleAboveCommand, deleteRuleCommand, duplicateRuleCommand, moveRuleUpCommand } from './table/ruleCommands';
import { TABLE_COMMANDS } from './tableCommands';

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
  openTable(createTableModel());
});

function readRows(): string[] {
  return readOpenCells().map((cells) => cells.join(' '));
}

it.each([
  [addRuleAboveCommand.id, addRuleAboveCommand, ['18 "A" "Low"', '- - ', '65 "B" "High"']],
  [deleteRuleCommand.id, deleteRuleCommand, ['18 "A" "Low"']],
  [moveRuleUpCommand.id, moveRuleUpCommand, ['65 "B" "High"', '18 "A" "Low"']],
  [addColumnBeforeCommand.id, addColumnBeforeCommand, ['18 - "A" "Low"', '65 - "B" "High"']],
  [deleteColumnCommand.id, deleteColumnCommand, ['18 "Low"', '65 "High"']],
  [moveColumnLeftCommand.id, moveColumnLeftCommand, ['"A" 18 "Low"', '"B" 65 "High"']],
])('%s acts on the selected cell', async (_id, command, expectedRows) => {
  selectPosition({ ruleIndex: 1, gridIndex: 1 });

  await runCommand(command, services);

  expect(readRows()).toEqual(expectedRows);
});

it.each([
  ['rule', duplicateRuleCommand, 17],
  ['column', duplicateColumnCommand, 17],
])('gives every node of a duplicated %s a new ID', async (_subject, command, expectedCount) => {
  selectPosition({ ruleIndex: 0, gridIndex: 0 });

  await runCommand(command, services);

  expect(new Set(getOpenModelText().match(/ id="[^"]+"/g)).size).toBe(expectedCount);
});

it('does not move an input column among the outputs', () => {
  selectPosition({ ruleIndex: 0, gridIndex: 1 });

  expect(isCommandEnabled(moveColumnRightCommand)).toBe(false);
});

it('does not delete the last output column, and says why', () => {
  selectPosition({ ruleIndex: 0, gridIndex: 2 });

  expect(isCommandEnabled(deleteColumnCommand)).toBe(false);
  expect(deleteColumnCommand.getDisabledReason?.()).toBe('A table needs one output column.');
});

it('does not add an annotation column in DMN 1.1', () => {
  openTable(createTableModel({ version: '1.1' }));

  expect(isCommandEnabled(addAnnotationCommand)).toBe(false);
});

it('enables only the commands that change nothing in a read-only document', () => {
  openTable(createTableModel({ version: '1.6' }));
  selectPosition({ ruleIndex: 0, gridIndex: 0 });

  expect(TABLE_COMMANDS.filter(isCommandEnabled).map(({ id }) => id)).toEqual([
    'table.fitColumns',
    'table.editCell',
    'table.copy',
    'table.selectAll',
    'table.hitPolicy',
    'logic.back',
  ]);
});

describe('the clipboard', () => {
  it('fills a selected range with one copied cell', async () => {
    services.clipboard.text = '7\r\n';
    selectRange({ ruleIndex: 0, gridIndex: 0 }, { ruleIndex: 1, gridIndex: 1 });

    await runCommand(pasteCellsCommand, services);

    expect(readRows()).toEqual(['7 7 "Low"', '7 7 "High"']);
  });

  it('repeats a copied row down the selected rules', async () => {
    services.clipboard.text = '1\t2\n';
    selectRange({ ruleIndex: 0, gridIndex: 0 }, { ruleIndex: 1, gridIndex: 1 });

    await runCommand(pasteCellsCommand, services);

    expect(readRows()).toEqual(['1 2 "Low"', '1 2 "High"']);
  });

  it('appends the pasted rows when no cell is selected', async () => {
    services.clipboard.text = '1\t2\t3\n';

    await runCommand(pasteCellsCommand, services);

    expect(readRows()).toEqual(['18 "A" "Low"', '65 "B" "High"', '1 2 3']);
  });

  it('says how many pasted columns did not fit', async () => {
    services.clipboard.text = 'a\tb\tc';
    selectPosition({ ruleIndex: 0, gridIndex: 2 });

    await runCommand(pasteCellsCommand, services);

    expect(useOverlayStore.getState().snackbar?.message).toMatch(/^2 columns did not fit/);
  });

  it('copies a cell that starts with = as text, and pastes it back unchanged', async () => {
    openTable(createTableModel({ rules: [[['=1+1', '-'], ['']]] }));
    selectPosition({ ruleIndex: 0, gridIndex: 0 });
    await runCommand(copyCellsCommand, services);
    expect(services.clipboard.text).not.toMatch(/^=/);

    selectPosition({ ruleIndex: 0, gridIndex: 2 });
    await runCommand(pasteCellsCommand, services);

    expect(readRows()).toEqual(['=1+1 - =1+1']);
  });

  it('keeps the cells when the clipboard refuses a cut', async () => {
    services.clipboard.isRefusing = true;
    selectPosition({ ruleIndex: 0, gridIndex: 0 });

    await runCommand(cutCellsCommand, services);

    expect(readRows()[0]).toBe('18 "A" "Low"');
    expect(useOverlayStore.getState().dialogs[0]?.title).toBe('Nothing was copied');
  });
});

it('offers no Undo after clearing cells that were already clear', async () => {
  openTable(createTableModel({ rules: [[['-', '-'], ['']]] }));
  selectPosition({ ruleIndex: 0, gridIndex: 0 });

  await runCommand(clearCellsCommand, services);

  expect(useOverlayStore.getState().snackbar).toEqual({ message: 'Cell cleared' });
});
