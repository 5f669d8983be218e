import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';
import { runCommand } from '../../commands/command';
import { connectToCommand } from '../../commands/diagram/connectCommands';
import { useScreenKeyPresses } from '../../hooks/useScreenKeyPresses';
import { useServices } from '../../hooks/useServices';
import { commitPendingInput } from '../../store/documentStore';
import { SELECT_TOOL, setTool, useCanvasStore } from './canvas/canvasStore';
import { createElement } from './canvas/elementActions';
import { closeSheet, selectOpenSheet, usePanelStore } from './panels/panelStore';

/** Handles the keys whose meaning depends on the tool or the focus. All other keys are shortcuts of commands. */
export function useDiagramKeys(canvasRef: RefObject<View | null>): void {
  const services = useServices();
  const tool = useCanvasStore((state) => state.tool);

  // A focused button would take the Enter that completes the tool's action.
  useEffect(() => {
    if (tool.type !== 'select' && services.keyboard !== undefined) {
      canvasRef.current?.focus();
    }
  }, [tool, services, canvasRef]);

  function confirmTool(): boolean {
    if (tool.type === 'add') {
      setTool(SELECT_TOOL);
      createElement(tool.elementKind);
    } else if (tool.type === 'connect') {
      void runCommand(connectToCommand, services);
    }
    return tool.type !== 'select';
  }

  function leavePanel(isInTextField: boolean): boolean {
    if (isInTextField) {
      commitPendingInput();
      canvasRef.current?.focus();
      return true;
    }
    const hasSheet = selectOpenSheet(usePanelStore.getState()) !== undefined;
    closeSheet();
    return hasSheet;
  }

  useScreenKeyPresses('Editor', ({ key, focusTarget, hasPrimary }) => {
    if (hasPrimary || useCanvasStore.getState().renamingKey !== null) {
      return false;
    }
    if (key === 'Enter' && focusTarget === 'none') {
      return confirmTool();
    }
    return key === 'Escape' && leavePanel(focusTarget === 'textField');
  });
}
