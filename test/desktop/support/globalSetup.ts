import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { version } from '../../../apps/desktop/package.json';
import { listBusNames, waitUntil } from './nativeInterface';
import { DESKTOP_DIRECTORY, PACKAGE_ROOT } from './packageFiles';
import { runProgram } from './runProgram';

async function findPackage(): Promise<string> {
  const manifestPath = join(DESKTOP_DIRECTORY, 'src-tauri/Cargo.toml');
  const metadata = await runProgram(
    'cargo',
    'metadata',
    '--no-deps',
    '--format-version=1',
    '--manifest-path',
    manifestPath,
  );
  const directory = join(JSON.parse(metadata).target_directory, 'debug/bundle/deb');
  const name = (await readdir(directory)).find((name) => name.includes(`_${version}_`) && name.endsWith('.deb'));
  if (name === undefined) {
    throw new Error(`${directory} has no .deb of version ${version}`);
  }
  return join(directory, name);
}

/** Unpacks the .deb, and starts the accessibility bus and a window manager, which gives windows the keyboard focus. */
export default async function setUpDesktop(): Promise<() => void> {
  await rm(PACKAGE_ROOT, { recursive: true, force: true });
  await runProgram('dpkg-deb', '--extract', await findPackage(), PACKAGE_ROOT);

  const windowManager = spawn('openbox', { stdio: 'ignore' });
  await waitUntil(() => runProgram('xdotool', 'get_num_desktops'));
  const accessibilityBus = spawn('/usr/libexec/at-spi-bus-launcher', ['--launch-immediately'], { stdio: 'ignore' });
  await waitUntil(async () => expect(await listBusNames()).toContain('org.a11y.Bus'));

  return () => [accessibilityBus, windowManager].forEach((child) => child.kill());
}
