import { useTranslation } from 'react-i18next';

import { isProviderSource } from '@/core/records';
import { trainingSeries } from '@/core/training';
import type { Series, UseSeries } from '@/hooks/series';
import { useProfile } from '@/hooks/use-profile';
import { useRecords } from '@/hooks/use-records';
import { durationText, numberText } from '@/services/format';

import { distanceIn, withUnit } from './workout-display';

const TRAINING = { group: 'training', unfinishedToday: true, dormant: true } as const;

export const useTrainingSeries: UseSeries = (span) => {
  const { t } = useTranslation();
  const units = useProfile().unitSystem;
  const { rows, status, retry } = useRecords('workout', span);
  const { minutes, distanceM } = trainingSeries(rows);
  const provided = rows.filter(({ source }) => isProviderSource(source));

  const series: Series[] = [
    {
      ...TRAINING,
      provided,
      id: 'training:minutes',
      name: t('workouts.series.minutes'),
      hue: 'action',
      icon: 'stopwatch',
      kind: 'duration',
      format: durationText,
      values: minutes,
    },
    {
      ...TRAINING,
      provided,
      id: 'training:distance',
      name: t('workouts.series.distance'),
      hue: 'cocoa',
      icon: 'trail-sign',
      kind: 'number',
      format: (value) => withUnit(numberText(value), t(`workouts.units.${units}.distance`)),
      values: new Map([...distanceM].map(([date, metres]) => [date, distanceIn(units, metres)])),
    },
  ];
  return { series, status, retry };
};
