import { addDays } from '@/core/dates';
import { builtInMetricId } from '@/core/metrics';
import { naturalId, put, type Edit } from '@/core/records';

import type { Story } from './story';

const EXPERIMENTS = [
  {
    title: 'Seven hours a night',
    metric: 'sleep',
    outcome: 'energy',
    operator: 'gte',
    target: 420,
    days: 21,
    startsIn: -8,
  },
  {
    title: 'Two coffees at most',
    metric: 'caffeine',
    outcome: 'sleep',
    operator: 'lte',
    target: 160,
    days: 14,
    startsIn: -90,
  },
  {
    title: 'A long walk every day',
    metric: 'steps',
    outcome: 'mood',
    operator: 'gte',
    target: 10_000,
    days: 10,
    startsIn: -52,
  },
  {
    title: 'A dry month',
    metric: 'alcohol',
    outcome: 'resting_heart_rate',
    operator: 'eq',
    target: 0,
    days: 30,
    startsIn: 16,
  },
] as const;

export const demoExperiments = ({ profileId, plannedOn }: Story): Edit[] =>
  EXPERIMENTS.map(({ metric, outcome, startsIn, ...experiment }) =>
    put('experiment', {
      ...experiment,
      id: naturalId(profileId, 'experiment', metric),
      profileId,
      metricId: builtInMetricId(profileId, metric),
      outcomeMetricId: builtInMetricId(profileId, outcome),
      startDate: addDays(plannedOn, startsIn),
      abandonedOn: null,
    }),
  );
