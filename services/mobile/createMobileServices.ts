import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireNativeModule } from 'expo';
import type { Services } from '../index';
import { createMobileAppearance } from './appearance';
import { createMobileClipboard } from './clipboard';
import { createMobileExport } from './export';
import { createMobileFiles } from './files';
import { createMobileHaptics } from './haptics';
import { createMobileLanguage } from './language';
import type { NativeDocumentsModule, NativeLanguageModule } from './nativeModules';
import { createMobilePrivateFiles } from './privateFiles';

export function createMobileServices(): Services {
  return {
    keyValues: AsyncStorage,
    files: createMobileFiles(requireNativeModule<NativeDocumentsModule>('TerraceDocuments'), AsyncStorage),
    privateFiles: createMobilePrivateFiles(),
    clipboard: createMobileClipboard(),
    language: createMobileLanguage(requireNativeModule<NativeLanguageModule>('TerraceLanguage'), AsyncStorage),
    export: createMobileExport(),
    appearance: createMobileAppearance(),
    haptics: createMobileHaptics(),
  };
}
