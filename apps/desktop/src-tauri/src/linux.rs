//! What GTK and WebKitGTK need to be told, and the page cannot tell them.

use gtk::{
    ApplicationWindow, PageSetup, PaperSize, PrintSettings, Unit,
    gdk::{ModifierType, keys::constants::F10},
    glib::{self, Propagation},
    prelude::*,
};
use tauri::{AppHandle, Manager};
use webkit2gtk::{PrintOperationExt, WebView, WebViewExt};

use crate::PdfName;

/// Written by `createStoredAppLanguage` in services/storedLanguage.ts. Empty while the app follows the system.
const APP_LANGUAGE_PATH: &str = "settings/appLanguage.v1";
const PDF_MARGIN_MM: f64 = 12.0;

/// Makes GTK's own dialog texts follow the language chosen in the app. Must be called before any thread is started.
pub fn apply_app_language(identifier: &str) {
    let path = glib::user_data_dir()
        .join(identifier)
        .join(APP_LANGUAGE_PATH);
    let language = std::fs::read_to_string(path).unwrap_or_default();
    if !language.is_empty() && language.chars().all(|letter| letter.is_ascii_lowercase()) {
        // SAFETY: no other thread exists that could read the environment.
        unsafe { std::env::set_var("LANGUAGE", language) };
    }
}

/// Sends every key except F10, which opens the menu bar, to the page alone.
///
/// By default GTK matches menu accelerators first, which would take single-key shortcuts away from text fields.
pub fn route_keys_to_page(window: &ApplicationWindow) {
    window.connect_key_press_event(|window, event| {
        if event.keyval() == F10 && !event.state().contains(ModifierType::SHIFT_MASK) {
            return Propagation::Proceed;
        }
        window.propagate_key_event(event);
        Propagation::Stop
    });
}

/// Presets the print dialog for the PDF that `PdfName` announces: Print to File, its name, and a wide A4 sheet.
///
/// WebKitGTK ignores `@page size`, and version 2.50 prints blank pages in landscape orientation.
pub fn preset_pdf_printing(webview: &WebView, app: AppHandle) {
    webview.connect_print(move |_, operation| {
        if let Some(name) = app.state::<PdfName>().0.lock().unwrap().take() {
            let paper_size =
                PaperSize::new_custom("a4_wide", "297 × 210 mm", 297.0, 210.0, Unit::Mm);
            let page_setup = PageSetup::new();
            page_setup.set_paper_size(&paper_size);
            page_setup.set_top_margin(PDF_MARGIN_MM, Unit::Mm);
            page_setup.set_right_margin(PDF_MARGIN_MM, Unit::Mm);
            page_setup.set_bottom_margin(PDF_MARGIN_MM, Unit::Mm);
            page_setup.set_left_margin(PDF_MARGIN_MM, Unit::Mm);
            operation.set_page_setup(&page_setup);

            let settings = PrintSettings::new();
            settings.set_printer(&glib::dgettext(Some("gtk30"), "Print to File"));
            settings.set(gtk::PRINT_SETTINGS_OUTPUT_BASENAME, Some(&name));
            operation.set_print_settings(&settings);
        }
        // The default handler then runs the dialog.
        false
    });
}
