import { updateElements, type NodeKey, type XmlElement } from '@terrace/xml';

import type { DmnDocument } from '../document/DmnDocument';

type NodeUpdate = (node: XmlElement) => XmlElement;

/** Collects updates of XML nodes, several per node if needed, to apply them in one pass over the tree. */
export class UpdateBatch {
  private readonly updates = new Map<NodeKey, NodeUpdate>();

  add(key: NodeKey, update: NodeUpdate): void {
    const earlierUpdate = this.updates.get(key);
    this.updates.set(key, earlierUpdate ? (node) => update(earlierUpdate(node)) : update);
  }

  apply(document: DmnDocument): DmnDocument {
    return this.updates.size === 0 ? document : updateElements(document, this.updates);
  }
}
