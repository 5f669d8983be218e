import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { renameElement } from '@terrace/dmn';
import {
  DMN_1_1_MODEL_XML,
  LENDING_MODEL_XML,
  READ_ONLY_MODEL_XML,
  TWO_DIAGRAMS_MODEL_XML,
} from '../../../test/fixtures/editorModels';
import {
  findShapeBounds,
  getElementKey,
  getOpenDiagram,
  listElementNames,
  listSelectedNames,
  selectElements,
  setWindowSize,
} from '../../../test/support/editorState';
import { getOpenModelText, renderAppWithModel } from '../../../test/support/renderApp';
import { navigateBack, navigateTo } from '../../navigation/navigation';
import { setSelection, useDocumentStore } from '../../store/documentStore';
import { applyEdit } from '../../store/history';
import { useCanvasStore } from './canvas/canvasStore';
import { useViewportStore } from './canvas/viewport/viewportStore';

function listToolbarLabels(): string[] {
  return within(screen.getByLabelText('Tools'))
    .getAllByRole('button')
    .map((button) => button.props.accessibilityLabel);
}

async function pressControl(name: string, role = 'button'): Promise<void> {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

// FlashList updates itself from timers, which would run outside act.
jest.useFakeTimers();

describe('on a phone', () => {
  beforeEach(() => setWindowSize(390, 844));

  it('shows the model name, and Edited after a change', async () => {
    await renderAppWithModel(LENDING_MODEL_XML);
    expect(screen.getByRole('heading', { name: 'Lending' })).toBeOnTheScreen();
    expect(screen.getByText('Saved · DMN 1.3')).toBeOnTheScreen();

    act(() => selectElements('Fee'));
    await pressControl('Delete');

    expect(screen.getByText('Edited · DMN 1.3')).toBeOnTheScreen();
  });

  it('shows the save status without the version at a width of 360 pt', async () => {
    setWindowSize(360, 740);

    await renderAppWithModel(LENDING_MODEL_XML);

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  it.each([
    [[], ['Select', 'Add', 'Connect', 'Arrange', 'Find']],
    [['Risk'], ['Open table', 'Rename', 'Properties', 'Duplicate', 'Delete', 'Actions']],
    [['Fee'], ['Add logic', 'Rename', 'Properties', 'Duplicate', 'Delete', 'Actions']],
    [['Age'], ['Rename', 'Properties', 'Duplicate', 'Delete', 'Actions']],
    [['Policy'], ['Add', 'Properties', 'Delete', 'Actions']],
    [
      ['Age', 'Fee'],
      ['Arrange', 'Properties', 'Duplicate', 'Delete', 'Actions'],
    ],
  ])('offers the actions of the selection %j', async (names, expectedLabels) => {
    await renderAppWithModel(LENDING_MODEL_XML);

    act(() => selectElements(...names));

    expect(listToolbarLabels()).toEqual(expectedLabels);
  });

  it('moves actions into the Actions menu where large text would clip the labels', async () => {
    setWindowSize(360, 740, 2);
    await renderAppWithModel(LENDING_MODEL_XML);

    act(() => selectElements('Risk'));

    expect(listToolbarLabels()).toEqual(['Open table', 'Properties', 'Delete', 'Actions']);
    await pressControl('Actions');
    expect(screen.getByRole('menuitem', { name: 'Duplicate' })).toBeEnabled();
  });

  it('adds an element from the Add sheet, closes the sheet and starts naming', async () => {
    await renderAppWithModel(LENDING_MODEL_XML);

    await pressControl('Add');
    await pressControl('Add input data');

    expect(listElementNames()).toHaveLength(6);
    expect(screen.queryByLabelText('Library')).not.toBeOnTheScreen();
    expect(useCanvasStore.getState().renamingKey).toBe(useDocumentStore.getState().selection[0]);
  });

  it('disables the elements that DMN 1.1 lacks, with the reason', async () => {
    await renderAppWithModel(DMN_1_1_MODEL_XML);

    await pressControl('Add');

    expect(screen.getByRole('button', { name: 'Add group' })).toBeDisabled();
    expect(screen.getByText('“Group” needs DMN 1.3 or later.')).toBeOnTheScreen();
    expect(screen.getByText('“Decision service” needs DMN 1.2 or later.')).toBeOnTheScreen();
  });

  it('chooses an edge tool from the Connect sheet', async () => {
    await renderAppWithModel(LENDING_MODEL_XML);

    await pressControl('Connect');
    await pressControl('Authority requirement', 'menuitem');

    expect(useCanvasStore.getState().tool).toEqual({ type: 'connect', connectionKind: 'authority' });
    expect(screen.getByRole('button', { name: 'Connect' })).toBeSelected();
  });

  it('offers only permitted targets in Connect to', async () => {
    await renderAppWithModel(LENDING_MODEL_XML);
    act(() => selectElements('Age'));
    await pressControl('Actions');
    await pressControl('Connect to…', 'menuitem');
    expect(screen.queryByRole('button', { name: 'Risk' })).not.toBeOnTheScreen();

    await pressControl('Fee');

    expect(getOpenModelText().match(/href="#age"/g)).toHaveLength(2);
  });

  it('aligns from the Arrange sheet', async () => {
    await renderAppWithModel(LENDING_MODEL_XML);
    act(() => selectElements('Age', 'Offer'));

    await pressControl('Arrange');
    await pressControl('Align left');

    expect(findShapeBounds('Offer')?.x).toBe(0);
  });

  it('closes the properties sheet when the selection is cleared', async () => {
    await renderAppWithModel(LENDING_MODEL_XML);
    act(() => selectElements('Age'));
    await pressControl('Properties');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Age');

    act(() => setSelection([]));

    expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
  });

  it('offers no editing in a read-only file', async () => {
    await renderAppWithModel(READ_ONLY_MODEL_XML);

    expect(screen.getByText('Read-only · DMN 1.6')).toBeOnTheScreen();
    expect(listToolbarLabels()).toEqual(['Select', 'Elements', 'Properties', 'Find']);
  });
});

describe('in a wide window', () => {
  beforeEach(() => setWindowSize(1440, 900));

  it('draws the diagram before the library', async () => {
    const findLibraryTool = jest.fn(() => screen.queryByRole('button', { name: 'Add decision' }));
    const unsubscribe = useViewportStore.subscribe(findLibraryTool);

    await renderAppWithModel(LENDING_MODEL_XML);
    unsubscribe();

    expect(findLibraryTool).toHaveLastReturnedWith(null);
  });

  it('follows edits only once the logic screen no longer covers it', async () => {
    await renderAppWithModel(LENDING_MODEL_XML);
    const elementKey = getElementKey('Risk');
    const findRow = () => screen.queryByLabelText('Rating, Decision', { includeHiddenElements: true });
    await act(async () => navigateTo('Logic', { elementKey }));

    act(() => applyEdit('canvas.edits.rename', (document) => renameElement(document, { elementKey, name: 'Rating' })));
    const coveredRow = findRow();
    await act(async () => navigateBack());

    expect(coveredRow).toBeNull();
    expect(findRow()).not.toBeNull();
  });

  it('collapses the library', async () => {
    await renderAppWithModel(LENDING_MODEL_XML);
    expect(screen.getByRole('button', { name: 'Add decision' })).toBeOnTheScreen();

    await pressControl('Library');

    expect(screen.queryByRole('button', { name: 'Add decision' })).not.toBeOnTheScreen();
  });

  it('shows one pane at a time on a portrait tablet', async () => {
    setWindowSize(820, 1180);
    await renderAppWithModel(LENDING_MODEL_XML);
    expect(screen.getByLabelText('Name')).toBeOnTheScreen();

    await pressControl('Library');

    expect(screen.getByRole('button', { name: 'Add decision' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
  });

  it('switches the diagram and clears the selection', async () => {
    await renderAppWithModel(TWO_DIAGRAMS_MODEL_XML);
    act(() => selectElements('Age'));

    await pressControl('Governance', 'tab');

    expect(getOpenDiagram().name).toBe('Governance');
    expect(listSelectedNames()).toEqual([]);
  });

  it('has no diagram switcher for a single diagram', async () => {
    await renderAppWithModel(LENDING_MODEL_XML);

    expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
  });
});
