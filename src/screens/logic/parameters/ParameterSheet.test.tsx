import { screen } from '@testing-library/react-native';
import { createBkmModel } from '../../../../test/fixtures/tableModels';
import { pressLabel, renderLogicScreen, typeInto } from '../../../../test/support/logicScreen';
import { useDocumentStore } from '../../../store/documentStore';

const FUNCTION_XML = '<encapsulatedLogic><formalParameter name="parameter2" typeRef="number"/></encapsulatedLogic>';

it('adds, names and types a parameter in one undo step each', async () => {
  await renderLogicScreen(createBkmModel());

  await pressLabel('Add parameter');
  typeInto('Parameter 1', 'rate');
  await pressLabel('Type: No type');
  await pressLabel('number');
  await pressLabel('Done');

  expect(screen.getByText('Parameters (rate: number)')).toBeOnTheScreen();
  expect(useDocumentStore.getState().undoStack).toHaveLength(3);
});

it('gives an added parameter a name that no other has, and the focus', async () => {
  await renderLogicScreen(createBkmModel(FUNCTION_XML));
  await pressLabel('Edit');

  await pressLabel('Add parameter');

  expect(screen.getByDisplayValue('parameter3')).toHaveProp('autoFocus', true);
});

it.each([
  ['parameter2', 'This name is taken.'],
  ['', 'Enter a name.'],
])('shows an error for the name %j', async (name, expectedError) => {
  await renderLogicScreen(createBkmModel(FUNCTION_XML));
  await pressLabel('Edit');
  await pressLabel('Add parameter');

  typeInto('Parameter 2', name);
  await pressLabel('Add parameter');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

it('deletes a parameter', async () => {
  await renderLogicScreen(createBkmModel(FUNCTION_XML));
  await pressLabel('Edit');

  await pressLabel('Delete parameter 1');
  await pressLabel('Done');

  expect(screen.getByText('Parameters ()')).toBeOnTheScreen();
});

it('only shows the parameters of a read-only document', async () => {
  await renderLogicScreen(createBkmModel(FUNCTION_XML).replace('20230324/MODEL', '20240513/MODEL'));

  expect(screen.getByText('Parameters (parameter2: number)')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Edit')).toBeNull();
});
