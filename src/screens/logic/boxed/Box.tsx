import { containsExpression, type Expression, type Variable } from '@terrace/dmn';
import { useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import type { IconName } from '../../../components/Icon';
import { createThemedStyles, SPACING, TOUCH_TARGET_PT } from '../../../theme';
import { AvailableWidthContext, RevealTargetContext } from './boxContexts';

const PAGE_SIZE = 20;

/** Every box draws its top and left border, so that neighbors and nested boxes share single lines. */
export const useBoxStyles = createThemedStyles(({ colors }) => ({
  stack: { flexGrow: 1 },
  row: { flexGrow: 1, flexDirection: 'row' },
  box: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_PT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderLeftWidth: 1,
    borderColor: colors.divider,
  },
  label: { backgroundColor: colors.surfaceVariant },
  // At the top, where it is in view as a tall row begins.
  rowLabel: { justifyContent: 'flex-start', paddingVertical: SPACING.md },
  revealFrame: { ...StyleSheet.absoluteFill, borderWidth: 2, borderColor: colors.selection, pointerEvents: 'none' },
  revealed: { backgroundColor: colors.selectionContainer },
  heading: { backgroundColor: colors.bkmFill },
  button: {
    justifyContent: 'flex-start',
    borderRadius: 0,
    borderTopWidth: 1,
    borderLeftWidth: 1,
    borderColor: colors.divider,
  },
}));

/** The name of a context entry, a binding or a relation column, above its type. */
export function VariableLabel({ variable }: { readonly variable: Variable | undefined }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <AppText variant="captionStrong" color={variable ? 'text' : 'textSecondary'}>
        {variable ? variable.name || t('common.unnamed') : t('logic.boxed.result')}
      </AppText>
      {!!variable?.typeRef && (
        <AppText variant="codeTiny" color="textSecondary">
          {variable.typeRef}
        </AppText>
      )}
    </>
  );
}

interface LabeledRowProps {
  readonly label: ReactNode;
  readonly labelWidth: number;
  readonly children: ReactNode;
}

export function LabeledRow({ label, labelWidth, children }: LabeledRowProps): ReactNode {
  const styles = useBoxStyles();
  const availableWidth = useContext(AvailableWidthContext);
  return (
    <View style={styles.row}>
      <View style={[styles.box, styles.label, styles.rowLabel, { width: labelWidth }]}>{label}</View>
      <AvailableWidthContext value={availableWidth - labelWidth}>{children}</AvailableWidthContext>
    </View>
  );
}

interface PagedListProps<Item> {
  readonly items: readonly Item[];
  getExpression(item: Item): Expression | undefined;
  renderItem(item: Item, index: number): ReactNode;
}

/** Renders the first items, or those around a revealed one, and more on request. A long list would block the screen. */
export function PagedList<Item>({ items, getExpression, renderItem }: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const styles = useBoxStyles();
  const target = useContext(RevealTargetContext);
  const [{ start, end }, setShownRange] = useState(() => {
    const index = target ? items.findIndex((item) => containsExpression(getExpression(item), target.expressionKey)) : 0;
    const startIndex = index < PAGE_SIZE ? 0 : index - PAGE_SIZE / 2;
    return { start: startIndex, end: startIndex + PAGE_SIZE };
  });

  function renderMoreButton(icon: IconName, count: number, onPress: () => void): ReactNode {
    const label = t('logic.boxed.showMore', { count });
    return count > 0 && <Button variant="text" icon={icon} label={label} onPress={onPress} style={styles.button} />;
  }

  return (
    <>
      {renderMoreButton('chevron-up', start, () => setShownRange({ start: Math.max(0, start - 2 * PAGE_SIZE), end }))}
      {items.slice(start, end).map((item, offset) => renderItem(item, start + offset))}
      {renderMoreButton('chevron-down', items.length - end, () => setShownRange({ start, end: end + 2 * PAGE_SIZE }))}
    </>
  );
}
