import type { CycleProblem, Problem } from '@terrace/dmn';
import type { TFunction } from 'i18next';

/** A longer cycle names only its first members. */
const MAX_CYCLE_NAME_COUNT = 3;
/** Text from the file is cut at this length, so that the sentence around it stays readable. */
const MAX_QUOTED_LENGTH = 80;

interface ProblemDescription {
  /** What is wrong. */
  readonly message: string;
  /** What to do about it. */
  readonly advice: string;
}

export function formatName(name: string, t: TFunction): string {
  const characters = [...name.replace(/\s+/g, ' ').trim()];
  if (characters.length === 0) return t('common.unnamed');
  return characters.slice(0, MAX_QUOTED_LENGTH).join('') + (characters.length > MAX_QUOTED_LENGTH ? '…' : '');
}

function describeCycle({ memberNames }: CycleProblem, t: TFunction): string {
  const [first, second, third] = memberNames.slice(0, MAX_CYCLE_NAME_COUNT).map((name) => formatName(name, t));
  switch (memberNames.length) {
    case 1:
      return t('review.problems.cycle.single', { first });
    case 2:
      return t('review.problems.cycle.pair', { first, second });
    case 3:
      return t('review.problems.cycle.triple', { first, second, third });
    default:
      return t('review.problems.cycle.many', { first, second, count: memberNames.length - 2 });
  }
}

function getMessage(problem: Problem, t: TFunction): string {
  switch (problem.code) {
    case 'missingReference': {
      const reference = problem.href.replace(/^#/, '');
      return reference === ''
        ? t('review.problems.missingReference.empty')
        : t(`review.problems.missingReference.${problem.referenceKind}`, { reference: formatName(reference, t) });
    }
    case 'forbiddenRequirement':
      return t(`review.problems.forbiddenRequirement.${problem.requirementKind}`, {
        source: formatName(problem.sourceName, t),
        target: formatName(problem.elementName, t),
      });
    case 'cycle':
      return describeCycle(problem, t);
    case 'duplicateId':
      return t('review.problems.duplicateId.message', {
        id: formatName(problem.duplicateId, t),
        count: problem.nodeKeys.length,
      });
    case 'ruleColumnMismatch':
      return t('review.problems.ruleColumnMismatch.message', {
        ruleNumber: problem.cell.ruleIndex + 1,
        cells: t(`review.problems.ruleColumnMismatch.cells.${problem.columnKind}`, { count: problem.entryCount }),
        columns: t(`review.problems.ruleColumnMismatch.columns.${problem.columnKind}`, { count: problem.columnCount }),
      });
    default:
      return t(`review.problems.${problem.code}.message`);
  }
}

export function describeProblem(problem: Problem, t: TFunction): ProblemDescription {
  return { message: getMessage(problem, t), advice: t(`review.problems.${problem.code}.advice`) };
}
