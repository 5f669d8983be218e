import { setAttribute, updateElement } from '@terrace/xml';

import type { DmnDocument } from './DmnDocument';
import { createId, createRandomText } from './ids';
import { parseDocumentText } from './parseDocument';
import { STANDARD_NAMESPACES } from './versions';

const NAMESPACE_RANDOM_LENGTH = 20;

/** Returns an empty DMN 1.3 model with a unique namespace and one empty diagram. */
export function createDocument({ name }: { readonly name: string }): DmnDocument {
  const { model, dmndi, dc, di } = STANDARD_NAMESPACES['1.3'];
  const declarations = `xmlns="${model}" xmlns:dmndi="${dmndi}" xmlns:dc="${dc}" xmlns:di="${di}"`;
  const namespace = `urn:terrace:model:${createRandomText(NAMESPACE_RANDOM_LENGTH)}`;
  const document = parseDocumentText(`<?xml version="1.0" encoding="UTF-8"?>
<definitions ${declarations} id="${createId('definitions')}" name="" namespace="${namespace}" exporter="Terrace">
  <dmndi:DMNDI>
    <dmndi:DMNDiagram id="${createId('DMNDiagram')}" />
  </dmndi:DMNDI>
</definitions>
`);
  return updateElement(document, document.root.key, (root) => setAttribute(root, 'name', name));
}
