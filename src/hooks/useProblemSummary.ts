import { useTranslation } from 'react-i18next';
import { useProblems } from './useProblems';

/** Returns the counts in words, such as "2 errors · 1 warning". */
export function useProblemSummary(): string {
  const { t } = useTranslation();
  const { errorCount, warningCount } = useProblems();
  const counts = [
    errorCount > 0 && t('review.problems.errorCount', { count: errorCount }),
    warningCount > 0 && t('review.problems.warningCount', { count: warningCount }),
  ];
  return counts.filter(Boolean).join(' · ') || t('review.problems.none');
}
