import { getCellText, setCellText, type FeelDialect } from '@terrace/dmn';
import { useLayoutEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { pasteRows } from '../../../../commands/table/cellCommands';
import { useDraftText } from '../../../../hooks/useDraftText';
import type { FeelInputHandle } from '../../feel/FeelInput';
import { useLogicStore } from '../../logicStore';
import type { ResolvedSelection } from '../selection';
import { getColumnName, getDialect } from '../tableStructure';
import { parsePastedCells } from './pastedText';
import { filterSuggestions, listColumnValues, type Suggestion } from './suggestions';

/** The input entry that matches everything. It is edited as an empty field, so that typing replaces it. */
const WILDCARD = '-';

interface CellDraft {
  readonly text: string;
  /** The rule and column, as in "Rule 3 · Credit score". */
  readonly positionLabel: string;
  readonly placeholder: string | undefined;
  readonly dialect: FeelDialect | undefined;
  readonly suggestions: readonly Suggestion[];
  changeText(text: string): void;
  /** Spreads a pasted range over the table, or inserts a pasted cell into `input`. Returns false for other text. */
  pasteText(pastedText: string, input: FeelInputHandle | null): boolean;
  cancelEditing(): void;
}

/** Holds the typed text of the active cell, and publishes it for the grid to display. */
export function useCellDraft({ table, cell, column, active }: ResolvedSelection, isEditing: boolean): CellDraft {
  const { t } = useTranslation();
  const isInput = cell?.kind === 'input';
  const storedText = (cell && getCellText(table, cell)) ?? '';
  const value = isInput && storedText === WILDCARD ? '' : storedText;
  const { text, changeText, discardDraft } = useDraftText(value, {
    labelKey: 'logic.commands.editCell',
    applyText(document, typedText) {
      const cellText = isInput && typedText === '' ? WILDCARD : typedText;
      return cell ? setCellText(document, { tableKey: table.key, ...cell, text: cellText }) : document;
    },
  });
  const isTyped = text !== value;

  useLayoutEffect(() => {
    if (!isTyped) {
      return undefined;
    }
    useLogicStore.setState({ draftText: text });
    return () => useLogicStore.setState({ draftText: null });
  }, [isTyped, text]);

  const values = useMemo(
    () => (isEditing && column && table.isEditable ? listColumnValues(table, column) : []),
    [isEditing, table, column],
  );

  return {
    text,
    positionLabel: t('logic.cell.position', {
      ruleNumber: active.ruleIndex + 1,
      column: column ? getColumnName(table, column) : '',
    }),
    placeholder: isInput ? WILDCARD : undefined,
    dialect: cell && getDialect(cell.kind),
    suggestions: filterSuggestions(values, text, isTyped),
    changeText,
    pasteText(pastedText, input) {
      const rows = parsePastedCells(pastedText);
      const [cellText, ...otherTexts] = rows?.flat() ?? [];
      if (rows === undefined || cellText === undefined || cellText === pastedText) {
        return false;
      }
      if (otherTexts.length === 0) {
        input?.insertText(cellText);
      } else {
        discardDraft();
        pasteRows(rows);
      }
      return true;
    },
    cancelEditing() {
      discardDraft();
      useLogicStore.setState({ isEditing: false });
    },
  };
}
