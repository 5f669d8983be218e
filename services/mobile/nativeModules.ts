/** The API of the local Expo module in apps/mobile/modules/terrace-system. */

export interface NativeDocumentMetadata {
  readonly name: string;
  readonly isWritable: boolean;
  readonly providerName?: string | null;
  readonly directoryName?: string | null;
  readonly modifiedAtMs?: number | null;
  readonly sizeBytes?: number | null;
}

/** A failure rejects with an error whose `code` is `ERR_NOT_FOUND`, `ERR_PERMISSION_DENIED`, `ERR_DISK_FULL` or other. */
export interface NativeDocumentsModule {
  /** Resolves to a `uri` that stays usable, across restarts too, until `releaseDocument`. */
  pickDocument(): Promise<string | null>;
  createDocument(name: string, bytes: Uint8Array): Promise<string | null>;
  /** Stops reading once it has at least `maxByteCount` bytes. */
  readDocument(uri: string, maxByteCount: number): Promise<Uint8Array>;
  writeDocument(uri: string, bytes: Uint8Array): Promise<void>;
  getDocumentMetadata(uri: string): Promise<NativeDocumentMetadata>;
  releaseDocument(uri: string): Promise<void>;
  /** Resolves to the `uri` of the latest "Open with" file, once. */
  consumeIncomingDocument(): Promise<string | null>;
  addListener(eventName: 'onIncomingDocument', listener: () => void): { remove(): void };
}

export interface NativeLanguageModule {
  /** False before Android 13, where the other functions must not be called. */
  hasAppLanguageSetting(): boolean;
  getSystemLanguages(): Promise<string[]>;
  getAppLanguage(): Promise<string | null>;
  setAppLanguage(language: string | null): Promise<void>;
}
