import type { Services, Unsubscribe } from '@terrace/services';
import { AppState } from 'react-native';
import { i18n } from '../i18n';
import { commitPendingInput, useDocumentStore } from '../store/documentStore';
import { useInteractionStore } from '../store/interactionStore';
import { showSnackbar } from '../store/overlayStore';
import { updateRecoveryCopy } from './documentRecovery';

const DELAY_AFTER_EDIT_MS = 1000;
const DELAY_AFTER_KEYSTROKE_MS = 2000;
/** Lets the result of a drop paint first. */
const DELAY_AFTER_DRAG_MS = 50;

/**
 * Updates the recovery copy shortly after each edit and in each pause of typing, but not during typing or a drag.
 * Updates it at once when the app leaves the foreground or unmounts.
 */
export function scheduleRecoveryCopies(services: Services): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isWaitingForDrop = false;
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

  /** Does nothing while the timer runs, so that a steady stream of edits cannot postpone the copy. */
  function startTimer(delayMs: number): void {
    timer ??= setTimeout(() => {
      timer = undefined;
      isWaitingForDrop = useInteractionStore.getState().isDragging;
      if (!isWaitingForDrop) {
        void updateCopy();
      }
    }, delayMs);
  }

  function stopTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function flushCopy(): void {
    commitPendingInput();
    stopTimer();
    void updateCopy();
  }

  const unsubscribeFromInteraction = useInteractionStore.subscribe(({ isDragging }) => {
    if (isWaitingForDrop && !isDragging) {
      startTimer(DELAY_AFTER_DRAG_MS);
    }
  });
  const unsubscribeFromDocument = useDocumentStore.subscribe((state, previousState) => {
    if (state.openCount !== previousState.openCount) {
      return;
    }
    if (state.pendingInput !== previousState.pendingInput) {
      // A commit postpones the copy too, because the keystrokes for the next cell often follow at once.
      stopTimer();
      startTimer(state.pendingInput === null ? DELAY_AFTER_EDIT_MS : DELAY_AFTER_KEYSTROKE_MS);
    } else if (state.document !== previousState.document) {
      startTimer(DELAY_AFTER_EDIT_MS);
    }
  });
  // An app that is ended from the iOS app switcher may get no further than `inactive`.
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') {
      flushCopy();
    }
  });

  return () => {
    unsubscribeFromInteraction();
    unsubscribeFromDocument();
    appStateSubscription.remove();
    flushCopy();
  };
}
