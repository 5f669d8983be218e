import { parseXml, parseXmlText, XmlParseError, type XmlDocument, type XmlElement } from '@terrace/xml';

import type { DmnDocument } from './DmnDocument';
import { DmnParseError, type DmnParseFailure } from './DmnParseError';
import { findUnsupportedVersion, findVersion, isEditableVersion, STANDARD_NAMESPACES } from './versions';

const BPMN_NAMESPACE_PATTERN = /^https?:\/\/www\.omg\.org\/spec\/BPMN\//;

function classifyRoot({ localName, namespace }: XmlElement): DmnParseFailure {
  if (BPMN_NAMESPACE_PATTERN.test(namespace)) return { code: 'bpmn' };
  const version = /^definitions$/i.test(localName) ? findUnsupportedVersion(namespace) : undefined;
  if (version !== undefined && !findVersion(namespace)) return { code: 'unsupportedVersion', version };
  return { code: 'notDmn', rootName: localName };
}

function readXml(parse: () => XmlDocument): XmlDocument {
  try {
    return parse();
  } catch (error) {
    throw error instanceof XmlParseError ? new DmnParseError(error.failure, { cause: error }) : error;
  }
}

function toDmnDocument(xmlDocument: XmlDocument): DmnDocument {
  const { root } = xmlDocument;
  const version = root.localName === 'definitions' ? findVersion(root.namespace) : undefined;
  if (!version) throw new DmnParseError(classifyRoot(root));
  const namespaces = { ...STANDARD_NAMESPACES[version], model: root.namespace };
  return { ...xmlDocument, version, isReadOnly: !isEditableVersion(version), namespaces, initialRoot: root };
}

/** @throws DmnParseError */
export function parseDocument(bytes: Uint8Array): DmnDocument {
  return toDmnDocument(readXml(() => parseXml(bytes)));
}

/**
 * Parses text that is already decoded, such as clipboard content.
 *
 * @throws DmnParseError
 */
export function parseDocumentText(text: string): DmnDocument {
  return toDmnDocument(readXml(() => parseXmlText(text)));
}
