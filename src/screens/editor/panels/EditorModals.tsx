import type { ReactNode } from 'react';
import { ArrangeSheet } from './ArrangeSheet';
import { ConnectToSheet } from './ConnectToSheet';
import { setEditorModal, usePanelStore } from './panelStore';

function closeModal(): void {
  setEditorModal(null);
}

export function EditorModals(): ReactNode {
  const modal = usePanelStore((state) => state.modal);
  switch (modal?.type) {
    case 'arrange':
      return <ArrangeSheet onClose={closeModal} />;
    case 'connectTo':
      return <ConnectToSheet shapeKey={modal.shapeKey} onClose={closeModal} />;
    default:
      return null;
  }
}
