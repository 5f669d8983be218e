import { useFileStore } from '../store/fileStore';

/**
 * Runs `operation` once every earlier one has ended, so that a save never overlaps another save, an open or a close.
 * While an operation with the same `key` is queued, as after a double tap, its result is returned instead.
 * An operation must not wait for another one.
 */
export function queueFileOperation(key: unknown, operation: () => Promise<boolean>): Promise<boolean> {
  const { operations } = useFileStore.getState();
  const duplicate = operations.find((queuedOperation) => queuedOperation.key === key);
  if (duplicate !== undefined) {
    return duplicate.result;
  }
  const result = Promise.allSettled(operations.map((queuedOperation) => queuedOperation.result))
    .then(operation)
    .finally(() => {
      useFileStore.setState((state) => ({ operations: state.operations.filter((entry) => entry.key !== key) }));
    });
  useFileStore.setState({ operations: [...operations, { key, result }] });
  return result;
}
