import { listDiagrams, type DmnDocument } from '@terrace/dmn';
import type { PrintLabels, PrintOptions, SvgFonts } from '@terrace/render';
import { i18n } from '../../i18n';
import { describeHitPolicy } from '../../i18n/describeHitPolicy';
import { useSettingsStore } from '../../store/settingsStore';
import { FONT_FAMILIES, type Theme } from '../../theme';

// A phone prints in a web view that lacks the app's fonts, and falls back to the system's.
const SYSTEM_FONTS = '-apple-system, Roboto, Arial, sans-serif';
const PRINT_FONTS: SvgFonts = {
  regular: { family: `${FONT_FAMILIES.regular}, ${SYSTEM_FONTS}`, weight: 400 },
  semibold: { family: `${FONT_FAMILIES.semibold}, ${SYSTEM_FONTS}`, weight: 600 },
  monospace: { family: `${FONT_FAMILIES.monospace}, Menlo, monospace`, weight: 400 },
};

const DATE_FORMAT = { year: 'numeric', month: 'long', day: 'numeric' } as const;

export function createPrintLabels(document: DmnDocument, title: string): PrintLabels {
  const { t } = i18n;
  const date = new Date().toLocaleDateString(useSettingsStore.getState().formatLocale, DATE_FORMAT);
  const hasSeveralDiagrams = listDiagrams(document).length > 1;
  return {
    language: i18n.language,
    title,
    subtitle: t('export.document.subtitle', { version: document.version, date }),
    unnamed: t('common.unnamed'),
    emptyDiagram: t('export.document.emptyDiagram'),
    inputs: t('export.document.inputs'),
    outputs: t('export.document.outputs'),
    annotations: t('export.document.annotations'),
    description: t('export.document.description'),
    extraColumn: t('logic.grid.extraColumn'),
    omittedTitle: t('export.document.omittedTitle'),
    omittedNotice: t('export.document.omittedNotice'),
    signOffTitle: t('export.document.signOff'),
    signOffFields: [t('export.document.reviewer'), t('export.document.date'), t('export.document.signature')],
    formatDiagramTitle: (name, diagramIndex) =>
      hasSeveralDiagrams
        ? name.trim() || t('editor.numberedDiagram', { number: diagramIndex + 1 })
        : t('export.document.diagram'),
    formatHitPolicy: describeHitPolicy,
    formatRuleCount: (count) => t('export.document.ruleCount', { count }),
    formatRuleRange: (range) => t('export.document.ruleRange', { ...range }),
    formatColumnRange: (range) => t('export.document.columnRange', { ...range }),
    formatDefaultValue: (value) => t('export.document.defaultValue', { value }),
    formatExpressionKind: (kind) => t(`editor.expressionKinds.${kind}`),
    formatPartNumber: (partNumber, partCount) => t('export.document.partNumber', { partNumber, partCount }),
    formatPageNumber: (pageNumber, pageCount) => t('export.document.pageNumber', { pageNumber, pageCount }),
  };
}

export function createPrintOptions(document: DmnDocument, title: string, paperTheme: Theme): PrintOptions {
  return { labels: createPrintLabels(document, title), palette: paperTheme.colors, fonts: PRINT_FONTS };
}
