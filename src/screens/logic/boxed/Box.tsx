import type { Variable } from '@terrace/dmn';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { createThemedStyles, SPACING, TOUCH_TARGET_PT } from '../../../theme';

const PAGE_SIZE = 20;

/** Every box draws its top and left border, so that neighbours and nested boxes share single lines. */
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

interface LabelledRowProps {
  readonly label: ReactNode;
  readonly labelWidth: number;
  readonly children: ReactNode;
}

export function LabelledRow({ label, labelWidth, children }: LabelledRowProps): ReactNode {
  const styles = useBoxStyles();
  return (
    <View style={styles.row}>
      <View style={[styles.box, styles.label, styles.rowLabel, { width: labelWidth }]}>{label}</View>
      {children}
    </View>
  );
}

interface PagedListProps<Item> {
  readonly items: readonly Item[];
  renderItem(item: Item, index: number): ReactNode;
}

/** Renders the first items, and more on request, so that a long list cannot block the screen. */
export function PagedList<Item>({ items, renderItem }: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const styles = useBoxStyles();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  return (
    <>
      {items.slice(0, shownCount).map(renderItem)}
      {items.length > shownCount && (
        <Button
          variant="text"
          icon="chevron-down"
          label={t('logic.boxed.showMore', { count: items.length - shownCount })}
          onPress={() => setShownCount(shownCount + 2 * PAGE_SIZE)}
          style={styles.button}
        />
      )}
    </>
  );
}
