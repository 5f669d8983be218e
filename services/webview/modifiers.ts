import type { KeyboardService, KeyModifiers } from '../keyboard';

export function getKeyboardConvention(): KeyboardService['convention'] {
  return /Macintosh|iPhone|iPad/.test(navigator.userAgent) ? 'apple' : 'standard';
}

export function readModifiers(event: KeyboardEvent | MouseEvent): KeyModifiers {
  return {
    hasPrimary: getKeyboardConvention() === 'apple' ? event.metaKey : event.ctrlKey,
    hasShift: event.shiftKey,
    hasAlt: event.altKey,
  };
}
