import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { Divider } from '../components/Divider';

const SCROLL_EVENT_INTERVAL_MS = 16;

interface ScrollDivider {
  /** Goes directly above the scroll view, and takes no space. */
  readonly divider: ReactNode;
  readonly scrollProps: Required<Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'>>;
}

/** A line between a header and a scroll view, which appears once content has scrolled under the header. */
export function useScrollDivider(): ScrollDivider {
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    divider: (
      <View style={[styles.divider, !isScrolled && styles.hidden]}>
        <Divider />
      </View>
    ),
    scrollProps: {
      onScroll: (event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0),
      scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
    },
  };
}

const styles = StyleSheet.create({ divider: { marginTop: -1 }, hidden: { opacity: 0 } });
