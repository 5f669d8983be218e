import type { NativeDocumentsModule } from '@terrace/services/mobile/nativeModules';

interface FakeDocumentsModule extends NativeDocumentsModule {
  readonly contents: Map<string, Uint8Array>;
  /** The URIs that the app may access. */
  readonly permittedUris: Set<string>;
  /** The answer of both pickers. Null cancels. */
  pickedUri: string | null;
  /** Returns what the provider really stores when it is given `bytes`. */
  transformWrite: (bytes: Uint8Array) => Uint8Array;
  sendIncomingDocument(uri: string): void;
}

export function createNativeError(code: string): Error {
  return Object.assign(new Error(`The native call failed with ${code}`), { code });
}

/** Follows the contract in services/mobile/nativeModules.ts. It proves nothing about the Swift and Kotlin. */
export function createFakeDocumentsModule(): FakeDocumentsModule {
  const listeners = new Set<() => void>();
  let incomingUri: string | null = null;

  function getContent(uri: string): Uint8Array {
    if (!fake.permittedUris.has(uri)) throw createNativeError('ERR_PERMISSION_DENIED');
    const bytes = fake.contents.get(uri);
    if (!bytes) throw createNativeError('ERR_NOT_FOUND');
    return bytes;
  }

  const fake: FakeDocumentsModule = {
    contents: new Map(),
    permittedUris: new Set(),
    pickedUri: null,
    transformWrite: (bytes) => bytes,
    async pickDocument() {
      if (fake.pickedUri !== null) fake.permittedUris.add(fake.pickedUri);
      return fake.pickedUri;
    },
    async createDocument(_name, bytes) {
      const uri = await fake.pickDocument();
      if (uri !== null) fake.contents.set(uri, fake.transformWrite(bytes));
      return uri;
    },
    readDocument: async (uri, maxByteCount) => getContent(uri).slice(0, maxByteCount),
    async writeDocument(uri, bytes) {
      getContent(uri);
      fake.contents.set(uri, fake.transformWrite(bytes));
    },
    getDocumentMetadata: async (uri) => ({
      name: uri.slice(uri.lastIndexOf('/') + 1),
      providerName: 'iCloud Drive',
      directoryName: 'Lending',
      sizeBytes: getContent(uri).length,
      isWritable: true,
    }),
    async releaseDocument(uri) {
      fake.permittedUris.delete(uri);
    },
    async consumeIncomingDocument() {
      const uri = incomingUri;
      incomingUri = null;
      return uri;
    },
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    sendIncomingDocument(uri) {
      incomingUri = uri;
      fake.permittedUris.add(uri);
      listeners.forEach((listener) => listener());
    },
  };
  return fake;
}
