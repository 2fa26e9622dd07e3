import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/icon';
import { Column, Divider, Row } from '@/components/layout';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { WhenLoaded } from '@/components/when-loaded';
import { RADIUS, SPACE } from '@/constants/theme';
import type { LocalDate } from '@/core/dates';
import type { WorkoutDraft } from '@/core/workouts';
import { useProfile } from '@/hooks/use-profile';
import { themedStyles } from '@/hooks/use-theme';
import { useToday } from '@/hooks/use-today';
import { dayText } from '@/services/format';

import { shapeWords } from './figure-text';
import { Figures } from './figures';
import { keyFigures } from './key-figures';
import { LapChart } from './lap-chart';
import { useBreakdown } from './use-breakdown';
import { useWorkout } from './use-workouts';
import { dayVerdicts, runVerdict } from './verdict-text';
import { Verdicts } from './verdicts';
import { creditText, dotted, openWorkout, SPORT_LOOKS, workoutName } from './workout-display';

const useStyles = themedStyles((theme) => ({
  card: {
    gap: SPACE.xs,
    padding: SPACE.sm,
    borderRadius: RADIUS.inset,
    borderWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.panel,
  },
}));

function Summary({ workout }: { workout: WorkoutDraft }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const units = useProfile().unitSystem;
  const today = useToday();
  const read = useBreakdown(workout);
  const { session, day, missing } = read.breakdown;

  return (
    <WhenLoaded read={read}>
      <Tappable
        testID="workout-summary"
        accessibilityHint={t('workouts.openBreakdown')}
        onPress={() => openWorkout(workout)}
        style={styles.card}
      >
        <Row>
          <Column fill>
            <Text variant="small" tone={SPORT_LOOKS[workout.sport].hue}>
              {dotted(workoutName(workout), dayText(workout.date, today))}
            </Text>
            <Text variant="strong">{shapeWords(workout, session, units).join('')}</Text>
          </Column>
          <Icon name="chevron-forward" tone="supporting" size={18} />
        </Row>
        {'segments' in session && !missing.includes('laps') && (
          <LapChart segments={session.segments} small />
        )}
        <Verdicts small verdicts={[runVerdict(session, units), ...dayVerdicts(day)]} />
        <Divider />
        <Figures figures={keyFigures(read.breakdown, units)} />
        <Text variant="small" tone="quiet">
          {creditText(workout)}
        </Text>
      </Tappable>
    </WhenLoaded>
  );
}

/** The computed breakdown in brief, as a card that opens the workout. */
export function WorkoutSummaryCard({
  workoutId,
  date,
}: {
  workoutId: string;
  date: LocalDate | null;
}) {
  const { t } = useTranslation();
  const read = useWorkout(workoutId, date);
  return (
    <WhenLoaded read={read}>
      {read.workout ? (
        <Summary workout={read.workout} />
      ) : (
        <Text variant="note" tone="supporting">
          {t('workouts.gone')}
        </Text>
      )}
    </WhenLoaded>
  );
}
