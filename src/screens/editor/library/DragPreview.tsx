import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ElementGlyph } from '../../../components/scene/ElementGlyph';
import { useLibraryDragStore } from './useLibraryDrag';

/** Large enough to show around a finger. */
const GLYPH_WIDTH_PT = 96;

/** The element that is being dragged out of the library. Its parent must fill the window. */
export function DragPreview(): ReactNode {
  const element = useLibraryDragStore((state) => state.element);
  if (element === null) {
    return null;
  }
  const { kind, windowPoint, canDrop } = element;
  const transform = [{ translateX: windowPoint.x }, { translateY: windowPoint.y }];
  return (
    <View aria-hidden style={[styles.preview, { transform, opacity: canDrop ? 0.95 : 0.5 }]}>
      <ElementGlyph kind={kind} width={GLYPH_WIDTH_PT} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    position: 'absolute',
    left: -GLYPH_WIDTH_PT / 2,
    top: -GLYPH_WIDTH_PT / 2,
    height: GLYPH_WIDTH_PT,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
