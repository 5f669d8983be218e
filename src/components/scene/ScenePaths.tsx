import type { ScenePath } from '@terrace/render';
import { memo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { useTheme, type ColorToken } from '../../theme';

interface ScenePathsProps {
  readonly paths: readonly ScenePath[];
  /** Replaces the color of lines and arrowheads, as for a selected edge. Shapes keep their fill. */
  readonly color?: ColorToken;
  /** In diagram points. Keeps lines visible in a drawing that is scaled far down. */
  readonly minStrokeWidth?: number;
}

/** Draws `paths` inside an `Svg`. */
export const ScenePaths = memo(function ScenePaths({ paths, color, minStrokeWidth = 0 }: ScenePathsProps): ReactNode {
  const { colors } = useTheme();
  return paths.map(({ data, style }, index) => {
    const fill = style.stroke ? style.fill : (color ?? style.fill);
    // Dashes on a widened line would merge, and thousands of them are slow to draw.
    const isWidened = minStrokeWidth > style.strokeWidth;
    return (
      <Path
        key={index}
        d={data}
        fill={fill ? colors[fill] : 'none'}
        stroke={style.stroke && colors[color ?? style.stroke]}
        strokeWidth={isWidened ? minStrokeWidth : style.strokeWidth}
        strokeDasharray={isWidened ? undefined : style.dashPattern}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    );
  });
});
