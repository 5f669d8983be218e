import type { Services, Unsubscribe } from '@terrace/services';
import { AppState } from 'react-native';
import { i18n } from '../i18n';
import { commitPendingInput, useDocumentStore } from '../store/documentStore';
import { useInteractionStore } from '../store/interactionStore';
import { showSnackbar } from '../store/overlayStore';
import { updateRecoveryCopy } from './documentRecovery';

const DELAY_AFTER_EDIT_MS = 1000;
/** Lets the result of a drop or a committed text paint first. */
const DELAY_AFTER_INTERACTION_MS = 50;

function isInteracting(): boolean {
  return useDocumentStore.getState().pendingInput !== null || useInteractionStore.getState().isDragging;
}

/** Updates the recovery copy shortly after each edit, but not during typing or a drag, and on leaving the foreground. */
export function scheduleRecoveryCopies(services: Services): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isOverdue = false;
  let hasReportedFailure = false;

  async function updateCopy(): Promise<void> {
    try {
      await updateRecoveryCopy(services);
      hasReportedFailure = false;
    } catch {
      if (!hasReportedFailure) {
        showSnackbar({ message: i18n.t('files.recovery.writeFailed') });
      }
      hasReportedFailure = true;
    }
  }

  // A running timer is not restarted, so that a steady stream of edits cannot put the copy off.
  function startTimer(delayMs: number): void {
    timer ??= setTimeout(() => {
      timer = undefined;
      isOverdue = isInteracting();
      if (!isOverdue) {
        void updateCopy();
      }
    }, delayMs);
  }

  function resumeIfIdle(): void {
    if (isOverdue && !isInteracting()) {
      startTimer(DELAY_AFTER_INTERACTION_MS);
    }
  }

  const unsubscribeFromInteraction = useInteractionStore.subscribe(resumeIfIdle);
  const unsubscribeFromDocument = useDocumentStore.subscribe((state, previousState) => {
    resumeIfIdle();
    if (state.document !== previousState.document && state.openCount === previousState.openCount) {
      startTimer(DELAY_AFTER_EDIT_MS);
    }
  });
  // An app that is ended from the iOS app switcher may get no further than `inactive`.
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') {
      commitPendingInput();
      void updateCopy();
    }
  });

  return () => {
    clearTimeout(timer);
    unsubscribeFromInteraction();
    unsubscribeFromDocument();
    appStateSubscription.remove();
  };
}
