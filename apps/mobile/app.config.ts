import type { ExpoConfig } from 'expo/config';
import { version } from '../../package.json';

const APPLICATION_ID = 'app.terrace.editor';
const DMN_TYPE_IDENTIFIER = 'org.omg.dmn';
const DMN_MIME_TYPE = 'application/dmn+xml';

/** The `background` tokens of the Terracotta and Dark themes. */
const LIGHT_BACKGROUND = '#F6EFE7';
const DARK_BACKGROUND = '#141315';
const ICON_BACKGROUND = '#B0472A';

/** iOS looks the type's name up in InfoPlist.strings. Expo writes those keys unquoted, so this one has no space. */
const TYPE_NAME_KEY = 'DMN';
const TYPE_NAMES = {
  en: 'DMN decision model',
  de: 'DMN-Entscheidungsmodell',
  fr: 'Modèle de décision DMN',
  es: 'Modelo de decisión DMN',
  pt: 'Modelo de decisão DMN',
  uk: 'Модель рішень DMN',
  ja: 'DMN デシジョンモデル',
};

/** The required-reason APIs that the app, React Native and the Expo modules call, with Apple's reason codes. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1', 'DDA9.1'],
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
};

const config: ExpoConfig = {
  name: 'Terrace',
  slug: 'terrace',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    Object.entries(TYPE_NAMES).map(([language, typeName]) => [language, { ios: { [TYPE_NAME_KEY]: typeName } }]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png', tinted: './assets/icon-tinted.png' },
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      LSSupportsOpeningDocumentsInPlace: true,
      // Shows the per-app language setting even when the device has a single preferred language.
      UIPrefersShowingLanguageSettings: true,
      UTImportedTypeDeclarations: [
        {
          UTTypeIdentifier: DMN_TYPE_IDENTIFIER,
          UTTypeDescription: TYPE_NAME_KEY,
          UTTypeConformsTo: ['public.xml'],
          UTTypeTagSpecification: { 'public.filename-extension': ['dmn'], 'public.mime-type': [DMN_MIME_TYPE] },
        },
      ],
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: TYPE_NAME_KEY,
          CFBundleTypeRole: 'Editor',
          LSHandlerRank: 'Default',
          LSItemContentTypes: [DMN_TYPE_IDENTIFIER],
        },
      ],
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: category,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    // Recovery copies hold model content, which must not leave the device in a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: ICON_BACKGROUND,
    },
    blockedPermissions: [
      'android.permission.INTERNET',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    // Content URIs rarely show the extension, and Android has no MIME type for it: senders use one of these.
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: [DMN_MIME_TYPE, 'application/octet-stream', 'application/xml', 'text/xml'].map((mimeType) => ({
          scheme: 'content',
          mimeType,
        })),
      },
    ],
  },
  plugins: [
    ['expo-localization', { supportedLocales: Object.keys(TYPE_NAMES) }],
    ['expo-navigation-bar', { enforceContrast: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    './plugins/withDebugInternetPermission',
  ],
};

export default config;
