import { expect } from '@playwright/test';
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { By, Capabilities, WebDriver, type WebElement } from 'selenium-webdriver';
import { Executor, HttpClient } from 'selenium-webdriver/http';
import { findFreePort } from 'selenium-webdriver/net/portprober';
import { listBusNames, waitUntil } from './nativeInterface';
import { APP_PATH } from './packageFiles';

/** Runs the packaged app under WebKitWebDriver, with `homeDirectory` as the user's home. */
export class DesktopApp {
  /** What the driver and the app have written to standard error. */
  errorOutput = '';
  private driverProcess?: ChildProcess;
  private session?: WebDriver;

  constructor(readonly homeDirectory: string) {}

  get driver(): WebDriver {
    if (this.session === undefined) {
      throw new Error('The app has not been launched');
    }
    return this.session;
  }

  /** Starts the app, ending an earlier run as a crash would, and waits for its first screen. */
  async launch({ fileName, locale = 'en_GB' }: { fileName?: string; locale?: string } = {}): Promise<void> {
    await this.kill();
    const port = await findFreePort('127.0.0.1');
    this.driverProcess = spawn('WebKitWebDriver', [`--port=${port}`], {
      cwd: this.homeDirectory,
      env: { ...this.createEnvironment(), LANGUAGE: locale, TAURI_WEBVIEW_AUTOMATION: 'true' },
      stdio: ['ignore', 'ignore', 'pipe'],
      // Its own process group, so that `kill` reaches the app and its web processes.
      detached: true,
    });
    this.driverProcess.stderr?.on('data', (chunk) => (this.errorOutput += chunk));
    const driverUrl = `http://127.0.0.1:${port}`;
    await waitUntil(() => fetch(`${driverUrl}/status`));

    const browserOptions = { binary: APP_PATH, args: fileName === undefined ? [] : [fileName] };
    const capabilities = new Capabilities({ 'webkitgtk:browserOptions': browserOptions });
    this.session = WebDriver.createSession(new Executor(new HttpClient(driverUrl)), capabilities);
    await this.findElement('[role="heading"]');
  }

  /** Starts a second process, as a double click in the file browser does, and waits for it to exit. */
  async launchAgain(fileName: string): Promise<void> {
    await once(spawn(APP_PATH, [fileName], { cwd: this.homeDirectory, env: this.createEnvironment() }), 'exit');
  }

  async kill(): Promise<void> {
    if (this.driverProcess?.pid !== undefined) {
      process.kill(-this.driverProcess.pid, 'SIGKILL');
      this.driverProcess = undefined;
      await this.waitForExit();
    }
  }

  /** The single-instance plugin holds a name on the session bus for as long as the app runs. */
  async waitForExit(): Promise<void> {
    await waitUntil(async () => expect(await listBusNames()).not.toContain('SingleInstance'));
  }

  /** Waits for a rendered element of the page. Screens beneath the current one are not rendered. */
  async findElement(selector: string): Promise<WebElement> {
    const script = 'return [...document.querySelectorAll(arguments[0])].findLast((e) => e.getClientRects().length > 0)';
    return this.driver.wait(() => this.driver.executeScript<WebElement>(script, selector), 60_000, selector);
  }

  /** Clicks the element itself, because a click at its coordinates could miss while the layout settles. */
  async clickControl(label: string): Promise<void> {
    const selector = `[role][aria-label^="${label}"]:not([aria-disabled="true"])`;
    await waitUntil(async () => this.driver.executeScript('arguments[0].click()', await this.findElement(selector)));
  }

  async expectText(text: string): Promise<void> {
    await waitUntil(async () => expect(await this.driver.findElement(By.css('body')).getText()).toContain(text));
  }

  private createEnvironment(): NodeJS.ProcessEnv {
    return {
      ...process.env,
      HOME: this.homeDirectory,
      XDG_CACHE_HOME: join(this.homeDirectory, '.cache'),
      XDG_CONFIG_HOME: join(this.homeDirectory, '.config'),
      XDG_DATA_HOME: join(this.homeDirectory, '.local/share'),
      // A Wayland session would take the window off Xvfb, and NO_AT_BRIDGE=1 would hide it from AT-SPI.
      GDK_BACKEND: 'x11',
      NO_AT_BRIDGE: '0',
      GSETTINGS_BACKEND: 'memory',
      LC_ALL: 'C.UTF-8',
    };
  }
}
