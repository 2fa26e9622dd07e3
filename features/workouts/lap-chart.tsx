import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import type { Segment } from '@/core/workouts';
import { useProfile } from '@/hooks/use-profile';

import { paceClock } from './figure-text';
import { useLapChartStyles } from './lap-chart.styles';
import { isEffort, plotLaps, type Band, type LapPlot } from './lap-plot';

const MOST_NUMBERS = 12;
const MOST_SPOKEN = 30;

const percent = (share: number) => `${share * 100}%` as const;

function BandStrip({ band, style }: { band: Band; style: StyleProp<ViewStyle> }) {
  const styles = useLapChartStyles();
  return (
    band && (
      <View
        style={[
          styles.band,
          style,
          { bottom: percent(band.low), height: percent(band.high - band.low) },
        ]}
      />
    )
  );
}

function Bars({
  plot: { bars, ticks, sharedBand: shared },
  small,
}: {
  plot: LapPlot;
  small?: boolean;
}) {
  const styles = useLapChartStyles();
  const efforts = bars.filter((bar) => bar.number);
  const numberEvery = Math.ceil(efforts.length / MOST_NUMBERS);
  const widest = Math.max(...bars.map((bar) => bar.weight));

  return (
    <View style={[styles.plot, small && styles.smallPlot]}>
      {!small &&
        ticks.map(({ height }) => (
          <View key={height} style={[styles.gridline, { bottom: percent(height) }]} />
        ))}
      <BandStrip band={shared} style={styles.bandFill} />
      {bars.map(({ mark, weight, height, band, number }, index) => (
        <View key={index} style={[styles.slot, { flexGrow: weight }]}>
          {!shared && <BandStrip band={band} style={styles.bandFill} />}
          <View style={[styles.bar, styles[mark], { height: percent(height) }]} />
          {!shared && <BandStrip band={band} style={styles.bandEdges} />}
          {!small &&
            number !== null &&
            number % numberEvery === 0 &&
            (index < bars.length - 1 || weight > 0.7 * widest || number < 10) && (
              <Text
                centered
                variant="small"
                tone="supporting"
                maxFontSizeMultiplier={1.1}
                style={styles.number}
              >
                {number}
              </Text>
            )}
        </View>
      ))}
      <BandStrip band={shared} style={styles.bandEdges} />
    </View>
  );
}

function Legend({ bars }: Pick<LapPlot, 'bars'>) {
  const styles = useLapChartStyles();
  const { t } = useTranslation();
  const marks = (['target', 'hit', 'miss', 'work', 'easy'] as const).filter((mark) =>
    bars.some((bar) => (mark === 'target' ? bar.band : bar.mark === mark)),
  );
  if (marks.length < 2) return null;
  return (
    <View style={styles.legend}>
      {marks.map((mark) => (
        <Row key={mark} gap="xxs">
          <View
            style={[
              styles.swatch,
              mark === 'target' ? [styles.bandFill, styles.bandEdges] : styles[mark],
            ]}
          />
          <Text variant="small" tone="supporting">
            {t(`workouts.run.legend.${mark}`)}
          </Text>
        </Row>
      ))}
    </View>
  );
}

/** A run as bars: wider is longer, taller is faster, and the target is a band across them. */
export function LapChart({ segments, small }: { segments: readonly Segment[]; small?: boolean }) {
  const styles = useLapChartStyles();
  const { t } = useTranslation();
  const units = useProfile().unitSystem;
  const plot = plotLaps(segments, units);
  if (!plot) return null;
  if (small) return <Bars plot={plot} small />;

  const paces = segments
    .filter(isEffort)
    .slice(0, MOST_SPOKEN)
    .flatMap(({ paceSPerKm }) => (paceSPerKm ? [paceClock(paceSPerKm, units)] : []));
  return (
    <Column
      accessible
      role="img"
      aria-label={t('workouts.run.chart', { paces: paces.join(', ') })}
      gap="xs"
    >
      <View style={styles.chart}>
        <View style={styles.axis}>
          {plot.ticks.map(({ sPerKm, height }) => (
            <Text
              key={height}
              variant="small"
              tone="quiet"
              maxFontSizeMultiplier={1.1}
              style={[styles.tickLabel, { bottom: percent(height) }]}
            >
              {paceClock(sPerKm, units)}
            </Text>
          ))}
        </View>
        <Bars plot={plot} />
      </View>
      <Legend bars={plot.bars} />
    </Column>
  );
}
