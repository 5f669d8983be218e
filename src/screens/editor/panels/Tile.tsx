import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import { BAR_MAX_FONT_SCALE, createThemedStyles, RADIUS, SPACING } from '../../../theme';
import { measureLabel } from '../../../components/toolbar/measureLabel';

const CELL_PADDING_PT = 3;
const TILE_PADDING_PT = 2;
const MIN_COLUMN_COUNT = 2;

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
  /** The grid has fewer columns where a word of `captions` would not fit. */
  readonly maxColumnCount: number;
  readonly captions: readonly string[];
  readonly children: readonly ReactNode[];
}

export function TileGrid({ maxColumnCount, captions, children }: TileGridProps): ReactNode {
  const styles = useStyles();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth);
  const wordWidths = captions.flatMap((caption) => caption.split(/[ -]/)).map((word) => measureLabel(word, fontScale));
  const minCellWidth = Math.max(...wordWidths) + 2 * (CELL_PADDING_PT + TILE_PADDING_PT);
  const columnCount = Math.min(maxColumnCount, Math.max(MIN_COLUMN_COUNT, Math.floor(width / minCellWidth)));
  return (
    <View style={styles.grid} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {children.map((child, index) => (
        <View key={index} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING_PT },
  cell: { padding: CELL_PADDING_PT },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: TILE_PADDING_PT,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceVariant,
  },
  picture: { height: 32, justifyContent: 'center' },
  caption: { textAlign: 'center' },
}));
