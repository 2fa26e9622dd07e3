import { isBodyTypeKey } from '@/core/body';
import type { LocalDate } from '@/core/dates';
import type { MetricDef } from '@/core/metrics';
import { dateOf, type Change } from '@/core/records';
import type { Refusal } from '@/core/sync';
import { metricName, metricValueText } from '@/features/metrics';
import { dayText, numberText } from '@/services/format';
import { i18n } from '@/services/i18n';

interface Known {
  metrics: readonly MetricDef[];
  habits: readonly { id: string; name: string }[];
}

/** What the person would know a record by. */
function detailOf({ row }: Change, { metrics, habits }: Known): string | null | undefined {
  if ('name' in row) return row.name;
  if ('title' in row) return row.title;
  if ('fileName' in row) return row.fileName;
  if ('habitId' in row) return habits.find(({ id }) => id === row.habitId)?.name;
  if ('metricId' in row) {
    const metric = metrics.find(({ id }) => id === row.metricId);
    if (!metric || row.value === null) return metric && metricName(metric);
    return i18n.t('common.labelled', {
      label: metricName(metric),
      value: metricValueText(metric, row.value),
    });
  }
  if (!('value' in row)) return null;
  const value = i18n.t('common.withUnit', { value: numberText(row.value), unit: row.unit });
  return isBodyTypeKey(row.type)
    ? i18n.t('common.labelled', { label: i18n.t(`body.types.${row.type}`), value })
    : value;
}

export function changeWords(change: Change, known: Known, today: LocalDate) {
  const { type, row } = change;
  const kinds: Partial<Record<string, string>> = i18n.t('sync.kinds', { returnObjects: true });
  const kind = kinds[type] ?? i18n.t('sync.kinds.other');
  const detail = detailOf(change, known);
  const date = dateOf(row) ?? ('startDate' in row ? row.startDate : null);
  return {
    title: detail ?? kind,
    note: [detail && kind, row.deleted && i18n.t('sync.deletion'), date && dayText(date, today)]
      .filter(Boolean)
      .join(' · '),
  };
}

/** "startDate.0" reads "start date". */
const fieldWords = (field: string) =>
  field.replace(/\..*/, '').replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);

/** A field's fault is one of the app's own rules, or the validator's wording, which is for programmers. */
function faultWords(message: string): string {
  const rules: Record<string, string> = i18n.t('common.validation', { returnObjects: true });
  if (message.startsWith('Too big')) return i18n.t('sync.faults.tooBig');
  if (message.startsWith('Too small')) return i18n.t('sync.faults.tooSmall');
  return rules[message] ?? i18n.t('sync.faults.unreadable');
}

export function reasonWords({ code, field, message }: Refusal): string {
  if (code !== 'invalid') return i18n.t(`sync.reasons.${code}`);
  return field
    ? i18n.t('sync.reasons.invalidField', { field: fieldWords(field), why: faultWords(message) })
    : i18n.t('sync.reasons.invalid', { why: message });
}
