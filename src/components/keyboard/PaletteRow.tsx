import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio } from 'react-native';
import { createThemedStyles, FONT_FAMILIES, RADIUS, SPACING } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ShortcutKeys } from '../ShortcutKeys';
import { Touchable } from '../Touchable';
import type { PaletteEntry } from './searchCommands';

/** Rows are equally high, so that the list can scroll to one without measuring it. */
export const PALETTE_ROW_HEIGHT_PT = Math.ceil(48 * Math.max(1, PixelRatio.getFontScale()));

interface PaletteRowProps {
  readonly id: string;
  readonly entry: PaletteEntry;
  readonly isActive: boolean;
  onActivate(): void;
  onPress(): void;
}

export function PaletteRow({ id, entry, isActive, onActivate, onPress }: PaletteRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { command, label, labelParts, isAvailable, isRecent } = entry;
  const color = isActive ? 'onPrimaryContainer' : 'text';
  return (
    <Touchable
      id={id}
      role="option"
      label={label}
      aria-selected={isActive}
      tabIndex={-1}
      disabled={!isAvailable}
      onPointerMove={onActivate}
      onPress={onPress}
      style={[styles.row, isActive && styles.activeRow]}
    >
      <Icon name={command.icon} color={color} />
      <AppText color={color} numberOfLines={2} style={styles.label}>
        {labelParts.map((part, index) =>
          typeof part === 'string' ? (
            part
          ) : (
            <AppText key={index} color={color} style={styles.matchedText}>
              {part.matchedText}
            </AppText>
          ),
        )}
      </AppText>
      {isRecent && (
        <AppText variant="caption" color={isActive ? color : 'textSecondary'}>
          {t('desktop.palette.recent')}
        </AppText>
      )}
      <ShortcutKeys shortcut={command.shortcut} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    height: PALETTE_ROW_HEIGHT_PT,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
  },
  activeRow: { backgroundColor: colors.primaryContainer },
  label: { flex: 1 },
  matchedText: { fontFamily: FONT_FAMILIES.bold },
}));
