import { startHevyStandIn } from './hevy';
import { startIntervalsStandIn } from './intervals';
import { startPolarStandIn } from './polar';

/** Loopback servers that play Intervals.icu, Polar and Hevy. */
export async function startProviderStandIns() {
  const all = await Promise.all([startIntervalsStandIn(), startPolarStandIn(), startHevyStandIn()]);
  const [intervals, polar, hevy] = all;
  return {
    intervals,
    polar,
    hevy,
    settings: { ...intervals.settings, ...polar.settings, ...hevy.settings },
    async stop() {
      await Promise.all(all.map((standIn) => standIn.stop()));
    },
  };
}
