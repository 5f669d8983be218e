import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';

const WIDTH_PT = 264;
const HEIGHT_PT = 176;
const GRID_STEP_PT = 16;
const MAX_SCALE = 1.5;
/** Below this, as on a phone in landscape, the drawing would push the buttons out of view. */
const MIN_SCALE = 0.7;
/** The window in which the drawing has its own size. */
const REFERENCE_WINDOW_PT = { width: 350, height: 680 };

function createGridPath(): string {
  const dots = [];
  for (let y = 24; y < HEIGHT_PT - 16; y += GRID_STEP_PT) {
    for (let x = 20; x < WIDTH_PT - 12; x += GRID_STEP_PT) {
      dots.push(`M${x} ${y}h.01`);
    }
  }
  return dots.join('');
}

const GRID_PATH = createGridPath();

/** A sheet of paper with the beginning of a diagram, whose last decision is yet to be added. */
export function EmptyIllustration(): ReactNode {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const scale = Math.min(width / REFERENCE_WINDOW_PT.width, height / REFERENCE_WINDOW_PT.height, MAX_SCALE);
  if (scale < MIN_SCALE) {
    return null;
  }
  const inputStyle = { fill: colors.inputDataFill, stroke: colors.inputDataStroke };
  return (
    <Svg width={WIDTH_PT * scale} height={HEIGHT_PT * scale} viewBox={`0 0 ${WIDTH_PT} ${HEIGHT_PT}`} aria-hidden>
      <Rect x={14} y={12} width={240} height={152} rx={18} fill={colors.divider} transform="rotate(-4 132 88)" />
      <Rect x={6} y={10} width={252} height={156} rx={18} fill={colors.surface} stroke={colors.divider} />
      <G strokeWidth={1.5} strokeLinecap="round" strokeLinejoin="round">
        <Path d={GRID_PATH} stroke={colors.canvasGrid} strokeWidth={2} />
        <Path d="M78 54L102 73M78 122L102 103M168 88H188" stroke={colors.edge} />
        <Path d="M107 77l-9-2.5 4.5-5.7zM107 99l-9 2.5 4.5 5.7zM194 88l-8.5-3.6v7.2z" fill={colors.edge} />
        <Rect x={22} y={34} width={58} height={28} rx={14} {...inputStyle} />
        <Rect x={22} y={114} width={58} height={28} rx={14} {...inputStyle} />
        <Path d="M39 48h24M39 128h24" stroke={colors.inputDataStroke} strokeWidth={3} strokeOpacity={0.5} />
        <Rect x={108} y={68} width={60} height={40} rx={3} fill={colors.decisionFill} stroke={colors.decisionStroke} />
        <Path d="M122 84h32M128 93h20" stroke={colors.decisionStroke} strokeWidth={3} strokeOpacity={0.5} />
        <Rect
          x={195}
          y={68}
          width={50}
          height={40}
          rx={3}
          fill={colors.surface}
          stroke={colors.outline}
          strokeDasharray="3 5"
        />
        <Circle cx={220} cy={88} r={12} fill={colors.primary} />
        <Path d="M215 88h10M220 83v10" stroke={colors.onPrimary} strokeWidth={2} />
      </G>
    </Svg>
  );
}
