import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { Divider, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { RADIUS } from '@/constants/theme';
import type { UnitSystem } from '@/core/schemas';
import type { Exercise } from '@/core/workouts';
import { useProfile } from '@/hooks/use-profile';
import { themedStyles } from '@/hooks/use-theme';
import { useToday } from '@/hooks/use-today';
import { spanText } from '@/services/format';
import { i18n } from '@/services/i18n';

import { setText, signOf, weightText } from './figure-text';
import { Figures, type Figure } from './figures';

const useStyles = themedStyles((theme) => ({
  set: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.tile,
    backgroundColor: theme.hues.plum.wash,
  },
}));

function figuresOf(exercise: Exercise, compared: boolean, units: UnitSystem): Figure[] {
  const { name, bestSet, oneRepMaxKg, volumeKg, change } = exercise;
  const changeText = (gain: number | null, format: (size: number) => string) => {
    if (!compared || gain === null) return undefined;
    return gain === 0 ? i18n.t('workouts.gym.same') : signOf(gain) + format(Math.abs(gain));
  };
  const weight = (kg: number) => weightText(kg, units);
  const volume = (kg: number) => weightText(kg, units, 0);
  const reps = (count: number) => i18n.t('workouts.gym.reps', { count });

  const figures: Figure[] = [];
  // Unnamed sets are of different movements, so none of them is the best.
  if (name && bestSet && (bestSet.reps || bestSet.durationS || bestSet.distanceM)) {
    const note = bestSet.weightKg ? undefined : changeText(change.mostReps, reps);
    figures.push({ name: i18n.t('workouts.gym.bestSet'), value: setText(bestSet, units), note });
  }
  if (name && oneRepMaxKg) {
    const value = i18n.t('workouts.gym.estimate', { weight: weight(oneRepMaxKg) });
    figures.push({
      name: i18n.t('workouts.gym.oneRepMax'),
      value,
      note: changeText(change.oneRepMaxKg, weight),
    });
  }
  if (volumeKg) {
    figures.push({
      name: i18n.t('workouts.gym.volume'),
      value: volume(volumeKg),
      note: changeText(change.volumeKg, volume),
    });
  }
  return figures;
}

interface Props {
  exercise: Exercise;
  /** Whether the earlier sessions have been read. */
  compared: boolean;
}

export function ExerciseCard({ exercise, compared }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const units = useProfile().unitSystem;
  const today = useToday();
  const { name, sets, records, lastTime } = exercise;
  const warmups = sets.filter((set) => set.warmup).map((set) => setText(set, units));
  const working = sets.filter((set) => !set.warmup);
  const figures = figuresOf(exercise, compared, units);
  const history = lastTime?.bestSet
    ? t('workouts.gym.lastTime', {
        date: spanText({ from: lastTime.date, to: lastTime.date }, today),
        set: setText(lastTime.bestSet, units),
      })
    : t('workouts.gym.firstTime');

  return (
    <Card
      role="group"
      aria-label={name ?? t('workouts.gym.unnamed')}
      title={name ?? t('workouts.gym.unnamed')}
    >
      {warmups.length > 0 && (
        <Text variant="note" tone="supporting">
          {t('workouts.gym.warmup', { sets: warmups.join(', ') })}
        </Text>
      )}
      {working.length > 0 && (
        <Row wrap gap="xxs">
          {working.map((set, index) => (
            <View key={index} style={styles.set}>
              <Text variant="label" tone="plum">
                {setText(set, units)}
              </Text>
            </View>
          ))}
        </Row>
      )}
      {figures.length > 0 && (
        <>
          <Divider />
          <Figures figures={figures} />
        </>
      )}
      {compared && records.length > 0 && (
        <Row wrap gap="xxs">
          {records.map((kind) => (
            <Badge
              key={kind}
              hue="energy"
              icon="trophy"
              label={t(`workouts.gym.records.${kind}`)}
            />
          ))}
        </Row>
      )}
      {compared && working.length > 0 && (
        <Text variant="small" tone="quiet">
          {name ? history : t('workouts.gym.unnamedNote')}
        </Text>
      )}
    </Card>
  );
}
