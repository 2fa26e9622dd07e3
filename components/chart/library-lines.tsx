import { LineChart, type LineChartPropsType } from 'react-native-gifted-charts';

import type { Frame, Point } from './geometry';

export interface InkedLine {
  strokes: readonly Point[][];
  color: string;
  thickness: number;
  dashes?: number[];
}

/** The library draws this much above the height it is given, and lifts the drawing by one more. */
const HEADROOM = 10;

/**
 * A line as the library's numbered props. Only logged days go in, each at its own `x`. A point
 * without a value lifts the pen between two strokes, so nothing is ever drawn for a blank day.
 */
function numberedProps(line: InkedLine, index: number, { height }: Frame): LineChartPropsType {
  const number = index + 1;
  const suffix = number === 1 ? '' : number;
  return {
    [`data${suffix}`]: line.strokes
      .flatMap((stroke) => [
        { x: stroke[0]?.x },
        ...stroke.map(({ x, y }) => ({ x, value: height - y, hideDataPoint: true })),
      ])
      .slice(1),
    [`color${number}`]: line.color,
    [`thickness${number}`]: line.thickness,
    [`strokeDashArray${number}`]: line.dashes,
    [`strokeLinecap${number}`]: 'round',
  };
}

/**
 * Up to five lines, drawn point for point onto a frame. The library mounts a label for each point
 * of the first, so that one should be short.
 */
export function LibraryLines({ lines, frame }: { lines: readonly InkedLine[]; frame: Frame }) {
  const numbered: LineChartPropsType = Object.assign(
    {},
    ...lines.map((line, index) => numberedProps(line, index, frame)),
  );
  return (
    <LineChart
      {...numbered}
      width={frame.width}
      height={frame.height - HEADROOM}
      maxValue={frame.height - HEADROOM}
      yAxisExtraHeight={HEADROOM + 1}
      xOffset={0}
      xScale={1}
      spacing={0}
      initialSpacing={0}
      endSpacing={0}
      yAxisLabelWidth={0}
      yAxisThickness={0}
      xAxisThickness={0}
      animationDuration={0}
      interpolateMissingValues={false}
      referenceLinesOverChartContent={false}
      hideAxesAndRules
      hideDataPoints
      disableScroll
    />
  );
}
