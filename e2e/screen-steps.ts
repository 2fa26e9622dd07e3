import { readdirSync } from 'node:fs';

import { sql } from 'drizzle-orm';

import { selectRecords } from '@/server/sync';

/** An address for every route behind sign-in, read from `app/` so that none can be missed. */
export async function journalPaths(backend, { account }) {
  const newest = async (type, more = sql``) =>
    (
      await selectRecords(
        backend.context.db,
        type,
        sql`account_id = ${account.id} ${more} order by seq desc limit 1`,
      )
    )[0];
  const [run, gym] = await Promise.all(
    ['run', 'strength'].map((sport) => newest('workout', sql`and sport = ${sport}`)),
  );
  const idOf = async (type) => (await newest(type))?.id ?? 'none';
  const filled = {
    '/body/[type]': ['/body/weight'],
    '/events/[id]': [`/events/${await idOf('event')}`],
    '/experiments/[id]': [`/experiments/${await idOf('experiment')}`],
    '/habits/[id]': [`/habits/${await idOf('habit')}`],
    '/habits/[id]/edit': [`/habits/${await idOf('habit')}/edit`],
    '/metrics/[id]': [`/metrics/${await idOf('metric')}`],
    '/workouts/[id]': [run, gym]
      .filter(Boolean)
      .map(({ id, date }) => `/workouts/${id}?date=${date}`),
    '/workouts/target': run ? [`/workouts/target?id=${run.id}&date=${run.date}`] : [],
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

/** Controls too small for a thumb, and text that is cut off or runs past the screen. */
export const layoutFaults = (page) =>
  page.evaluate(() => {
    const shown = (node) => node.checkVisibility() && !node.closest('[aria-hidden=true]');
    const nameOf = (node) => (node.ariaLabel ?? node.textContent).slice(0, 60);
    const scrollsSideways = (node) =>
      node &&
      (/auto|scroll/.test(getComputedStyle(node).overflowX) || scrollsSideways(node.parentElement));

    const controls =
      'button, input, textarea, a, [role=button], [role=link], [role=radio], [role=checkbox], [role=switch], [role=tab]';
    const small = [...document.querySelectorAll(controls)].filter(shown).filter((node) => {
      const { width, height } = node.getBoundingClientRect();
      return height < 43.5 || width < 43.5;
    });
    const clipped = [...document.querySelectorAll('[dir=auto]:not(input, textarea)')]
      .filter(shown)
      .filter((node) => {
        const { left, right, width } = node.getBoundingClientRect();
        return (
          width > 1 &&
          (node.scrollWidth > node.clientWidth + 1 ||
            ((left < 0 || right > innerWidth) && !scrollsSideways(node)))
        );
      });
    return [
      ...small.map((node) => `small: ${nameOf(node)}`),
      ...clipped.map((node) => `clipped: ${nameOf(node)}`),
    ];
  });
