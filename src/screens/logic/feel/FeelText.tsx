import { tokenizeFeel, type FeelDialect, type FeelToken } from '@terrace/dmn';
import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { createThemedStyles, TEXT_STYLES } from '../../../theme';

type TokenStyles = Readonly<Partial<Record<FeelToken['kind'], TextStyle>>>;

interface FeelSpansProps {
  readonly text: string;
  /** Undefined for prose, which is not highlighted. */
  readonly dialect: FeelDialect | undefined;
}

function listTokens(text: string, dialect: FeelDialect | undefined): readonly FeelToken[] {
  return dialect ? tokenizeFeel(text, dialect) : [{ text, kind: 'plain' }];
}

/** Neighboring tokens without a color become one string, because each child of a `Text` is a node of its own. */
function renderSpans(tokens: readonly FeelToken[], styles: TokenStyles): ReactNode[] {
  const spans: ReactNode[] = [];
  for (const { kind, text } of tokens) {
    const previousSpan = spans.at(-1);
    if (styles[kind]) {
      spans.push(
        <Text key={spans.length} style={styles[kind]}>
          {text}
        </Text>,
      );
    } else if (typeof previousSpan === 'string') {
      spans[spans.length - 1] = previousSpan + text;
    } else {
      spans.push(text);
    }
  }
  return spans;
}

/** The highlighted parts of `text`, for inside a `Text` or a `TextInput`. */
export function FeelSpans({ text, dialect }: FeelSpansProps): ReactNode {
  return renderSpans(listTokens(text, dialect), useStyles());
}

interface HighlightedText {
  readonly style: TextProps['style'];
  readonly children: ReactNode;
}

/** Returns the function behind `FeelText`, for a caller with so many texts that a component for each would count. */
export function useFeelHighlighter(): (text: string, dialect: FeelDialect | undefined) => HighlightedText {
  const styles = useStyles();
  const tokenStyles: TokenStyles = styles;
  return (text, dialect) => {
    const tokens = listTokens(text, dialect);
    const fontStyle = dialect ? styles.code : styles.prose;
    // A single token, as in most cells, needs no span.
    const onlyKind = text === '-' ? 'comment' : tokens.length === 1 && tokens[0]?.kind;
    return onlyKind
      ? { style: [fontStyle, tokenStyles[onlyKind]], children: text }
      : { style: fontStyle, children: renderSpans(tokens, tokenStyles) };
  };
}

/** The text of a cell or a boxed expression. */
export function FeelText({ text, dialect, style, ...textProps }: FeelSpansProps & TextProps): ReactNode {
  const highlightText = useFeelHighlighter();
  const highlighted = highlightText(text, dialect);
  return (
    <Text {...textProps} style={[highlighted.style, style]}>
      {highlighted.children}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  code: { ...TEXT_STYLES.codeSmall, color: colors.text },
  prose: { ...TEXT_STYLES.caption, color: colors.text },
  string: { color: colors.syntaxString },
  number: { color: colors.syntaxNumber },
  keyword: { color: colors.syntaxKeyword },
  function: { color: colors.primary },
  comment: { color: colors.textSecondary },
}));
