import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = path.resolve(__dirname, '../../apps/mobile');
const LANGUAGES = ['en', 'de', 'fr', 'es', 'pt', 'uk', 'ja'];

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(APP_DIRECTORY, relativePath), 'utf8');
}

function readManifest(sourceSet: string) {
  const manifestPath = path.join(APP_DIRECTORY, 'android/app/src', sourceSet, 'AndroidManifest.xml');
  return AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
}

function resolveLinkedModules(platform: string): string {
  const cliPath = require.resolve('expo-modules-autolinking/bin/expo-modules-autolinking.js');
  const commandArguments = [cliPath, 'resolve', '--platform', platform, '--json'];
  return execFileSync(process.execPath, commandArguments, { cwd: APP_DIRECTORY, encoding: 'utf8' });
}

describe('the iOS project', () => {
  const infoPlist = plist.parse(readProjectFile('ios/Terrace/Info.plist'));

  it('edits .dmn files in place', () => {
    expect(infoPlist).toMatchObject({
      LSSupportsOpeningDocumentsInPlace: true,
      UTImportedTypeDeclarations: [
        {
          UTTypeIdentifier: 'org.omg.dmn',
          UTTypeDescription: 'DMN',
          UTTypeConformsTo: ['public.xml'],
          UTTypeTagSpecification: { 'public.filename-extension': ['dmn'] },
        },
      ],
      CFBundleDocumentTypes: [
        { CFBundleTypeName: 'DMN', CFBundleTypeRole: 'Editor', LSItemContentTypes: ['org.omg.dmn'] },
      ],
    });
  });

  it('lists the seven languages', () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
  });

  it.each([
    ['en', 'DMN decision model'],
    ['de', 'DMN-Entscheidungsmodell'],
    ['fr', 'Modèle de décision DMN'],
    ['es', 'Modelo de decisión DMN'],
    ['pt', 'Modelo de decisão DMN'],
    ['uk', 'Модель рішень DMN'],
    ['ja', 'DMN デシジョンモデル'],
  ])('names the file type in %s', (language, typeName) => {
    expect(readProjectFile(`ios/Terrace/Supporting/${language}.lproj/InfoPlist.strings`)).toBe(`DMN = "${typeName}";`);
  });

  it('asks for no permission', () => {
    expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  });

  it('declares no tracking and no collected data', () => {
    expect(plist.parse(readProjectFile('ios/Terrace/PrivacyInfo.xcprivacy'))).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it.each(['TerraceDocumentsModule', 'TerraceLanguageModule', 'IncomingDocumentSubscriber'])('links %s', (name) => {
    expect(resolveLinkedModules('apple')).toContain(`"${name}"`);
  });
});

describe('the Android project', () => {
  it('removes every permission of the template and the libraries from a release build', async () => {
    const { manifest } = await readManifest('main');

    expect(manifest['uses-permission']?.map(({ $ }) => [$['android:name'], $['tools:node']])).toEqual([
      ['android.permission.INTERNET', 'remove'],
      ['android.permission.READ_EXTERNAL_STORAGE', 'remove'],
      ['android.permission.SYSTEM_ALERT_WINDOW', 'remove'],
      ['android.permission.VIBRATE', 'remove'],
      ['android.permission.WRITE_EXTERNAL_STORAGE', 'remove'],
    ]);
  });

  it.each(['debug', 'debugOptimized'])('lets a %s build reach Metro', async (sourceSet) => {
    const permissions = AndroidConfig.Permissions.getPermissions(await readManifest(sourceSet));

    expect(permissions).toContain('android.permission.INTERNET');
  });

  it('offers to open the types that .dmn files are sent as', async () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(await readManifest('main'));
    const viewFilter = activity['intent-filter']?.find(({ action }) =>
      action?.some(({ $ }) => $['android:name'] === 'android.intent.action.VIEW'),
    );

    expect(viewFilter?.data?.map(({ $ }) => $['android:mimeType'])).toEqual([
      'application/dmn+xml',
      'application/octet-stream',
      'application/xml',
      'text/xml',
    ]);
  });

  it('keeps app data out of cloud backups', async () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest('main'));

    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('lists the seven languages', () => {
    const localeConfig = readProjectFile('android/app/src/main/res/xml/locales_config.xml');

    expect([...localeConfig.matchAll(/android:name="([^"]+)"/g)].map(([, language]) => language)).toEqual(LANGUAGES);
  });

  it('has a monochrome icon', () => {
    expect(readProjectFile('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
  });

  it.each(['TerraceDocumentsModule', 'TerraceLanguageModule', 'IncomingIntentPackage'])('links %s', (name) => {
    expect(resolveLinkedModules('android')).toContain(`"app.terrace.system.${name}"`);
  });
});
