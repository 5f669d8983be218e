import type { KeyPress } from '@terrace/services';
import { createKeyPress } from '../../../../../test/fakes/fakeKeyboard';
import { createLargeTableModel } from '../../../../../test/fixtures/tableModels';
import { openTable } from '../../../../../test/support/logicScreen';
import { getSelectedRange, getSelection, selectPosition } from '../selection';
import { handleGridKey } from './gridKeys';

beforeEach(() => openTable(createLargeTableModel(30)));

it.each<[Partial<KeyPress> & { key: string }, number[], number[]]>([
  [{ key: 'ArrowDown' }, [5, 5], [6, 5]],
  [{ key: 'ArrowDown' }, [29, 5], [29, 5]],
  [{ key: 'ArrowLeft' }, [5, 0], [5, 0]],
  [{ key: 'ArrowUp' }, [0, 5], [-1, 5]],
  [{ key: 'ArrowLeft' }, [-1, 0], [-1, -1]],
  [{ key: 'ArrowDown' }, [-1, -1], [0, 0]],
  [{ key: 'ArrowUp', hasPrimary: true }, [5, 5], [0, 5]],
  [{ key: 'PageUp' }, [5, 5], [0, 5]],
  [{ key: 'End' }, [5, 5], [5, 9]],
  [{ key: 'End', hasPrimary: true }, [5, 5], [29, 9]],
  [{ key: 'Tab' }, [5, 9], [6, 0]],
  [{ key: 'Tab', hasShift: true }, [5, 0], [4, 9]],
])('%j moves from %j to %j', (keyPress, [ruleIndex = 0, gridIndex = 0], expected) => {
  selectPosition({ ruleIndex, gridIndex });

  handleGridKey(createKeyPress(keyPress));

  expect(getSelection()?.active).toEqual({ ruleIndex: expected[0], gridIndex: expected[1] });
});

it('extends the selection with Shift', () => {
  selectPosition({ ruleIndex: 5, gridIndex: 5 });

  handleGridKey(createKeyPress({ key: 'ArrowUp', hasShift: true }));
  handleGridKey(createKeyPress({ key: 'ArrowRight', hasShift: true }));

  expect(getSelectedRange()).toMatchObject({
    ruleIndex: 4,
    ruleCount: 2,
    columns: [{ columnIndex: 5 }, { columnIndex: 6 }],
  });
});

it('leaves Tab in the last cell to the focus order', () => {
  selectPosition({ ruleIndex: 29, gridIndex: 9 });

  expect(handleGridKey(createKeyPress({ key: 'Tab' }))).toBe(false);
});
