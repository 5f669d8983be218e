import { fireEvent, screen, within } from '@testing-library/react-native';
import { createLargeTableModel, createTableModel } from '../../../../test/fixtures/tableModels';
import { pressLabel, readOpenCells, renderLogicScreen, typeInto } from '../../../../test/support/logicScreen';
import { mockBackAction } from '../../../../test/support/mockBackAction';
import { getOpenModelText } from '../../../../test/support/renderApp';
import { useDocumentStore } from '../../../store/documentStore';
import * as tableLabels from './tableLabels';

afterEach(() => jest.restoreAllMocks());

describe('a press on the cells', () => {
  /** The cells start at the origin of the page. */
  function pressBetween(startPoint: object, endPoint: object): void {
    const cell = screen.getByLabelText('Rule 1, Age: 18');
    fireEvent(cell, 'pressIn', { nativeEvent: startPoint });
    fireEvent.press(cell, { nativeEvent: endPoint });
  }

  it('edits the cell in which the finger went down', async () => {
    await renderLogicScreen(createTableModel());

    pressBetween({ pageX: 150, pageY: 46 }, { pageX: 150, pageY: 42 });

    expect(screen.getByLabelText('Rule 2 · Plan')).toBeOnTheScreen();
  });

  it('edits nothing after a swipe', async () => {
    await renderLogicScreen(createTableModel());

    pressBetween({ pageX: 150, pageY: 46 }, { pageX: 50, pageY: 46 });

    expect(screen.queryByTestId('selection-frame')).toBeNull();
  });
});

describe('editing by touch', () => {
  it('shows the typed text in the cell before it is committed', async () => {
    await renderLogicScreen(createTableModel());
    await pressLabel('Rule 1, Age: 18');

    typeInto('Rule 1 · Age', '< 21');

    expect(screen.getByTestId('selection-frame')).toHaveTextContent('< 21');
    expect(readOpenCells()[0]).toEqual(['18', '"A"', '"Low"']);
  });

  it('lets the typed text wrap in a row of one line', async () => {
    await renderLogicScreen(createTableModel());
    await pressLabel('Rule 1, Age: 18');

    typeInto('Rule 1 · Age', 'minimum age');

    expect(within(screen.getByTestId('selection-frame')).getByText('minimum age')).toHaveProp('numberOfLines', 2);
  });

  it('commits the text and keeps the same input when moving to the next cell', async () => {
    await renderLogicScreen(createTableModel());
    await pressLabel('Rule 1, Age: 18');
    const input = screen.getByLabelText('Rule 1 · Age');

    typeInto('Rule 1 · Age', '< 21');
    await pressLabel('Next cell');

    expect(readOpenCells()[0]).toEqual(['< 21', '"A"', '"Low"']);
    expect(screen.getByLabelText('Rule 1 · Plan') === input).toBe(true);
  });

  it('adds a rule when Next rule is pressed in the last one', async () => {
    await renderLogicScreen(createTableModel());
    await pressLabel('Rule 2, Plan: "B"');

    await pressLabel('Next rule');
    await pressLabel('Use "A"');
    await pressLabel('Done');

    expect(readOpenCells()[2]).toEqual(['-', '"A"', '']);
  });

  it('spreads a range that is pasted into the input over the cells, as one undo step', async () => {
    await renderLogicScreen(createTableModel());
    await pressLabel('Rule 2, Plan: "B"');

    typeInto('Rule 2 · Plan', '"B""C"\t1\n"D"\t2\n');

    expect(readOpenCells().slice(1)).toEqual([
      ['65', '"C"', '1'],
      ['-', '"D"', '2'],
    ]);
    expect(useDocumentStore.getState().undoStack).toHaveLength(1);
  });

  it('drops the final line break of a cell that is pasted into the input', async () => {
    await renderLogicScreen(createTableModel());
    await pressLabel('Rule 1, Age: 18');

    typeInto('Rule 1 · Age', '18, 21\n');
    await pressLabel('Done');

    expect(readOpenCells()[0]).toEqual(['18, 21', '"A"', '"Low"']);
  });

  it('writes "-" to an input cell that is emptied', async () => {
    await renderLogicScreen(createTableModel());
    await pressLabel('Rule 1, Age: 18');

    typeInto('Rule 1 · Age', '');
    await pressLabel('Done');

    expect(readOpenCells()[0]).toEqual(['-', '"A"', '"Low"']);
  });

  it('suggests an allowed value that contains commas as one value', async () => {
    const columns = '<output name="Risk"><outputValues><text>"a, b, c"</text></outputValues></output>';
    await renderLogicScreen(createTableModel({ columns, rules: [[[], ['']]] }));

    await pressLabel(/^Rule 1, Risk/);

    expect(screen.getAllByLabelText(/^Use /)).toHaveLength(1);
    expect(screen.getByLabelText('Use "a, b, c"')).toBeOnTheScreen();
  });

  it('saves one entry per column after a column and a rule are added and left empty', async () => {
    await renderLogicScreen(createTableModel());

    await pressLabel('Add output');
    await pressLabel('Done');
    await pressLabel('Add rule');

    expect(readOpenCells()).toEqual([
      ['18', '"A"', '"Low"', ''],
      ['65', '"B"', '"High"', ''],
      ['-', '-', '', ''],
    ]);
  });

  it("commits the text and stays in the table on Android's back action", async () => {
    const pressBack = mockBackAction();
    await renderLogicScreen(createTableModel());
    await pressLabel('Rule 1, Age: 18');
    typeInto('Rule 1 · Age', '19');

    await pressBack();

    expect(screen.getByLabelText('Rule 1, Age: 19')).toBeOnTheScreen();
    expect(screen.queryByTestId('selection-frame')).toBeNull();
  });

  it('edits a rule that is added from a menu, once the menu has closed', async () => {
    await renderLogicScreen(createTableModel());

    await pressLabel('Rule 1');
    await pressLabel('Add rule below');

    expect(screen.getByLabelText('Rule 2 · Age')).toHaveProp('autoFocus', true);
  });

  it('offers no edit in a read-only document', async () => {
    await renderLogicScreen(createTableModel({ version: '1.6' }));

    await pressLabel('Rule 2, Age: 65');
    await pressLabel('Next rule');

    expect(screen.getByLabelText('Rule 2 · Age')).toHaveProp('readOnly', true);
    expect(readOpenCells()).toHaveLength(2);
  });
});

