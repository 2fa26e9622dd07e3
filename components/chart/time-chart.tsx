import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/layout';
import { SPACE } from '@/constants/theme';

import { BandLabels, BottomLabels, useGridInset, ValueLabels } from './chart-labels';
import { ChartLines } from './chart-lines';
import { ChartReadout } from './chart-readout';
import { ChartCursor, ChartScrubber } from './chart-scrubber';
import { dateTexts, spokenSummary } from './chart-text';
import type { TimeChartProps } from './chart-types';
import { PLOT_HEIGHT } from './geometry';
import { plotOf } from './plot';
import { useCursor } from './use-cursor';
import { useWidth } from './use-width';

const USUAL_PLOT_WIDTH = 280;

const styles = StyleSheet.create({
  figure: { gap: SPACE.xxs },
  plot: { flex: 1, height: PLOT_HEIGHT },
  alongPlot: { alignSelf: 'flex-end' },
});

/** Values over a span of days, with a cursor and a readout of the day under it. */
export function TimeChart({ span, lines, sharedAxis, target, bands, dayAction }: TimeChartProps) {
  const plot = plotOf({ span, lines, sharedAxis, target, bands });
  const cursor = useCursor();
  const [width, measured] = useWidth(USUAL_PLOT_WIDTH);
  const inset = useGridInset(plot.labelled.length);
  const frame = { width, height: PLOT_HEIGHT, inset, days: plot.days };

  return (
    <Column gap="sm">
      <View testID="chart" style={styles.figure}>
        {plot.bands.length > 0 && (
          <View style={styles.alongPlot}>
            <BandLabels plot={plot} frame={frame} />
          </View>
        )}
        <Row>
          <ValueLabels axes={plot.labelled} frame={frame} />
          <View {...measured} style={styles.plot}>
            <View
              accessible
              role="img"
              aria-label={spokenSummary(plot)}
              style={StyleSheet.absoluteFill}
            >
              <ChartLines plot={plot} frame={frame} />
            </View>
            <ChartCursor plot={plot} frame={frame} cursor={cursor} />
            <ChartScrubber plot={plot} frame={frame} cursor={cursor} />
          </View>
        </Row>
        <View style={[styles.alongPlot, { width }]}>
          <BottomLabels texts={dateTexts(plot)} tone="quiet" />
        </View>
      </View>
      <ChartReadout plot={plot} cursor={cursor} dayAction={dayAction} />
    </Column>
  );
}
