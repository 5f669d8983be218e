import { listConnections } from '@terrace/dmn';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { LENDING_MODEL_XML, READ_ONLY_MODEL_XML, SERVICE_MODEL_XML } from '../../../../test/fixtures/editorModels';
import { createDecisionXml, createModelXml, createRequirementXml } from '../../../../test/fixtures/reviewModels';
import { getOpenDocument, listElementNames, openModelText, selectElements } from '../../../../test/support/editorState';
import { getOpenModelText, renderComponent } from '../../../../test/support/renderApp';
import { commitPendingInput, setSelection, useDocumentStore } from '../../../store/documentStore';
import { PropertiesHeading } from './PropertiesHeading';
import { PropertiesPanel } from './PropertiesPanel';

// FlashList updates itself from timers, which would run outside act.
jest.useFakeTimers();

async function renderProperties(modelText: string, ...selectedNames: string[]): Promise<void> {
  openModelText(modelText);
  selectElements(...selectedNames);
  renderComponent(
    <>
      <PropertiesHeading />
      <PropertiesPanel horizontalPadding={0} />
    </>,
  );
  await act(jest.runOnlyPendingTimersAsync);
}

function selectFirstConnection(): void {
  act(() => setSelection([listConnections(getOpenDocument())[0].key]));
}

function pressButton(name: string): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('text fields', () => {
  it.each([
    ['Name', 'name="High &amp; low"'],
    ['Question', '<question>High &amp; low</question>'],
    ['Allowed answers', '<allowedAnswers>High &amp; low</allowedAnswers>'],
    ['Description', '<description>High &amp; low</description>'],
  ])('writes %s as one undo step', async (label, expectedXml) => {
    await renderProperties(LENDING_MODEL_XML, 'Risk');

    fireEvent.changeText(screen.getByLabelText(label), 'High');
    fireEvent.changeText(screen.getByLabelText(label), 'High & low');
    fireEvent(screen.getByLabelText(label), 'blur');

    expect(getOpenModelText()).toContain(expectedXml);
    expect(useDocumentStore.getState().undoStack).toHaveLength(1);
  });

  it.each([
    ['Age of applicant', false],
    ['この申込者のリスクはどの程度か？', true],
  ])('chooses the number of lines by the width of the 16 characters %s', async (name, isMultiline) => {
    await renderProperties(createModelXml(createDecisionXml('risk', name)), name);

    expect(screen.getByLabelText('Name')).toHaveProp('multiline', isMultiline);
  });

  it('gives typed text to the element that it was typed for', async () => {
    await renderProperties(LENDING_MODEL_XML, 'Risk');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Rating');

    act(() => selectElements('Fee'));

    expect(listElementNames()).toEqual(['Age', 'Rating', 'Offer', 'Fee', 'Policy']);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Fee');
  });

  it('asks no question of input data', async () => {
    await renderProperties(LENDING_MODEL_XML, 'Age');

    expect(screen.queryByLabelText('Question')).not.toBeOnTheScreen();
  });

  it('edits the text of an annotation', async () => {
    await renderProperties(createModelXml('<textAnnotation id="note"><text>Draft</text></textAnnotation>'), 'Draft');

    fireEvent.changeText(screen.getByLabelText('Text'), 'Final');
    act(commitPendingInput);

    expect(getOpenModelText()).toContain('<text>Final</text>');
  });
});

