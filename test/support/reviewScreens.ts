import { act } from '@testing-library/react-native';
import { findElement } from '@terrace/dmn';
import { navigateTo, navigationRef } from '../../src/navigation/navigation';
import { useDocumentStore } from '../../src/store/documentStore';
import type { FakeServices } from '../fakes/createFakeServices';
import { renderAppWithModel } from './renderApp';

/** Mounts the app with `modelText` open, and goes from the editor to `routeName`. */
export async function renderReviewScreen(
  routeName: 'Problems' | 'Find' | 'Xml' | 'Export',
  modelText: string,
): Promise<FakeServices> {
  const services = await renderAppWithModel(modelText);
  await act(async () => navigateTo(routeName));
  return services;
}

export function getCurrentRoute(): object | undefined {
  return navigationRef.getCurrentRoute();
}

export function listSelectedNames(): (string | undefined)[] {
  const { document, selection } = useDocumentStore.getState();
  return selection.map((key) => (document ? findElement(document, key)?.name : undefined));
}
