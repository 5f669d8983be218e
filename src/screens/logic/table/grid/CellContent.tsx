import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { i18n } from '../../../../i18n';
import { FeelText } from '../../feel/FeelText';
import { getDialect } from '../tableStructure';
import type { LayoutColumn } from './gridLayout';

/** More than the tallest row can display. */
const MAX_DISPLAYED_LENGTH = 2000;

export function getDisplayedText(text: string): string {
  return text.slice(0, MAX_DISPLAYED_LENGTH).trim();
}

interface CellContentProps extends Pick<TextProps, 'numberOfLines'> {
  /** Undefined where the rule has no entry. */
  readonly text: string | undefined;
  readonly column: LayoutColumn;
}

export function CellContent({ text, column, numberOfLines }: CellContentProps): ReactNode {
  if (text !== undefined) {
    return <FeelText text={getDisplayedText(text)} dialect={getDialect(column.kind)} numberOfLines={numberOfLines} />;
  }
  return column.isExtra ? null : (
    <AppText variant="captionStrong" color="error" numberOfLines={1}>
      {i18n.t('logic.grid.missingCell')}
    </AppText>
  );
}
