import { useEffect } from 'react';
import { runAsOpenCommand } from '../commands/fileCommands';
import { openIncomingFile } from '../files/openDocuments';
import { listRecoveryCopies } from '../files/recoveryCopies';
import { scheduleRecoveryCopies } from '../files/scheduleRecoveryCopies';
import { useFileStore } from '../store/fileStore';
import { useServices } from './useServices';

/** Keeps recovery copies, finds those of earlier runs, and opens the files that the system hands over. */
export function useFileLifecycle(): void {
  const services = useServices();

  useEffect(() => scheduleRecoveryCopies(services), [services]);

  useEffect(() => {
    // When Android recreates the activity, the app mounts again with its document, and that one's copy, still in use.
    void listRecoveryCopies(services.privateFiles).then((copies) =>
      useFileStore.setState(({ recoveryName }) => ({
        recoveryCopies: copies.filter((copy) => copy.name !== recoveryName),
      })),
    );
  }, [services]);

  useEffect(
    () =>
      services.files.subscribeToIncomingFiles((file) =>
        runAsOpenCommand(services, () => openIncomingFile(services, file)),
      ),
    [services],
  );
}
