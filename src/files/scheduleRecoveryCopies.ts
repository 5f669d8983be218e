import type { Services, Unsubscribe } from '@terrace/services';
import { AppState } from 'react-native';
import { i18n } from '../i18n';
import { commitPendingInput, useDocumentStore } from '../store/documentStore';
import { useInteractionStore } from '../store/interactionStore';
import { showSnackbar } from '../store/overlayStore';
import { updateRecoveryCopy } from './documentRecovery';

const DELAY_AFTER_EDIT_MS = 1000;
const DELAY_AFTER_KEYSTROKE_MS = 2000;
/** Once typing has postponed the copy for this long, it is written after the next commit. */
const MAX_POSTPONEMENT_MS = 5000;
/** Lets the result of a drop or a commit paint first. */
const PAINT_DELAY_MS = 50;

/**
 * Updates the recovery copy shortly after each edit and in each pause of typing, but not during typing or a drag.
 * Updates it at once when the app leaves the foreground or unmounts.
 */
export function scheduleRecoveryCopies(services: Services): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let postponedSinceMs: number | undefined;
  let canPostpone = true;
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

  /** Does nothing while the timer runs, so that a steady stream of drops or commands cannot postpone the copy. */
  function startTimer(delayMs: number): void {
    timer ??= setTimeout(() => {
      timer = undefined;
      postponedSinceMs = undefined;
      canPostpone = true;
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

  /** A commit postpones the copy as a keystroke does, because the keystrokes for the next cell often follow at once. */
  function postponeCopy(hasInputEnded: boolean): void {
    if (!canPostpone) {
      return;
    }
    postponedSinceMs ??= Date.now();
    stopTimer();
    if (hasInputEnded && Date.now() - postponedSinceMs >= MAX_POSTPONEMENT_MS) {
      canPostpone = false;
      startTimer(PAINT_DELAY_MS);
    } else {
      startTimer(hasInputEnded ? DELAY_AFTER_EDIT_MS : DELAY_AFTER_KEYSTROKE_MS);
    }
  }

  function flushCopy(): void {
    commitPendingInput();
    void updateCopy();
  }

  const unsubscribeFromInteraction = useInteractionStore.subscribe(({ isDragging }) => {
    if (isWaitingForDrop && !isDragging) {
      startTimer(PAINT_DELAY_MS);
    }
  });
  const unsubscribeFromDocument = useDocumentStore.subscribe((state, previousState) => {
    if (state.openCount !== previousState.openCount) {
      return;
    }
    if (state.pendingInput !== previousState.pendingInput) {
      postponeCopy(state.pendingInput === null);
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
    stopTimer();
    flushCopy();
  };
}
