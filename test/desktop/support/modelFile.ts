import { expect } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { DesktopApp } from './DesktopApp';
import { expectWindowTitle, findMenuItem, pressKeys, typeText, waitUntil } from './nativeInterface';

/** Has a byte order mark, CRLF line endings, a comment and single quotes, which a save must all keep. */
export function createModelText(decisionName: string): string {
  return [
    '\uFEFF<?xml version="1.0" encoding="UTF-8"?>',
    '<definitions xmlns="https://www.omg.org/spec/DMN/20191111/MODEL/" id="loans" name=\'Loans\' namespace="urn:test"',
    '    xmlns:dmndi="https://www.omg.org/spec/DMN/20191111/DMNDI/" xmlns:dc="http://www.omg.org/spec/DMN/20180521/DC/">',
    '  <!-- Geprüft im März -->',
    `  <decision id="risk" name="${decisionName}"/>`,
    '  <dmndi:DMNDI><dmndi:DMNDiagram id="diagram">',
    '    <dmndi:DMNShape dmnElementRef="risk"><dc:Bounds x="100" y="100" width="180" height="80"/></dmndi:DMNShape>',
    '  </dmndi:DMNDiagram></dmndi:DMNDI>',
    '</definitions>',
    '',
  ].join('\r\n');
}

/** Writes a model with the decision "Risk", and returns its path. */
export async function writeModelFile(directory: string, fileName = 'loans.dmn'): Promise<string> {
  const path = join(directory, fileName);
  await writeFile(path, createModelText('Risk'));
  return path;
}

/** Launches the app with `fileName`, relative to the home directory, and waits for its diagram. */
export async function launchWithFile(app: DesktopApp, fileName = 'loans.dmn'): Promise<void> {
  await app.launch({ fileName });
  await expectWindowTitle(`${fileName} – Terrace`);
  await app.findElement('[aria-label^="Risk, Decision."]');
  // A selection in the menu bar would be lost while that is rebuilt for the new recent file.
  await waitUntil(async () => expect((await findMenuItem('File', 'Open recent'))?.entries).toHaveLength(1));
}

export async function expectFieldText(app: DesktopApp, text: string): Promise<void> {
  await waitUntil(async () => expect(await app.driver.executeScript('return document.activeElement.value')).toBe(text));
}

/** Opens the name field of the decision "Risk", with its text selected. */
export async function startRenaming(app: DesktopApp): Promise<void> {
  await pressKeys('ctrl+a', 'F2');
  const script =
    'const { value, selectionStart, selectionEnd } = document.activeElement; return [value, selectionStart, selectionEnd]';
  await waitUntil(async () => expect(await app.driver.executeScript(script)).toEqual(['Risk', 0, 4]));
}

export async function renameDecision(app: DesktopApp, name: string): Promise<void> {
  await startRenaming(app);
  await typeText(name);
  await expectFieldText(app, name);
  await pressKeys('Return');
  await app.findElement(`[aria-label^="${name}, Decision."]`);
}
