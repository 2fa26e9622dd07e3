import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { groupBy } from '@/core/collections';
import { useTheme } from '@/hooks/use-theme';

import { axisFor, shareOf, ticksOf } from './axis';
import { BottomLabels, ValueLabels } from './chart-labels';
import { tickTexts } from './chart-text';
import type { ScatterChartProps } from './chart-types';
import { dotsPath, PLOT_HEIGHT, yOf, type Point } from './geometry';
import { useWidth } from './use-width';

const DOT = { smallest: 7, largest: 26 };
const FRAME = { height: PLOT_HEIGHT, inset: DOT.largest / 2 };

const styles = StyleSheet.create({
  plot: { flex: 1, height: PLOT_HEIGHT },
  alongPlot: { alignSelf: 'flex-end' },
});

/** The distinct places, grouped by dot size. A dot's area grows with the days that share it. */
function dotsBySize(points: readonly Point[]): [number, Point[]][] {
  const stacks = [...groupBy(points, ({ x, y }) => `${x} ${y}`).values()];
  const tallest = Math.max(...stacks.map(({ length }) => length));
  const areaPerDay = Math.min(DOT.smallest ** 2, (DOT.largest ** 2 - DOT.smallest ** 2) / tallest);
  const sizeOf = (stack: Point[]) =>
    Math.round(Math.sqrt(DOT.smallest ** 2 + (stack.length - 1) * areaPerDay));
  return [...groupBy(stacks, sizeOf)].map(([size, same]) => [
    size,
    same.flatMap((stack) => stack.slice(0, 1)),
  ]);
}

/** One quantity against another, a dot for each day. */
export function ScatterChart({ summary, points, x, y, means }: ScatterChartProps) {
  const { hues, hairline, text } = useTheme();
  const [width, measured] = useWidth();
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const xAxis = axisFor(xValues, x);
  const yAxis = axisFor(yValues, y);
  const across = (value: number) => FRAME.inset + shareOf(value, xAxis) * (width - 2 * FRAME.inset);
  const down = (value: number) => yOf(value, yAxis, FRAME);

  const lastBelow = Math.max(...xValues.filter((value) => value < means.threshold));
  const split = across((lastBelow + means.threshold) / 2);
  const dots = dotsBySize(points.map((point) => ({ x: across(point.x), y: down(point.y) })));
  const grid = ticksOf(yAxis).map((tick) => `M0 ${down(tick)}H${width}`);

  return (
    <Column accessible role="img" aria-label={summary} testID="scatter" gap="xxs">
      <Text variant="label" tone={y.hue}>
        {y.name}
      </Text>
      <Row>
        <ValueLabels axes={[{ ...y, axis: yAxis }]} frame={FRAME} />
        <View {...measured} style={styles.plot}>
          <Svg width={width} height={PLOT_HEIGHT}>
            <Path d={grid.join('')} stroke={hairline} />
            {dots.map(([size, places]) => (
              <Path
                key={size}
                d={dotsPath(places)}
                stroke={hues[y.hue].ink}
                strokeWidth={size}
                strokeLinecap="round"
                opacity={0.6}
              />
            ))}
            <Path
              d={`M0 ${down(means.below)}H${split}M${split} ${down(means.above)}H${width}`}
              stroke={text.main}
              strokeWidth={2}
              strokeDasharray={[6, 4]}
            />
          </Svg>
        </View>
      </Row>
      <Column gap="xxs" style={[styles.alongPlot, { width }]}>
        <BottomLabels texts={tickTexts(xAxis, x).reverse()} tone={x.hue} />
        <Text variant="label" tone={x.hue} centered>
          {x.name}
        </Text>
      </Column>
    </Column>
  );
}
