import { View } from 'react-native';

import { Column } from '@/components/layout';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { RADIUS } from '@/constants/theme';
import { chunks } from '@/core/collections';
import { scaleStops } from '@/core/metrics';
import { metricLook, metricName } from '@/features/metrics';
import { themedStyles, useTheme } from '@/hooks/use-theme';

import type { ControlProps } from './control-props';
import { ratingText, ratingWord } from './day-value-text';

/** As many touch targets as fit side by side on the narrowest phone. */
const MOST_STOPS_A_ROW = 6;

const useStyles = themedStyles((theme) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.round, backgroundColor: theme.inset },
  fill: { position: 'absolute', top: 0, bottom: 0, borderRadius: RADIUS.round },
  stop: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
}));

/** A track that starts without a thumb. One tap puts it on a stop; a long scale takes two rows. */
export function SteppedSlider({
  metric,
  value,
  editor,
  min,
  max,
}: ControlProps & { min: number; max: number }) {
  const styles = useStyles();
  const { hue } = metricLook(metric);
  const { ink, wash } = useTheme().hues[hue];
  const stops = scaleStops(min, max);
  const rowCount = Math.ceil(stops.length / MOST_STOPS_A_ROW);
  const isReached = (stop: number) => value !== undefined && stop <= value;

  return (
    <Column role="radiogroup" aria-label={metricName(metric)} gap="xxs">
      {chunks(stops, Math.ceil(stops.length / rowCount)).map((row) => (
        <View key={row[0]} style={styles.track}>
          <View
            style={[
              styles.fill,
              {
                width: `${(100 * row.filter(isReached).length) / row.length}%`,
                backgroundColor: wash,
              },
            ]}
          />
          {row.map((stop) => (
            <Tappable
              key={stop}
              role="radio"
              aria-checked={stop === value}
              aria-label={[ratingText(stop, max), ratingWord(metric, stop)]
                .filter(Boolean)
                .join(', ')}
              onPress={() => editor.set(stop)}
              style={[styles.stop, stop === value && { backgroundColor: ink }]}
            >
              <Text
                variant="label"
                tone={stop === value ? 'onInk' : isReached(stop) ? hue : 'supporting'}
                maxFontSizeMultiplier={1.5}
              >
                {stop}
              </Text>
            </Tappable>
          ))}
        </View>
      ))}
    </Column>
  );
}
