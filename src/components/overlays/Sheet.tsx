import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { SPACING, TOUCH_TARGET_PT } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { BottomSheet } from './BottomSheet';
import { CenteredCard } from './CenteredCard';
import { ModalLayer } from './ModalLayer';

const DIALOG_WIDTH_PT = 480;
const FULL_DIALOG_HEIGHT_PT = 600;

interface SheetProps {
  readonly title: string;
  readonly subtitle?: string;
  /** Gives the content a fixed height, which a virtualized or filtered list needs. */
  readonly isFullHeight?: boolean;
  /** Scrolls by itself: a `FormScrollView` or a list. */
  readonly children: ReactNode;
  onClose(): void;
}

/** A modal panel, open while it is mounted: a bottom sheet on a phone and a dialog in a wide window. */
export function Sheet({ title, subtitle, isFullHeight, children, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const header = (
    <View style={styles.titles}>
      <AppText variant="title" role="heading" aria-level={2} numberOfLines={2}>
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      )}
    </View>
  );
  return (
    <ModalLayer label={title} onClose={onClose}>
      {isWide ? (
        <CenteredCard maxWidth={DIALOG_WIDTH_PT} height={isFullHeight ? FULL_DIALOG_HEIGHT_PT : undefined}>
          <View style={styles.dialogHeader}>{header}</View>
          {children}
          {/* Comes last, because a dialog gives the keyboard focus to its first control. */}
          <View style={styles.closeButton}>
            <IconButton icon="close" color="textSecondary" label={t('common.close')} onPress={onClose} />
          </View>
        </CenteredCard>
      ) : (
        <BottomSheet header={header} isFullHeight={isFullHeight} onClose={onClose}>
          {children}
        </BottomSheet>
      )}
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  titles: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET_PT,
    justifyContent: 'center',
    gap: 2,
    paddingVertical: SPACING.xs,
  },
  dialogHeader: {
    paddingTop: SPACING.md,
    paddingRight: SPACING.md + TOUCH_TARGET_PT,
    paddingBottom: SPACING.sm,
    paddingLeft: 20,
  },
  closeButton: { position: 'absolute', top: SPACING.md, right: SPACING.md },
});
