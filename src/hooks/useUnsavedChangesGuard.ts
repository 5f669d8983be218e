import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { runCommand } from '../commands/command';
import { closeCommand } from '../commands/fileCommands';
import { confirmCloseDocument } from '../files/closeDocument';
import { navigationRef } from '../navigation/navigation';
import { selectIsDirty, useDocumentStore } from '../store/documentStore';
import { useFileStore } from '../store/fileStore';
import { useServices } from './useServices';

/** Keeps the calling screen on the stack until its changes are saved or discarded, and a running save has ended. */
export function useUnsavedChangesGuard(): void {
  const services = useServices();
  const navigation = useNavigation();
  const isDirty = useDocumentStore(selectIsDirty);
  const hasWorkLeft = useFileStore((state) => state.operations.length > 0 || state.recoveryName !== null);

  usePreventRemove(isDirty || hasWorkLeft, ({ data }) => {
    async function leaveIfConfirmed(): Promise<void> {
      // Two attempts to leave share one answer, and only the first has a screen left to remove.
      if ((await confirmCloseDocument(services)) && navigationRef.canGoBack()) {
        navigation.dispatch(data.action);
      }
    }
    void runCommand({ ...closeCommand, executeCommand: leaveIfConfirmed }, services);
  });
}
