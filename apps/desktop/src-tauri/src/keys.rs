use gtk::{ApplicationWindow, gdk::keys::constants::F10, glib::Propagation, prelude::*};

/// Sends every key except F10, which opens the menu bar, to the page alone.
///
/// By default GTK matches menu accelerators first, which would take single-key shortcuts away from text fields.
pub fn route_keys_to_page(window: &ApplicationWindow) {
    window.connect_key_press_event(|window, event| {
        if event.keyval() == F10 && !event.state().contains(gtk::gdk::ModifierType::SHIFT_MASK) {
            return Propagation::Proceed;
        }
        window.propagate_key_event(event);
        Propagation::Stop
    });
}
