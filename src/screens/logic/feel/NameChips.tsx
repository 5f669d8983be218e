import { listAvailableNames } from '@terrace/dmn';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { useDocumentStore } from '../../../store/documentStore';
import { BAR_MAX_FONT_SCALE } from '../../../theme';
import { useLogicStore } from '../logicStore';
import { KeyButton, KeyRow } from './KeyRow';

/** The names of the element's requirements and parameters, to insert with a tap. */
export function NameChips({ onSelect }: { onSelect(name: string): void }): ReactNode {
  const { t } = useTranslation();
  const document = useDocumentStore((state) => state.document);
  const elementKey = useLogicStore((state) => state.elementKey);
  const names = useMemo(
    () => (document === null || elementKey === null ? [] : listAvailableNames(document, elementKey)),
    [document, elementKey],
  );
  if (names.length === 0) {
    return null;
  }
  return (
    <KeyRow label={t('logic.literal.names')}>
      {names.map((name) => (
        <KeyButton key={name} isChip label={t('logic.cell.insert', { text: name })} onPress={() => onSelect(name)}>
          <AppText variant="codeSmall" numberOfLines={1} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {name}
          </AppText>
        </KeyButton>
      ))}
    </KeyRow>
  );
}
