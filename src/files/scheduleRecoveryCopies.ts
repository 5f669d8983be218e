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
/** Typing counts as paused after this time without a keystroke. */
const TYPING_PAUSE_MS = 2000;

/**
 * Updates the recovery copy shortly after each edit and in each pause of typing, but never between two quick keystrokes
 * or during a drag. Updates it at once when the app leaves the foreground or unmounts.
 */
export function scheduleRecoveryCopies(services: Services): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  /** Runs for as long as the user types. */
  let typingTimer: ReturnType<typeof setTimeout> | undefined;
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

  function flushCopy(): void {
    commitPendingInput();
    void updateCopy();
  }

  function isInteracting(): boolean {
    return typingTimer !== undefined || useInteractionStore.getState().isDragging;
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

  function endTyping(): void {
    clearTimeout(typingTimer);
    typingTimer = undefined;
    resumeIfIdle();
  }

  function restartTypingTimer(): void {
    clearTimeout(typingTimer);
    typingTimer = setTimeout(() => {
      isOverdue = true;
      endTyping();
    }, TYPING_PAUSE_MS);
  }

  const unsubscribeFromInteraction = useInteractionStore.subscribe(resumeIfIdle);
  const unsubscribeFromDocument = useDocumentStore.subscribe((state, previousState) => {
    const hasInputChanged = state.pendingInput !== previousState.pendingInput;
    const hasInputEnded = hasInputChanged && state.pendingInput === null;
    if (hasInputEnded) {
      endTyping();
    } else if (hasInputChanged) {
      restartTypingTimer();
    }
    // The copy may hold typed text that has now been discarded.
    if ((hasInputEnded || state.document !== previousState.document) && state.openCount === previousState.openCount) {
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
    clearTimeout(timer);
    clearTimeout(typingTimer);
    flushCopy();
  };
}
