import { act, screen } from '@testing-library/react-native';
import { deleteElements, listElements, parseDocumentText } from '@terrace/dmn';
import { createDecisionXml, createModelXml, CYCLE_MODEL_XML } from '../../test/fixtures/reviewModels';
import { renderComponent } from '../../test/support/renderApp';
import { openDocument } from '../store/documentStore';
import { applyEdit } from '../store/history';
import { ProblemsBadge } from './ProblemsBadge';

function renderBadge(modelXml: string): void {
  openDocument({ document: parseDocumentText(modelXml), file: null });
  renderComponent(<ProblemsBadge />);
}

it('names both counts', async () => {
  renderBadge(CYCLE_MODEL_XML);

  expect(await screen.findByRole('button', { name: 'Problems: 1 error · 1 warning' })).toBeOnTheScreen();
});

it('follows an edit', async () => {
  renderBadge(createModelXml(createDecisionXml('A', 'Risk')));

  await act(async () =>
    applyEdit('common.done', (document) => deleteElements(document, { elementKeys: [listElements(document)[0].key] })),
  );

  expect(screen.getByRole('button', { name: 'Problems: No problems' })).toBeOnTheScreen();
});

it('shortens a count above 99, but not in its name', async () => {
  renderBadge(
    createModelXml(Array.from({ length: 120 }, (_, index) => createDecisionXml(`D${index}`, 'Risk')).join('')),
  );

  expect(await screen.findByRole('button', { name: 'Problems: 120 warnings' })).toHaveTextContent(/99\+/);
});
