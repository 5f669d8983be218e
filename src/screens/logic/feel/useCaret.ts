import { useEffect, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import { Platform, type TextInput, type TextInputProps } from 'react-native';

interface TextSelection {
  readonly start: number;
  readonly end: number;
}

interface Caret {
  readonly inputProps: Pick<TextInputProps, 'selection' | 'onSelectionChange'>;
  getSelection(): TextSelection;
  moveCaret(index: number): void;
}

/**
 * Follows the selection of an input, and moves its caret on request, or to the end of `text` when `subjectKey` changes.
 * The selection is controlled for one render only, so that it never interrupts an input method.
 */
export function useCaret(inputRef: RefObject<TextInput | null>, text: string, subjectKey: string): Caret {
  const [request, setRequest] = useState<TextSelection>({ start: text.length, end: text.length });
  const [appliedRequest, setAppliedRequest] = useState<TextSelection>();
  const [previousSubjectKey, setPreviousSubjectKey] = useState(subjectKey);
  const selectionRef = useRef(request);
  const moveCaret = (index: number): void => setRequest({ start: index, end: index });
  if (subjectKey !== previousSubjectKey) {
    setPreviousSubjectKey(subjectKey);
    moveCaret(text.length);
  }

  useLayoutEffect(() => {
    selectionRef.current = request;
    setAppliedRequest(request);
  }, [request]);

  // Android runs a frame's view commands before its text changes, which limits the selection to the previous text.
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const frameId = requestAnimationFrame(() => inputRef.current?.setSelection(request.start, request.end));
    return () => cancelAnimationFrame(frameId);
  }, [inputRef, request]);

  return {
    inputProps: {
      selection: request === appliedRequest ? undefined : request,
      onSelectionChange({ nativeEvent }) {
        selectionRef.current = nativeEvent.selection;
      },
    },
    getSelection: () => selectionRef.current,
    moveCaret,
  };
}
