import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';

import { Badge } from '@/components/badge';
import { IconTile } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { RADIUS, SPACE } from '@/constants/theme';
import type { PaceBand } from '@/core/schemas';
import { resultOf, sessionOf, type WorkoutDraft } from '@/core/workouts';
import { useProfile } from '@/hooks/use-profile';
import { themedStyles } from '@/hooks/use-theme';
import { useToday } from '@/hooks/use-today';
import { dayText, durationText } from '@/services/format';

import { paceText, repsText, weightText } from './figure-text';
import { TwoEnds } from './two-ends';
import {
  creditText,
  dotted,
  openWorkout,
  SPORT_LOOKS,
  workoutLine,
  workoutName,
} from './workout-display';

const useStyles = themedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    gap: SPACE.sm,
    padding: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.panel,
  },
  badge: { marginTop: 6 },
}));

interface Props {
  workout: WorkoutDraft;
  /** The person's own target, where they have set one. */
  band?: PaceBand | null;
  /** Left out, the row opens the workout and says how many reps were on target. */
  onPress?: () => void;
  style?: ViewStyle;
}

export function WorkoutRow({ workout, band, onPress, style }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const units = useProfile().unitSystem;
  const today = useToday();
  const { hue, icon } = SPORT_LOOKS[workout.sport];
  const { shape, paceSPerKm, volumeKg, onTarget } = resultOf(
    workout,
    sessionOf(workout, { band, units }),
  );
  const pace = paceSPerKm ? paceText(paceSPerKm, units) : null;
  const line = shape
    ? dotted(
        pace ? t('workouts.shape.at', { reps: repsText(shape), pace }) : repsText(shape),
        durationText(workout.durationS / 60),
      )
    : dotted(workoutLine(workout, units), pace, volumeKg ? weightText(volumeKg, units, 0) : null);

  return (
    <Tappable
      testID="workout-row"
      onPress={onPress ?? (() => openWorkout(workout))}
      style={[styles.row, style]}
    >
      <IconTile name={icon} hue={hue} />
      <Column fill>
        <TwoEnds>
          <Text variant="strong">{workoutName(workout)}</Text>
          <Text variant="small" tone="supporting">
            {dayText(workout.date, today)}
          </Text>
        </TwoEnds>
        <Text variant="note">{line}</Text>
        <Text variant="small" tone="quiet">
          {creditText(workout)}
        </Text>
        {shape && onTarget && !onPress && (
          <Row style={styles.badge}>
            <Badge icon="locate" label={t('workouts.verdict.short', onTarget)} />
          </Row>
        )}
      </Column>
    </Tappable>
  );
}
