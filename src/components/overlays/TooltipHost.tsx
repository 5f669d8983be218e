import type { ReactNode } from 'react';
import { useOverlayStore } from '../../store/overlayStore';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { AppText } from '../AppText';
import { ShortcutKeys } from '../ShortcutKeys';
import { AnchoredView } from './AnchoredView';

export function TooltipHost(): ReactNode {
  const styles = useStyles();
  const tooltip = useOverlayStore((state) => (state.modalCount === 0 ? state.tooltip : null));
  if (tooltip === null) {
    return null;
  }
  return (
    <AnchoredView key={tooltip.label} role="tooltip" anchor={tooltip.anchor} style={styles.tooltip}>
      <AppText variant="caption" numberOfLines={1}>
        {tooltip.label}
      </AppText>
      <ShortcutKeys shortcut={tooltip.shortcut} />
    </AnchoredView>
  );
}

const useStyles = createThemedStyles(({ floatingSurface }) => ({
  tooltip: {
    ...floatingSurface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.small,
    pointerEvents: 'none',
  },
}));
