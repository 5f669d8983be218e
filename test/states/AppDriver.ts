import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { i18n, type TranslationKey } from '../../src/i18n';
import type { Language } from '../../src/i18n/languages';
import { getSelectedShapes, waitForCanvas } from '../e2e/support/diagram';
import { pickFile } from '../e2e/support/files';
import { getCenter, type Touchscreen } from '../e2e/support/touch';

interface AppDriverOptions {
  readonly page: Page;
  readonly language: Language;
  /** Absent on a device with a mouse. */
  readonly touch?: Touchscreen;
}

/** Operates the app in any language and window size. Shortcuts stand in for controls that depend on the layout. */
export class AppDriver {
  readonly page: Page;
  readonly t: TFunction;
  private readonly touch?: Touchscreen;

  constructor({ page, language, touch }: AppDriverOptions) {
    this.page = page;
    this.t = i18n.getFixedT(language);
    this.touch = touch;
  }

  getButton(labelKey: TranslationKey): Locator {
    return this.page.getByRole('button', { name: this.t(labelKey), exact: true }).last();
  }

  async pressButton(labelKey: TranslationKey): Promise<void> {
    await this.pressControl(this.getButton(labelKey));
  }

  async pressControl(control: Locator): Promise<void> {
    await (this.touch ? control.tap() : control.click());
  }

  async pressShortcut(shortcut: string): Promise<void> {
    await this.page.keyboard.press(shortcut);
  }

  async waitForText(textKey: TranslationKey): Promise<void> {
    await expect(this.page.getByText(this.t(textKey)).filter({ visible: true }).first()).toBeVisible();
  }

  async waitForDialog(): Promise<void> {
    await expect(this.page.getByRole('dialog').last()).toBeVisible();
  }

  /** Shows a screen or a panel with `shortcut`, and waits for its text `textKey`. */
  async showScreen(shortcut: string, textKey: TranslationKey): Promise<void> {
    await this.pressShortcut(shortcut);
    await this.waitForText(textKey);
  }

  async showDialog(shortcut: string): Promise<void> {
    await this.pressShortcut(shortcut);
    await this.waitForDialog();
  }

  async waitForStartScreen(): Promise<void> {
    await expect(this.getButton('files.newModel')).toBeVisible();
  }

  /** Restarts on the empty Start screen, and keeps only the settings. */
  async resetApp(): Promise<void> {
    const appUrl = this.page.url();
    // The app writes a recovery copy when it is unloaded, so the storage is cleared from another page of its origin.
    await this.page.goto('/metadata.json');
    await this.page.evaluate(async () => {
      Object.keys(localStorage).forEach((key) => key === 'settings' || localStorage.removeItem(key));
      for (const { name = '' } of await indexedDB.databases()) {
        await new Promise((resolve) => indexedDB.deleteDatabase(name).addEventListener('success', resolve));
      }
    });
    await this.page.goto(appUrl);
    await this.waitForStartScreen();
  }

  async pickFile(content: string, name = 'Lending.dmn'): Promise<void> {
    await pickFile(this.page, () => this.pressButton('files.open'), name, content);
  }

  async openModel(content: string, name?: string): Promise<void> {
    await this.pickFile(content, name);
    await waitForCanvas(this.page);
  }

  async openExample(): Promise<void> {
    await this.pressButton('files.tryExample');
    await waitForCanvas(this.page);
  }

  async createModel(): Promise<void> {
    await this.pressButton('files.newModel');
    await this.waitForText('canvas.empty.title');
    await waitForCanvas(this.page);
  }

  async closeModel(): Promise<void> {
    await this.pressButton('common.back');
    await this.waitForStartScreen();
  }

  /** Returns the shape whose accessible name starts with `name`. */
  getShape(name: string): Locator {
    return this.page.getByTestId('diagram-shape').and(this.page.locator(`[aria-label^="${name}"]`));
  }

  /** Presses the canvas beneath the center of an accessible shape or edge, which takes no pointer events itself. */
  async pressCanvasItem(item: Locator): Promise<void> {
    await waitForCanvas(this.page);
    const center = await getCenter(item);
    await (this.touch ? this.touch.tap(center) : this.page.mouse.click(center.x, center.y));
  }

  async pressShape(name: string): Promise<void> {
    await this.pressCanvasItem(this.getShape(name));
  }

  async selectShape(name: string): Promise<void> {
    await this.pressShape(name);
    await expect(getSelectedShapes(this.page)).toHaveCount(1);
    await waitForCanvas(this.page);
  }

  async openLogic(shapeName: string): Promise<void> {
    await this.selectShape(shapeName);
    await this.pressShortcut('Enter');
    await expect(this.page.getByTestId('canvas')).toBeHidden();
  }

  /** Shows a panel that is a pane from the start in a wide window. */
  async showPanel(panel: 'library' | 'properties'): Promise<void> {
    const region = this.page.getByRole('region', { name: this.t(`editor.commands.${panel}`), exact: true });
    if (!(await region.isVisible())) {
      await this.pressShortcut(panel === 'library' ? 'Control+b' : 'Control+i');
    }
    await expect(region).toBeVisible();
    await waitForCanvas(this.page);
  }
}

export interface AppState {
  /** Also the name of the screenshot. */
  readonly name: string;
  /** Starts from the empty Start screen, and resolves when the state is shown. */
  reachState(app: AppDriver): Promise<void>;
}
