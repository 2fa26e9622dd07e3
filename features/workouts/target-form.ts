import { z } from 'zod';

import type { PaceBand, UnitSystem } from '@/core/schemas';
import { paceFrom, paceIn, parsePace } from '@/core/workouts';
import { i18n } from '@/services/i18n';

import { paceClock } from './figure-text';

/** From a sprinter's pace to a steep hike's. */
const [FASTEST_S_PER_KM, SLOWEST_S_PER_KM] = [90, 1200];

/** Two typed paces, in either order, as a band. One alone is an exact target. */
export function targetForm(units: UnitSystem) {
  const implausible = i18n.t('workouts.target.implausible', {
    fastest: paceClock(FASTEST_S_PER_KM, units),
    slowest: paceClock(SLOWEST_S_PER_KM, units),
    unit: i18n.t(`workouts.units.${units}.word`),
  });
  const seconds = z
    .number(i18n.t('workouts.target.unreadable'))
    .min(paceIn(units, FASTEST_S_PER_KM), implausible)
    .max(paceIn(units, SLOWEST_S_PER_KM), implausible);
  const typed = z
    .string()
    .transform((text): unknown => (text.trim() === '' ? undefined : parsePace(text)));

  return z
    .object({ fast: typed.pipe(seconds), slow: typed.pipe(seconds.optional()) })
    .transform(({ fast, slow = fast }): PaceBand => ({
      fastSPerKm: paceFrom(units, Math.min(fast, slow)),
      slowSPerKm: paceFrom(units, Math.max(fast, slow)),
    }));
}
