import { useEffect } from 'react';

import { addDays } from '@/core/dates';
import { AVERAGE_DAYS, RANGE_DAYS } from '@/core/trends';
import { useSession } from '@/hooks/use-session';
import { useToday } from '@/hooks/use-today';
import { shardsSince } from '@/services/journal/shards';

/** Reads the first chart's days for the hidden cards, whose own effects do not run. */
export function useRecentWeeksAhead(): void {
  const { documents } = useSession().journal;
  const from = addDays(useToday(), -RANGE_DAYS['4w'] - AVERAGE_DAYS);
  useEffect(() => documents.watch(shardsSince(from)), [documents, from]);
}
