import { deferred } from '@/components/deferred';

export type * from './chart-types';

// All of them come from one module, which keeps the chart libraries out of the first load.
export const TimeChart = deferred(async () => (await import('./charts')).TimeChart);
export const Sparkline = deferred(async () => (await import('./charts')).Sparkline);
export const ScatterChart = deferred(async () => (await import('./charts')).ScatterChart);