describe('headers', () => {
  it('commits the allowed values when the column editor is closed', async () => {
    await renderLogicScreen(createTableModel());
    await pressLabel('Column Risk');

    typeInto('Allowed values', '"High","Low"');
    await pressLabel('Done');

    expect(getOpenModelText()).toMatch(/<outputValues[^>]*>\s*<text>"High","Low"<\/text>/);
  });

  it('saves no aggregation after Collect with Sum is changed to Unique', async () => {
    await renderLogicScreen(createTableModel());
    await pressLabel('Hit policy: Unique');

    await pressLabel('Collect');
    await pressLabel('Sum');
    expect(getOpenModelText()).toContain('aggregation="SUM"');
    await pressLabel('Unique');

    expect(getOpenModelText()).not.toContain('aggregation');
  });
});

describe('a rule that does not match the columns', () => {
  it('shows its missing cell, and is repaired from the banner', async () => {
    await renderLogicScreen(createTableModel({ rules: [[['18'], ['"Low"']]] }));
    expect(screen.getByLabelText('Rule 1, Plan: Missing')).toBeOnTheScreen();

    await pressLabel('Repair');

    expect(readOpenCells()).toEqual([['18', '-', '"Low"']]);
  });

  it('shows its extra cell, and keeps it when another cell is edited', async () => {
    await renderLogicScreen(createTableModel({ rules: [[['18', '"A"', 'extra'], ['"Low"']]] }));

    await pressLabel('Rule 1, Age: 18');
    typeInto('Rule 1 · Age', '19');
    await pressLabel('Done');

    expect(screen.getByLabelText('Rule 1, No column: extra')).toBeOnTheScreen();
  });
});

describe('a long table', () => {
  it.each([100, 10_000])('mounts 20 of %d rules', async (ruleCount) => {
    await renderLogicScreen(createLargeTableModel(ruleCount));

    expect(screen.getAllByTestId('rule-row')).toHaveLength(20);
  });

  it('mounts the rules around the scroll position, and edits one', async () => {
    await renderLogicScreen(createLargeTableModel(10_000));

    fireEvent.scroll(screen.getByTestId('rule-scroll-view'), { nativeEvent: { contentOffset: { y: 44 * 6000 } } });
    await pressLabel('Rule 6001, In 1: 60010');
    typeInto('Rule 6001 · In 1', '7');
    await pressLabel('Done');

    expect(screen.getByLabelText('Rule 6001, In 1: 7')).toBeOnTheScreen();
    expect(screen.getAllByTestId('rule-row')).toHaveLength(40);
  });

  it('renders no rule while typing, and only the edited one on a commit', async () => {
    await renderLogicScreen(createLargeTableModel(100));
    // Each rendered cell asks for its accessible name.
    const describeCell = jest.spyOn(tableLabels, 'describeCell');

    await pressLabel('Rule 3, In 1: 30');
    typeInto('Rule 3 · In 1', '31');
    expect(describeCell).not.toHaveBeenCalled();
    await pressLabel('Next rule');

    expect(new Set(describeCell.mock.calls.map(([ruleLabel]) => ruleLabel))).toEqual(new Set(['Rule 3']));
  });
});
