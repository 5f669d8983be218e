import type { UnlistenFn } from '@tauri-apps/api/event';
import type { Unsubscribe } from '../unsubscribe';

/** Adapts Tauri's asynchronous event registrations to the synchronous `Unsubscribe` of the service interfaces. */
export function createUnsubscribe(...registrations: Promise<UnlistenFn>[]): Unsubscribe {
  return () => {
    for (const registration of registrations) {
      void registration.then((unlisten) => unlisten());
    }
  };
}
