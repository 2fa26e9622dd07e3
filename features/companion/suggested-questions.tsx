import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Column } from '@/components/layout';
import { windowEnding } from '@/core/chat';
import type { Workout } from '@/core/schemas';
import { useWorkouts } from '@/features/workouts';
import { useToday } from '@/hooks/use-today';

import { useChatStyles } from './chat.styles';
import { useComposer, useDraft } from './use-composer';
import type { Message } from './use-conversation';

function leadFor({ sport, intervals, sets }: Workout) {
  if (sport !== 'run') return sets?.length ? 'lifts' : 'effort';
  return intervals.some(({ kind }) => kind === 'recovery') ? 'reps' : 'pacing';
}

function topicsFor(workout: Workout | undefined) {
  if (!workout) return ['week', 'energy', 'habits'] as const;
  return [leadFor(workout), 'night', 'earlier'] as const;
}

interface Props {
  workout: Workout | undefined;
  messages: readonly Message[];
  onPick: (question: string) => void;
}

/** Ways to begin a day's conversation, or to ask about a workout. They never replace a draft. */
export function SuggestedQuestions({ workout, messages, onPick }: Props) {
  const styles = useChatStyles();
  const { t } = useTranslation();
  const today = useToday();
  const composer = useComposer();
  const [latest] = useWorkouts(windowEnding(today)).workouts;
  const writing = useDraft((draft) => draft.text !== '');
  if (writing || (!workout && messages[0]?.date === today)) return null;

  const asked = messages.filter(({ workoutId }) => workoutId === workout?.id);
  const questions = topicsFor(workout)
    .map((topic) => t(`companion.suggestions.${topic}`))
    .filter((question) => !asked.some(({ text }) => text === question))
    // After an answer, more would push it out of view.
    .slice(0, workout && messages[0]?.workoutId === workout.id ? 1 : undefined);
  return (
    <Column
      gap="xs"
      role="group"
      aria-label={t('companion.suggestions.label')}
      style={styles.suggestions}
    >
      {questions.map((question) => (
        <Button
          key={question}
          compact
          variant="plain"
          label={question}
          onPress={() => onPick(question)}
          style={styles.suggestion}
        />
      ))}
      {!workout && latest && (
        <Button
          compact
          variant="plain"
          icon="barbell-outline"
          label={t('companion.suggestions.latest')}
          onPress={() => composer.link(latest)}
          style={styles.suggestion}
        />
      )}
    </Column>
  );
}
