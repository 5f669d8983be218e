import { moveShapes } from '@terrace/dmn';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { LENDING_MODEL_XML, READ_ONLY_MODEL_XML } from '../../../../test/fixtures/editorModels';
import { createDecisionXml, createModelXml } from '../../../../test/fixtures/reviewModels';
import { getElementKey, getOpenDiagram, openModelText, selectElements } from '../../../../test/support/editorState';
import { renderComponent } from '../../../../test/support/renderApp';
import { applyEdit } from '../../../store/history';
import { PropertiesHeading } from '../properties/PropertiesHeading';
import { PropertiesPanel } from '../properties/PropertiesPanel';
import { LibraryPanel } from './LibraryPanel';

// FlashList updates itself from timers, which would run outside act.
jest.useFakeTimers();

async function renderLibrary(modelText: string): Promise<void> {
  openModelText(modelText);
  renderComponent(<LibraryPanel variant="sheet" />);
  await act(jest.runOnlyPendingTimersAsync);
}

it('marks the selected element', async () => {
  await renderLibrary(LENDING_MODEL_XML);

  act(() => selectElements('Risk'));

  expect(screen.getByRole('button', { name: 'Risk, Decision' })).toBeSelected();
  expect(screen.getByRole('button', { name: 'Fee, Decision' })).not.toBeSelected();
});

it('adds an element that is not on this diagram', async () => {
  await renderLibrary(LENDING_MODEL_XML);

  fireEvent.press(screen.getByRole('button', { name: 'Add “Policy” to this diagram' }));

  expect(getOpenDiagram().shapes).toHaveLength(5);
  expect(screen.queryByText('Not on this diagram')).not.toBeOnTheScreen();
});

it('says what an empty model will list', async () => {
  await renderLibrary(createModelXml(''));

  expect(screen.getByText('The elements that you add are listed here.')).toBeOnTheScreen();
});

it('lists only the elements of a read-only model', async () => {
  await renderLibrary(READ_ONLY_MODEL_XML);

  expect(screen.getAllByRole('button').map((button) => button.props.accessibilityLabel)).toEqual(['Risk, Decision']);
});

it('renders only the visible rows of a large model', async () => {
  const decisions = Array.from({ length: 500 }, (_, index) => createDecisionXml(`d${index}`, `Step ${index}`));

  await renderLibrary(createModelXml(decisions.join('')));

  expect(screen.getAllByRole('button', { name: /^Step/ }).length).toBeLessThan(50);
});

it('renders neither panel again when the selection is moved', async () => {
  const onRender = jest.fn();
  const moveRisk = (): void => {
    const move = { diagramIndex: 0, shapeKeys: [getElementKey('Risk')], delta: { x: 10, y: 0 } };
    applyEdit('editor.commands.move.right', (document) => moveShapes(document, move));
  };
  openModelText(LENDING_MODEL_XML);
  selectElements('Risk');
  renderComponent(
    <Profiler id="panels" onRender={onRender}>
      <LibraryPanel variant="pane" />
      <PropertiesHeading />
      <PropertiesPanel horizontalPadding={0} />
    </Profiler>,
  );
  // The first move also stores the edges, and so gives the requirements their IDs.
  act(moveRisk);
  await act(jest.runOnlyPendingTimersAsync);
  onRender.mockClear();

  act(moveRisk);

  expect(onRender).not.toHaveBeenCalled();
});
