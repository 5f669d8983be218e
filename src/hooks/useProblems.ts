import { checkDocument, type NodeKey, type Problem, type ProblemSeverity } from '@terrace/dmn';
import { useDocumentStore, type DocumentState } from '../store/documentStore';

export interface ProblemReport {
  /** Errors first. */
  readonly problems: readonly Problem[];
  readonly errorCount: number;
  readonly warningCount: number;
  /** The worst severity of each element and connection that has a problem. */
  readonly severityByKey: ReadonlyMap<NodeKey, ProblemSeverity>;
}

const NO_PROBLEMS: readonly Problem[] = [];
const reportsByProblems = new WeakMap<readonly Problem[], ProblemReport>();

function listMarkedKeys(problem: Problem): readonly NodeKey[] {
  const elementKeys = problem.elementKey === undefined ? [] : [problem.elementKey];
  switch (problem.code) {
    case 'cycle':
      return [...problem.memberKeys, ...problem.connectionKeys];
    case 'forbiddenRequirement':
      return [...elementKeys, problem.connectionKey];
    default:
      return elementKeys;
  }
}

function createReport(problems: readonly Problem[]): ProblemReport {
  const severityByKey = new Map<NodeKey, ProblemSeverity>();
  for (const problem of problems) {
    for (const key of listMarkedKeys(problem)) {
      if (!severityByKey.has(key)) severityByKey.set(key, problem.severity);
    }
  }
  const errorCount = problems.filter((problem) => problem.severity === 'error').length;
  return { problems, errorCount, warningCount: problems.length - errorCount, severityByKey };
}

function selectProblemReport({ document }: DocumentState): ProblemReport {
  const problems = document === null ? NO_PROBLEMS : checkDocument(document);
  let report = reportsByProblems.get(problems);
  if (report === undefined) {
    report = createReport(problems);
    reportsByProblems.set(problems, report);
  }
  return report;
}

/** The problems of the open document, current with every edit. All callers share one report. */
export function useProblems(): ProblemReport {
  return useDocumentStore(selectProblemReport);
}
