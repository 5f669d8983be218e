import { act, screen } from '@testing-library/react-native';
import { deleteElements, renameElement } from '@terrace/dmn';
import { getFirstTable } from '../../../test/fixtures/logicDocuments';
import { createDecisionModel, createTableModel } from '../../../test/fixtures/tableModels';
import { getElementKey, getOpenDocument, listElementNames } from '../../../test/support/editorState';
import { pressLabel, renderLogicScreen, typeInto } from '../../../test/support/logicScreen';
import { getOpenModelText } from '../../../test/support/renderApp';
import { navigateTo } from '../../navigation/navigation';
import { applyEdit } from '../../store/history';

function createLiteral(text: string): string {
  return `<literalExpression><text>${text}</text></literalExpression>`;
}

function createNestedTable(ruleCount: number): string {
  const rules = Array.from(
    { length: ruleCount },
    (_, index) => `<rule><outputEntry><text>v${index + 1}</text></outputEntry></rule>`,
  );
  const table = `<decisionTable><output name="Out"/>${rules.join('')}</decisionTable>`;
  return `<context><contextEntry><variable name="Rate"/>${table}</contextEntry></context>`;
}

describe('without logic', () => {
  it('creates a table with one input column per requirement', async () => {
    await renderLogicScreen(createDecisionModel());

    await pressLabel('Decision table');

    expect(screen.getAllByLabelText(/^Column /).map((header) => header.props.accessibilityLabel)).toEqual([
      'Column Age',
      'Column Plan',
      'Column Smoker',
      'Column Risk level',
    ]);
  });

  it('says so when the element has been deleted', async () => {
    await renderLogicScreen(createDecisionModel());

    act(() =>
      applyEdit('common.ok', (document) => deleteElements(document, { elementKeys: [getElementKey('Risk level')] })),
    );

    expect(screen.getByText('This element is no longer in the model')).toBeOnTheScreen();
  });
});

describe('replacing logic', () => {
  it.each(['Replace with a literal expression', 'Remove logic'])(
    '"%s" can be undone from the snackbar',
    async (label) => {
      const modelText = createTableModel();
      await renderLogicScreen(modelText);

      await pressLabel('More');
      await pressLabel(label);
      expect(getOpenModelText()).not.toContain('<decisionTable');
      await pressLabel('Undo');

      expect(getOpenModelText()).toBe(modelText);
    },
  );
});

describe('the literal editor', () => {
  it('commits the typed text, with a straight quote for a typed curly one, when the screen is left', async () => {
    await renderLogicScreen(createDecisionModel(createLiteral('Plan = ')));

    typeInto('Expression', 'Plan = “');
    await pressLabel('Back');

    expect(getOpenModelText()).toContain('<text>Plan = "</text>');
  });

  it('inserts the name of a requirement at the caret', async () => {
    await renderLogicScreen(createDecisionModel(createLiteral('2 * ')));

    await pressLabel('Insert Age');
    await pressLabel('Back');

    expect(getOpenModelText()).toContain('<text>2 * Age</text>');
  });
});

describe('the boxed view', () => {
  const wrapLiteral = (name: string, text: string) => `<${name}>${createLiteral(text)}</${name}>`;

  it.each([
    [
      'conditional',
      `<conditional>${wrapLiteral('if', 'a')}${wrapLiteral('then', 'b')}${wrapLiteral('else', 'inner')}</conditional>`,
    ],
    ['filter', `<filter>${wrapLiteral('in', 'a')}${wrapLiteral('match', 'inner')}</filter>`],
    ['for', `<for iteratorVariable="i">${wrapLiteral('in', 'a')}${wrapLiteral('return', 'inner')}</for>`],
    ['some', `<some iteratorVariable="i">${wrapLiteral('in', 'a')}${wrapLiteral('satisfies', 'inner')}</some>`],
    ['function', `<functionDefinition><formalParameter name="a"/>${wrapLiteral('list', 'inner')}</functionDefinition>`],
    [
      'invocation',
      `<invocation>${createLiteral('f')}<binding><parameter name="a"/>${createLiteral('inner')}</binding></invocation>`,
    ],
    ['relation', `<relation><column name="a"/>${wrapLiteral('row', 'inner')}</relation>`],
  ])('shows the innermost text of a %s, with the notice', async (_kind, logic) => {
    await renderLogicScreen(createDecisionModel(logic));

    expect(screen.getByText('inner')).toBeOnTheScreen();
    expect(screen.getByText('Shown read-only.')).toBeOnTheScreen();
  });

  it('shows a long relation one page at a time', async () => {
    const rows = Array.from({ length: 5000 }, (_, index) => wrapLiteral('row', `v${index + 1}`));
    await renderLogicScreen(createDecisionModel(`<relation><column name="a"/>${rows.join('')}</relation>`));
    expect(screen.queryByText('v21')).toBeNull();

    await pressLabel('Show more (4,980 left)');

    expect(screen.getByText('v21')).toBeOnTheScreen();
  });

  it('opens a long nested table in the grid, where it cannot be edited', async () => {
    await renderLogicScreen(createDecisionModel(createNestedTable(500)));
    expect(screen.queryByText('v500')).toBeNull();

    await pressLabel('Open table (500 rules)');
    await pressLabel('Rule 2, Out: v2');

    expect(screen.getByLabelText('Rule 2 · Out')).toHaveProp('readOnly', true);
    expect(screen.queryByLabelText('Add rule')).toBeNull();
  });

  it('selects the cell of a nested table that the route targets', async () => {
    await renderLogicScreen(createDecisionModel(createNestedTable(3)));
    const target = {
      tableKey: getFirstTable(getOpenDocument()).key,
      ruleIndex: 2,
      kind: 'output',
      columnIndex: 0,
    } as const;

    await act(async () => navigateTo('Logic', { elementKey: getElementKey('Risk level'), target }));

    expect(screen.getByTestId('selection-frame')).toHaveStyle({ top: 88, left: 0 });
  });
});

it('undoes a diagram edit after a visit to a table', async () => {
  await renderLogicScreen(createDecisionModel('<decisionTable><output/></decisionTable>'));
  await pressLabel('Back');
  act(() =>
    applyEdit('common.ok', (document) => renameElement(document, { elementKey: getElementKey('Age'), name: 'Years' })),
  );

  await act(async () => navigateTo('Logic', { elementKey: getElementKey('Risk level') }));
  await pressLabel('Back');
  await pressLabel('Undo');

  expect(listElementNames()).toEqual(['Age', 'Plan', 'Smoker', 'Risk level']);
});
