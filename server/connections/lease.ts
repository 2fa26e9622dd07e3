import { randomUUID } from 'node:crypto';

import { and, eq, lte } from 'drizzle-orm';

import { MINUTE_MS } from '@/core/dates';
import type { ServerContext } from '@/server/context';
import type { Queryable } from '@/server/db';

import { providerLinks, type Link } from './tables';

/** Longer than any one call. Each call renews it, so it runs out only if its instance has died. */
const LEASE_MS = 2 * MINUTE_MS;

/** The link was disconnected, replaced or deleted while it was being read. */
export class LeaseLost extends Error {}

/** Takes a link that is due. Of any number of jobs and instances that ask, one gets it. */
export async function leaseLink({ db, now }: ServerContext, id: string) {
  const leaseId = randomUUID();
  const [link] = await db
    .update(providerLinks)
    .set({ leaseId, leasedUntil: now() + LEASE_MS })
    .where(
      and(
        eq(providerLinks.id, id),
        lte(providerLinks.dueAt, now()),
        lte(providerLinks.leasedUntil, now()),
      ),
    )
    .returning();
  if (!link) return null;

  /** Renews the lease, and with it saves any changes to the link. */
  async function renew(changes: Partial<Link> = {}, on: Queryable = db): Promise<void> {
    const { rowCount } = await on
      .update(providerLinks)
      .set({ leasedUntil: now() + LEASE_MS, ...changes })
      .where(and(eq(providerLinks.id, id), eq(providerLinks.leaseId, leaseId)));
    if (!rowCount) throw new LeaseLost();
  }

  const release = (changes: Partial<Link>, on: Queryable) =>
    renew({ ...changes, leaseId: null, leasedUntil: 0 }, on);

  return { link, renew, release };
}

export type Lease = NonNullable<Awaited<ReturnType<typeof leaseLink>>>;
