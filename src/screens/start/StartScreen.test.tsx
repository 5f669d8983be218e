import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createModelText, getOpenState, openLoanFile, renameDecision } from '../../../test/support/fileLifecycle';
import { pressControl } from '../../../test/support/pressControl';
import { renderApp, renderWithFakeTimers } from '../../../test/support/renderApp';
import { App } from '../../App';
import { updateRecoveryCopy } from '../../files/documentRecovery';
import { useRouteStore } from '../../navigation/navigation';
import { resetStores } from '../../store/createStore';
import { useOverlayStore } from '../../store/overlayStore';

function waitForRoute(routeName: string): Promise<void> {
  return waitFor(() => expect(useRouteStore.getState().routeName).toBe(routeName));
}

/** Returns the services of a device on which the app was ended after opening and editing `loan.dmn`. */
async function createUsedServices({ hasRecoveryCopy = false } = {}) {
  const services = await openLoanFile();
  renameDecision('Edited');
  if (hasRecoveryCopy) {
    await updateRecoveryCopy(services);
  }
  await waitFor(async () => expect(await services.files.listRecentFiles()).toHaveLength(1));
  resetStores();
  return services;
}

it('reopens a recent file after a restart', async () => {
  await renderApp(await createUsedServices());

  await pressControl('Loan');

  await waitForRoute('Editor');
  expect(getOpenState()).toMatchObject({ fileName: 'loan.dmn', isDirty: false });
});

it('marks a recent file that has moved', async () => {
  const services = await createUsedServices();
  services.files.deleteFile('loan.dmn');

  await renderApp(services);

  expect(await screen.findByText('Not available')).toBeOnTheScreen();
});

it('restores unsaved changes', async () => {
  await renderApp(await createUsedServices({ hasRecoveryCopy: true }));

  await pressControl('Restore');

  await waitForRoute('Editor');
  expect(getOpenState()).toMatchObject({ decisionName: 'Edited', isDirty: true });
});

it("does not offer the open document's own copy when the app mounts again", async () => {
  jest.useFakeTimers();
  const services = await openLoanFile();
  await jest.runAllTimersAsync();
  renameDecision('Edited');
  await updateRecoveryCopy(services);
  await renderApp(services);

  await pressControl('Back');
  await pressControl("Don't save");

  expect(await screen.findByText('Recent')).toBeOnTheScreen();
  expect(screen.queryByText('Unsaved changes')).not.toBeOnTheScreen();
});

it('discards unsaved changes only after a confirmation', async () => {
  const services = await renderApp(await createUsedServices({ hasRecoveryCopy: true }));
  await pressControl('Discard');
  expect(services.privateFiles.contents.size).toBe(1);

  const dialog = screen.getByLabelText('Discard the changes to “Loan”?');
  await act(async () => fireEvent.press(within(dialog).getByRole('button', { name: 'Discard' })));

  expect(services.privateFiles.contents.size).toBe(0);
  expect(screen.queryByText('Unsaved changes')).not.toBeOnTheScreen();
});

it.each([
  ['Discard', 1],
  ['Restore', 0],
])('after %s, a press on Discard in the same instant leaves %i dialogs', async (firstName, dialogCount) => {
  await renderApp(await createUsedServices({ hasRecoveryCopy: true }));
  const buttons = await Promise.all([firstName, 'Discard'].map((name) => screen.findByRole('button', { name })));

  await act(async () => buttons.forEach((button) => fireEvent.press(button)));

  expect(useOverlayStore.getState().dialogs).toHaveLength(dialogCount);
});

it('says so when a recent file cannot be removed', async () => {
  const services = await renderApp(await createUsedServices());
  jest.spyOn(services.keyValues, 'setItem').mockRejectedValue(new Error('Disk full'));

  await pressControl('Actions for Loan');
  fireEvent.press(await screen.findByRole('menuitem', { name: 'Remove from recents' }));

  expect(await screen.findByText(/Disk full/)).toBeOnTheScreen();
});

it('opens the file that launched the app', async () => {
  const services = createFakeServices();
  services.files.sendIncomingFile(services.files.putFile('mail.dmn', createModelText()));

  renderWithFakeTimers(<App services={services} />);

  await waitForRoute('Editor');
  expect(getOpenState().fileName).toBe('mail.dmn');
});

it('starts when everything that it stored is damaged', async () => {
  const services = createFakeServices();
  services.keyValues.values.set('settings', '{"version":1,"theme":"neon"}').set('recentFiles', '[{');
  services.privateFiles.contents.set('recovery-1', Uint8Array.of(0xff, 0x0a));

  await renderApp(services);

  expect(await screen.findByText('No models yet')).toBeOnTheScreen();
  expect(services.appearance.isRevealed).toBe(true);
});

it('starts when its storage cannot be read', async () => {
  const services = createFakeServices();
  jest.spyOn(services.keyValues, 'getItem').mockRejectedValue(new Error('Locked'));
  jest.spyOn(services.privateFiles, 'listFileNames').mockRejectedValue(new Error('Locked'));

  await renderApp(services);

  expect(await screen.findByText('No models yet')).toBeOnTheScreen();
});
