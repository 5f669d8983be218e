import { getLogic, type Expression, type NodeKey } from '@terrace/dmn';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openLogic } from '../../../commands/diagram/editCommands';
import type { IconName } from '../../../components/Icon';
import { selectIsReadOnly } from '../../../store/documentStore';
import { ActionCard } from '../panels/ActionCard';
import { useEditorState } from '../useEditorState';

/** More than the card's two lines can show. */
const PREVIEW_LENGTH = 120;

interface LogicSummary {
  readonly icon: IconName;
  readonly title: string;
  readonly summary: string;
  readonly isSummaryCode?: boolean;
}

function summarizeLogic(expression: Expression | undefined, t: TFunction): LogicSummary {
  if (expression === undefined) {
    const summary = t('editor.properties.logic.addDescription');
    return { icon: 'table-plus', title: t('editor.properties.logic.add'), summary };
  }
  const title = t(`editor.expressionKinds.${expression.kind}`);
  if (expression.kind === 'decisionTable') {
    const hitPolicy = t(`export.document.hitPolicies.${expression.hitPolicy}`);
    const summary = t('editor.properties.logic.tableSummary', { hitPolicy, count: expression.rules.length });
    return { icon: 'table', title, summary };
  }
  if (expression.kind === 'literal') {
    const preview = expression.text.trim().replace(/\s+/g, ' ').slice(0, PREVIEW_LENGTH);
    const summary = preview || t('editor.properties.logic.emptyExpression');
    return { icon: 'code-braces', title, summary, isSummaryCode: preview !== '' };
  }
  return { icon: 'code-braces-box', title, summary: t('editor.properties.logic.readOnly') };
}

/** Summarizes the logic of a decision or a BKM, and opens it. */
export function LogicCard({ elementKey }: { readonly elementKey: NodeKey }): ReactNode {
  const { t } = useTranslation();
  const isReadOnly = useEditorState(selectIsReadOnly);
  const expression = useEditorState(({ document }) =>
    document ? getLogic(document, elementKey)?.expression : undefined,
  );
  if (expression === undefined && isReadOnly) {
    return null;
  }
  const logicSummary = summarizeLogic(expression, t);
  const label = t('editor.properties.logic.label', { title: logicSummary.title, summary: logicSummary.summary });
  return <ActionCard {...logicSummary} label={label} isLink onPress={() => openLogic(elementKey)} />;
}
