import type { DecisionTable, Expression } from '@terrace/dmn';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { createThemedStyles, SPACING } from '../../../theme';
import { ExpressionBox } from './ExpressionBox';
import { OpenTableContext } from './TableBox';

interface BoxedViewProps {
  readonly expression: Expression;
  onOpenTable(table: DecisionTable): void;
}

/** The read-only view of every expression that is neither a decision table nor a literal. */
export function BoxedView({ expression, onOpenTable }: BoxedViewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const padding = useIsWideLayout() ? SPACING.xl : SPACING.md;
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView contentContainerStyle={{ gap: padding, paddingTop: padding, paddingBottom: padding + bottom }}>
      <Banner
        icon="lock-outline"
        title={t('logic.boxed.noticeTitle')}
        message={t('logic.boxed.notice')}
        style={{ marginHorizontal: padding }}
      />
      <ScrollView horizontal contentContainerStyle={[styles.content, { paddingHorizontal: padding }]}>
        <Card style={styles.content}>
          <View style={styles.boxes}>
            <OpenTableContext value={onOpenTable}>
              <ExpressionBox expression={expression} />
            </OpenTableContext>
          </View>
        </Card>
      </ScrollView>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(() => ({
  content: { flexGrow: 1 },
  // The card's border replaces the outer borders of the boxes.
  boxes: { marginTop: -1, marginLeft: -1 },
}));
