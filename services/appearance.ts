export interface SystemAppearance {
  readonly colorScheme: 'light' | 'dark';
  /** True when the theme follows the system, which must then keep reporting its own color scheme. */
  readonly followsSystem: boolean;
  readonly backgroundColor: string;
}

/** The parts of the screen that the system draws: bars, keyboard, window background and splash screen. */
export interface AppearanceService {
  applyAppearance(appearance: SystemAppearance): void;
  /** Called once the first screen can be shown in its theme and language. */
  revealApp(): void;
}
