import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import { BAR_MAX_FONT_SCALE, createThemedStyles, RADIUS, SPACING } from '../../../theme';

interface TileProps extends TouchableProps {
  readonly caption: string;
}

/** A button with a picture above its caption, for a grid of choices. */
export function Tile({ caption, children, ...touchableProps }: TileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable {...touchableProps} style={styles.tile}>
      <View style={styles.picture}>{children}</View>
      <AppText variant="label" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} style={styles.caption}>
        {caption}
      </AppText>
    </Touchable>
  );
}

interface TileGridProps {
  readonly columnCount: number;
  readonly children: readonly ReactNode[];
}

export function TileGrid({ columnCount, children }: TileGridProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {children.map((child, index) => (
        <View key={index} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const CELL_PADDING_PT = 3;

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING_PT },
  cell: { padding: CELL_PADDING_PT },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceVariant,
  },
  picture: { height: 32, justifyContent: 'center' },
  caption: { textAlign: 'center' },
}));
