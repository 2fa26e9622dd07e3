import { addDays, type LocalDate } from '@/core/dates';
import { naturalId } from '@/core/records';
import type { Goal } from '@/core/schemas';
import { inUnit, roundTo } from '@/core/units';

import { isBodyTypeKey } from './catalogue';

/** A type has one goal, whichever device sets it. */
export const goalId = (profileId: string, type: string): string =>
  naturalId(profileId, 'goal', type);

export const mayHaveGoal = (type: string, { child }: { child: boolean }): boolean =>
  !(child && type === 'weight');

/** How far from its target, as a share of it, a value may be and still count as held. */
const HOLD_MARGIN = 0.02;

const MAX_PROJECTION_DAYS = 730;

type Aim = Pick<Goal, 'direction' | 'target' | 'startValue' | 'unit'>;

export type GoalProgress = {
  /** The distance to the target, in the trend's unit. */
  remaining: number;
} & (
  | { state: 'holding' | 'above' | 'below'; margin: number }
  | { state: 'reached' | 'noRate' | 'notApproaching' | 'distant'; share: number }
  | { state: 'approaching'; share: number; projectedDate: LocalDate }
);

/** Whether the target lies on the side of the start that the direction says. */
export const pointsTheRightWay = ({ direction, target, startValue }: Omit<Aim, 'unit'>): boolean =>
  direction === 'hold' || (direction === 'lose' ? target < startValue : target > startValue);

const MAX_FACTOR = 6;

/** No body changes so many times over, so such a target has lost or gained a digit. */
export const isOutOfReach = (type: string, { target, startValue }: Omit<Aim, 'unit'>): boolean =>
  isBodyTypeKey(type) && Math.max(target / startValue, startValue / target) > MAX_FACTOR;

interface Standing {
  today: LocalDate;
  /** The unit of the three figures below. */
  unit: string;
  trend: number;
  weeklyRate: number | null;
  /** The smallest difference that is shown. */
  precision: number;
}

export function goalProgress(goal: Aim, now: Standing): GoalProgress {
  const converted = (value: number) => inUnit({ value, unit: goal.unit }, now.unit).value;
  const [target, start] = [converted(goal.target), converted(goal.startValue)];
  const remaining = Math.abs(target - now.trend);

  if (goal.direction === 'hold') {
    const margin = Math.abs(target) * HOLD_MARGIN;
    const state = remaining <= margin ? 'holding' : now.trend > target ? 'above' : 'below';
    return { state, remaining, margin };
  }

  const toward = goal.direction === 'gain' ? 1 : -1;
  // Judged at the precision shown, so that "0 kg to go" never appears.
  if ((target - now.trend) * toward < now.precision / 2) {
    return { state: 'reached', remaining: 0, share: 1 };
  }

  const share = Math.min(1, Math.max(0, (now.trend - start) / (target - start) || 0));
  if (now.weeklyRate === null) return { state: 'noRate', remaining, share };
  const pace = roundTo(now.weeklyRate * toward, 9);
  if (pace <= 0) return { state: 'notApproaching', remaining, share };
  const days = Math.max(1, Math.round((7 * remaining) / pace));
  return days > MAX_PROJECTION_DAYS
    ? { state: 'distant', remaining, share }
    : { state: 'approaching', remaining, share, projectedDate: addDays(now.today, days) };
}
