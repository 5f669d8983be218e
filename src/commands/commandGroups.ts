import type { CommandGroup } from './command';

/** In the order of the menu bar. */
export const COMMAND_GROUPS: readonly CommandGroup[] = ['file', 'edit', 'insert', 'arrange', 'table', 'view', 'help'];

/** In the menu bar, a separator precedes each of these commands. */
export const SECTION_START_IDS: readonly string[] = [
  ...['file.save', 'file.export', 'file.close', 'app.settings', 'file.quit'],
  ...['diagram.cut', 'diagram.removeFromDiagram', 'diagram.openLogic', 'diagram.selectAll', 'edit.find'],
  ...['insert.decision', 'insert.connect', 'insert.connectTo'],
  ...['arrange.align.left', 'arrange.distribute.horizontal', 'arrange.straighten', 'arrange.move.left'],
  ...['table.addInput', 'table.editColumn', 'table.editCell', 'table.hitPolicy'],
  ...['view.library', 'view.nextDiagram', 'view.problems'],
];
