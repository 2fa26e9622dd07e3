import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { HeroCard } from '@/components/card';
import { Column, Divider } from '@/components/layout';
import { Heading, Text } from '@/components/text';
import { WINDOW_DAYS, windowEnding } from '@/core/chat';
import type { Breakdown } from '@/core/workouts';
import { useProfile } from '@/hooks/use-profile';
import { useToday } from '@/hooks/use-today';
import { dayText } from '@/services/format';

import { shapeWords } from './figure-text';
import { Figures } from './figures';
import { keyFigures } from './key-figures';
import { dayVerdicts, recordsVerdict, runVerdict } from './verdict-text';
import { Verdicts } from './verdicts';
import { creditText, dotted, SPORT_LOOKS } from './workout-display';

interface Props {
  breakdown: Breakdown;
  /** Whether the earlier workouts have been read, without which nothing can be called a record. */
  compared: boolean;
}

/** What the session was, how it went, and the night before it. */
export function WorkoutHero({ breakdown, compared }: Props) {
  const { t } = useTranslation();
  const units = useProfile().unitSystem;
  const today = useToday();
  const { workout, session, day } = breakdown;
  const { hue } = SPORT_LOOKS[workout.sport];
  const [shape, aside] = shapeWords(workout, session, units);

  return (
    <HeroCard hue={hue} testID="workout-hero">
      <Column gap="xxs">
        <Text variant="kicker" tone={hue}>
          {dotted(
            workout.title && t(`workouts.sports.${workout.sport}`),
            dayText(workout.date, today),
          )}
        </Text>
        <Heading variant="hero">
          {shape}
          <Text variant="heading" tone="supporting">
            {aside}
          </Text>
        </Heading>
        <Text variant="small" tone="supporting">
          {creditText(workout)}
        </Text>
      </Column>
      <Figures large figures={keyFigures(breakdown, units)} />
      <Divider />
      <Verdicts
        verdicts={[
          session.type === 'gym' && compared ? recordsVerdict(session) : runVerdict(session, units),
          ...dayVerdicts(day),
        ]}
      />
      {workout.date >= windowEnding(today).from ? (
        <Button
          icon="chatbubble-ellipses"
          label={t('workouts.ask.action')}
          onPress={() =>
            router.dismissTo(`/companion?workoutId=${workout.id}&date=${workout.date}`)
          }
        />
      ) : (
        <Text variant="note" tone="supporting">
          {t('workouts.ask.tooOld', { days: WINDOW_DAYS })}
        </Text>
      )}
    </HeroCard>
  );
}
