import { act } from '@testing-library/react-native';
import { setModelName } from '@terrace/dmn';
import type { KeyboardService } from '@terrace/services';
import { openIncomingFile } from '../../src/files/openDocuments';
import { applyEdit } from '../../src/store/history';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { createFakeKeyboard, type FakeKeyboard } from '../fakes/fakeKeyboard';
import { createFakeShell, type FakeShell } from '../fakes/fakeShell';
import { createModelXml } from '../fixtures/reviewModels';
import { renderApp } from './renderApp';

export interface FakeDesktopServices extends FakeServices {
  readonly keyboard: FakeKeyboard;
  readonly shell: FakeShell;
}

export function createFakeDesktopServices(convention?: KeyboardService['convention']): FakeDesktopServices {
  return { ...createFakeServices(), keyboard: createFakeKeyboard(convention), shell: createFakeShell() };
}

/** Mounts the app with a keyboard and a menu bar, and with the empty model "Loans" open as `model.dmn`. */
export async function renderDesktopApp(services = createFakeDesktopServices()): Promise<FakeDesktopServices> {
  await renderApp(services);
  await act(() => openIncomingFile(services, services.files.putFile('model.dmn', createModelXml('', 'Loans'))));
  return services;
}

/** Makes the open model dirty by renaming it to "Mortgages". */
export async function editModel(): Promise<void> {
  await act(async () => applyEdit('common.done', (document) => setModelName(document, { name: 'Mortgages' })));
}

/** Returns whether the app consumed the key press. */
export async function pressKey(
  { keyboard }: FakeDesktopServices,
  keyPress: Parameters<FakeKeyboard['pressKey']>[0],
): Promise<boolean> {
  return act(async () => keyboard.pressKey(keyPress));
}
