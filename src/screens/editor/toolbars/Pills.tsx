import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  fitToViewCommand,
  resetZoomCommand,
  zoomInCommand,
  zoomOutCommand,
} from '../../../commands/diagram/viewCommands';
import { redoCommand, undoCommand } from '../../../commands/historyCommands';
import { AppText } from '../../../components/AppText';
import { CommandIconButton } from '../../../components/CommandIconButton';
import { IconButton } from '../../../components/IconButton';
import { useCommand } from '../../../hooks/useCommand';
import { BAR_MAX_FONT_SCALE, createThemedStyles, RADIUS, SPACING, TOUCH_TARGET_PT } from '../../../theme';
import { useViewportStore } from '../canvas/viewport/viewportStore';

/** The buttons and the border. */
export const PILL_HEIGHT_PT = TOUCH_TARGET_PT + 2;

function Pill({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return <View style={styles.pill}>{children}</View>;
}

function ZoomLevel(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = useViewportStore((state) => Math.max(1, Math.round(state.viewport.zoom * 100)));
  const { onPress } = useCommand(resetZoomCommand);
  return (
    <IconButton
      label={t('editor.toolbar.zoomLevelLabel', { percent })}
      shortcut={resetZoomCommand.shortcut}
      onPress={onPress}
      style={styles.zoomLevel}
    >
      <AppText variant="captionStrong" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {t('editor.toolbar.zoomLevel', { percent })}
      </AppText>
    </IconButton>
  );
}

export function HistoryPill(): ReactNode {
  return (
    <Pill>
      <CommandIconButton command={undoCommand} />
      <CommandIconButton command={redoCommand} />
    </Pill>
  );
}

export function CompactZoomPill(): ReactNode {
  return (
    <Pill>
      <CommandIconButton command={fitToViewCommand} />
      <ZoomLevel />
    </Pill>
  );
}

export function ZoomPill(): ReactNode {
  return (
    <Pill>
      <CommandIconButton command={zoomOutCommand} />
      <ZoomLevel />
      <CommandIconButton command={zoomInCommand} />
      <CommandIconButton command={fitToViewCommand} />
    </Pill>
  );
}

const useStyles = createThemedStyles(({ floatingSurface }) => ({
  pill: { ...floatingSurface, flexDirection: 'row', paddingHorizontal: 2, borderRadius: RADIUS.card },
  zoomLevel: { minWidth: 52, paddingHorizontal: SPACING.xs },
}));
