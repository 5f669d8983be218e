import type { FeelDialect } from '@terrace/dmn';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../../../../components/Touchable';
import { createThemedStyles, RADIUS, SPACING } from '../../../../theme';
import { FeelText } from '../../feel/FeelText';
import type { Suggestion } from './suggestions';

interface SuggestionListProps {
  readonly suggestions: readonly Suggestion[];
  readonly dialect: FeelDialect | undefined;
  readonly activeIndex: number;
  readonly opensUpward: boolean;
  onSelect(suggestion: Suggestion): void;
}

/** The drop-down of the in-cell editor, for mouse and arrow keys. */
export function SuggestionList(props: SuggestionListProps): ReactNode {
  const { suggestions, dialect, activeIndex, opensUpward, onSelect } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="menu"
      aria-label={t('logic.cell.suggestions')}
      style={[styles.list, opensUpward ? styles.above : styles.below]}
    >
      {suggestions.map((suggestion, index) => (
        <Touchable
          key={suggestion.label}
          role="menuitem"
          tabIndex={-1}
          label={suggestion.label}
          onPress={() => onSelect(suggestion)}
          style={[styles.item, index === activeIndex && styles.activeItem]}
        >
          <FeelText text={suggestion.label} dialect={dialect} numberOfLines={1} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingSurface }) => ({
  list: {
    ...floatingSurface,
    position: 'absolute',
    left: 0,
    right: 0,
    marginVertical: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.field,
  },
  above: { bottom: '100%' },
  below: { top: '100%' },
  item: { padding: SPACING.sm, borderRadius: RADIUS.small },
  activeItem: { backgroundColor: colors.selectionContainer },
}));
