import { useLocalSearchParams, useNavigation } from 'expo-router';
import type { NavigationProp } from '@react-navigation/native';
import { useEffect } from 'react';

import { windowEnding } from '@/core/chat';
import { useRecords } from '@/hooks/use-records';
import { useToday } from '@/hooks/use-today';

import { useComposer, useDraft } from './use-composer';

type Params = { workoutId?: string; date?: string };

/** The workout that the next question is about. An address hands one over to the draft. */
export function useLinkedWorkout() {
  const composer = useComposer();
  const navigation = useNavigation<NavigationProp<{ companion: Params }, 'companion'>>();
  const { workoutId, date } = useLocalSearchParams<Params>();
  useEffect(() => {
    if (!workoutId || !date) return;
    composer.link({ id: workoutId, date });
    navigation.setParams({ workoutId: undefined, date: undefined });
  }, [composer, navigation, workoutId, date]);

  const linked = useDraft((draft) => draft.workout);
  const span = windowEnding(useToday());
  const { rows } = useRecords('workout', span);
  return {
    workout: rows.find(({ id }) => id === linked?.id),
    tooOld: linked !== null && linked.date < span.from,
  };
}
