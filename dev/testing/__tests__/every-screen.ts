import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';

import { builtInMetric } from '@/core/metrics';
import { put } from '@/core/records';

/** The demo has no metric of its own, and the metric editor needs one. */
export function ownMetric(profileId) {
  const name = 'A rather long name for a headache';
  const own = { id: randomUUID(), key: name, name, builtIn: false, enabled: true };
  return put('metric', { ...builtInMetric(profileId, 'pain'), ...own });
}

/**
 * An address for every route behind sign-in, read from `app/` so that none can be missed.
 * `rowsOf(type)` gives the journal's records, oldest first.
 */
export async function journalPaths(rowsOf) {
  const idOf = async (type) => (await rowsOf(type)).at(-1).id;
  const workouts = await rowsOf('workout');
  const [run, gym] = ['run', 'strength'].map((kind) =>
    workouts.findLast(({ sport }) => sport === kind),
  );
  const filled = {
    '/body/[type]': ['/body/weight'],
    '/events/[id]': [`/events/${await idOf('event')}`],
    '/experiments/[id]': [`/experiments/${await idOf('experiment')}`],
    '/habits/[id]': [`/habits/${await idOf('habit')}`],
    '/habits/[id]/edit': [`/habits/${await idOf('habit')}/edit`],
    '/metrics/[id]': [`/metrics/${await idOf('metric')}`],
    '/workouts/[id]': [run, gym].map(({ id, date }) => `/workouts/${id}?date=${date}`),
    '/workouts/target': [`/workouts/target?id=${run.id}&date=${run.date}`],
  };

  return readdirSync('app/(journal)', { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file.replace(/\(tabs\)\/|\/?index\.tsx$|\.tsx$/g, '')}`)
    .sort()
    .flatMap((route) => {
      if (route.includes('[') && !filled[route]) throw new Error(`Give ${route} an address`);
      return filled[route] ?? [route];
    });
}
