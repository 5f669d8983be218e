import { act, screen } from '@testing-library/react-native';
import { listElements, renameElement } from '@terrace/dmn';
import { createDecisionXml, createModelXml } from '../../../test/fixtures/reviewModels';
import { pressControl } from '../../../test/support/pressControl';
import { renderReviewScreen } from '../../../test/support/reviewScreens';
import { applyEdit } from '../../store/history';

const MODEL_XML = createModelXml(createDecisionXml('A', 'Risk'));

it('shows the source with the version and the number of lines', async () => {
  await renderReviewScreen('Xml', MODEL_XML);

  expect(await screen.findByText('DMN 1.3 · 4 lines')).toBeOnTheScreen();
  expect(screen.getByText('</definitions>')).toBeOnTheScreen();
});

it('shows an edit that has not been saved', async () => {
  await renderReviewScreen('Xml', MODEL_XML);

  await act(async () =>
    applyEdit('common.done', (document) =>
      renameElement(document, { elementKey: listElements(document)[0].key, name: 'Fee' }),
    ),
  );

  expect(await screen.findByText('"Fee"')).toBeOnTheScreen();
});

it('mounts only the first rows of a long file', async () => {
  const comments = Array.from({ length: 5000 }, (_, index) => `<!-- ${index} -->`);

  await renderReviewScreen('Xml', createModelXml(comments.join('\n')));

  expect(await screen.findByText('<!-- 0 -->')).toBeOnTheScreen();
  expect(screen.queryByText('<!-- 1000 -->')).toBeNull();
});

it('copies exactly what Save would write', async () => {
  const services = await renderReviewScreen('Xml', MODEL_XML.replaceAll('\n', '\r\n'));

  await pressControl('Copy');

  expect(await screen.findByText('XML copied')).toBeOnTheScreen();
  expect(services.clipboard.text).toBe(MODEL_XML.replaceAll('\n', '\r\n'));
});

it('says when the clipboard refuses', async () => {
  const services = await renderReviewScreen('Xml', MODEL_XML);
  services.clipboard.isRefusing = true;

  await pressControl('Copy');

  expect(await screen.findByText('The XML could not be copied')).toBeOnTheScreen();
});
