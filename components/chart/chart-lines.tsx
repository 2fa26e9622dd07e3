import { StyleSheet, View } from 'react-native';
import { LineChart, type DataSet } from 'react-native-gifted-charts';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';

import {
  clamp,
  columnWidth,
  dotsPath,
  pointsOf,
  strokesOf,
  xOf,
  yOf,
  type Frame,
  type Point,
} from './geometry';
import { dashPattern } from './line-swatch';
import type { Plot } from './plot';

/** The library draws this much above the height it is given, and lifts the drawing by one more. */
const HEADROOM = 10;

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});

/** Strokes as one line of the library's, with no ink from the end of each to the next. */
function asDataSet(strokes: readonly Point[][], { height }: Frame): DataSet {
  let drawn = 0;
  return {
    data: strokes.flat().map(({ x, y }) => ({ x, value: height - y, hideDataPoint: true })),
    lineSegments: strokes.slice(0, -1).map(({ length }) => {
      drawn += length;
      return { startIndex: drawn - 1, endIndex: drawn, color: 'none' };
    }),
    strokeLinecap: 'round',
  };
}

/** Everything in the plot that stays still while the cursor moves. */
export function ChartLines({ plot, frame }: { plot: Plot; frame: Frame }) {
  const { hues, hairline, text } = useTheme();
  const { width, height, inset } = frame;
  const column = columnWidth(frame);
  const rule = (y: number) => `M0 ${y}H${width}`;

  const shapes = plot.lines.map(({ samples, axis, mark, hue, dash }) => {
    const thickness = mark === 'trend' ? 3 : clamp(1.2 + column / 4, 1.5, 2.5);
    const shape =
      mark === 'dots'
        ? { strokes: [], lone: pointsOf(samples, axis, frame) }
        : strokesOf(samples, axis, frame, mark === 'trend');
    const dotSize = mark === 'dots' ? clamp((2 * width) / samples.length, 2.5, 6) : 2.4 * thickness;
    return { ...shape, color: hues[hue].ink, thickness, dotSize, dash, faint: mark === 'dots' };
  });

  // The library mounts a label for every point of its first line, so the baseline goes first.
  const baseline = [0, width].map((x) => ({ x, y: height - inset }));
  const dataSet: DataSet[] = [
    { ...asDataSet([baseline], frame), color: hairline, thickness: 1 },
    ...shapes
      .filter(({ strokes }) => strokes.length > 0)
      .map(({ strokes, color, thickness, dash }) => ({
        ...asDataSet(strokes, frame),
        color,
        thickness,
        strokeDashArray: dashPattern(dash, thickness),
      })),
  ];

  return (
    <View aria-hidden testID="chart-lines" style={styles.layer}>
      <Svg width={width} height={height}>
        {plot.bands.map(({ firstDay, lastDay, hue }, index) => (
          <Rect
            key={index}
            x={xOf(firstDay - 0.5, frame)}
            width={Math.max(2, (lastDay - firstDay + 1) * column)}
            height={height}
            rx={Math.min(6, column)}
            fill={hues[hue].base}
            opacity={0.14}
          />
        ))}
        <Path d={rule(inset) + rule(height / 2)} stroke={hairline} />
        {plot.target && plot.lines[0] && (
          <Path
            d={rule(yOf(plot.target.value, plot.lines[0].axis, frame))}
            stroke={text.supporting}
            strokeWidth={1.5}
            strokeDasharray={[6, 5]}
          />
        )}
        {shapes.map(
          ({ lone, color, dotSize, faint }, index) =>
            lone.length > 0 && (
              <Path
                key={index}
                d={dotsPath(lone)}
                stroke={color}
                strokeWidth={dotSize}
                strokeLinecap="round"
                opacity={faint ? 0.45 : 1}
              />
            ),
        )}
      </Svg>
      <View style={styles.layer}>
        <LineChart
          dataSet={dataSet}
          width={width}
          height={height - HEADROOM}
          maxValue={height - HEADROOM}
          yAxisExtraHeight={HEADROOM + 1}
          xOffset={0}
          xScale={1}
          spacing={0}
          initialSpacing={0}
          endSpacing={width}
          yAxisLabelWidth={0}
          yAxisThickness={0}
          xAxisThickness={0}
          animationDuration={0}
          referenceLinesOverChartContent={false}
          hideAxesAndRules
          hideDataPoints
          disableScroll
        />
      </View>
    </View>
  );
}
