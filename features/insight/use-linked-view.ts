import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

import { isLocalDate } from '@/core/dates';
import { MAX_COMPARED, rangeSpan } from '@/core/trends';
import { useToday } from '@/hooks/use-today';

import type { ChangeView } from './use-insight-view';

/**
 * Opens what the address names, as in `/insight?series=metric:sleep,metric:mood`. With
 * `showing=2022-01-22`, the period is one that holds that day.
 */
export function useLinkedView(onOpen: ChangeView): void {
  const params = useLocalSearchParams();
  const [series, showing] = [params.series?.toString(), params.showing?.toString()];
  const latest = rangeSpan('4w', useToday());

  const open = useLatestCallback(() => {
    onOpen({
      ...(series && { seriesIds: [...new Set(series.split(','))].slice(0, MAX_COMPARED) }),
      end: isLocalDate(showing) && showing < latest.from ? showing : null,
    });
    router.setParams({ series: undefined, showing: undefined });
  });
  useEffect(() => {
    if (series || showing) open();
  }, [series, showing, open]);
}
