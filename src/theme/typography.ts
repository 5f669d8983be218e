import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Platform, type TextStyle } from 'react-native';
// Written by scripts/buildCodeFont.mjs when the dependencies are installed.
import JetBrainsMono_400Regular from './generated/JetBrainsMonoNoLigatures.ttf';

export const FONT_ASSETS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, JetBrainsMono_400Regular };

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  monospace: 'JetBrainsMono_400Regular',
} as const satisfies Record<string, keyof typeof FONT_ASSETS>;

/** The Japanese system fonts of macOS, Windows and Linux. Left to itself, a webview takes a serif or a regular face. */
const WEBVIEW_FALLBACK_FONTS = '"Hiragino Sans", "Yu Gothic UI", "Noto Sans CJK JP", sans-serif';

/**
 * Phones give Japanese the system font in the weight of `fontFamily`. A webview takes it from `fontWeight` alone,
 * and would then thicken Inter's bold faces a second time unless synthesis is off.
 */
function createFontStyle(fontFamily: string, fontWeight: '400' | '600' | '700'): TextStyle {
  const webviewStyle = { fontFamily: `${fontFamily}, ${WEBVIEW_FALLBACK_FONTS}`, fontWeight, fontSynthesis: 'none' };
  return Platform.OS === 'web' ? webviewStyle : { fontFamily };
}

const regular = createFontStyle(FONT_FAMILIES.regular, '400');
const semibold = createFontStyle(FONT_FAMILIES.semibold, '600');
const bold = createFontStyle(FONT_FAMILIES.bold, '700');

export const TEXT_STYLES = {
  display: { ...bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  title: { ...bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  headline: { ...semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { ...regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { ...semibold, fontSize: 15, lineHeight: 21 },
  caption: { ...regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { ...semibold, fontSize: 13, lineHeight: 18 },
  label: { ...semibold, fontSize: 11, lineHeight: 14 },
  code: { fontFamily: FONT_FAMILIES.monospace, fontSize: 15, lineHeight: 21 },
  codeSmall: { fontFamily: FONT_FAMILIES.monospace, fontSize: 13, lineHeight: 18 },
  codeTiny: { fontFamily: FONT_FAMILIES.monospace, fontSize: 11, lineHeight: 15 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
