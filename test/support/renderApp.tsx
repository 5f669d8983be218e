import { act, render, screen } from '@testing-library/react-native';
import { parseDocumentText, serializeToText } from '@terrace/dmn';
import type { ReactElement } from 'react';
import { App } from '../../src';
import { AppProviders } from '../../src/AppProviders';
import { navigateTo } from '../../src/navigation/navigation';
import { openDocument } from '../../src/store/documentStore';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { getOpenDocument } from './editorState';

/** With real timers, the app's deferred updates would fire outside `act` whenever the machine is slow. */
export function renderWithFakeTimers(element: ReactElement): void {
  jest.useFakeTimers();
  render(element);
}

/** Mounts the whole app and waits for the Start screen. */
export async function renderApp(services = createFakeServices()): Promise<FakeServices> {
  renderWithFakeTimers(<App services={services} />);
  await screen.findAllByRole('heading');
  return services;
}

/** Mounts the whole app with `modelText` open in the editor, as the file `model.dmn`. */
export async function renderAppWithModel(modelText: string, services = createFakeServices()): Promise<FakeServices> {
  await renderApp(services);
  await act(async () => {
    openDocument({ document: parseDocumentText(modelText), file: services.files.putFile('model.dmn', modelText) });
    navigateTo('Editor');
  });
  return services;
}

/** Mounts one component inside the app's providers. */
export function renderComponent(element: ReactElement, services = createFakeServices()): FakeServices {
  renderWithFakeTimers(<AppProviders services={services}>{element}</AppProviders>);
  return services;
}

/** Returns the XML that saving the open document would write. */
export function getOpenModelText(): string {
  return serializeToText(getOpenDocument());
}
