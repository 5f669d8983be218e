import type { Problem } from '@terrace/dmn';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { ElementGlyph } from '../../components/scene/ElementGlyph';
import { SEVERITY_ICONS } from '../../components/severityIcons';
import { Touchable } from '../../components/Touchable';
import { revealLocation } from '../../navigation/revealLocation';
import { selectIsReadOnly, useDocumentStore } from '../../store/documentStore';
import { SPACING, TOUCH_TARGET_PT } from '../../theme';
import { describeProblem, formatName } from './describeProblem';
import { hasFixButton, ProblemFixButton } from './ProblemFixButton';

const BADGE_SIZE_PT = 36;
const FIX_AREA_HEIGHT_PT = TOUCH_TARGET_PT + SPACING.xs;

export function ProblemRow({ problem }: { readonly problem: Problem }): ReactNode {
  const { t } = useTranslation();
  const isReadOnly = useDocumentStore(selectIsReadOnly);
  const { severity, elementKey, elementKind } = problem;
  const { message, advice } = describeProblem(problem, t);
  const severityLabel = t(`review.problems.severities.${severity}`);
  const elementName = elementKind ? formatName(problem.elementName, t) : t('review.problems.wholeModel');
  const hasFix = hasFixButton(problem) && !isReadOnly;
  const rowStyle = [styles.row, hasFix && styles.rowWithFix];

  const content = (
    <>
      <IconBadge icon={SEVERITY_ICONS[severity]} tone={severity} size={BADGE_SIZE_PT} />
      <View style={styles.texts}>
        <AppText variant="captionStrong" color={severity}>
          {severityLabel}
        </AppText>
        <AppText>{message}</AppText>
        {!isReadOnly && (
          <AppText variant="caption" color="textSecondary">
            {advice}
          </AppText>
        )}
        <View style={styles.element}>
          {elementKind ? <ElementGlyph kind={elementKind} /> : <Icon name="sitemap-outline" color="textSecondary" />}
          <AppText variant="caption" color="textSecondary" numberOfLines={2} style={styles.elementName}>
            {elementName}
          </AppText>
        </View>
      </View>
    </>
  );
  return (
    <>
      {elementKey === undefined ? (
        <View style={rowStyle}>{content}</View>
      ) : (
        <Touchable
          label={t('review.problems.row', { severity: severityLabel, message, element: elementName })}
          accessibilityHint={advice}
          onPress={() => revealLocation(elementKey, problem)}
          style={rowStyle}
        >
          {content}
          <View style={styles.chevron}>
            <Icon name="chevron-right" color="textSecondary" />
          </View>
        </Touchable>
      )}
      {hasFix && <ProblemFixButton problem={problem} style={styles.fixButton} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md, paddingRight: SPACING.sm },
  // The button is no child of the row, which is a button itself, but lies over this padding.
  rowWithFix: { paddingBottom: FIX_AREA_HEIGHT_PT + SPACING.xs },
  texts: { flex: 1, gap: 2 },
  element: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.xs },
  elementName: { flex: 1 },
  chevron: { alignSelf: 'center' },
  // The button's icon lines up with the element's glyph above it.
  fixButton: {
    alignSelf: 'flex-start',
    margin: SPACING.xs,
    marginTop: -FIX_AREA_HEIGHT_PT,
    marginLeft: BADGE_SIZE_PT + SPACING.md + SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
});
