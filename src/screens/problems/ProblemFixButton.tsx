import {
  deleteElements,
  findConnection,
  findElement,
  fixProblem,
  isFixableProblem,
  type CycleProblem,
  type DmnDocument,
  type FixableProblem,
  type NodeKey,
  type Problem,
} from '@terrace/dmn';
import type { TFunction } from 'i18next';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, View, ViewStyle } from 'react-native';
import { Button } from '../../components/Button';
import { showMenuAtView } from '../../components/showMenuAtView';
import { showLogic } from '../logic/showLogic';
import { useDocumentStore } from '../../store/documentStore';
import { applyEdit, offerUndo } from '../../store/history';
import type { MenuItem } from '../../store/overlayStore';
import { formatName } from './describeProblem';

/** The requirements of a longer cycle are easier to choose from on the diagram, which marks all of them. */
const MAX_MENU_ITEM_COUNT = 20;

function applyFix(problem: FixableProblem, t: TFunction): void {
  applyEdit(`review.problems.${problem.code}.fix`, (document) => fixProblem(document, problem));
  offerUndo(t(`review.problems.${problem.code}.fixed`));
}

function listCycleFixes(document: DmnDocument, problem: CycleProblem, t: TFunction): MenuItem[] {
  const getName = (key: NodeKey | undefined): string =>
    formatName((key === undefined ? undefined : findElement(document, key))?.name ?? '', t);

  return problem.connectionKeys.slice(0, MAX_MENU_ITEM_COUNT).map((connectionKey) => {
    const connection = findConnection(document, connectionKey);
    const names = { source: getName(connection?.sourceKey), target: getName(connection?.targetKey) };
    return {
      label: t('review.problems.cycle.requirement', names),
      icon: 'link-variant-off',
      onSelect() {
        applyEdit('review.problems.cycle.fix', (current) => deleteElements(current, { elementKeys: [connectionKey] }));
        offerUndo(t('review.problems.forbiddenRequirement.fixed'));
      },
    };
  });
}

interface ProblemFixButtonProps {
  readonly problem: Problem;
  readonly style: StyleProp<ViewStyle>;
}

/** The other warnings are resolved on the diagram, which their row leads to. */
export function hasFixButton({ severity, code }: Problem): boolean {
  return severity === 'error' || code === 'decisionWithoutLogic';
}

/** Resolves an error in one undo step, or opens the missing logic of a decision. */
export function ProblemFixButton({ problem, style }: ProblemFixButtonProps): ReactNode {
  const { t } = useTranslation();
  const buttonRef = useRef<View>(null);
  const buttonProps = { variant: 'text', icon: 'wrench-outline', style } as const;

  if (isFixableProblem(problem)) {
    const label = t(`review.problems.${problem.code}.fix`);
    return <Button {...buttonProps} label={label} onPress={() => applyFix(problem, t)} />;
  }
  const { elementKey } = problem;
  if (problem.code === 'decisionWithoutLogic' && elementKey !== undefined) {
    const openLogic = (): void => showLogic({ elementKey });
    return <Button {...buttonProps} icon="table-plus" label={t('logic.edits.addLogic')} onPress={openLogic} />;
  }
  if (problem.code !== 'cycle') return null;

  const label = t('review.problems.cycle.fix');
  const showRequirements = (): void => {
    const { document } = useDocumentStore.getState();
    if (document) showMenuAtView(buttonRef.current, { title: label, sections: [listCycleFixes(document, problem, t)] });
  };
  return <Button {...buttonProps} ref={buttonRef} label={label} onPress={showRequirements} />;
}
