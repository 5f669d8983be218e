import { getKeyById, parseModelBody } from '../../../../test/fixtures/logicDocuments';
import { listDecisionTables, moveRule, renameElement, setCellText, setElementId } from '..';
import { checkDuplicateIds } from './checkDuplicateIds';

const createRule = (id: string) => `<rule id="${id}"><outputEntry><text>1</text></outputEntry></rule>`;

function checkModel() {
  const document = parseModelBody(
    `<decision id="A" name="Risk">
      <decisionTable id="T"><output/>${['R', 'R', 'S'].map(createRule).join('')}</decisionTable>
    </decision>`,
  );
  const problems = checkDuplicateIds(document);
  return { document, problems, elementKey: getKeyById(document, 'A'), tableKey: listDecisionTables(document)[0].key };
}

it('reuses the problems after a cell edit', () => {
  const { document, problems, tableKey } = checkModel();

  const editedDocument = setCellText(document, { tableKey, ruleIndex: 1, kind: 'output', columnIndex: 0, text: '2' });

  expect(checkDuplicateIds(editedDocument)).toBe(problems);
});

it('follows a rule that moves', () => {
  const { document, tableKey } = checkModel();

  const editedDocument = moveRule(document, { tableKey, fromIndex: 2, toIndex: 0 });

  expect(checkDuplicateIds(editedDocument)).toMatchObject([{ cell: { ruleIndex: 2 } }]);
});

it('follows a rename of the element', () => {
  const { document, elementKey } = checkModel();

  const editedDocument = renameElement(document, { elementKey, name: 'Fee' });

  expect(checkDuplicateIds(editedDocument)).toMatchObject([{ elementName: 'Fee' }]);
});

it('drops the problem of an ID that is changed', () => {
  const document = parseModelBody('<group id="G"/><group id="G"/>');
  const [{ nodeKeys }] = checkDuplicateIds(document);

  expect(checkDuplicateIds(setElementId(document, { elementKey: nodeKeys[1], id: 'H' }))).toEqual([]);
});
