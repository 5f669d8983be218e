#![cfg_attr(not(debug_assertions), windows_subsystem = "windows")]

mod files;
mod incoming;
#[cfg(target_os = "linux")]
mod linux;
mod navigation;

use std::{path::PathBuf, sync::Mutex};

use tauri::{App, Manager, State};
use tauri_plugin_fs::FsExt;
use tauri_plugin_window_state::StateFlags;

/// Subdirectories of the app's data directory that the page may write to.
const PRIVATE_DIRECTORY_NAMES: [&str; 2] = ["settings", "recovery"];

struct SystemLanguages(Vec<String>);

#[tauri::command]
fn get_system_languages(languages: State<SystemLanguages>) -> Vec<String> {
    languages.0.clone()
}

/// The name, without extension, of the PDF that the next print dialog is opened for.
#[derive(Default)]
struct PdfName(Mutex<Option<String>>);

#[tauri::command]
fn set_pdf_name(pdf_name: State<PdfName>, name: String) {
    *pdf_name.0.lock().unwrap() = Some(name);
}

fn set_up_app(app: &mut App) -> Result<(), Box<dyn std::error::Error>> {
    for name in PRIVATE_DIRECTORY_NAMES {
        let directory = app.path().app_data_dir()?.join(name);
        std::fs::create_dir_all(&directory)?;
        app.fs_scope().allow_directory(directory, false)?;
    }
    if let Some(argument) = std::env::args_os().nth(1) {
        incoming::receive_file(app.handle(), std::path::absolute(argument)?);
    }
    #[cfg(target_os = "linux")]
    for window in app.webview_windows().values() {
        linux::route_keys_to_page(&window.gtk_window()?);
        let handle = app.handle().clone();
        window.with_webview(|webview| linux::preset_pdf_printing(&webview.inner(), handle))?;
    }
    Ok(())
}

fn main() {
    let context = tauri::generate_context!();
    let system_languages = SystemLanguages(sys_locale::get_locales().collect());
    #[cfg(target_os = "linux")]
    linux::apply_app_language(&context.config().identifier);

    tauri::Builder::default()
        .manage(system_languages)
        .manage(PdfName::default())
        .manage(incoming::IncomingFile::default())
        .plugin(tauri_plugin_single_instance::init(
            |app, arguments, working_directory| {
                if let Some(argument) = arguments.get(1) {
                    incoming::receive_file(app, PathBuf::from(working_directory).join(argument));
                }
                incoming::raise_window(app);
            },
        ))
        .plugin(navigation::create_navigation_guard())
        .plugin(tauri_plugin_fs::init())
        .plugin(tauri_plugin_persisted_scope::init())
        .plugin(tauri_plugin_dialog::init())
        .plugin(tauri_plugin_clipboard_manager::init())
        .plugin(
            tauri_plugin_window_state::Builder::new()
                .with_state_flags(StateFlags::SIZE | StateFlags::MAXIMIZED)
                .build(),
        )
        .invoke_handler(tauri::generate_handler![
            files::read_file,
            files::replace_file,
            files::get_file_metadata,
            incoming::take_incoming_file,
            get_system_languages,
            set_pdf_name,
        ])
        .setup(set_up_app)
        .build(context)
        .expect("failed to start the Tauri application")
        .run(incoming::handle_run_event);
}
