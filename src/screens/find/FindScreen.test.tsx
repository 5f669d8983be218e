import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createDecisionXml,
  createLiteralXml,
  createModelXml,
  createTableXml,
  THREE_TABLES_MODEL_XML,
} from '../../../test/fixtures/reviewModels';
import { pressControl } from '../../../test/support/pressControl';
import { getCurrentRoute, listSelectedNames, renderReviewScreen } from '../../../test/support/reviewScreens';
import { navigateTo } from '../../navigation/navigation';

const FIELD_LABEL = 'Name, ID or cell text';

async function searchModel(query: string, modelXml = THREE_TABLES_MODEL_XML): Promise<void> {
  await renderReviewScreen('Find', modelXml);
  await act(async () => fireEvent.changeText(screen.getByLabelText(FIELD_LABEL), query));
}

it('says what can be searched while the query is blank', async () => {
  await searchModel('  ');

  expect(screen.getByRole('heading', { name: 'Find anything in this model' })).toBeOnTheScreen();
});

it('offers a new search when nothing matches', async () => {
  await searchModel('mortgage');

  await pressControl('Start a new search');

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('');
});

it('groups a cell under its element, and highlights the match whatever its case and accents', async () => {
  await searchModel('ELEVE');

  expect(await screen.findByRole('button', { name: 'Risk category, Decision' })).toBeOnTheScreen();
  expect(screen.getByText('Élevé')).toHaveStyle({ textDecorationLine: 'underline' });
  expect(screen.getByText('1 match')).toBeOnTheScreen();
});

it.each([
  ['eleve', 'Rule 2 · Result: "Élevé"', { ruleIndex: 1, kind: 'output', columnIndex: 0 }],
  ['<= 12', 'Rate · Rule 1 · Term: <= 12', { ruleIndex: 0, kind: 'input', columnIndex: 0 }],
  ['product', 'Column header: Product', { kind: 'input', columnIndex: 0 }],
])('jumps from "%s" into the table', async (query, rowLabel, expectedTarget) => {
  await searchModel(query);

  await pressControl(rowLabel);

  expect(getCurrentRoute()).toMatchObject({ name: 'Logic', params: { target: expectedTarget } });
});

it('opens the logic for a match in a literal', async () => {
  await searchModel('income', createModelXml(createDecisionXml('A', 'Limit', createLiteralXml('income * 4'))));

  await pressControl('Expression: income * 4');

  expect(getCurrentRoute()).toMatchObject({ name: 'Logic' });
});

it('selects the first match on Enter', async () => {
  await searchModel('fee rules');

  await act(async () => fireEvent(screen.getByLabelText(FIELD_LABEL), 'submitEditing'));

  expect(getCurrentRoute()).toMatchObject({ name: 'Editor' });
  expect(listSelectedNames()).toEqual(['Fee rules']);
});

it('keeps the query after a jump', async () => {
  await searchModel('fee');
  await pressControl('Fee rules, Knowledge model');

  await act(async () => navigateTo('Find'));

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('fee');
});

it('says when there are more matches than it lists', async () => {
  const rules = Array.from({ length: 501 }, () => ['"Low"']);

  await searchModel('low', createModelXml(createDecisionXml('A', 'Risk', createTableXml([], rules))));

  expect(await screen.findByText('More than 500 matches')).toBeOnTheScreen();
});

it('highlights a match far down a boxed list', async () => {
  const items = Array.from({ length: 90 }, (_, index) => createLiteralXml(`"item ${index + 1}"`));
  await searchModel('item 70', createModelXml(createDecisionXml('A', 'Codes', `<list>${items.join('')}</list>`)));

  await pressControl('70 · Expression: "item 70"');

  expect(await screen.findByTestId('revealed-box')).toHaveTextContent('"item 70"');
  expect(screen.getByRole('button', { name: 'Show more (59 left)' })).toBeOnTheScreen();
});
