import { memo, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../../hooks/useServices';
import { MOUSE_RESIZE_WIDTH_PT } from './drags';
import type { LayoutColumn } from './gridLayout';

/** Only shows the cursor at the border of a column: the header's own gesture does the resizing. */
export const ResizeZone = memo(function ResizeZone({ column }: { readonly column: LayoutColumn }): ReactNode {
  const { mouse } = useServices();
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (viewRef.current) {
      mouse?.setCursor(viewRef.current, 'col-resize');
    }
  }, [mouse]);
  return <View ref={viewRef} style={[styles.zone, { left: column.x + column.width - MOUSE_RESIZE_WIDTH_PT / 2 }]} />;
});

const styles = StyleSheet.create({ zone: { position: 'absolute', top: 0, bottom: 0, width: MOUSE_RESIZE_WIDTH_PT } });
