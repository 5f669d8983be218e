import { checkConnection, connectShapes, type ConnectionKind, type NodeKey, type Shape } from '@terrace/dmn';
import { applyEdit } from '../../../store/history';
import { useCanvasStore } from './canvasStore';
import { findOpenDiagram } from './openDiagram';

/** Connects two shapes as one undo step, or shows why that is not allowed. Without `kind`, the shapes decide it. */
export function connectOrRefuse(sourceKey: NodeKey, target: Shape, kind?: ConnectionKind): 'connection' | 'refusal' {
  const openDiagram = findOpenDiagram();
  if (openDiagram === undefined) return 'refusal';
  const { document, diagramIndex } = openDiagram;
  const parameters = { diagramIndex, sourceShapeKey: sourceKey, targetShapeKey: target.key, kind };
  const verdict = checkConnection(document, parameters);
  if (verdict.isAllowed) {
    useCanvasStore.setState({ connectionSourceKey: null });
    applyEdit('canvas.edits.connect', (current) => connectShapes(current, parameters).document);
    return 'connection';
  }
  // The source stays chosen for another try, unless no target would do.
  useCanvasStore.setState(({ connectionSourceKey }) => ({
    refusal: { shape: target, verdict },
    connectionSourceKey: verdict.reason === 'forbiddenSource' ? null : connectionSourceKey,
  }));
  return 'refusal';
}
