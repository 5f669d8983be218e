//! File access for the page. The fs plugin cannot replace a file atomically without a grant for its whole directory,
//! and it refuses relative symbolic links.

use std::{
    fs,
    io::{self, ErrorKind, Write},
    path::{Path, PathBuf},
    time::UNIX_EPOCH,
};

use atomic_write_file::AtomicWriteFile;
use faccess::PathExt;
use percent_encoding::percent_decode;
use serde::Serialize;
use tauri::{
    AppHandle,
    ipc::{InvokeBody, Request, Response},
};
use tauri_plugin_fs::FsExt;

/// Mirrors `FileError` in services/files.ts.
#[derive(Serialize)]
pub struct FileError {
    code: &'static str,
    message: String,
}

impl From<io::Error> for FileError {
    fn from(error: io::Error) -> Self {
        let code = match error.kind() {
            ErrorKind::NotFound => "notFound",
            ErrorKind::PermissionDenied | ErrorKind::ReadOnlyFilesystem => "permissionDenied",
            ErrorKind::StorageFull | ErrorKind::QuotaExceeded => "diskFull",
            _ => "unknown",
        };
        let message = error.to_string();
        Self { code, message }
    }
}

/// Mirrors `FileMetadata` in services/files.ts.
#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
pub struct FileMetadata {
    modified_at_ms: Option<u128>,
    size_bytes: u64,
    is_writable: bool,
}

/// Follows the symbolic links of `path`, and fails unless the target is a regular file that the page was granted.
fn resolve_granted_path(app: &AppHandle, path: &Path) -> io::Result<PathBuf> {
    let target = path.canonicalize().unwrap_or_else(|_| path.to_path_buf());
    if !app.fs_scope().is_allowed(&target) {
        let kind = if target.exists() {
            ErrorKind::PermissionDenied
        } else {
            ErrorKind::NotFound
        };
        return Err(io::Error::new(kind, "path is outside the granted scope"));
    }
    if target.exists() && !target.is_file() {
        return Err(io::Error::other("path is not a regular file"));
    }
    Ok(target)
}

#[tauri::command(async)]
pub fn read_file(app: AppHandle, path: PathBuf) -> Result<Response, FileError> {
    Ok(Response::new(fs::read(resolve_granted_path(&app, &path)?)?))
}

#[tauri::command(async)]
pub fn get_file_metadata(app: AppHandle, path: PathBuf) -> Result<FileMetadata, FileError> {
    let target = resolve_granted_path(&app, &path)?;
    let metadata = target.metadata()?;
    let modified_at = metadata.modified()?.duration_since(UNIX_EPOCH);
    Ok(FileMetadata {
        modified_at_ms: modified_at.ok().map(|duration| duration.as_millis()),
        size_bytes: metadata.len(),
        is_writable: target.writable(),
    })
}

/// Replaces the file named by the percent-encoded `path` header with the raw body, keeping its permissions and owner.
#[tauri::command]
pub async fn replace_file(app: AppHandle, request: Request<'_>) -> Result<(), FileError> {
    let (Some(header), InvokeBody::Raw(bytes)) = (request.headers().get("path"), request.body())
    else {
        return Err(io::Error::other("expected a path header and a raw body").into());
    };
    let path = percent_decode(header.as_bytes()).decode_utf8_lossy();
    let target = resolve_granted_path(&app, Path::new(path.as_ref()))?;
    // A rename needs only the directory's permission, so it would overwrite a read-only file.
    if target.exists() && !target.writable() {
        return Err(io::Error::from(ErrorKind::PermissionDenied).into());
    }
    let mut file = AtomicWriteFile::open(target)?;
    file.write_all(bytes)?;
    Ok(file.commit()?)
}
