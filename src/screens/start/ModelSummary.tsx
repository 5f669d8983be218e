import type { FileReference } from '@terrace/services';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { DiagramThumbnail } from '../../components/scene/DiagramThumbnail';
import { getBaseName } from '../../files/documentTitle';
import { useSettingsStore } from '../../store/settingsStore';
import { createThemedStyles, RADIUS, SPACING, TOUCH_TARGET_PT } from '../../theme';
import { formatModifiedDate } from './formatModifiedDate';

const ROW_THUMBNAIL_SIZE = { width: 94, height: 66 };
const TILE_THUMBNAIL_ASPECT_RATIO = 1.6;

interface ModelSummaryProps {
  readonly modelName: string;
  readonly thumbnail: string;
  readonly file: FileReference | null;
  readonly modifiedAtMs: number | null;
  readonly isUnavailable?: boolean;
  /** Lays the summary out as a tile of this width, with the thumbnail on top, instead of as a row. */
  readonly tileWidth?: number;
}

/** The file name is left out where it only repeats the model's name. */
function describeLocation(file: FileReference, modelName: string): string {
  const isNameRedundant = file.location !== '' && getBaseName(file) === modelName;
  return [file.location, isNameRedundant ? '' : file.name].filter(Boolean).join(' › ');
}

export function ModelSummary(props: ModelSummaryProps): ReactNode {
  const { modelName, thumbnail, file, modifiedAtMs, isUnavailable, tileWidth } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const formatLocale = useSettingsStore((state) => state.formatLocale);
  const isTile = tileWidth !== undefined;
  const thumbnailSize = isTile
    ? { width: tileWidth, height: Math.round(tileWidth / TILE_THUMBNAIL_ASPECT_RATIO) }
    : ROW_THUMBNAIL_SIZE;
  return (
    <View style={!isTile && styles.row}>
      <View style={[styles.thumbnail, isTile ? styles.tileThumbnail : styles.rowThumbnail]}>
        <DiagramThumbnail thumbnail={thumbnail} {...thumbnailSize} />
      </View>
      <View style={isTile ? styles.tileTexts : styles.rowTexts}>
        <AppText variant="headline" numberOfLines={isTile ? 1 : 2}>
          {modelName}
        </AppText>
        {file !== null && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
            {describeLocation(file, modelName)}
          </AppText>
        )}
        {isUnavailable && (
          <View style={styles.warning}>
            <Icon name="alert" size={14} color="warning" />
            <AppText variant="caption" color="warning" style={styles.warningText}>
              {t('files.start.unavailable')}
            </AppText>
          </View>
        )}
        {!isUnavailable && modifiedAtMs !== null && (
          <AppText variant="caption" color="textSecondary">
            {formatModifiedDate(modifiedAtMs, new Date(), formatLocale)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  thumbnail: { backgroundColor: colors.canvas, borderColor: colors.divider, overflow: 'hidden' },
  rowThumbnail: { borderWidth: 1, borderRadius: RADIUS.field },
  tileThumbnail: { borderBottomWidth: 1 },
  rowTexts: { flex: 1, gap: 1 },
  tileTexts: { gap: 1, padding: SPACING.lg, paddingTop: SPACING.md, paddingRight: TOUCH_TARGET_PT + SPACING.sm },
  warning: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  warningText: { flexShrink: 1 },
}));