describe('ID', () => {
  async function typeId(id: string): Promise<void> {
    await renderProperties(LENDING_MODEL_XML, 'Risk');
    pressButton('Edit ID');
    fireEvent.changeText(screen.getByLabelText('ID'), id);
  }

  it('changes the ID and the references to it', async () => {
    await typeId(' rating ');

    pressButton('Done');

    expect(getOpenModelText()).toContain('href="#rating"');
    expect(screen.getByRole('button', { name: 'Edit ID' })).toBeOnTheScreen();
  });

  it.each([
    ['', 'Enter an ID.'],
    ['2 risks', 'Start with a letter or _, and use only letters, digits, _, - and periods.'],
    ['offer', 'Something else in this model already has this ID.'],
  ])('refuses the ID %j while it is typed', async (id, expectedError) => {
    await typeId(id);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  it('keeps a refused ID in the field and out of the document when the selection leaves and returns', async () => {
    await typeId('offer');

    act(() => selectElements('Fee'));
    act(() => selectElements('Risk'));

    expect(screen.getByLabelText('ID')).toHaveDisplayValue('offer');
    expect(getOpenModelText()).toBe(LENDING_MODEL_XML);
  });

  it('changes nothing on Cancel', async () => {
    await typeId('rating');

    pressButton('Cancel');

    expect(getOpenModelText()).toBe(LENDING_MODEL_XML);
  });
});

describe('type', () => {
  it('finds an item definition by search and sets it', async () => {
    await renderProperties(LENDING_MODEL_XML, 'Age');
    pressButton('Type: number');

    fireEvent.changeText(screen.getByLabelText('Search types'), 'applic');
    expect(screen.queryByRole('button', { name: 'string' })).not.toBeOnTheScreen();
    pressButton('tApplicant');

    expect(getOpenModelText()).toContain('<variable name="Age" typeRef="tApplicant"/>');
  });

  it('removes the type', async () => {
    await renderProperties(LENDING_MODEL_XML, 'Age');
    pressButton('Type: number');

    pressButton('No type');

    expect(getOpenModelText()).toContain('<variable name="Age"/>');
  });

  it('says when no type matches', async () => {
    await renderProperties(LENDING_MODEL_XML, 'Age');
    pressButton('Type: number');

    fireEvent.changeText(screen.getByLabelText('Search types'), 'zzz');

    expect(screen.getByText('Nothing matches “zzz”. Try a shorter word.')).toBeOnTheScreen();
  });
});

it.each([
  ['Risk', 'Decision table, Unique · 2 rules'],
  ['Offer', 'Literal expression, Risk * 2'],
  ['Fee', 'Add logic, A table or an expression'],
])('summarizes the logic of %s', async (name, expectedLabel) => {
  await renderProperties(LENDING_MODEL_XML, name);

  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

it('shows the kind and the ends of a connection', async () => {
  await renderProperties(LENDING_MODEL_XML);

  selectFirstConnection();

  expect(screen.getByRole('heading', { name: 'Information requirement' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Age, Input data' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Risk, Decision' })).toBeOnTheScreen();
});

it('names the missing end of a dangling connection', async () => {
  await renderProperties(createModelXml(createDecisionXml('risk', 'Risk', createRequirementXml('gone'))));

  selectFirstConnection();

  expect(screen.getByText('Missing: #gone')).toBeOnTheScreen();
});

it('counts a selection of several elements', async () => {
  await renderProperties(LENDING_MODEL_XML, 'Age', 'Risk', 'Fee');

  expect(screen.getByRole('heading', { name: '3 items selected' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Distribute vertically' })).toBeEnabled();
});

it('lists the members of a decision service', async () => {
  await renderProperties(SERVICE_MODEL_XML, 'Pricing');

  expect(screen.getByText('Output decisions')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Offer, Decision' })).toBeOnTheScreen();
});

it('shows the origin of an imported element and no field', async () => {
  await renderProperties(SERVICE_MODEL_XML, 'rating');

  expect(screen.getByText('scores')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
});

it('edits the model while nothing is selected', async () => {
  await renderProperties(LENDING_MODEL_XML);

  fireEvent.changeText(screen.getByLabelText('Name'), 'Mortgages');
  pressButton('Edit namespace');
  fireEvent.changeText(screen.getByLabelText('Namespace'), 'urn:mortgages');
  pressButton('Done');

  expect(getOpenModelText()).toContain('name="Mortgages" namespace="urn:mortgages"');
  expect(screen.getByText('DMN 1.3')).toBeOnTheScreen();
});

it('shows the values of a read-only file without any control', async () => {
  await renderProperties(READ_ONLY_MODEL_XML, 'Risk');

  expect(screen.getByText('How risky is it?')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Question')).not.toBeOnTheScreen();
  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});
