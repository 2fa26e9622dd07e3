import type { UnitSystem } from '@/core/schemas';
import { clockText, type Breakdown, type Sport } from '@/core/workouts';
import { numberText } from '@/services/format';
import { i18n } from '@/services/i18n';

import { bpmText, paceText, weightText } from './figure-text';
import type { Figure } from './figures';
import { distanceIn, distanceText, withUnit } from './workout-display';

/** How fast, the way each sport says it. */
function speedFigure(sport: Sport, sPerKm: number, units: UnitSystem): Figure {
  const name = i18n.t('workouts.figures.pace');
  if (sport === 'run' || sport === 'walk' || sport === 'hike')
    return { name, value: paceText(sPerKm, units) };
  if (sport === 'swim' || sport === 'row') {
    const metres = sport === 'swim' ? 100 : 500;
    return {
      name,
      value: clockText((sPerKm * metres) / 1000) + i18n.t('workouts.units.per', { metres }),
    };
  }
  const perHour = distanceIn(units, (3600 / sPerKm) * 1000);
  return {
    name: i18n.t('workouts.figures.speed'),
    value: withUnit(numberText(perHour), i18n.t(`workouts.units.${units}.speed`)),
  };
}

/** The few figures that head a workout. An interval run has no overall pace: it would mislead. */
export function keyFigures({ workout, overall, session }: Breakdown, units: UnitSystem): Figure[] {
  const { distanceM, durationS, paceSPerKm, avgHr } = overall;
  const figures: Figure[] = [];
  if (session.type === 'gym' && session.volumeKg) {
    figures.push({
      name: i18n.t('workouts.figures.volume'),
      value: weightText(session.volumeKg, units, 0),
    });
  } else if (session.type === 'intervals' && distanceM) {
    figures.push({
      name: i18n.t('workouts.figures.distance'),
      value: distanceText(distanceM, units),
    });
  } else if (paceSPerKm) {
    figures.push(speedFigure(workout.sport, paceSPerKm, units));
  }
  return [
    ...figures,
    { name: i18n.t('workouts.figures.time'), value: clockText(durationS) },
    {
      name: i18n.t('workouts.figures.heartRate'),
      value: avgHr ? bpmText(avgHr) : i18n.t('workouts.figures.notRecorded'),
      missing: !avgHr,
    },
  ];
}
