import type { ProgressTask } from '@terrace/render';

/** Work between two pauses. Short enough for Cancel to feel immediate. */
const TIME_SLICE_MS = 50;

/** Lets the interface paint and handle input. */
export function yieldToInterface(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Runs `task` in slices and reports its progress. Resolves to undefined once `signal` is aborted. */
export async function runTask<Result>(
  task: ProgressTask<Result>,
  signal: AbortSignal,
  onProgress: (progress: number) => void,
): Promise<Result | undefined> {
  await yieldToInterface();
  while (!signal.aborted) {
    const deadlineMs = Date.now() + TIME_SLICE_MS;
    let step = task.next();
    while (!step.done && Date.now() < deadlineMs) step = task.next();
    if (step.done) return step.value;
    onProgress(step.value);
    await yieldToInterface();
  }
  return undefined;
}
