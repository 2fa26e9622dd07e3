import { useTranslation } from 'react-i18next';

import { addDays, type LocalDate } from '@/core/dates';
import { durationChoices, usualValue } from '@/core/metrics';
import { metricLook, metricName } from '@/features/metrics';
import { durationText, numberText } from '@/services/format';

import type { ControlProps } from './control-props';
import { Pill, PillRow } from './pill';
import { useWeekSeries } from './use-week-series';

function Choices({ metric, value, editor, usual }: ControlProps & { usual: number | undefined }) {
  const { t } = useTranslation();
  return (
    <PillRow role="radiogroup" aria-label={metricName(metric)}>
      {durationChoices(metric, usual).map((minutes) => (
        <Pill
          key={minutes}
          role="radio"
          aria-checked={minutes === value}
          aria-label={durationText(minutes)}
          look={minutes === value ? 'filled' : 'neutral'}
          hue={metricLook(metric).hue}
          text={
            minutes < 60
              ? durationText(minutes)
              : t('common.duration.hours', { hours: numberText(minutes / 60, 2) })
          }
          onPress={() => editor.set(minutes)}
        />
      ))}
    </PillRow>
  );
}

/** The choices follow the week before the day, so that they hold still while it is logged. */
export function DurationPicker({
  metric,
  value,
  editor,
  date,
}: ControlProps & { date: LocalDate }) {
  const usual = usualValue(useWeekSeries(metric, addDays(date, -1)));
  return <Choices metric={metric} value={value} editor={editor} usual={usual} />;
}
