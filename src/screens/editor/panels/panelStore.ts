import type { NodeKey } from '@terrace/dmn';
import { createStore } from '../../../store/createStore';
import { commitPendingInput, useDocumentStore } from '../../../store/documentStore';

export type Panel = 'library' | 'properties';

/** `onePane` is for windows in which two panes would leave too little canvas. */
type PanelLayout = 'sheets' | 'onePane' | 'twoPanes';

type EditorModal = { readonly type: 'arrange' } | { readonly type: 'connectTo'; readonly shapeKey: NodeKey };

/** Typed text that failed validation. It outlives its field, which a change of layout mounts again. */
interface RejectedInput {
  readonly fieldId: string;
  readonly text: string;
}

interface PanelState {
  readonly layout: PanelLayout;
  /** Each layout remembers its own panels. */
  readonly openPanels: Readonly<Record<PanelLayout, readonly Panel[]>>;
  readonly modal: EditorModal | null;
  readonly rejectedInput: RejectedInput | null;
}

export const usePanelStore = createStore<PanelState>({
  layout: 'sheets',
  openPanels: { sheets: [], onePane: ['properties'], twoPanes: ['library', 'properties'] },
  modal: null,
  rejectedInput: null,
});

export function selectOpenPanels({ layout, openPanels }: PanelState): readonly Panel[] {
  return openPanels[layout];
}

export function selectOpenSheet({ layout, openPanels }: PanelState): Panel | undefined {
  return layout === 'sheets' ? openPanels.sheets[0] : undefined;
}

export function isPanelOpen(panel: Panel): boolean {
  return selectOpenPanels(usePanelStore.getState()).includes(panel);
}

function setOpenPanels(layout: PanelLayout, panels: readonly Panel[]): void {
  usePanelStore.setState(({ openPanels }) => ({ openPanels: { ...openPanels, [layout]: panels } }));
}

export function openPanel(panel: Panel): void {
  const { layout, openPanels } = usePanelStore.getState();
  if (!isPanelOpen(panel)) {
    setOpenPanels(layout, layout === 'twoPanes' ? [...openPanels.twoPanes, panel] : [panel]);
  }
}

export function togglePanel(panel: Panel): void {
  const { layout, openPanels } = usePanelStore.getState();
  if (isPanelOpen(panel)) {
    setOpenPanels(
      layout,
      openPanels[layout].filter((candidate) => candidate !== panel),
    );
  } else {
    openPanel(panel);
  }
}

/** Closes the bottom sheet, if there is one. Panes stay open. */
export function closeSheet(): void {
  if (usePanelStore.getState().openPanels.sheets.length > 0) {
    setOpenPanels('sheets', []);
  }
}

/** Switches to `layout`. Properties that are being typed in stay on the screen. */
export function setPanelLayout(layout: PanelLayout): void {
  const { layout: previousLayout, rejectedInput } = usePanelStore.getState();
  if (layout === previousLayout) {
    return;
  }
  const hasTypedText = useDocumentStore.getState().pendingInput !== null || rejectedInput !== null;
  const keepsProperties = hasTypedText && isPanelOpen('properties');
  closeSheet();
  usePanelStore.setState({ layout });
  if (keepsProperties) {
    openPanel('properties');
  }
}

export function setEditorModal(modal: EditorModal | null): void {
  commitPendingInput();
  usePanelStore.setState({ modal });
}

export function setRejectedInput(rejectedInput: RejectedInput | null): void {
  usePanelStore.setState({ rejectedInput });
}

/** Drops what belongs to one document. Collapsed panes stay collapsed for the next. */
export function resetPanels(): void {
  closeSheet();
  usePanelStore.setState({ modal: null, rejectedInput: null });
}
