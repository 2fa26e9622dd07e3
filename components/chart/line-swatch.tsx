import Svg, { Path } from 'react-native-svg';

import { colorOf, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import type { ChartLine, Dash } from './chart-types';
import { dotsPath } from './geometry';

/** Stroke and gap. Round ends lengthen each stroke by the line's thickness. */
export const dashPattern = (dash: Dash | undefined, thickness: number): number[] | undefined =>
  ({
    solid: undefined,
    dashed: [2.4 * thickness, 2.2 * thickness],
    dotted: [0.1, 1.8 * thickness],
  })[dash ?? 'solid'];

const THICKNESS = 2.5;

/** A sample of a line, for a legend. */
export function LineSwatch({
  tone,
  dash,
  mark,
}: { tone: Tone } & Pick<ChartLine, 'dash' | 'mark'>) {
  const color = colorOf(useTheme(), tone);
  const dot = mark === 'dots';
  return (
    <Svg aria-hidden width={22} height={8}>
      <Path
        d={dot ? dotsPath([{ x: 11, y: 4 }]) : 'M2 4H20.6'}
        stroke={color}
        strokeWidth={dot ? 7 : THICKNESS}
        strokeLinecap="round"
        strokeDasharray={dashPattern(dash, THICKNESS)}
      />
    </Svg>
  );
}
