import type { AppearanceService } from './appearance';
import type { ClipboardService } from './clipboard';
import type { ExportService } from './export';
import type { FileService } from './files';
import type { HapticsService } from './haptics';
import type { KeyboardService } from './keyboard';
import type { LanguageService } from './language';
import type { MouseService } from './mouse';
import type { ShellService } from './shell';
import type { KeyValueService, PrivateFileService } from './storage';

export * from './appearance';
export * from './bytes';
export * from './clipboard';
export * from './export';
export * from './files';
export * from './haptics';
export * from './idleInput';
export * from './keyboard';
export * from './language';
export * from './mouse';
export * from './recentFiles';
export * from './shell';
export * from './storage';
export * from './storedEntry';
export * from './storedJson';
export * from './storedLanguage';
export * from './unsubscribe';

/** Everything that the interface needs from a device. An optional service is absent where the device lacks it. */
export interface Services {
  readonly files: FileService;
  readonly keyValues: KeyValueService;
  readonly privateFiles: PrivateFileService;
  readonly clipboard: ClipboardService;
  readonly language: LanguageService;
  readonly export: ExportService;
  readonly appearance?: AppearanceService;
  readonly haptics?: HapticsService;
  readonly keyboard?: KeyboardService;
  readonly mouse?: MouseService;
  readonly shell?: ShellService;
}
