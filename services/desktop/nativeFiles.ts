// Bindings for the commands in apps/desktop/src-tauri/src/files.rs.
import { invoke } from '@tauri-apps/api/core';
import { z } from 'zod/v3';
import { FileError, type FileMetadata } from '../files';

const nativeErrorSchema = z.object({
  code: z.enum(['notFound', 'permissionDenied', 'diskFull', 'unknown']),
  message: z.string(),
});

async function mapFileError<Result>(path: string, operation: Promise<Result>): Promise<Result> {
  try {
    return await operation;
  } catch (error) {
    const { code, message } = nativeErrorSchema.catch({ code: 'unknown', message: String(error) }).parse(error);
    throw new FileError(code, `${path}: ${message}`, { cause: error });
  }
}

export async function readNativeFile(path: string): Promise<Uint8Array> {
  return new Uint8Array(await mapFileError(path, invoke<ArrayBuffer>('read_file', { path })));
}

/** Creates or atomically replaces the file at `path`, following symbolic links and keeping its permissions. */
export async function replaceNativeFile(path: string, bytes: Uint8Array): Promise<void> {
  await mapFileError(path, invoke('replace_file', bytes, { headers: { path: encodeURIComponent(path) } }));
}

export function getNativeFileMetadata(path: string): Promise<FileMetadata> {
  return mapFileError(path, invoke<FileMetadata>('get_file_metadata', { path }));
}
