import type { DecisionTable, Expression, NodeKey } from '@terrace/dmn';
import { useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { createThemedStyles, SPACING } from '../../../theme';
import { AvailableWidthContext, RevealTargetContext } from './boxContexts';
import { ExpressionBox } from './ExpressionBox';
import { OpenTableContext } from './TableBox';

/** How much stays visible above a revealed box, besides the height of the notice. */
const REVEAL_MARGIN_PT = 120;

interface BoxedViewProps {
  readonly expression: Expression;
  /** The nested expression to highlight and scroll to. */
  readonly revealedKey: NodeKey | undefined;
  onOpenTable(table: DecisionTable): void;
}

/** The read-only view of every expression that is neither a decision table nor a literal. */
export function BoxedView({ expression, revealedKey, onOpenTable }: BoxedViewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const padding = useIsWideLayout() ? SPACING.xl : SPACING.md;
  const { bottom, left, right } = useSafeAreaInsets();
  const availableWidth = useWindowDimensions().width - left - right - 2 * padding;
  const verticalScrollRef = useRef<ScrollView>(null);
  const horizontalScrollRef = useRef<ScrollView>(null);
  const boxesRef = useRef<View>(null);
  const hasScrolledRef = useRef(false);

  const revealTarget = useMemo(() => {
    function scrollToBox(box: View): void {
      if (boxesRef.current === null || hasScrolledRef.current) {
        return;
      }
      hasScrolledRef.current = true;
      box.measureLayout(boxesRef.current, (x, y, width) => {
        const offsetX = Math.max(0, Math.min(x, x + width - availableWidth));
        horizontalScrollRef.current?.scrollTo({ x: offsetX, animated: false });
        verticalScrollRef.current?.scrollTo({ y: Math.max(0, y - REVEAL_MARGIN_PT), animated: false });
      });
    }
    return revealedKey === undefined ? null : { expressionKey: revealedKey, scrollToBox };
  }, [revealedKey, availableWidth]);

  return (
    <ScrollView
      ref={verticalScrollRef}
      contentContainerStyle={{ gap: padding, paddingTop: padding, paddingBottom: padding + bottom }}
    >
      <Banner
        icon="lock-outline"
        title={t('logic.boxed.noticeTitle')}
        message={t('logic.boxed.notice')}
        style={{ marginHorizontal: padding }}
      />
      <ScrollView
        ref={horizontalScrollRef}
        horizontal
        contentContainerStyle={[styles.content, { paddingHorizontal: padding }]}
      >
        <Card style={styles.content}>
          <View ref={boxesRef} collapsable={false} style={styles.boxes}>
            <OpenTableContext value={onOpenTable}>
              <RevealTargetContext value={revealTarget}>
                <AvailableWidthContext value={availableWidth}>
                  <ExpressionBox expression={expression} />
                </AvailableWidthContext>
              </RevealTargetContext>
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
