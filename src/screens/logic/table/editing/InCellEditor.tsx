import { IDLE_INPUT_ID, type KeyPress } from '@terrace/services';
import { useEffect, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { isCommandEnabled } from '../../../../commands/command';
import { HISTORY_COMMANDS } from '../../../../commands/historyCommands';
import { matchesShortcut } from '../../../../commands/matchShortcut';
import { useScreenKeyPresses } from '../../../../hooks/useScreenKeyPresses';
import { createThemedStyles, TEXT_STYLES } from '../../../../theme';
import { FeelInput, type FeelInputHandle } from '../../feel/FeelInput';
import { requestInputFocus, useLogicStore } from '../../logicStore';
import { useIsLogicInFront } from '../../useIsLogicInFront';
import { CELL_PADDING_PT } from '../grid/cellMetrics';
import { SELECTION_BORDER_WIDTH_PT } from '../grid/cellStyles';
import { getCellBounds, type GridLayout } from '../grid/gridLayout';
import type { GridScroll } from '../grid/useGridScroll';
import { clampPosition, revealPosition, selectPosition, tabToPosition, type ResolvedSelection } from '../selection';
import { describePosition } from '../tableLabels';
import { ensurePosition, findAdjacentPosition } from './cellEditing';
import { SuggestionList } from './SuggestionList';
import { useCellDraft } from './useCellDraft';

const MIN_WIDTH_PT = 180;
const MAX_HEIGHT_PT = 240;
const MAX_LISTED_SUGGESTION_COUNT = 6;
/** The screen's header, the table's header and the longest list of suggestions. */
const LOWER_CLEARANCE_PT = 420;
const NO_SUGGESTION = -1;

function isDisabledHistoryKey(keyPress: KeyPress): boolean {
  return HISTORY_COMMANDS.some(
    (command) =>
      !isCommandEnabled(command) &&
      [command.shortcut, command.alternateShortcut].some((keys) => keys && matchesShortcut(keys, keyPress, 'standard')),
  );
}

interface InCellEditorProps {
  readonly selection: ResolvedSelection;
  readonly layout: GridLayout;
  readonly scroll: GridScroll;
}

/**
 * The input that lies on the active cell. While no cell is edited, it is empty and invisible but keeps the focus:
 * an input method can start a composition only in a focused input.
 */
export function InCellEditor({ selection, layout, scroll }: InCellEditorProps): ReactNode {
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const { table, active, cell } = selection;
  const isEditing = useLogicStore((state) => state.isEditing) && cell !== undefined;
  const focusRequestCount = useLogicStore((state) => state.focusRequestCount);
  const isInFront = useIsLogicInFront();
  const inputRef = useRef<FeelInputHandle>(null);
  const draft = useCellDraft(selection, isEditing);
  const suggestions = draft.suggestions.slice(0, MAX_LISTED_SUGGESTION_COUNT);
  const [suggestionIndex, setSuggestionIndex] = useState(NO_SUGGESTION);
  // An edit that typing started, unlike F2 or a click, leaves `focusRequestCount` as it is.
  const [typingFocusRequestCount, setTypingFocusRequestCount] = useState<number>();

  useEffect(() => {
    if (isInFront) {
      inputRef.current?.focus();
    }
  }, [isInFront, focusRequestCount, table, active.ruleIndex, active.gridIndex]);

  function changeText(text: string): void {
    if (!isEditing) {
      useLogicStore.setState({ isEditing: true, selection: { active, extent: active } });
      revealPosition(active);
      setTypingFocusRequestCount(focusRequestCount);
    }
    setSuggestionIndex(NO_SUGGESTION);
    draft.changeText(text);
  }

  function commitAndMove({ key, hasShift }: KeyPress): void {
    const suggestion = suggestions[suggestionIndex];
    if (suggestion) {
      changeText(suggestion.cellText);
    }
    const adjacentPosition = key === 'Tab' ? findAdjacentPosition(hasShift ? -1 : 1) : undefined;
    if (adjacentPosition) {
      tabToPosition(ensurePosition(adjacentPosition));
    } else {
      const gridIndex = useLogicStore.getState().tabStartGridIndex ?? active.gridIndex;
      selectPosition(clampPosition(table, { ruleIndex: active.ruleIndex + 1, gridIndex }));
    }
  }

  function isTypingAtEnd(): boolean {
    return typingFocusRequestCount === focusRequestCount && (inputRef.current?.isCaretAtEnd() ?? false);
  }

  function handleEditingKey(keyPress: KeyPress): boolean {
    const { key, hasShift, hasAlt, hasPrimary } = keyPress;
    const verticalStep = Number(key === 'ArrowDown') - Number(key === 'ArrowUp');
    if (hasPrimary) {
      return false;
    } else if (key === 'Escape') {
      draft.cancelEditing();
    } else if (key === 'Enter' && (hasShift || hasAlt)) {
      inputRef.current?.insertText('\n');
    } else if (key === 'Enter' || key === 'Tab') {
      commitAndMove(keyPress);
    } else if (key === 'ArrowRight' && !hasShift && isTypingAtEnd()) {
      selectPosition(clampPosition(table, { ...active, gridIndex: active.gridIndex + 1 }));
    } else if (verticalStep === 0 || hasShift || draft.text.includes('\n')) {
      return false;
    } else if (suggestions.length > 0 && suggestionIndex + verticalStep >= NO_SUGGESTION) {
      setSuggestionIndex(Math.min(suggestionIndex + verticalStep, suggestions.length - 1));
    } else {
      selectPosition(clampPosition(table, { ...active, ruleIndex: active.ruleIndex + verticalStep }));
    }
    return true;
  }

  useScreenKeyPresses('Logic', (keyPress) => {
    const isControlKey = keyPress.focusTarget === 'control' && ['Enter', ' ', 'Tab', 'Shift'].includes(keyPress.key);
    if (isControlKey) {
      return false;
    }
    inputRef.current?.focus();
    // The input's own undo would bring back discarded text, and start an edit with it.
    return isEditing ? handleEditingKey(keyPress) : isDisabledHistoryKey(keyPress);
  });

  const { x, y, width: cellWidth, height } = getCellBounds(layout, active, active);
  const width = Math.max(cellWidth, MIN_WIDTH_PT);
  const { offsetX, offsetY, viewportWidth, viewportHeight } = scroll;
  // The editor stays in view when its cell is scrolled away.
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clamp(x - offsetX.get(), 0, Math.max(0, viewportWidth - width)) },
      { translateY: clamp(y - offsetY.get(), 0, Math.max(0, viewportHeight.get() - height)) },
    ],
  }));
  const [opensUpward, setOpensUpward] = useState(false);
  useLayoutEffect(() => {
    setSuggestionIndex(NO_SUGGESTION);
    if (isEditing) {
      setOpensUpward(y - offsetY.get() + height + LOWER_CLEARANCE_PT > windowHeight);
    }
  }, [isEditing, y, offsetY, height, windowHeight]);
  const paddingVertical = (layout.minRowHeight - layout.lineHeight) / 2 - SELECTION_BORDER_WIDTH_PT;

  return (
    <Animated.View
      style={[
        styles.editor,
        { left: layout.numberWidth + 1, top: layout.headerHeight + 1, width },
        !isEditing && styles.idle,
        positionStyle,
      ]}
    >
      <View style={styles.frame}>
        <FeelInput
          ref={inputRef}
          id={isEditing ? undefined : IDLE_INPUT_ID}
          label={isEditing ? draft.positionLabel : describePosition(table, active)}
          // Typing starts an edit without a focus request, and so leaves the caret to the input method.
          subjectKey={String(focusRequestCount)}
          value={isEditing ? draft.text : ''}
          dialect={draft.dialect}
          placeholder={draft.placeholder}
          readOnly={!table.isEditable || cell === undefined}
          textStyle={[draft.dialect ? TEXT_STYLES.codeSmall : TEXT_STYLES.caption, styles.text, { paddingVertical }]}
          frameStyle={{ minHeight: height - 2 * SELECTION_BORDER_WIDTH_PT, maxHeight: Math.max(height, MAX_HEIGHT_PT) }}
          onChangeText={changeText}
          onPasteText={(pastedText) => draft.pasteText(pastedText, inputRef.current)}
        />
      </View>
      {isEditing && suggestions.length > 0 && (
        <SuggestionList
          suggestions={suggestions}
          dialect={draft.dialect}
          activeIndex={suggestionIndex}
          opensUpward={opensUpward}
          onSelect={({ cellText }) => {
            changeText(cellText);
            selectPosition(active);
            requestInputFocus();
          }}
        />
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingSurface }) => ({
  editor: { position: 'absolute' },
  idle: { opacity: 0, pointerEvents: 'none' },
  frame: { ...floatingSurface, borderWidth: SELECTION_BORDER_WIDTH_PT, borderColor: colors.selection },
  text: { paddingHorizontal: CELL_PADDING_PT - SELECTION_BORDER_WIDTH_PT },
}));
