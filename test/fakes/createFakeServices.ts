import type {
  AppearanceService,
  ClipboardService,
  ExportOutcome,
  ExportPngParameters,
  ExportService,
  HapticEvent,
  HapticsService,
  LanguageService,
  PrintParameters,
  Services,
  SystemAppearance,
} from '@terrace/services';
import { createFakeFiles, type FakeFileService } from './fakeFiles';
import {
  createFakeKeyValues,
  createFakePrivateFiles,
  type FakeKeyValueService,
  type FakePrivateFileService,
} from './fakeStorage';

interface FakeClipboardService extends ClipboardService {
  text: string;
  /** When true, both functions reject. */
  isRefusing: boolean;
}

interface FakeLanguageService extends LanguageService {
  systemLanguages: readonly string[];
  /** The system's per-app language setting. */
  appLanguage: string | null;
}

interface FakeExportService extends ExportService {
  readonly pngExports: ExportPngParameters[];
  readonly pdfExports: PrintParameters[];
  readonly printJobs: PrintParameters[];
  /** What every export resolves to or, for an `Error`, rejects with. */
  outcome: ExportOutcome | Error;
}

interface FakeHapticsService extends HapticsService {
  readonly events: HapticEvent[];
}

interface FakeAppearanceService extends AppearanceService {
  appliedAppearance: SystemAppearance | null;
  isRevealed: boolean;
}

export interface FakeServices extends Services {
  readonly files: FakeFileService;
  readonly keyValues: FakeKeyValueService;
  readonly privateFiles: FakePrivateFileService;
  readonly clipboard: FakeClipboardService;
  readonly language: FakeLanguageService;
  readonly export: FakeExportService;
  readonly haptics: FakeHapticsService;
  readonly appearance: FakeAppearanceService;
}

function createFakeClipboard(): FakeClipboardService {
  const clipboard: FakeClipboardService = {
    text: '',
    isRefusing: false,
    async readText() {
      if (clipboard.isRefusing) throw new Error('Reading the clipboard was refused');
      return clipboard.text;
    },
    async writeText(text) {
      if (clipboard.isRefusing) throw new Error('Writing the clipboard was refused');
      clipboard.text = text;
    },
  };
  return clipboard;
}

function createFakeLanguage(): FakeLanguageService {
  const language: FakeLanguageService = {
    systemLanguages: ['en-GB'],
    appLanguage: null,
    getSystemLanguages: async () => language.systemLanguages,
    getAppLanguage: async () => language.appLanguage,
    async setAppLanguage(appLanguage) {
      language.appLanguage = appLanguage;
    },
  };
  return language;
}

function createFakeExport(): FakeExportService {
  async function recordExport<Request>(requests: Request[], request: Request): Promise<ExportOutcome> {
    requests.push(request);
    if (exportService.outcome instanceof Error) throw exportService.outcome;
    return exportService.outcome;
  }

  const exportService: FakeExportService = {
    pngExports: [],
    pdfExports: [],
    printJobs: [],
    outcome: 'completed',
    exportPng: (parameters) => recordExport(exportService.pngExports, parameters),
    exportPdf: (parameters) => recordExport(exportService.pdfExports, parameters),
    printDocument: (parameters) => recordExport(exportService.printJobs, parameters),
  };
  return exportService;
}

function createFakeHaptics(): FakeHapticsService {
  const events: HapticEvent[] = [];
  return { events, playHaptic: (event) => events.push(event) };
}

function createFakeAppearance(): FakeAppearanceService {
  const appearance: FakeAppearanceService = {
    appliedAppearance: null,
    isRevealed: false,
    applyAppearance(appliedAppearance) {
      appearance.appliedAppearance = appliedAppearance;
    },
    revealApp() {
      appearance.isRevealed = true;
    },
  };
  return appearance;
}

/** The services of a phone, in memory. Mounting a second app on the same result simulates a restart. */
export function createFakeServices(): FakeServices {
  const keyValues = createFakeKeyValues();
  return {
    keyValues,
    files: createFakeFiles(keyValues),
    privateFiles: createFakePrivateFiles(),
    clipboard: createFakeClipboard(),
    language: createFakeLanguage(),
    export: createFakeExport(),
    haptics: createFakeHaptics(),
    appearance: createFakeAppearance(),
  };
}
