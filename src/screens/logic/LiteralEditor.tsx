import { setLiteralText, setLiteralType, type LiteralExpression } from '@terrace/dmn';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { TypeField } from '../../components/TypeField';
import { useDraftText } from '../../hooks/useDraftText';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useScreenKeyPresses } from '../../hooks/useScreenKeyPresses';
import { applyEdit } from '../../store/history';
import { createThemedStyles, RADIUS, SPACING, TEXT_STYLES } from '../../theme';
import { FeelInput, type FeelInputHandle } from './feel/FeelInput';
import { NameChips } from './feel/NameChips';
import { SymbolKeys } from './feel/SymbolKeys';
import { useEditsInCell } from './table/editing/useEditsInCell';
import { useIsLogicInFront } from './useIsLogicInFront';

export function LiteralEditor({ literal }: { readonly literal: LiteralExpression }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const hasKeyboard = useEditsInCell();
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const inputRef = useRef<FeelInputHandle>(null);
  const [isFocused, setIsFocused] = useState(false);
  const { key: literalKey, isEditable } = literal;
  const { text, changeText, commitDraft } = useDraftText(literal.text, {
    labelKey: 'logic.edits.editExpression',
    applyText: (document, typedText) => setLiteralText(document, { literalKey, text: typedText }),
  });

  const needsFocus = isEditable && (hasKeyboard || literal.text === '');
  const isInFront = useIsLogicInFront();

  // The menu that replaced the logic still holds the focus when the input mounts.
  useEffect(() => {
    if (needsFocus && isInFront) {
      inputRef.current?.focus();
    }
  }, [needsFocus, isInFront]);

  function changeType(typeName: string | undefined): void {
    applyEdit('logic.edits.editExpression', (document) => setLiteralType(document, { literalKey, typeName }));
  }

  function finishEditing(): void {
    commitDraft();
    inputRef.current?.blur();
  }

  useScreenKeyPresses('Logic', ({ key }) => {
    if (key === 'Escape' && isFocused) {
      finishEditing();
    }
    return key === 'Escape' && isFocused;
  });

  const keys = isEditable && (
    <View style={[styles.keys, !isWide && !isKeyboardVisible && { paddingBottom: bottom + SPACING.xs }]}>
      <NameChips onSelect={(name) => inputRef.current?.insertText(name)} />
      <View style={styles.symbolRow}>
        <View style={styles.fill}>
          <SymbolKeys dialect="expression" inputRef={inputRef} />
        </View>
        {isKeyboardVisible && (
          <IconButton
            icon="check"
            color="onPrimary"
            label={t('common.done')}
            onPress={finishEditing}
            style={styles.doneButton}
          />
        )}
      </View>
    </View>
  );

  return (
    <View style={styles.fill}>
      <View style={[styles.form, isWide && styles.wideForm, !isEditable && { paddingBottom: bottom + SPACING.lg }]}>
        {(isWide || !isKeyboardVisible) && (
          <View style={isWide && styles.wideTypeField}>
            <TypeField isOutlined typeRef={literal.typeRef} onChange={changeType} />
          </View>
        )}
        <View style={[styles.field, isWide && styles.wideField]}>
          <AppText variant="captionStrong" color="textSecondary" aria-hidden>
            {t('logic.literal.label')}
          </AppText>
          <View style={[styles.frame, isFocused && styles.focusedFrame]}>
            <FeelInput
              ref={inputRef}
              label={t('logic.literal.label')}
              subjectKey={String(literalKey)}
              value={text}
              dialect="expression"
              placeholder={isEditable ? t('logic.literal.placeholder') : undefined}
              readOnly={!isEditable}
              autoFocus={needsFocus}
              textStyle={styles.text}
              frameStyle={styles.fill}
              onChangeText={changeText}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
            />
            {isWide && keys}
          </View>
        </View>
      </View>
      {!isWide && keys}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  form: { flex: 1, gap: SPACING.md, padding: SPACING.lg },
  wideForm: { width: '100%', maxWidth: 960, alignSelf: 'center', gap: SPACING.lg, padding: SPACING.xl },
  wideTypeField: { maxWidth: 320 },
  field: { flex: 1, gap: 6 },
  wideField: { maxHeight: 560 },
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  focusedFrame: { borderColor: colors.selection, boxShadow: `0 0 0 1px ${colors.selection}` },
  text: {
    ...TEXT_STYLES.code,
    lineHeight: 24,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
  },
  keys: {
    paddingVertical: SPACING.xs,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  symbolRow: { flexDirection: 'row' },
  doneButton: { marginHorizontal: SPACING.sm, backgroundColor: colors.primary },
}));
