import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type TextProps } from 'react-native';

import { Text } from '@/components/text';
import type { Tone } from '@/constants/theme';

import type { Axis } from './axis';
import { tickTexts } from './chart-text';
import type { Quantity } from './chart-types';
import { xOf, type Frame } from './geometry';
import { placeLabels } from './place-labels';
import type { Plot } from './plot';

/** The plot cannot grow with the text, so its labels grow only a little. The readout grows fully. */
const MAX_FONT_SCALE = 1.2;
const LINE_HEIGHT = 14;
const LETTER_WIDTH = 6.5;

const styles = StyleSheet.create({
  label: { lineHeight: LINE_HEIGHT },
  values: { justifyContent: 'space-between' },
  tick: { alignItems: 'flex-end', justifyContent: 'center' },
  bottom: { flexDirection: 'row' },
  third: { flex: 1 },
  band: { position: 'absolute', textAlign: 'center' },
});

const useLabelScale = () => Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

/** How far the outer gridlines lie from the plot's edge, to be level with their stacks of labels. */
export const useGridInset = (axes: number): number =>
  Math.max(10, (axes * LINE_HEIGHT * useLabelScale()) / 2);

function Label({ style, ...props }: TextProps & { tone: Tone; children: ReactNode }) {
  return (
    <Text
      {...props}
      testID="chart-label"
      variant="small"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.label, style]}
    />
  );
}

/** Beside each gridline, its value on every axis, in the order and the colours of the lines. */
export function ValueLabels({
  axes,
  frame,
}: {
  axes: readonly (Quantity & { axis: Axis })[];
  frame: Pick<Frame, 'height' | 'inset'>;
}) {
  const texts = axes.map((quantity) => tickTexts(quantity.axis, quantity));
  return (
    <View aria-hidden style={[styles.values, { height: frame.height }]}>
      {[0, 1, 2].map((tick) => (
        <View key={tick} style={[styles.tick, { minHeight: 2 * frame.inset }]}>
          {axes.map(({ hue }, index) => (
            <Label key={index} tone={hue}>
              {texts[index]?.[tick]}
            </Label>
          ))}
        </View>
      ))}
    </View>
  );
}

const ALIGNMENTS = ['left', 'center', 'right'] as const;

/** Under the start, the middle and the end of a plot. */
export function BottomLabels({ texts, tone }: { texts: readonly string[]; tone: Tone }) {
  return (
    <View aria-hidden style={styles.bottom}>
      {ALIGNMENTS.map((textAlign, index) => (
        <Label key={textAlign} tone={tone} style={[styles.third, { textAlign }]}>
          {texts[index]}
        </Label>
      ))}
    </View>
  );
}

export function BandLabels({ plot, frame }: { plot: Plot; frame: Frame }) {
  const scale = useLabelScale();
  const wishes = plot.bands.map(({ label, hue, firstDay, lastDay }) => ({
    label,
    hue,
    centre: xOf((firstDay + lastDay) / 2, frame),
    width: (label.length + 1) * LETTER_WIDTH * scale,
  }));
  return (
    <View aria-hidden style={{ width: frame.width, height: LINE_HEIGHT * scale }}>
      {placeLabels(wishes, frame.width).map(({ label, hue, left, width }, index) => (
        <Label key={index} tone={hue} style={[styles.band, { left, width }]}>
          {label}
        </Label>
      ))}
    </View>
  );
}
