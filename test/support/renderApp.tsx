import { act, render, screen } from '@testing-library/react-native';
import { parseDocumentText, serializeToText } from '@terrace/dmn';
import type { ReactElement } from 'react';
import { App } from '../../src';
import { AppProviders } from '../../src/AppProviders';
import { navigateTo } from '../../src/navigation/navigation';
import { openDocument } from '../../src/store/documentStore';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { getOpenDocument } from './editorState';

/** Mounts the whole app and waits for the Start screen. */
export async function renderApp(services = createFakeServices()): Promise<FakeServices> {
  render(<App services={services} />);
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
  render(<AppProviders services={services}>{element}</AppProviders>);
  return services;
}

/** Returns the XML that saving the open document would write. */
export function getOpenModelText(): string {
  return serializeToText(getOpenDocument());
}
