import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import type { ThemeColors } from '../../theme';

/** A miniature editor in `colors`. It fills its parent, whose aspect ratio should be 160 to 100. */
export function ThemePreview({ colors }: { readonly colors: ThemeColors }): ReactNode {
  const inputStyle = { fill: colors.inputDataFill, stroke: colors.inputDataStroke };
  return (
    <Svg width="100%" height="100%" viewBox="0 0 160 100" preserveAspectRatio="xMidYMid slice" aria-hidden>
      <Rect width={160} height={100} fill={colors.canvas} />
      <Rect width={160} height={22} fill={colors.background} />
      <Path d="M0 22h160" stroke={colors.divider} />
      <Rect x={12} y={9} width={42} height={5} rx={2.5} fill={colors.text} />
      <Circle cx={112} cy={11.5} r={2.5} fill={colors.outline} />
      <Rect x={122} y={6} width={26} height={11} rx={4} fill={colors.primary} />
      <G strokeWidth={1.25}>
        <Path d="M58 44L90 54M58 78L90 68" stroke={colors.edge} />
        <Path d="M95 55.5l-7.6.5 1.7-5.4zM95 66.5l-7.6-.5 1.7 5.4z" fill={colors.edge} />
        <Rect x={16} y={34} width={42} height={19} rx={9.5} {...inputStyle} />
        <Rect x={16} y={69} width={42} height={19} rx={9.5} {...inputStyle} />
        <Rect x={96} y={47} width={48} height={28} rx={2} fill={colors.decisionFill} stroke={colors.decisionStroke} />
      </G>
    </Svg>
  );
}
