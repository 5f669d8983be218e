import { listQuickCreateOptions, type DmnDocument, type QuickCreateOption, type Shape } from '@terrace/dmn';
import { getItem, type Bounds } from '@terrace/layout';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Icon } from '../../../../components/Icon';
import { IconButton } from '../../../../components/IconButton';
import { ElementGlyph } from '../../../../components/scene/ElementGlyph';
import { useEntranceProgress } from '../../../../hooks/useEntranceProgress';
import { createThemedStyles, RADIUS } from '../../../../theme';
import { quickCreate } from '../elementActions';
import { PALETTE_INSET_PT, positionPalettes, type PaletteSurroundings } from './positionPalettes';

const GLYPH_WIDTH_PT = 30;
const BADGE_SIZE_PT = 15;

interface QuickCreateButtonProps extends QuickCreateOption {
  readonly shapeKey: Shape['key'];
}

const QuickCreateButton = memo(function QuickCreateButton({ shapeKey, ...option }: QuickCreateButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const label =
    option.kind === 'textAnnotation'
      ? t('canvas.quickCreate.annotation')
      : t(`canvas.quickCreate.${option.side}`, { kind: t(`common.elementKinds.${option.kind}`) });
  return (
    <IconButton label={label} style={styles.button} onPress={() => quickCreate(shapeKey, option)}>
      <ElementGlyph kind={option.kind} width={GLYPH_WIDTH_PT} />
      <View style={styles.badge}>
        <Icon name="plus" size={11} color="surface" />
      </View>
    </IconButton>
  );
});

function Palette({
  bounds: { x, y, width, height },
  children,
}: {
  readonly bounds: Bounds;
  readonly children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const progress = useEntranceProgress();
  const entranceStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <Animated.View
      testID="quick-create"
      style={[styles.palette, { left: x, top: y, flexDirection: width > height ? 'row' : 'column' }, entranceStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface QuickCreatePalettesProps {
  readonly document: DmnDocument;
  readonly shape: Shape;
  readonly surroundings: PaletteSurroundings;
}

/** One button for each kind of element that the shape can require, on its left, or be required by, on its right. */
export function QuickCreatePalettes({ document, shape, surroundings }: QuickCreatePalettesProps): ReactNode {
  const allOptions = listQuickCreateOptions(document, shape.elementKey);
  const palettes = (['left', 'right'] as const)
    .map((side) => ({ side, options: allOptions.filter((option) => option.side === side) }))
    .filter(({ options }) => options.length > 0);
  const requests = palettes.map(({ side, options }) => ({ side, buttonCount: options.length }));
  const positions = positionPalettes(surroundings, requests);

  return palettes.map(({ side, options }, index) => (
    <Palette key={side} bounds={getItem(positions, index)}>
      {options.map((option) => (
        <QuickCreateButton key={option.kind} shapeKey={shape.key} {...option} />
      ))}
    </Palette>
  ));
}

const useStyles = createThemedStyles(({ colors, floatingSurface }) => ({
  palette: { ...floatingSurface, position: 'absolute', padding: PALETTE_INSET_PT - 1, borderRadius: RADIUS.pill },
  button: { borderRadius: RADIUS.pill },
  badge: {
    position: 'absolute',
    top: 5,
    right: 3,
    width: BADGE_SIZE_PT,
    height: BADGE_SIZE_PT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.selection,
  },
}));
