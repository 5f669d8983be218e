import type { SceneItem } from '@terrace/render';
import { memo, type ReactNode } from 'react';
import { Text } from 'react-native-svg';
import { FONT_FAMILIES, useTheme, type ColorToken } from '../../theme';
import { ScenePaths } from './ScenePaths';

interface SceneItemViewProps {
  readonly item: SceneItem;
  readonly showsLabel: boolean;
  /** Replaces the color of lines and arrowheads, as for a selected edge. */
  readonly color?: ColorToken;
}

/** Draws one shape or edge inside an `Svg`, in diagram coordinates. */
export const SceneItemView = memo(function SceneItemView({ item, showsLabel, color }: SceneItemViewProps): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <ScenePaths paths={item.getPaths()} color={color} />
      {showsLabel &&
        item.getTextLines().map((line, index) => (
          <Text
            key={index}
            x={line.x}
            y={line.y}
            textAnchor={line.anchor}
            fontFamily={FONT_FAMILIES[line.font]}
            fontSize={line.fontSize}
            fill={colors[line.color]}
          >
            {line.text}
          </Text>
        ))}
    </>
  );
});
