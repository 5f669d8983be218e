import { act, fireEvent, screen } from '@testing-library/react-native';
import { applyAutoLayout, parseDocumentText } from '@terrace/dmn';
import { Dimensions, Platform } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';
import { CANVAS_MODEL_XML } from '../../../../test/fixtures/canvasModel';
import { createModelXml } from '../../../../test/fixtures/reviewModels';
import { getOpenModelText, renderComponent } from '../../../../test/support/renderApp';
import { openDocument, useDocumentStore } from '../../../store/documentStore';
import { undoEdit } from '../../../store/history';
import { DiagramCanvas } from './DiagramCanvas';
import { applyLayoutEdit } from './layoutAnimation';
import { usePreviewStore } from './previewStore';
import { useViewportStore } from './viewport/viewportStore';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function renderCanvas(modelText = CANVAS_MODEL_XML): void {
  openDocument({ document: parseDocumentText(modelText), file: null });
  renderComponent(<DiagramCanvas insets={NO_INSETS} onOpenLogic={jest.fn()} onContextMenu={jest.fn()} />);
}

function getShape(name: string) {
  return screen.getByRole('button', { name: new RegExp(`^${name}, `) });
}

function performAction(name: string, actionName: string): void {
  fireEvent(getShape(name), 'accessibilityAction', { nativeEvent: { actionName } });
}

function createRowModelText(inputCount: number): string {
  const inputs = Array.from({ length: inputCount }, (_, index) => `<inputData id="i${index}" name="Input ${index}"/>`);
  return createModelXml(inputs.join(''), 'Inputs');
}

beforeEach(() => {
  jest.useFakeTimers();
  jest
    .mocked(useKeyboardState)
    .mockImplementation((selector) => selector?.({ ...KeyboardController.state(), isVisible: false }));
});

describe('for a screen reader', () => {
  it.each([
    'Risk, Decision. Requires Score.',
    'Score, Input data. Required by Risk.',
    'Offer, Decision. Has a warning.',
    'Information requirement from Score to Risk',
  ])('announces “%s”', (name) => {
    renderCanvas();

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('selects', () => {
    renderCanvas();

    performAction('Risk', 'activate');

    expect(getShape('Risk')).toBeSelected();
  });

  it('connects without dragging', () => {
    renderCanvas();

    performAction('Income', 'connect');
    performAction('Offer', 'activate');

    expect(screen.getByRole('button', { name: 'Information requirement from Income to Offer' })).toBeOnTheScreen();
  });

  it('gives the reason for a refusal', () => {
    renderCanvas();

    performAction('Score', 'connect');
    performAction('Risk', 'activate');

    expect(screen.getByText(/These two elements already have this connection/)).toBeOnTheScreen();
  });

  it('moves without dragging', () => {
    renderCanvas();

    performAction('Offer', 'moveUp');

    expect(getOpenModelText()).toContain('x="200" y="260"');
  });

  it('deletes', () => {
    renderCanvas();

    performAction('Offer', 'delete');

    expect(getOpenModelText()).not.toContain('Offer');
  });

  it('offers no edit of a read-only model', () => {
    renderCanvas(CANVAS_MODEL_XML.replace('20191111/MODEL', '20240513/MODEL'));

    expect(getShape('Score').props.accessibilityActions).toEqual([
      { name: 'activate', label: 'Select' },
      { name: 'showMenu', label: 'More actions' },
    ]);
  });

  it('has a bounded number of elements', () => {
    renderCanvas(createRowModelText(400));

    expect(screen.getAllByTestId('diagram-shape')).toHaveLength(50);
  });
});

describe('renaming in place', () => {
  it('commits the trimmed name on submit', () => {
    renderCanvas();
    performAction('Income', 'rename');

    fireEvent.changeText(screen.getByLabelText('Name on the diagram'), ' Salary ');
    fireEvent(screen.getByLabelText('Name on the diagram'), 'submitEditing');

    expect(getOpenModelText()).toContain('name="Salary"');
    expect(screen.queryByLabelText('Name on the diagram')).toBeNull();
  });

  it('uses autoFocus on Android only', () => {
    renderCanvas();

    performAction('Income', 'rename');

    expect(screen.getByLabelText('Name on the diagram')).toHaveProp('autoFocus', Platform.OS === 'android');
  });

  it('keeps the field above the keyboard', () => {
    renderCanvas();
    performAction('Offer', 'rename');
    const keyboardTop = 300;
    const keyboard = {
      ...KeyboardController.state(),
      isVisible: true,
      height: Dimensions.get('window').height - keyboardTop,
    };

    jest.mocked(useKeyboardState).mockImplementation((selector) => selector?.(keyboard));
    act(() => useViewportStore.setState(({ frame }) => ({ frame: { ...frame, y: 50 } })));

    expect(screen.getByTestId('rename-field')).toHaveStyle({ top: 132 });
  });

  it('ends when an undo removes the element', () => {
    renderCanvas(createRowModelText(0));
    fireEvent.press(screen.getByRole('button', { name: 'Add a decision' }));
    expect(screen.getByLabelText('Name on the diagram')).toHaveDisplayValue('New decision');

    act(undoEdit);

    expect(screen.queryByLabelText('Name on the diagram')).toBeNull();
    expect(screen.getByRole('heading', { name: 'Start with a decision' })).toBeOnTheScreen();
  });
});

it('animates a layout edit from the old positions, as one undo step', () => {
  renderCanvas();

  act(() =>
    applyLayoutEdit('canvas.edits.move', (document) => applyAutoLayout(document, { diagramIndex: 0 }), {
      fitsView: true,
    }),
  );

  expect(usePreviewStore.getState().preview?.geometry?.shapes.map(({ bounds }) => bounds.y)).toContain(300);
  act(() => jest.advanceTimersByTime(300));
  expect(usePreviewStore.getState().preview).toBeNull();
  expect(useDocumentStore.getState().undoStack).toHaveLength(1);
});

it('offers one quick-create button for each permitted kind', () => {
  renderCanvas();

  performAction('Score', 'activate');

  expect(screen.getAllByRole('button', { name: /^Add / }).map((button) => button.props.accessibilityLabel)).toEqual([
    'Add after: Decision',
    'Add after: Knowledge source',
    'Add a note',
  ]);
});
