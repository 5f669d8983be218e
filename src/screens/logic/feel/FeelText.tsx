import { tokenizeFeel, type FeelDialect } from '@terrace/dmn';
import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { createThemedStyles, TEXT_STYLES } from '../../../theme';

interface FeelSpansProps {
  readonly text: string;
  /** Undefined for prose, which is not highlighted. */
  readonly dialect: FeelDialect | undefined;
}

/** The highlighted parts of `text`, for inside a `Text` or a `TextInput`. */
export function FeelSpans({ text, dialect }: FeelSpansProps): ReactNode {
  const styles = useStyles();
  if (dialect === undefined) {
    return text;
  }
  return tokenizeFeel(text, dialect).map(({ kind, text: tokenText }, index) =>
    kind === 'plain' || kind === 'operator' ? (
      tokenText
    ) : (
      <Text key={index} style={styles[kind]}>
        {tokenText}
      </Text>
    ),
  );
}

/** The text of a cell or a boxed expression. */
export function FeelText({ text, dialect, style, ...textProps }: FeelSpansProps & TextProps): ReactNode {
  const styles = useStyles();
  return (
    <Text {...textProps} style={[dialect ? styles.code : styles.prose, text === '-' && styles.comment, style]}>
      <FeelSpans text={text} dialect={dialect} />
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
