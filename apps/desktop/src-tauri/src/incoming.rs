//! Files that the system hands to the app: as an argument, from a second launch, or from the macOS Finder.

use std::{path::PathBuf, sync::Mutex};

use tauri::{AppHandle, Emitter, Manager, RunEvent, State};
use tauri_plugin_fs::FsExt;

/// Holds the latest file until the page takes it, because a file can arrive before the page has loaded.
#[derive(Default)]
pub struct IncomingFile(Mutex<Option<PathBuf>>);

#[tauri::command]
pub fn take_incoming_file(incoming_file: State<IncomingFile>) -> Option<PathBuf> {
    incoming_file.0.lock().unwrap().take()
}

/// Grants the page access to `path` and notifies it.
pub fn receive_file(app: &AppHandle, path: PathBuf) {
    let granted = app.fs_scope().allow_file(&path);
    *app.state::<IncomingFile>().0.lock().unwrap() = Some(path);
    if let Err(error) = granted.and_then(|()| app.emit("incoming-file", ())) {
        eprintln!("failed to pass an incoming file to the page: {error}");
    }
}

pub fn raise_window(app: &AppHandle) {
    for window in app.webview_windows().values() {
        if let Err(error) = window.unminimize().and_then(|()| window.set_focus()) {
            eprintln!("failed to raise window {}: {error}", window.label());
        }
    }
}

#[cfg(target_os = "macos")]
pub fn handle_run_event(app: &AppHandle, event: RunEvent) {
    if let RunEvent::Opened { urls } = event
        && let Some(path) = urls.iter().find_map(|url| url.to_file_path().ok())
    {
        receive_file(app, path);
    }
}

#[cfg(not(target_os = "macos"))]
pub fn handle_run_event(_app: &AppHandle, _event: RunEvent) {}
