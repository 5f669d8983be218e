import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '../theme';

/** A field reports its view here when it gains the focus, and null when it loses it. */
export const FocusedFieldContext = createContext<((field: View | null) => void) | null>(null);

interface FormScrollViewProps {
  readonly contentStyle?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** A scroll view that keeps its focused field visible when the keyboard takes height away from it. */
export function FormScrollView({ contentStyle, children }: FormScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View | null>(null);
  const setFocusedField = useCallback((field: View | null) => {
    focusedFieldRef.current = field;
  }, []);

  const revealFocusedField = (): void => {
    if (contentRef.current !== null) {
      focusedFieldRef.current?.measureLayout(contentRef.current, (_x, y) => {
        scrollViewRef.current?.scrollTo({ y: y - SPACING.sm, animated: false });
      });
    }
  };

  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" onLayout={revealFocusedField}>
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}
