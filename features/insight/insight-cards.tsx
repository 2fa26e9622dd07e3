import { useDeferredValue } from 'react';

import { AiInsightCard } from '@/features/companion';
import { useSettled } from '@/hooks/use-settled';

import { AllSeriesCard } from './all-series-card';
import { ChartCard } from './chart-card';
import { chosenSeries } from './chosen-series';
import { isLoggedIn } from './period';
import { RangeControl } from './range-control';
import { ReadingsCard } from './readings-card';
import { SavedSheet } from './saved-sheet';
import { useInsightData } from './use-insight-data';
import { useInsightView, type ChangeView } from './use-insight-view';
import { useLinkedView } from './use-linked-view';
import { WeeklyCard } from './weekly-card';
import { WorthALookCard } from './worth-a-look-card';

interface Props {
  savedOpen: boolean;
  onCloseSaved: () => void;
  onShowChart: () => void;
}

export function InsightCards({ savedOpen, onCloseSaved, onShowChart }: Props) {
  const [view, change] = useInsightView();
  const { period, read, year } = useInsightData(view);
  const { series } = read;
  const chosen = chosenSeries(series, view.seriesIds, period.span);
  const ready = read.status === 'ready';
  const charted = ready && chosen.some((one) => isLoggedIn(one, period.span));
  // What lies below the fold follows the chart onto the screen.
  const shown = useSettled(true, 0);
  const below = useDeferredValue(ready && shown ? { series, chosen, period, charted } : null, null);

  const chart: ChangeView = (changed) => {
    change(changed);
    onShowChart();
  };
  useLinkedView(chart);

  return (
    <>
      <RangeControl range={view.range} period={period} onChange={change} />
      <ChartCard view={view} period={period} read={read} chosen={chosen} onChange={change} />
      {charted && chosen.length > 1 && (
        <ReadingsCard view={view} period={period} chosen={chosen} onChange={chart} />
      )}
      {below?.charted && (
        <>
          <WeeklyCard period={below.period} chosen={below.chosen} />
          <AiInsightCard series={below.chosen} includeSickDays={view.includeSickDays} />
        </>
      )}
      {below && (
        <>
          <WorthALookCard year={year} onOpen={chart} />
          <AllSeriesCard period={below.period} series={below.series} onOpen={chart} />
        </>
      )}
      {savedOpen && (
        <SavedSheet
          series={series}
          chosen={chosen}
          range={view.range}
          onOpen={chart}
          onClose={onCloseSaved}
        />
      )}
    </>
  );
}
