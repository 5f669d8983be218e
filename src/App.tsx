import type { Services } from '@terrace/services';
import type { ReactNode } from 'react';
import { AppContent } from './AppContent';
import { AppProviders } from './AppProviders';

/** Terrace's whole interface. An entry point mounts it with the services of its device. */
export function App({ services }: { readonly services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <AppContent />
    </AppProviders>
  );
}
