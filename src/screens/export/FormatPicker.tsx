import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon, type IconName } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../theme';
import { EXPORT_FORMATS, type ExportFormat } from './exportStore';

export const FORMAT_ICONS: Readonly<Record<ExportFormat, IconName>> = {
  pdf: 'file-document-outline',
  png: 'image-outline',
  print: 'printer-outline',
};

interface FormatPickerProps {
  readonly selectedFormat: ExportFormat;
  readonly isDisabled: boolean;
  onSelect(format: ExportFormat): void;
}

export function FormatPicker({ selectedFormat, isDisabled, onSelect }: FormatPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card role="radiogroup" aria-label={t('export.format')}>
      {EXPORT_FORMATS.map((format, index) => {
        const isSelected = format === selectedFormat;
        const name = t(`export.formats.${format}.name`);
        const description = t(`export.formats.${format}.description`);
        return (
          <Fragment key={format}>
            {index > 0 && <Divider />}
            <Touchable
              role="radio"
              aria-checked={isSelected}
              label={name}
              accessibilityHint={description}
              disabled={isDisabled && !isSelected}
              onPress={() => isSelected || onSelect(format)}
              style={styles.row}
            >
              <IconBadge icon={FORMAT_ICONS[format]} />
              <View style={styles.texts}>
                <AppText variant="bodyStrong">{name}</AppText>
                <AppText variant="caption" color="textSecondary">
                  {description}
                </AppText>
              </View>
              <Icon name={isSelected ? 'check-circle' : 'circle-outline'} color={isSelected ? 'primary' : 'outline'} />
            </Touchable>
          </Fragment>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  texts: { flex: 1 },
});
