import { View } from 'react-native';

import { deferred } from '@/components/deferred';

export type * from './chart-types';

/** About the height of a time chart, so that the page does not jump when its code arrives. */
const ROOM = { height: 330 };

// All of them come from one module, which keeps the chart libraries out of the first load.
export const TimeChart = deferred(
  async () => (await import('./charts')).TimeChart,
  <View style={ROOM} />,
);
export const Sparkline = deferred(async () => (await import('./charts')).Sparkline);
export const ScatterChart = deferred(async () => (await import('./charts')).ScatterChart);
