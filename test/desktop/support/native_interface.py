"""Reads and operates the GTK widgets of Terrace through AT-SPI, because WebDriver sees only the page.

Usage: native_interface.py list-menus | select-menu-item LABEL... | enter-file-name DIALOG_TITLE NAME
"""

import json
import sys

import pyatspi

CALL_TIMEOUT_MS = 60_000
WINDOW_ROLES = (pyatspi.ROLE_APPLICATION, pyatspi.ROLE_FRAME, pyatspi.ROLE_FILLER)


def list_windows():
    applications = [child for child in pyatspi.Registry.getDesktop(0) if child and child.name == "terrace"]
    return [window for application in applications for window in application if window]


def find_menu_bar(widgets):
    for widget in widgets:
        if widget.getRole() == pyatspi.ROLE_MENU_BAR:
            return widget
        menu_bar = find_menu_bar(widget) if widget.getRole() in WINDOW_ROLES else None
        if menu_bar is not None:
            return menu_bar
    return None


def is_enabled(widget):
    return widget.getState().contains(pyatspi.STATE_SENSITIVE)


def describe_entries(menu):
    return [
        {
            "label": entry.name,
            "isEnabled": is_enabled(entry),
            "accelerator": entry.queryAction().getKeyBinding(0).split(";")[-1],
            "entries": describe_entries(entry),
        }
        for entry in menu
        if entry.getRole() != pyatspi.ROLE_SEPARATOR
    ]


def list_menus():
    return describe_entries(find_menu_bar(list_windows()) or [])


def select_menu_item(*labels):
    """Returns False if the item at the path `labels` is missing or disabled."""
    widget = find_menu_bar(list_windows())
    for label in labels:
        widget = next((entry for entry in widget or [] if entry.name == label), None)
    # doAction reports success for a disabled item too.
    return widget is not None and is_enabled(widget) and widget.queryAction().doAction(0)


def enter_file_name(title, name):
    """Confirms the save dialog `title` with `name`. Returns False until that dialog shows its suggested name."""
    dialog = next((window for window in list_windows() if window.name == title), None)
    if dialog is None:
        return False
    field = pyatspi.findDescendant(
        dialog, lambda widget: widget.getRole() == pyatspi.ROLE_TEXT and widget.getState().contains(pyatspi.STATE_FOCUSED)
    )
    if field is None or field.queryText().characterCount == 0:
        return False
    return field.queryEditableText().setTextContents(name) and field.queryAction().doAction(0)


COMMANDS = {"list-menus": list_menus, "select-menu-item": select_menu_item, "enter-file-name": enter_file_name}

# With the default timeout, a busy machine would report a failure for an action that it has performed.
pyatspi.setTimeout(CALL_TIMEOUT_MS, CALL_TIMEOUT_MS)
print(json.dumps(COMMANDS[sys.argv[1]](*sys.argv[2:])))
