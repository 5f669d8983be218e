import type { Problem } from '@terrace/dmn';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { backToModelCommand } from '../../commands/reviewCommands';
import { CommandButton } from '../../components/CommandButton';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { IconBadge } from '../../components/IconBadge';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useProblems } from '../../hooks/useProblems';
import { useProblemSummary } from '../../hooks/useProblemSummary';
import { ProblemRow } from './ProblemRow';

const SEVERITIES = ['error', 'warning'] as const;

const getProblemKey = (problem: Problem): string => problem.id;
const renderProblem = (problem: Problem): ReactNode => <ProblemRow problem={problem} />;

export function ProblemsScreen(): ReactNode {
  const { t } = useTranslation();
  const { problems } = useProblems();
  const summary = useProblemSummary();
  const groups = useMemo(
    () =>
      SEVERITIES.map((severity) => ({
        key: severity,
        title: t(`review.problems.groups.${severity}`),
        items: problems.filter((problem) => problem.severity === severity),
      })),
    [problems, t],
  );
  return (
    <Screen>
      <ScreenHeader title={t('review.problems.title')} subtitle={problems.length > 0 ? summary : undefined} />
      {problems.length > 0 ? (
        <GroupedList groups={groups} getItemKey={getProblemKey} renderItem={renderProblem} />
      ) : (
        <EmptyState
          illustration={<IconBadge icon="check-circle-outline" tone="info" size={64} />}
          title={t('review.problems.none')}
          message={t('review.problems.noneDetail')}
        >
          <CommandButton variant="secondary" command={backToModelCommand} />
        </EmptyState>
      )}
    </Screen>
  );
}
