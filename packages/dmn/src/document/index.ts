export { MAX_FILE_SIZE_BYTES, MAX_FILE_SIZE_MB } from '@terrace/xml';

export { createDocument } from './createDocument';
export type { DmnDocument } from './DmnDocument';
export { DmnParseError } from './DmnParseError';
export { parseDocument, parseDocumentText } from './parseDocument';
export { pushRevision, restoreRevision, type StoredRevision } from './revisionStack';
export { serializeDocument, serializeToText } from './serializeDocument';
export { getFirstVersion, hasFeature, type DmnVersion } from './versions';
