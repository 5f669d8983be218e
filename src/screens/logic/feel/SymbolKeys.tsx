import type { FeelDialect } from '@terrace/dmn';
import { memo, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { BAR_MAX_FONT_SCALE } from '../../../theme';
import type { FeelInputHandle } from './FeelInput';
import { KeyButton, KeyRow } from './KeyRow';

/** In a pair, `|` marks where the caret goes. */
const SYMBOLS: Record<FeelDialect, readonly string[]> = {
  unaryTests: ['-', '"|"', '<', '>', '=', '[', '..', ']', ')', ',', '(', 'not(|)', 'true', 'false', 'null'],
  expression: ['-', '"|"', '(|)', '+', '*', '/', '=', '<', '>', '.', ',', '[|]', '{|}', ':', 'true', 'false', 'null'],
};

interface SymbolKeysProps {
  readonly dialect: FeelDialect;
  readonly inputRef: RefObject<FeelInputHandle | null>;
}

/** The FEEL characters that a phone's keyboard hides on its second and third pages. */
export const SymbolKeys = memo(function SymbolKeys({ dialect, inputRef }: SymbolKeysProps): ReactNode {
  const { t } = useTranslation();
  return (
    <KeyRow key={dialect} label={t('logic.cell.symbols')}>
      {SYMBOLS[dialect].map((symbol) => {
        const [openingText = '', closingText = ''] = symbol.split('|');
        const text = openingText + closingText;
        return (
          <KeyButton
            key={symbol}
            label={t('logic.cell.insert', { text })}
            onPress={() => inputRef.current?.insertText(openingText, closingText)}
          >
            <AppText variant="code" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
              {text}
            </AppText>
          </KeyButton>
        );
      })}
      <KeyButton label={t('logic.cell.lineBreak')} onPress={() => inputRef.current?.insertText('\n')}>
        <Icon name="keyboard-return" size={18} />
      </KeyButton>
    </KeyRow>
  );
});
