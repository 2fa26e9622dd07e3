import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ChoiceChips } from '@/components/chip';
import { Sheet } from '@/components/sheet';
import { builtInKeyOf, clearValue, dayValue, type MetricDay } from '@/core/metrics';
import { metricName } from '@/features/metrics';
import { useProfile } from '@/hooks/use-profile';
import { dateText } from '@/services/format';

import { dayValueText } from './day-value-text';
import type { DayEditor } from './use-metric-day';
import { BedtimeForm, DurationForm, NumberForm } from './value-forms';

interface Props {
  day: MetricDay;
  editor: DayEditor;
  onClose: () => void;
}

type Mode = 'length' | 'bedtime' | 'total' | 'addition' | 'replacement' | 'reading';

function modesOf({ metric, entries }: MetricDay): [Mode, ...Mode[]] {
  if (builtInKeyOf(metric) === 'sleep') return ['length', 'bedtime'];
  const shown = dayValue(metric, entries);
  if (shown && metric.aggregation === 'sum') return ['total', 'addition'];
  const averaged = shown?.source === 'manual' && metric.aggregation === 'avg';
  return averaged ? ['replacement', 'reading'] : ['replacement'];
}

/** Types, corrects or clears one metric's value for a day. */
export function ValueSheet(props: Props) {
  const { t } = useTranslation();
  const { unitSystem } = useProfile();
  // Held from when the sheet opened, so that midnight does not move what is typed to the next day.
  const [{ day, editor, onClose }] = useState(props);
  const modes = modesOf(day);
  const [mode, setMode] = useState(modes[0]);

  const { metric, date, entries } = day;
  const shown = dayValue(metric, entries);
  const synced = dayValue(
    metric,
    entries.filter(({ source }) => source !== 'manual'),
  );
  const adding = mode === 'addition' || mode === 'reading';
  const closeAfter = async (saving: Promise<boolean>) => {
    if (await saving) onClose();
  };
  const Form =
    mode === 'bedtime' ? BedtimeForm : metric.kind === 'duration' ? DurationForm : NumberForm;

  return (
    <Sheet title={metricName(metric)} text={dateText(date, 'full')} onClose={onClose}>
      {modes.length > 1 && (
        <ChoiceChips
          label={t('today.sheet.mode')}
          choices={modes.map((value) => ({ value, label: t(`today.sheet.modes.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
      )}
      <Form
        key={mode}
        metric={metric}
        date={date}
        initial={adding ? undefined : shown?.value}
        onSubmit={(value) => closeAfter(adding ? editor.add(value) : editor.set(value))}
        onUnchanged={onClose}
      />
      {shown?.source === 'manual' && (
        <Button
          variant="soft"
          hue="error"
          label={
            synced
              ? t('today.sheet.clearToSynced', {
                  value: dayValueText(metric, synced.value, unitSystem),
                })
              : t('common.clear')
          }
          onPress={() => closeAfter(editor.apply(clearValue))}
        />
      )}
    </Sheet>
  );
}
