import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { createThemedStyles, RADIUS, SPACING, useTheme } from '../../theme';
import type { ExportFormat } from './exportStore';
import { FORMAT_ICONS } from './FormatPicker';
import type { PngPicture } from './pngPicture';
import type { ExportStatus } from './useExportJob';

/** A native error can carry a stack trace, which would push the button off the screen. */
const MAX_CAUSE_LENGTH = 160;

interface ExportActionsProps {
  readonly format: ExportFormat;
  readonly status: ExportStatus;
  readonly picture: PngPicture;
  onStart(): void;
  onCancel(): void;
}

function ExportProgress({ format, status, onCancel }: ExportActionsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const isPreparing = status.kind === 'preparing';
  const percent = isPreparing && status.progress !== undefined ? Math.round(status.progress * 100) : undefined;
  const message = isPreparing ? t(`export.formats.${format}.preparing`) : t('export.waiting');
  return (
    <View style={styles.progressRow}>
      {percent === undefined && <ActivityIndicator color={colors.primary} aria-label={message} />}
      <View style={styles.progress}>
        <AppText role="status" variant="bodyStrong">
          {message}
        </AppText>
        {percent !== undefined && (
          <View
            role="progressbar"
            aria-label={message}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.progressTrack}
          >
            <View style={[styles.progressFill, { width: `${percent}%` }]} />
          </View>
        )}
      </View>
      {isPreparing && <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />}
    </View>
  );
}

function ExportNotice({ format, status, picture }: ExportActionsProps): ReactNode {
  const { t } = useTranslation();
  if (status.kind === 'failed') {
    const message = t('export.failedDetail', { cause: status.cause.slice(0, MAX_CAUSE_LENGTH) });
    return <Banner icon="close-octagon" tone="error" title={t(`export.formats.${format}.failed`)} message={message} />;
  }
  if (status.kind === 'canceled') return <Banner icon="information-outline" message={t('export.canceled')} />;
  if (format !== 'png') return null;
  if (picture.scene.items.length === 0) return <Banner icon="information-outline" message={t('export.emptyPng')} />;
  if (picture.isLegible) return null;
  return <Banner icon="alert" tone="warning" message={t(picture.hasLabels ? 'export.smallText' : 'export.noText')} />;
}

/** The main button with what the user needs to know before pressing it, or the progress that takes its place. */
export function ExportActions(props: ExportActionsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { format, status, picture, onStart } = props;
  return (
    <View style={[styles.actions, { paddingBottom: insets.bottom + SPACING.lg }]}>
      {status.kind === 'preparing' || status.kind === 'waiting' ? (
        <ExportProgress {...props} />
      ) : (
        <>
          <ExportNotice {...props} />
          <Button
            isLarge
            icon={format === 'print' ? FORMAT_ICONS.print : 'export-variant'}
            label={t(`export.formats.${format}.action`)}
            disabled={format === 'png' && picture.scene.items.length === 0}
            onPress={onStart}
          />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  actions: {
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  progressRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, minHeight: 52 },
  progress: { flex: 1, gap: SPACING.sm },
  progressTrack: { borderRadius: RADIUS.pill, backgroundColor: colors.divider },
  progressFill: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
