import { listDiagrams, type Diagram, type NodeKey } from '@terrace/dmn';
import { navigateTo } from '../../../navigation/navigation';
import { setDiagramIndex, setSelection } from '../../../store/documentStore';
import { SELECT_TOOL, setTool } from './canvasStore';
import { findOpenDiagram } from './openDiagram';
import { focusKey } from './viewport/viewportStore';

/**
 * Shows the editor with an element or a connection selected and in view, on the current diagram if that has it.
 * One that no diagram has is only selected, so that its properties can be edited.
 */
export function revealElement(key: NodeKey): void {
  navigateTo('Editor');
  const openDiagram = findOpenDiagram();
  if (openDiagram === undefined) return;
  const showsKey = (diagram: Diagram): boolean => diagram.shapesByKey.has(key) || diagram.edgesByKey.has(key);
  if (!showsKey(openDiagram.diagram)) {
    const diagramIndex = listDiagrams(openDiagram.document).findIndex(showsKey);
    if (diagramIndex >= 0) setDiagramIndex(diagramIndex);
  }
  setTool(SELECT_TOOL);
  setSelection([key]);
  focusKey(key);
}
