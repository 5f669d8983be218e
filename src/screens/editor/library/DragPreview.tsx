import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ElementGlyph } from '../../../components/scene/ElementGlyph';
import { BAR_MAX_FONT_SCALE, createThemedStyles, RADIUS, SPACING } from '../../../theme';
import { useLibraryDragStore } from './useLibraryDrag';

/** Large enough to show around a finger. */
const PREVIEW_SIZE = { width: 132, height: 84 };

/** The element that is being dragged out of the library. Its parent must fill the window. */
export function DragPreview(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const element = useLibraryDragStore((state) => state.element);
  if (element === null) {
    return null;
  }
  const { kind, windowPoint, canDrop } = element;
  const transform = [{ translateX: windowPoint.x }, { translateY: windowPoint.y }];
  return (
    <View aria-hidden style={[styles.preview, canDrop && styles.droppable, { transform }]}>
      <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {t(`common.elementKinds.${kind}`)}
      </AppText>
      <ElementGlyph kind={kind} width={56} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingSurface }) => ({
  preview: {
    ...floatingSurface,
    ...PREVIEW_SIZE,
    position: 'absolute',
    left: -PREVIEW_SIZE.width / 2,
    top: -PREVIEW_SIZE.height / 2,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    opacity: 0.7,
    pointerEvents: 'none',
  },
  droppable: { borderColor: colors.selection, opacity: 1 },
}));
