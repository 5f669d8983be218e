// The parts of the app that lie outside its page: the X11 window, the GTK menu bar and the GTK dialogs.
import { expect } from '@playwright/test';
import { join } from 'node:path';
import { runProgram } from './runProgram';

interface NativeMenuEntry {
  readonly label: string;
  readonly isEnabled: boolean;
  readonly accelerator: string;
  readonly entries: readonly NativeMenuEntry[];
}

/** Debian's python3-pyatspi is installed for the system interpreter only. */
const PYTHON_PATH = '/usr/bin/python3';

async function callAccessibilityBus<Result>(...scriptArguments: string[]): Promise<Result> {
  return JSON.parse(await runProgram(PYTHON_PATH, join(__dirname, 'native_interface.py'), ...scriptArguments));
}

/** Waits until `assertion` passes. Unlike `expect.poll`, it also retries when a window goes away under a query. */
export function waitUntil(assertion: () => Promise<unknown>): Promise<void> {
  return expect(assertion).toPass({ timeout: 60_000, intervals: [100, 250] });
}

export function listBusNames(): Promise<string> {
  return runProgram('dbus-send', '--print-reply', '--dest=org.freedesktop.DBus', '/', 'org.freedesktop.DBus.ListNames');
}

export function listMenus(): Promise<NativeMenuEntry[]> {
  return callAccessibilityBus('list-menus');
}

export async function findMenuItem(menuLabel: string, label: string): Promise<NativeMenuEntry | undefined> {
  const menu = (await listMenus()).find((entry) => entry.label === menuLabel);
  return menu?.entries.find((entry) => entry.label === label);
}

/** Waits until the item at the path `labels` is enabled, and selects it. */
export async function selectMenuItem(...labels: string[]): Promise<void> {
  await waitUntil(async () => expect(await callAccessibilityBus('select-menu-item', ...labels)).toBe(true));
}

/** Waits until the window with the keyboard focus has `title`. */
export async function expectWindowTitle(title: string): Promise<void> {
  await waitUntil(async () => expect(await runProgram('xdotool', 'getwindowfocus', 'getwindowname')).toBe(title));
}

/** Presses real keys, which pass through GTK and its accelerators. Each is an xdotool name, such as `ctrl+s`. */
export async function pressKeys(...keys: string[]): Promise<void> {
  await runProgram('xdotool', 'key', ...keys);
}

export async function typeText(text: string): Promise<void> {
  await runProgram('xdotool', 'type', '--', text);
}

/** Waits for the save dialog `title`, and confirms it with `fileName`. */
export async function answerSaveDialog(title: string, fileName: string): Promise<void> {
  await waitUntil(async () => expect(await callAccessibilityBus('enter-file-name', title, fileName)).toBe(true));
}
