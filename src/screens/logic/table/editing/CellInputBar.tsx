import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../../components/AppText';
import { IconButton } from '../../../../components/IconButton';
import { useScreenKeyPresses } from '../../../../hooks/useScreenKeyPresses';
import { useDocumentStore } from '../../../../store/documentStore';
import { BAR_MAX_FONT_SCALE, createThemedStyles, SPACING, TEXT_STYLES } from '../../../../theme';
import { FeelInput, type FeelInputHandle } from '../../feel/FeelInput';
import { FeelText } from '../../feel/FeelText';
import { KeyButton, KeyRow } from '../../feel/KeyRow';
import { SymbolKeys } from '../../feel/SymbolKeys';
import { useLogicStore } from '../../logicStore';
import { clearSelection, type ResolvedSelection } from '../selection';
import { editNextCell, editNextRule } from './cellEditing';
import { useCellDraft } from './useCellDraft';

const MAX_INPUT_HEIGHT_PT = 112;
const MAX_READ_ONLY_HEIGHT_PT = 240;

interface CellInputBarProps {
  readonly selection: ResolvedSelection;
  /** Leaves out the suggestions, for a phone in landscape. */
  readonly isCompact: boolean;
}

/** The one input of a touch screen. It stays mounted from cell to cell, so that the keyboard stays open. */
export function CellInputBar({ selection, isCompact }: CellInputBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const focusRequestCount = useLogicStore((state) => state.focusRequestCount);
  const inputRef = useRef<FeelInputHandle>(null);
  const draft = useCellDraft(selection, true);
  const { isEditable } = selection.table;

  // In a window with a keyboard, pressing Undo or Redo moves the focus to that button.
  const redoCount = useDocumentStore((state) => state.redoStack.length);
  useEffect(() => inputRef.current?.focus(), [focusRequestCount, redoCount]);
  useScreenKeyPresses('Logic', ({ key, hasShift, hasPrimary, focusTarget }) => {
    const isAdvancing = (key === 'Tab' || key === 'Enter') && !hasShift && !hasPrimary && focusTarget !== 'control';
    if (isAdvancing) {
      editNextCell();
    } else if (key === 'Escape') {
      draft.cancelEditing();
    }
    return isAdvancing || key === 'Escape';
  });

  return (
    <View style={[styles.bar, !isKeyboardVisible && { paddingBottom: bottom + SPACING.xs }]}>
      {draft.suggestions.length > 0 && !isCompact && (
        <View style={styles.suggestions}>
          <KeyRow key={selection.column?.id} label={t('logic.cell.suggestions')}>
            {draft.suggestions.map(({ label, cellText }) => (
              <KeyButton
                key={label}
                isChip
                label={t('logic.cell.useSuggestion', { text: label })}
                onPress={() => inputRef.current?.replaceText(cellText)}
              >
                <FeelText
                  text={label}
                  dialect={draft.dialect}
                  numberOfLines={1}
                  maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
                />
              </KeyButton>
            ))}
          </KeyRow>
        </View>
      )}
      <View style={styles.inputRow}>
        <View style={styles.field}>
          <AppText
            aria-hidden
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            style={styles.position}
            onPress={() => inputRef.current?.focus()}
          >
            {draft.positionLabel}
          </AppText>
          <FeelInput
            ref={inputRef}
            label={draft.positionLabel}
            subjectKey={`${selection.active.ruleIndex}:${selection.active.gridIndex}`}
            value={draft.text}
            dialect={draft.dialect}
            placeholder={draft.placeholder}
            readOnly={!isEditable}
            // Android ignores a focus command in the frame that mounts the input.
            autoFocus={isEditable}
            submitBehavior="submit"
            enterKeyHint="next"
            textStyle={[draft.dialect ? TEXT_STYLES.code : TEXT_STYLES.body, styles.text]}
            frameStyle={{ maxHeight: isEditable ? MAX_INPUT_HEIGHT_PT : MAX_READ_ONLY_HEIGHT_PT }}
            onChangeText={draft.changeText}
            onPasteText={(pastedText) => draft.pasteText(pastedText, inputRef.current)}
            onSubmitEditing={editNextCell}
          />
        </View>
        <IconButton icon="arrow-down" label={t('logic.cell.nextRule')} onPress={editNextRule} />
        <IconButton icon="arrow-right" label={t('logic.cell.nextCell')} onPress={editNextCell} />
        <IconButton
          icon="check"
          color="onPrimary"
          label={t('common.done')}
          onPress={clearSelection}
          style={styles.doneButton}
        />
      </View>
      {isEditable && <SymbolKeys dialect={draft.dialect ?? 'expression'} inputRef={inputRef} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { paddingBottom: SPACING.xs, borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  suggestions: { borderBottomWidth: 1, borderColor: colors.divider, backgroundColor: colors.background },
  inputRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: SPACING.sm,
    paddingLeft: 14,
    paddingBottom: SPACING.xs,
  },
  field: { flex: 1 },
  position: { fontSize: 11, lineHeight: 16 },
  text: { paddingTop: 2, paddingBottom: 2, fontSize: 17, lineHeight: 24 },
  doneButton: { marginLeft: SPACING.xs, backgroundColor: colors.primary },
}));
