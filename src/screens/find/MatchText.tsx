import type { SearchMatch } from '@terrace/dmn';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { AppText } from '../../components/AppText';
import { createThemedStyles, type TextVariant } from '../../theme';
import { createExcerpt } from './createExcerpt';

interface MatchTextProps {
  readonly match: SearchMatch;
  readonly variant: TextVariant;
}

export function MatchText({ match: { text, range }, variant }: MatchTextProps): ReactNode {
  const styles = useStyles();
  const { before, match, after } = createExcerpt(text, range);
  return (
    <AppText variant={variant} numberOfLines={2}>
      {before}
      <Text style={styles.match}>{match}</Text>
      {after}
    </AppText>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The underline marks the match for those who do not see the tint.
  match: { color: colors.selection, backgroundColor: colors.selectionContainer, textDecorationLine: 'underline' },
}));
