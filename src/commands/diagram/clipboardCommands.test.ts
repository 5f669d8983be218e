import { listConnections, renameElement } from '@terrace/dmn';
import { createFakeServices, type FakeServices } from '../../../test/fakes/createFakeServices';
import { DMN_1_1_MODEL_XML, LENDING_MODEL_XML, SERVICE_MODEL_XML } from '../../../test/fixtures/editorModels';
import { createModelXml } from '../../../test/fixtures/reviewModels';
import {
  getElementKey,
  getOpenDocument,
  listElementNames,
  listSelectedNames,
  openModelText,
  selectElements,
} from '../../../test/support/editorState';
import { applyEdit } from '../../store/history';
import { useOverlayStore } from '../../store/overlayStore';
import { runCommand } from '../command';
import { copyCommand, cutCommand, pasteCommand } from './clipboardCommands';

let services: FakeServices;

function getDialogMessage(): string | undefined {
  return useOverlayStore.getState().dialogs[0]?.message;
}

beforeEach(() => {
  services = createFakeServices();
  openModelText(LENDING_MODEL_XML);
});

it('pastes copied elements and their connection into another model, and selects them', async () => {
  selectElements('Age', 'Risk');
  await runCommand(copyCommand, services);
  openModelText(createModelXml(''));

  await runCommand(pasteCommand, services);

  expect(listSelectedNames()).toEqual(['Age', 'Risk']);
  expect(listConnections(getOpenDocument())).toHaveLength(1);
});

it('deletes what Cut has put on the clipboard', async () => {
  selectElements('Fee');

  await runCommand(cutCommand, services);

  expect(services.clipboard.text).toContain('name="Fee"');
  expect(listElementNames()).toEqual(['Age', 'Risk', 'Offer', 'Policy']);
});

it('deletes nothing when the clipboard refuses a cut', async () => {
  selectElements('Fee');
  services.clipboard.isRefusing = true;

  await runCommand(cutCommand, services);

  expect(listElementNames()).toContain('Fee');
  expect(getDialogMessage()).toContain('did not accept the elements');
});

it('keeps an element that is edited while its cut is being written', async () => {
  selectElements('Fee');

  const cut = runCommand(cutCommand, services);
  applyEdit('editor.commands.rename', (document) =>
    renameElement(document, { elementKey: getElementKey('Fee'), name: 'Charge' }),
  );
  await cut;

  expect(listElementNames()).toContain('Charge');
});

it('does not paste into a model that was opened during the read', async () => {
  selectElements('Fee');
  await runCommand(copyCommand, services);

  const paste = runCommand(pasteCommand, services);
  openModelText(createModelXml(''));
  await paste;

  expect(listElementNames()).toEqual([]);
});

it.each(['', 'Dear reviewer', '<html/>'])('explains that the clipboard text %j holds no elements', async (text) => {
  services.clipboard.text = text;

  await runCommand(pasteCommand, services);

  expect(getDialogMessage()).toBe('The clipboard holds no diagram elements. Copy some in Terrace first.');
});

it('explains that the clipboard cannot be read', async () => {
  services.clipboard.isRefusing = true;

  await runCommand(pasteCommand, services);

  expect(getDialogMessage()).toContain('could not be read');
});

it('names the version that lacks a pasted feature', async () => {
  openModelText(SERVICE_MODEL_XML);
  selectElements('Pricing');
  await runCommand(copyCommand, services);
  openModelText(DMN_1_1_MODEL_XML);

  await runCommand(pasteCommand, services);

  expect(getDialogMessage()).toContain('features that DMN 1.1 does not have');
  expect(listElementNames()).toEqual(['Risk']);
});
