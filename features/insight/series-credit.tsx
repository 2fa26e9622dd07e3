import { DataCredit } from '@/components/data-credit';
import { isWithin, type DateSpan } from '@/core/dates';
import type { Series } from '@/hooks/series';

export function SeriesCredit({ series, span }: { series: readonly Series[]; span: DateSpan }) {
  const records = series.flatMap(({ provided = [] }) => provided);
  return <DataCredit rows={records.filter(({ date }) => isWithin(date, span))} />;
}
