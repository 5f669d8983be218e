import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { commitPendingInput, selectIsReadOnly, useDocumentStore } from '../store/documentStore';
import { createThemedStyles, RADIUS, SPACING, TOUCH_TARGET_PT } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { TypePicker } from './TypePicker';

interface TypeFieldProps {
  readonly label?: string;
  /** Shown as the file writes it. */
  readonly typeRef: string | undefined;
  readonly readOnly?: boolean;
  /** For a field that lies on the screen's background rather than on a sheet or a pane. */
  readonly isOutlined?: boolean;
  /** `typeName` is undefined for "No type". */
  onChange(typeName: string | undefined): void;
}

/** A labeled field that shows a type and opens the type picker. */
export function TypeField({ label, typeRef, readOnly, isOutlined, onChange }: TypeFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isReadOnly = useDocumentStore(selectIsReadOnly) || readOnly;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const fieldLabel = label ?? t('editor.type.label');
  const typeText = typeRef || t('editor.type.none');
  const value = (
    <AppText
      variant={typeRef ? 'code' : 'body'}
      color={typeRef ? 'text' : 'textSecondary'}
      numberOfLines={isReadOnly ? undefined : 2}
      style={styles.value}
    >
      {typeText}
    </AppText>
  );

  function openPicker(): void {
    commitPendingInput();
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" color="textSecondary" aria-hidden={!isReadOnly}>
        {fieldLabel}
      </AppText>
      {isReadOnly ? (
        <View style={styles.staticValue}>{value}</View>
      ) : (
        <Touchable
          label={t('editor.type.fieldLabel', { label: fieldLabel, type: typeText })}
          onPress={openPicker}
          style={[styles.box, isOutlined && styles.outlined]}
        >
          {value}
          <Icon name="unfold-more-horizontal" size={20} />
        </Touchable>
      )}
      {isPickerOpen && <TypePicker typeRef={typeRef} onChange={onChange} onClose={() => setIsPickerOpen(false)} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_PT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceVariant,
  },
  outlined: { borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  staticValue: { flexDirection: 'row' },
  value: { flex: 1 },
}));
