import type { ReactNode } from 'react';
import { useUnsavedChangesGuard } from '../hooks/useUnsavedChangesGuard';
import { EditorScreen } from '../screens/editor/EditorScreen';
import { useDocumentStore } from '../store/documentStore';

// Its own component, so that a change of the dirty state does not render the editor again.
function UnsavedChangesGuard(): ReactNode {
  useUnsavedChangesGuard();
  return null;
}

/** Mounts a fresh editor for each opened document, and asks about unsaved changes before the route is left. */
export function EditorRoute(): ReactNode {
  const openCount = useDocumentStore((state) => state.openCount);
  return (
    <>
      <UnsavedChangesGuard />
      <EditorScreen key={openCount} />
    </>
  );
}
