import { screen } from '@testing-library/react-native';
import {
  createDecisionXml,
  createDiagramsXml,
  createLiteralXml,
  createModelXml,
  createRequirementXml,
  createShapeXml,
  createTableXml,
  CYCLE_MODEL_XML,
} from '../../../test/fixtures/reviewModels';
import { pressControl } from '../../../test/support/pressControl';
import { getOpenModelText } from '../../../test/support/renderApp';
import { getCurrentRoute, listSelectedNames, renderReviewScreen } from '../../../test/support/reviewScreens';
import { useDocumentStore } from '../../store/documentStore';

// Jest's views cannot be measured.
jest.mock('../../components/showMenuAtView', () => ({
  showMenuAtView: (_: unknown, menu: unknown) => jest.requireActual('../../store/overlayStore').showMenu(menu),
}));

const LOGIC_XML = createLiteralXml('1');
const DANGLING_MODEL_XML = createModelXml(createDecisionXml('A', 'Risk', createRequirementXml('Gone') + LOGIC_XML));
const SHORT_RULE_MODEL_XML = createModelXml(
  createDecisionXml(
    'A',
    'Risk',
    createTableXml(
      ['Age', 'Score'],
      [
        ['1', '2', '3'],
        ['1', '3'],
      ],
    ),
  ),
);
const FORBIDDEN_MODEL_XML = createModelXml(
  '<knowledgeSource id="K" name="Policy"/>' + createDecisionXml('A', 'Risk', createRequirementXml('K') + LOGIC_XML),
);
const DUPLICATE_ID_MODEL_XML = createModelXml('<itemDefinition id="T" name="a"/><itemDefinition id="T" name="b"/>');

it('says that a sound model has no problems', async () => {
  await renderReviewScreen('Problems', createModelXml(createDecisionXml('A', 'Risk', LOGIC_XML)));

  expect(screen.getByRole('heading', { name: 'No problems' })).toBeOnTheScreen();
});

it('lists errors before warnings, each with its severity, message and element', async () => {
  await renderReviewScreen('Problems', CYCLE_MODEL_XML);

  const rows = await screen.findAllByRole('button', { name: /^(Error|Warning): / });

  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
    'Error: Approval and Risk depend on each other. Approval',
    'Warning: This decision has no logic yet. Pricing',
  ]);
  expect(screen.getByText('1 error · 1 warning')).toBeOnTheScreen();
});

it('selects the element of a problem on the diagram that has it', async () => {
  const diagrams = createDiagramsXml({
    First: createShapeXml('A', [0, 0, 160, 80]),
    Second: createShapeXml('B', [0, 0, 160, 80]),
  });
  const decisions = createDecisionXml('A', 'Risk', LOGIC_XML) + createDecisionXml('B', 'Pricing');
  await renderReviewScreen('Problems', createModelXml(decisions + diagrams));

  await pressControl('Warning: This decision has no logic yet. Pricing');

  expect(getCurrentRoute()).toMatchObject({ name: 'Editor' });
  expect([listSelectedNames(), useDocumentStore.getState().diagramIndex]).toEqual([['Pricing'], 1]);
});

it('opens the table at the first missing cell of a rule', async () => {
  await renderReviewScreen('Problems', SHORT_RULE_MODEL_XML);

  await pressControl('Error: Rule 2 has 1 input cell, but the table has 2 input columns. Risk');

  expect(getCurrentRoute()).toMatchObject({
    name: 'Logic',
    params: { target: { ruleIndex: 1, kind: 'input', columnIndex: 1 } },
  });
});

it.each([
  ['Remove reference', 'An information requirement refers to “Gone”, which is not in this model.', DANGLING_MODEL_XML],
  ['Remove requirement', 'An information requirement cannot lead from Policy to Risk.', FORBIDDEN_MODEL_XML],
  ['Make IDs unique', 'The ID “T” is used 2 times.', DUPLICATE_ID_MODEL_XML],
  ['Repair rule', 'Rule 2 has 1 input cell, but the table has 2 input columns.', SHORT_RULE_MODEL_XML],
])('"%s" resolves "%s"', async (buttonLabel, message, modelXml) => {
  await renderReviewScreen('Problems', modelXml);
  expect(await screen.findByText(message)).toBeOnTheScreen();

  await pressControl(buttonLabel);

  expect(await screen.findByRole('heading', { name: 'No problems' })).toBeOnTheScreen();
});

it('undoes a fix from the snackbar', async () => {
  await renderReviewScreen('Problems', DANGLING_MODEL_XML);
  await pressControl('Remove reference');

  await pressControl('Undo');

  expect(getOpenModelText()).toBe(DANGLING_MODEL_XML);
});

it('breaks a cycle at the chosen requirement', async () => {
  await renderReviewScreen('Problems', CYCLE_MODEL_XML);
  await pressControl('Remove a requirement');

  await pressControl('Risk → Approval', 'menuitem');

  expect(getOpenModelText().match(/href="#[AB]"/g)).toEqual(['href="#A"']);
});

it('offers no fix in a read-only model', async () => {
  await renderReviewScreen('Problems', DANGLING_MODEL_XML.replace('20191111/MODEL', '20240513/MODEL'));

  expect(await screen.findByRole('button', { name: /^Error: / })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove reference' })).toBeNull();
});

it('opens the choice of logic from the warning that a decision has none', async () => {
  await renderReviewScreen('Problems', createModelXml(createDecisionXml('A', 'Risk')));

  await pressControl('Add logic');

  expect(await screen.findByText('How is this decided?')).toBeOnTheScreen();
});
