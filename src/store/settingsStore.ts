import type { ThemeName } from '../theme/colors';
import { createStore } from './createStore';

export type ThemePreference = ThemeName | 'system';

interface SettingsState {
  readonly themePreference: ThemePreference;
}

export const useSettingsStore = createStore<SettingsState>({ themePreference: 'terracotta' });
