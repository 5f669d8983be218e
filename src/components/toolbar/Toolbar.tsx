import { memo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { showMenuAtView } from '../showMenuAtView';
import { Touchable } from '../Touchable';
import { useCommand } from '../../hooks/useCommand';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useServices } from '../../hooks/useServices';
import { useTooltip } from '../../hooks/useTooltip';
import { commitPendingInput } from '../../store/documentStore';
import { BAR_MAX_FONT_SCALE, createThemedStyles, RADIUS, SPACING, TOUCH_TARGET_PT } from '../../theme';
import { measureLabel } from './measureLabel';
import { fitToolbarItems } from './fitToolbarItems';
import type { ToolbarItem } from './toolbarItem';

export const TOOLBAR_HEIGHT_PT = 60;

const LABEL_PADDING_PT = 4;
/** The bar's padding and border on both sides. */
const FRAME_WIDTH_PT = 2 * (SPACING.xs + 1);

interface ToolbarButtonProps {
  readonly item: ToolbarItem;
  readonly baseWidth: number;
  /** In a tooltip, on hover. */
  readonly showsShortcut: boolean;
}

const ToolbarButton = memo(function ToolbarButton({ item, baseWidth, showsShortcut }: ToolbarButtonProps): ReactNode {
  const styles = useStyles();
  const services = useServices();
  const viewRef = useRef<View>(null);
  const { label, shortLabel, isEnabled, isActive, onPress } = useCommand(item);
  const { onHoverIn, onHoverOut } = useTooltip(viewRef, label, item.shortcut);
  const color = isActive ? 'onPrimaryContainer' : item.isEmphasized ? 'primary' : 'text';

  function activateItem(): void {
    commitPendingInput();
    const menu = item.createMenu?.(services);
    if (menu) {
      showMenuAtView(viewRef.current, menu);
    } else {
      onPress();
    }
  }

  return (
    <Touchable
      ref={viewRef}
      label={shortLabel}
      accessibilityState={{ selected: isActive }}
      aria-pressed={isActive}
      onHoverIn={showsShortcut ? onHoverIn : undefined}
      onHoverOut={onHoverOut}
      onPressIn={onHoverOut}
      disabled={!isEnabled}
      onPress={activateItem}
      style={[styles.button, { width: baseWidth }, isActive && styles.activeButton]}
    >
      <Icon name={item.icon} color={color} />
      <AppText
        variant="label"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={1 / BAR_MAX_FONT_SCALE}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {shortLabel}
      </AppText>
    </Touchable>
  );
});

interface ToolbarProps {
  readonly items: readonly ToolbarItem[];
  readonly width: number;
}

/** A floating bar of labeled buttons. They share its width equally where their labels allow that. */
export function Toolbar({ items, width }: ToolbarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isWide = useIsWideLayout();
  const buttons = items.map((item) => {
    const labelWidth = measureLabel(t(item.shortLabelKey ?? item.labelKey), fontScale);
    return { item, isOptional: item.isOptional, width: Math.max(TOUCH_TARGET_PT, labelWidth + 2 * LABEL_PADDING_PT) };
  });
  const availableWidth = width - FRAME_WIDTH_PT;
  const visibleButtons = fitToolbarItems(buttons, availableWidth);
  const hasEqualWidths = visibleButtons.every((button) => button.width <= availableWidth / visibleButtons.length);
  return (
    <View role="toolbar" aria-label={t('editor.toolbar.title')} style={[styles.bar, { width }]}>
      {visibleButtons.map(({ item, width: buttonWidth }) => (
        <ToolbarButton
          key={item.id}
          item={item}
          baseWidth={hasEqualWidths ? 0 : buttonWidth}
          showsShortcut={isWide && item.shortcut !== undefined}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingSurface }) => ({
  bar: {
    ...floatingSurface,
    flexDirection: 'row',
    height: TOOLBAR_HEIGHT_PT,
    padding: SPACING.xs,
    borderRadius: RADIUS.bar,
  },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.bar - SPACING.xs,
  },
  activeButton: { backgroundColor: colors.primaryContainer },
}));
