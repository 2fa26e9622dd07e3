import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';

import {
  areaPath,
  clamp,
  columnWidth,
  dotsPath,
  pointsOf,
  strokesOf,
  xOf,
  yOf,
  type Frame,
} from './geometry';
import { LibraryLines, type InkedLine } from './library-lines';
import { dashPattern } from './line-swatch';
import type { Plot, PlottedLine } from './plot';

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});

/** Lines get thinner and dots smaller as the days crowd together. */
function shapeOf({ samples, axis, mark, dash }: PlottedLine, frame: Frame) {
  if (mark === 'dots') {
    const dotSize = clamp((2 * frame.width) / samples.length, 2.5, 6);
    return {
      strokes: [],
      lone: pointsOf(samples, axis, frame),
      thickness: 0,
      dotSize,
      opacity: 0.4,
    };
  }
  const thickness = mark === 'trend' ? 3 : clamp(1.4 + columnWidth(frame) / 6, 1.7, 2.5);
  return {
    ...strokesOf(samples, axis, frame, mark === 'trend'),
    thickness,
    dashes: dashPattern(dash, thickness),
    dotSize: 2.4 * thickness,
    opacity: 1,
  };
}

function Wash({ line: { strokes, color }, floor }: { line: InkedLine; floor: number }) {
  const id = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={id} gradientUnits="userSpaceOnUse" x1={0} x2={0} y1={0} y2={floor}>
          <Stop offset={0} stopColor={color} stopOpacity={0.22} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={strokes.map((stroke) => areaPath(stroke, floor)).join('')} fill={`url(#${id})`} />
    </>
  );
}

/** Everything in the plot that stays still while the cursor moves. */
export function ChartLines({ plot, frame }: { plot: Plot; frame: Frame }) {
  const { hues, hairline, text } = useTheme();
  const { width, height, inset } = frame;
  const floor = height - inset;
  const column = columnWidth(frame);
  const rule = (y: number) => `M0 ${y}H${width}`;

  const shapes = plot.lines.map((line) => ({ ...shapeOf(line, frame), color: hues[line.hue].ink }));
  const baseline = {
    strokes: [[0, width].map((x) => ({ x, y: floor }))],
    color: hairline,
    thickness: 1,
  };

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
        {shapes.length === 1 && shapes[0] && <Wash line={shapes[0]} floor={floor} />}
        {plot.target && plot.lines[0] && (
          <Path
            d={rule(yOf(plot.target.value, plot.lines[0].axis, frame))}
            stroke={text.supporting}
            strokeWidth={1.5}
            strokeDasharray={[6, 5]}
          />
        )}
        {shapes.map(
          ({ lone, color, dotSize, opacity }, index) =>
            lone.length > 0 && (
              <Path
                key={index}
                d={dotsPath(lone)}
                stroke={color}
                strokeWidth={dotSize}
                strokeLinecap="round"
                opacity={opacity}
              />
            ),
        )}
      </Svg>
      <View style={styles.layer}>
        <LibraryLines
          lines={[baseline, ...shapes.filter(({ strokes }) => strokes.length > 0)]}
          frame={frame}
        />
      </View>
    </View>
  );
}
