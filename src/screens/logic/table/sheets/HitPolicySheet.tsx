import {
  AGGREGATIONS,
  getHitPolicyBadge,
  HIT_POLICIES,
  setHitPolicy,
  type Aggregation,
  type DecisionTable,
  type HitPolicy,
} from '@terrace/dmn';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { Icon } from '../../../../components/Icon';
import { Sheet } from '../../../../components/overlays/Sheet';
import { Touchable } from '../../../../components/Touchable';
import { useScrollDivider } from '../../../../hooks/useScrollDivider';
import { createThemedStyles, RADIUS, SPACING, TOUCH_TARGET_PT } from '../../../../theme';
import { hideLogicSheet, showLogicSheet } from '../../logicStore';
import { editTable } from '../editTable';
import { HitPolicyBadge } from '../HitPolicyBadge';
import { isRankingPolicy } from '../tableStructure';

function changeHitPolicy(hitPolicy: HitPolicy, aggregation: Aggregation | undefined): void {
  editTable('logic.commands.hitPolicy', setHitPolicy, { hitPolicy, aggregation });
}

function PolicyTile({ table, hitPolicy }: { readonly table: DecisionTable; readonly hitPolicy: HitPolicy }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSelected = table.hitPolicy === hitPolicy;
  const name = t(`export.document.hitPolicies.${hitPolicy}`);
  const explanation = t(`logic.hitPolicy.explanations.${hitPolicy}`);
  return (
    <Touchable
      role="radio"
      label={name}
      accessibilityHint={explanation}
      aria-checked={isSelected}
      disabled={!table.isEditable && !isSelected}
      onPress={() => changeHitPolicy(hitPolicy, table.aggregation)}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <View style={styles.tileHeading}>
        <HitPolicyBadge text={getHitPolicyBadge({ ...table, hitPolicy })} size={28} isFilled={isSelected} />
        <AppText variant="bodyStrong" style={styles.tileName}>
          {name}
        </AppText>
      </View>
      <AppText variant="caption" color="textSecondary">
        {explanation}
      </AppText>
      {isSelected && (
        <View style={hitPolicy === 'COLLECT' ? styles.wideTileMark : styles.tileMark}>
          <Icon name="check-circle" color="primary" size={20} />
        </View>
      )}
    </Touchable>
  );
}

function AggregationChoice({ table }: { readonly table: DecisionTable }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <AppText variant="captionStrong" color="textSecondary" style={styles.heading}>
        {t('logic.hitPolicy.combineWith')}
      </AppText>
      <View role="radiogroup" aria-label={t('logic.hitPolicy.combineWith')} style={styles.aggregations}>
        {[undefined, ...AGGREGATIONS].map((aggregation) => {
          const isSelected = table.aggregation === aggregation;
          const label = t(
            aggregation ? `export.document.aggregations.${aggregation}` : 'logic.hitPolicy.noAggregation',
          );
          return (
            <Touchable
              key={aggregation ?? 'none'}
              role="radio"
              label={label}
              aria-checked={isSelected}
              disabled={!table.isEditable && !isSelected}
              onPress={() => changeHitPolicy('COLLECT', aggregation)}
              style={[styles.aggregation, isSelected && styles.selectedAggregation]}
            >
              {isSelected && <Icon name="check" color="onPrimary" size={14} />}
              <AppText variant="captionStrong" color={isSelected ? 'onPrimary' : 'text'}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

export function HitPolicySheet({ table }: { readonly table: DecisionTable }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { divider, scrollProps } = useScrollDivider();
  const scrollViewRef = useRef<ScrollView>(null);
  const isCollect = table.hitPolicy === 'COLLECT';
  return (
    <Sheet title={t('logic.commands.hitPolicy')} subtitle={t('logic.hitPolicy.subtitle')} onClose={hideLogicSheet}>
      {divider}
      <ScrollView
        {...scrollProps}
        ref={scrollViewRef}
        contentContainerStyle={styles.content}
        onContentSizeChange={() => isCollect && scrollViewRef.current?.scrollToEnd({ animated: false })}
      >
        <View role="radiogroup" aria-label={t('logic.commands.hitPolicy')} style={styles.tiles}>
          {HIT_POLICIES.map((hitPolicy) => (
            <PolicyTile key={hitPolicy} table={table} hitPolicy={hitPolicy} />
          ))}
        </View>
        {isCollect && <AggregationChoice table={table} />}
        {isRankingPolicy(table) && table.isEditable && (
          <Banner icon="sort-variant" message={t('logic.hitPolicy.ranking')} style={styles.banner}>
            <Button
              variant="text"
              label={t('logic.hitPolicy.editRanking')}
              onPress={() => showLogicSheet({ name: 'column', kind: 'output', columnIndex: 0 })}
            />
          </Banner>
        )}
      </ScrollView>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { padding: 20, paddingTop: SPACING.sm, gap: SPACING.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: 6,
    padding: 10,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  tileHeading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  // On the border of a narrow tile, where it takes no width from the name.
  tileMark: {
    position: 'absolute',
    top: -SPACING.sm,
    right: -6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  wideTileMark: { position: 'absolute', top: 14, right: 10 },
  tileName: { flex: 1 },
  heading: { marginTop: SPACING.xs },
  aggregations: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  aggregation: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: TOUCH_TARGET_PT,
    minHeight: TOUCH_TARGET_PT,
    paddingHorizontal: 6,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  selectedAggregation: { borderColor: colors.primary, backgroundColor: colors.primary },
  banner: { paddingRight: 0 },
}));
