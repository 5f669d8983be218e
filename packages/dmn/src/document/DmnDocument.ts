import type { XmlDocument, XmlElement } from '@terrace/xml';

import type { DmnNamespaces, DmnVersion } from './versions';

/** An immutable revision of a model. An edit returns a new document that shares all unchanged nodes. */
export interface DmnDocument extends XmlDocument {
  readonly version: DmnVersion;
  readonly isReadOnly: boolean;
  readonly namespaces: DmnNamespaces;
  /** The root as it was opened: the same object in every revision. */
  readonly initialRoot: XmlElement;
}
