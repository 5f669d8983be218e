import { join, resolve } from 'node:path';

export const DESKTOP_DIRECTORY = resolve(__dirname, '../../../apps/desktop');

/** Where the global setup unpacks the .deb. The tests run what the package contains. */
export const PACKAGE_ROOT = join(DESKTOP_DIRECTORY, 'dist/unpacked');

export const APP_PATH = join(PACKAGE_ROOT, 'usr/bin/terrace');
