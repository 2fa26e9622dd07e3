import { datesIn, type LocalDate } from '@/core/dates';
import {
  builtInMetric,
  builtInMetricId,
  dayEntry,
  toggleEmotion,
  type BuiltInKey,
} from '@/core/metrics';
import { naturalId, put, type Edit } from '@/core/records';
import type { Source } from '@/core/schemas';

import type { Story } from './story';

type Values = Partial<Record<BuiltInKey, number>>;

const rating = (value: number) => Math.min(5, Math.max(1, Math.round(value)));
const toNearest = (step: number, value: number) => Math.max(step, Math.round(value / step) * step);

function emotionFor({ mood = 3, stress = 3, energy = 3 }: Values): string | null {
  if (mood === 5) return 'happy';
  if (stress >= 4) return 'anxious';
  if (stress === 1) return 'calm';
  return mood < 3 && energy < 3 ? 'tired' : null;
}

function dayEntries(story: Story, date: LocalDate): Edit[] {
  const { profileId } = story;
  const { rest, drinks, drinksLastNight, ...day } = story.day(date);
  const [sick, away, weekend] = [Number(day.sick), Number(day.away), Number(day.weekend)];
  const { normal, chance, between } = story.random('log', date);
  const strain = normal();

  const morning: Values = {
    sleep: toNearest(15, 435 + 42 * rest + 30 * weekend + 80 * sick),
    energy: rating(normal(3.4 + 0.6 * rest - 2 * sick, 0.6)),
  };
  const evening: Values = {
    mood: rating(normal(3.6 - 0.45 * strain + 0.6 * away - 1.3 * sick, 0.6)),
    stress: rating(2.6 + 0.85 * strain - 0.5 * weekend - 0.8 * away),
    focus: rating(normal(3.3 + 0.2 * rest - 1.4 * sick, 0.8)),
    water: toNearest(250, normal(1850, 380)),
    meals: between(3, 4) - sick,
    caffeine: 80 * between(1, 3) * (1 - sick),
    alcohol: drinks,
  };
  const watch: Values = {
    steps: toNearest(
      1,
      normal(8400 + 1500 * weekend + 5500 * away, 2000) *
        (day.sick || date === story.span.to ? 0.3 : 1),
    ),
    resting_heart_rate: toNearest(1, normal(54 + 1.6 * drinksLastNight + 9 * sick, 1.6)),
    hrv_rmssd: toNearest(1, normal(58 + 3 * rest - 4 * drinksLastNight - 16 * sick, 5)),
  };

  const entries = (source: Source, values: Values) =>
    Object.entries(values).map(([key, value]) =>
      put(
        'entry',
        dayEntry(
          { profileId, metricId: builtInMetricId(profileId, key as BuiltInKey), date, source },
          value,
        ),
      ),
    );
  const typed: Values =
    date === story.span.to ? morning : chance(0.05) ? {} : { ...morning, ...evening };
  const emotion = emotionFor(typed);
  const mood = { metric: builtInMetric(profileId, 'mood'), date, entries: [] };
  return [
    ...entries('manual', typed),
    ...(emotion ? toggleEmotion(mood, emotion) : []),
    ...entries('health_platform', watch),
  ];
}

export function demoDailyLog(story: Story): Edit[] {
  const { profileId, illness, trip } = story;
  const events = [
    { type: 'illness', startDate: illness.from, endDate: illness.to, note: 'Heavy cold' },
    { type: 'travel', startDate: trip.from, endDate: trip.to, note: 'Lisbon' },
  ] as const;
  return [
    ...events.map((event) =>
      put('event', { ...event, profileId, id: naturalId(profileId, event.type) }),
    ),
    ...datesIn(story.span).flatMap((date) => dayEntries(story, date)),
  ];
}
