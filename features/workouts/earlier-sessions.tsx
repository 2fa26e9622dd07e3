import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Inset } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Divider, Row } from '@/components/layout';
import { Tappable } from '@/components/tappable';
import { Heading, Text } from '@/components/text';
import { RADIUS, SPACE } from '@/constants/theme';
import type { UnitSystem } from '@/core/schemas';
import {
  FEWEST_TO_COMPARE,
  SIMILAR_WITHIN_DAYS,
  type Breakdown,
  type Outcome,
  type Together,
} from '@/core/workouts';
import { useProfile } from '@/hooks/use-profile';
import { themedStyles } from '@/hooks/use-theme';
import { useToday } from '@/hooks/use-today';
import { durationText, spanText } from '@/services/format';

import { hrvText, paceText, repsText, weightText } from './figure-text';
import { TwoEnds } from './two-ends';
import { distanceText, dotted, openWorkout } from './workout-display';

const useStyles = themedStyles((theme) => ({
  rows: { marginHorizontal: -SPACE.xs },
  row: { padding: SPACE.xs, gap: 2, borderRadius: RADIUS.tile },
  current: { backgroundColor: theme.inset },
  sleep: { minWidth: 68 },
  sides: { alignItems: 'flex-start' },
}));

const resultText = (result: Together['result'], value: number, units: UnitSystem) =>
  result === 'paceSPerKm' ? paceText(value, units) : weightText(value, units, 0);

function OutcomeRow({ outcome, current }: { outcome: Outcome; current?: boolean }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const units = useProfile().unitSystem;
  const today = useToday();
  const { workoutId, date, shape, distanceM, paceSPerKm, volumeKg, onTarget, sleepMin, hrvMs } =
    outcome;

  const when = current ? t('workouts.earlier.thisOne') : spanText({ from: date, to: date }, today);
  const title = dotted(
    when,
    shape ? repsText(shape) : distanceM ? distanceText(distanceM, units) : null,
    outcome.ill && t('workouts.earlier.ill'),
  );
  const value = paceSPerKm ?? volumeKg;
  const result =
    value === null ? null : resultText(paceSPerKm ? 'paceSPerKm' : 'volumeKg', value, units);
  const hits = onTarget && t('workouts.verdict.short', onTarget);
  const sleep = sleepMin === null ? t('workouts.earlier.noSleep') : durationText(sleepMin);
  const hrv = hrvMs === null ? t('workouts.earlier.noHrv') : hrvText(hrvMs);
  const label = [title, result, hits, t('workouts.earlier.night', { sleep, hrv })]
    .filter(Boolean)
    .join(', ');

  const content = (
    <>
      <TwoEnds>
        <Text variant="label" tone={current ? 'main' : 'action'}>
          {title}
        </Text>
        <Text variant="strong">{result}</Text>
      </TwoEnds>
      <TwoEnds>
        <Row gap="xxs">
          <Icon name="moon" tone="sleep" size={12} />
          <Text variant="small" tone="supporting" style={styles.sleep}>
            {sleep}
          </Text>
          <Icon name="pulse" tone="teal" size={13} />
          <Text variant="small" tone="supporting">
            {hrv}
          </Text>
        </Row>
        <Text variant="small" tone="supporting">
          {hits}
        </Text>
      </TwoEnds>
    </>
  );
  return current ? (
    <View accessible role="group" aria-label={label} style={[styles.row, styles.current]}>
      {content}
    </View>
  ) : (
    <Tappable
      aria-label={label}
      onPress={() => openWorkout({ id: workoutId, date })}
      style={styles.row}
    >
      {content}
    </Tappable>
  );
}

function Sides({ together }: { together: Together }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const units = useProfile().unitSystem;
  const format = together.factor === 'sleepMin' ? durationText : hrvText;
  return (
    <>
      <Row style={styles.sides}>
        {(['higher', 'lower'] as const).map((side) => (
          <Column key={side} accessible fill>
            <Text variant="small" tone={together.factor === 'sleepMin' ? 'sleep' : 'teal'}>
              {t(`workouts.earlier.${together.factor}.${side}`, { count: together[side].sessions })}
            </Text>
            <Text variant="value">{resultText(together.result, together[side].result, units)}</Text>
            <Text variant="small" tone="supporting">
              {t('workouts.earlier.around', { value: format(together[side].factor) })}
            </Text>
          </Column>
        ))}
      </Row>
      <Divider />
    </>
  );
}

/** Sessions of the same shape, each with its night, and what went together in them. */
export function EarlierSessions({
  outcome,
  earlier,
  together,
}: Pick<Breakdown, 'outcome' | 'earlier' | 'together'>) {
  const styles = useStyles();
  const { t } = useTranslation();
  if (earlier.length === 0) {
    return (
      <Text testID="earlier-sessions" variant="note" tone="supporting">
        {t('workouts.earlier.none', { days: SIMILAR_WITHIN_DAYS })}
      </Text>
    );
  }
  const compared = Math.max(
    ...together.map(({ higher, lower }) => higher.sessions + lower.sessions),
  );

  return (
    <>
      <View testID="earlier-sessions" style={styles.rows}>
        <OutcomeRow current outcome={outcome} />
        {earlier.map((one) => (
          <OutcomeRow key={one.workoutId} outcome={one} />
        ))}
      </View>
      <Inset>
        <Heading level={3} variant="strong">
          {t('workouts.earlier.together')}
        </Heading>
        {together.map((one) => (
          <Sides key={one.factor} together={one} />
        ))}
        <Text variant="note" tone="supporting">
          {together.length > 0
            ? t('workouts.earlier.caveat', { count: compared })
            : t('workouts.earlier.tooFew', {
                count: earlier.length + 1,
                needed: FEWEST_TO_COMPARE,
              })}
        </Text>
      </Inset>
    </>
  );
}
