const numberFormatsByLanguage = new Map<string, Intl.NumberFormat>();

/**
 * Writes `value` with the digit grouping and decimal sign of `language`. Up to three digits look the same in every
 * supported language, which spares most screens the tens of milliseconds that the first `Intl.NumberFormat` takes.
 */
export function formatNumber(value: number, language: string): string {
  if (Number.isInteger(value) && value >= 0 && value < 1000) {
    return String(value);
  }
  const numberFormat = numberFormatsByLanguage.get(language) ?? new Intl.NumberFormat(language);
  numberFormatsByLanguage.set(language, numberFormat);
  return numberFormat.format(value);
}
