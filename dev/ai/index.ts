import type { StandIn } from '@/dev/stand-in';

export async function startAiStandIn(): Promise<StandIn> {
  return { settings: {}, stop: async () => {} };
}
