import { useEffect, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { setTooltip } from '../store/overlayStore';

const HOVER_DELAY_MS = 500;

interface TooltipHandlers {
  onHoverIn(): void;
  onHoverOut(): void;
  onLongPress(): void;
  onPressOut(): void;
}

/** Returns the handlers with which an icon-only control shows its label on hover or long press. */
export function useTooltip(viewRef: RefObject<View | null>, label: string, shortcut?: string): TooltipHandlers {
  const [delayMs, setDelayMs] = useState<number | null>(null);

  useEffect(() => {
    if (delayMs === null) {
      return undefined;
    }
    let isCanceled = false;
    const timer = setTimeout(() => {
      viewRef.current?.measureInWindow((x, y, width, height) => {
        // A width of zero means that the control's screen has been covered meanwhile.
        if (!isCanceled && width > 0) {
          setTooltip({ label, shortcut, anchor: { x, y, width, height } });
        }
      });
    }, delayMs);
    return () => {
      isCanceled = true;
      clearTimeout(timer);
      setTooltip(null);
    };
  }, [delayMs, label, shortcut, viewRef]);

  const hideTooltip = (): void => setDelayMs(null);
  return {
    onHoverIn: () => setDelayMs(HOVER_DELAY_MS),
    onHoverOut: hideTooltip,
    onLongPress: () => setDelayMs(0),
    onPressOut: hideTooltip,
  };
}
