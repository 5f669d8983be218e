import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { useScrollDivider } from '../hooks/useScrollDivider';
import { SPACING } from '../theme';

/** A field reports its view here when it gains the focus, and null when it loses it. */
export const FocusedFieldContext = createContext<((field: View | null) => void) | null>(null);

interface FormScrollViewProps {
  readonly contentStyle?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** A scroll view that keeps its focused field visible when the keyboard opens or the field's error appears. */
export function FormScrollView({ contentStyle, children }: FormScrollViewProps): ReactNode {
  const { divider, scrollProps } = useScrollDivider();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View | null>(null);
  const setFocusedField = useCallback((field: View | null) => {
    focusedFieldRef.current = field;
  }, []);

  const viewportRef = useRef({ top: 0, height: 0 });

  const revealFocusedField = (): void => {
    if (contentRef.current === null) {
      return;
    }
    focusedFieldRef.current?.measureLayout(contentRef.current, (_x, fieldTop, _width, fieldHeight) => {
      const { top, height } = viewportRef.current;
      const topShowingFieldEnd = fieldTop + fieldHeight + SPACING.sm - height;
      if (topShowingFieldEnd > top) {
        scrollViewRef.current?.scrollTo({ y: Math.min(topShowingFieldEnd, fieldTop), animated: false });
      }
    });
  };

  return (
    <>
      {divider}
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        {...scrollProps}
        onScroll={(event) => {
          scrollProps.onScroll(event);
          viewportRef.current.top = event.nativeEvent.contentOffset.y;
        }}
        onLayout={(event) => {
          viewportRef.current.height = event.nativeEvent.layout.height;
          revealFocusedField();
        }}
        onContentSizeChange={revealFocusedField}
      >
        <View ref={contentRef} collapsable={false} style={contentStyle}>
          <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
        </View>
      </ScrollView>
    </>
  );
}
