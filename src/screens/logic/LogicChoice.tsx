import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { addLogic, type EditableLogicKind } from '../../commands/table/logicCommands';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { Touchable } from '../../components/Touchable';
import { selectIsReadOnly, useDocumentStore } from '../../store/documentStore';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { useEditsInCell } from './table/editing/useEditsInCell';

function ChoiceCard({ kind }: { readonly kind: EditableLogicKind }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isReadOnly = useDocumentStore(selectIsReadOnly);
  const isTable = kind === 'decisionTable';
  const takesFocus = useEditsInCell() && isTable;
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (takesFocus) {
      viewRef.current?.focus();
    }
  }, [takesFocus]);
  const name = t(`editor.expressionKinds.${kind}`);
  return (
    <Touchable
      ref={viewRef}
      label={name}
      accessibilityHint={t(`logic.choice.${kind}`)}
      disabled={isReadOnly}
      onPress={() => addLogic(kind)}
      style={styles.card}
    >
      <IconBadge icon={isTable ? 'table' : 'function-variant'} tone={isTable ? 'primary' : 'info'} size={52} />
      <View style={styles.cardText}>
        <AppText variant="headline">{name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t(`logic.choice.${kind}`)}
        </AppText>
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  );
}

/** The empty state of a decision or a BKM: the two kinds of logic that Terrace edits. */
export function LogicChoice(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isReadOnly = useDocumentStore(selectIsReadOnly);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <AppText variant="title" role="heading" aria-level={2} style={styles.centered}>
        {t('logic.choice.title')}
      </AppText>
      <AppText color="textSecondary" style={[styles.centered, styles.message]}>
        {t(isReadOnly ? 'logic.choice.readOnlyMessage' : 'logic.choice.message')}
      </AppText>
      <ChoiceCard kind="decisionTable" />
      <ChoiceCard kind="literal" />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingBottom: 96,
  },
  centered: { textAlign: 'center' },
  message: { marginTop: -SPACING.xs, marginBottom: SPACING.md, maxWidth: 260 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    width: '100%',
    maxWidth: 440,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  cardText: { flex: 1, gap: 2 },
}));
