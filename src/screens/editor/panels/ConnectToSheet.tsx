import { checkConnection, findElement, type NodeKey } from '@terrace/dmn';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerSheet, type PickerOption } from '../../../components/PickerSheet';
import { ElementGlyph } from '../../../components/scene/ElementGlyph';
import { i18n } from '../../../i18n';
import { useCanvasStore } from '../canvas/canvasStore';
import { connectOrRefuse } from '../canvas/connectionActions';
import { findOpenDiagram } from '../canvas/openDiagram';
import { getElementLabel, sortElements } from '../elementLabels';
import { findSoleElement } from '../selection';

/** Lists the shapes that may be connected from `sourceShapeKey`, with the kind of the current tool if it has one. */
function listTargetOptions(sourceShapeKey: NodeKey): PickerOption[] {
  const openDiagram = findOpenDiagram();
  if (!openDiagram) {
    return [];
  }
  const { document, diagramIndex, diagram } = openDiagram;
  const { tool } = useCanvasStore.getState();
  const kind = tool.type === 'connect' ? tool.connectionKind : undefined;
  const targets = diagram.shapes.flatMap((shape) => {
    const check = checkConnection(document, { diagramIndex, sourceShapeKey, targetShapeKey: shape.key, kind });
    const element = findElement(document, shape.elementKey);
    return check.isAllowed && element ? [{ ...element, shape, connectionKind: check.kind }] : [];
  });
  return sortElements(targets).map((target) => ({
    label: getElementLabel(target),
    description: i18n.t(`common.connectionKinds.${target.connectionKind}`),
    glyph: <ElementGlyph kind={target.kind} />,
    onSelect: () => connectOrRefuse(sourceShapeKey, target.shape, kind),
  }));
}

/** Connects without pointing: by keyboard, with a screen reader, or to an element that is far away. */
export function ConnectToSheet({ shapeKey, onClose }: { readonly shapeKey: NodeKey; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [options] = useState(() => listTargetOptions(shapeKey));
  const [name] = useState(() => getElementLabel(findSoleElement() ?? { name: '' }));
  return (
    <PickerSheet
      title={t('editor.connect.pickerTitle', { name })}
      searchLabel={t('editor.connect.search')}
      options={options}
      emptyMessage={t('editor.connect.noTargets')}
      onClose={onClose}
    />
  );
}
