//! Keeps the window on the app's page. A content security policy does not restrict navigation, and loading another
//! page, such as a dropped link, would reach the network and discard the open model.

use tauri::{
    Manager, Url, Webview, Wry,
    plugin::{Builder, TauriPlugin},
};

fn is_app_url(webview: &Webview, url: &Url) -> bool {
    let dev_url = webview.config().build.dev_url.as_ref();
    // Windows serves the page from `tauri.localhost`.
    url.scheme() == "tauri"
        || (cfg!(windows) && url.host_str() == Some("tauri.localhost"))
        || (tauri::is_dev() && dev_url.is_some_and(|dev_url| dev_url.origin() == url.origin()))
}

pub fn create_navigation_guard() -> TauriPlugin<Wry> {
    Builder::new("navigation-guard")
        .on_navigation(is_app_url)
        .build()
}
