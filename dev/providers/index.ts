import type { StandIn } from '@/dev/stand-in';

export async function startProviderStandIns(): Promise<StandIn> {
  return { settings: {}, stop: async () => {} };
}
