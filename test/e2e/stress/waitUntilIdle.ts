import type { Page } from '@playwright/test';

declare global {
  interface Window {
    activity: { eventCount: number; transactionCount: number };
  }
}

const IDLE_FRAME_COUNT = 3;

/** Records the work that a paused clock does not hold back: rendering, scrolling and storage. Call it before loading. */
export async function trackActivity(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const activity = (window.activity = { eventCount: 0, transactionCount: 0 });
    const countEvent = () => activity.eventCount++;
    new MutationObserver(countEvent).observe(document, { subtree: true, childList: true, attributes: true });
    addEventListener('scroll', countEvent, { capture: true });

    const createTransaction = IDBDatabase.prototype.transaction;
    IDBDatabase.prototype.transaction = function (...parameters) {
      const transaction = createTransaction.apply(this, parameters);
      activity.transactionCount++;
      for (const eventType of ['complete', 'abort']) {
        transaction.addEventListener(eventType, () => {
          activity.transactionCount--;
          countEvent();
        });
      }
      return transaction;
    };
  });
}

/** Waits for several real frames in a row without activity. */
export function waitUntilIdle(page: Page): Promise<void> {
  return page.evaluate(async (idleFrameCount) => {
    for (let frameCount = 0; frameCount < idleFrameCount;) {
      const { eventCount } = window.activity;
      // A ResizeObserver reports in the next real frame, whereas `requestAnimationFrame` follows the paused clock.
      await new Promise<void>((resolve) => {
        const observer = new ResizeObserver(() => resolve(observer.disconnect()));
        observer.observe(document.body);
      });
      // Queues behind the tasks that React has scheduled, and leaves the frame.
      await new Promise((resolve) => {
        const channel = new MessageChannel();
        channel.port1.onmessage = resolve;
        channel.port2.postMessage(null);
      });
      const isIdle = window.activity.eventCount === eventCount && window.activity.transactionCount === 0;
      frameCount = isIdle ? frameCount + 1 : 0;
    }
  }, IDLE_FRAME_COUNT);
}
