import type { Session } from '@/services/session';

import type { Entitlement } from '.';

/** Hands a store's proof to the server, and resolves to whether the account now has Premium. */
export async function redeem({ api, sync }: Session, { proof }: Entitlement): Promise<boolean> {
  const { data } = await api.post<{ premium: boolean }>('/premium/purchases', { proof });
  // The server has it now, and a sync that fails tries again by itself.
  await sync.now().catch(() => undefined);
  return data.premium;
}
