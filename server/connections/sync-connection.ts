import { SYNC_EVERY_MINUTES, type ConnectionDraft } from '@/core/connections';
import { DAY_MS, MINUTE_MS } from '@/core/dates';
import type { ServerContext } from '@/server/context';

import { openCredentials } from './credentials';
import { guardedSend, Interrupted } from './guarded-send';
import { ProviderError } from './http';
import { leaseLink, LeaseLost, type Lease } from './lease';
import type { Provider, SkipReason } from './provider';
import { configuredProvider } from './providers';
import { withAccountLocked } from './status';
import { storeFindings } from './store-findings';
import type { Link } from './tables';
import { dateInZone } from './time';

const SYNC_EVERY_MS = SYNC_EVERY_MINUTES * MINUTE_MS;
const FIRST_RETRY_MS = 5 * MINUTE_MS;

/** How a sync ended: what the server keeps of it, and what devices are shown. */
interface Outcome {
  kept: Partial<Link>;
  shown?: Partial<ConnectionDraft>;
}

async function importFrom(
  context: ServerContext,
  provider: Provider,
  lease: Lease,
  stopping: AbortSignal | undefined,
): Promise<Outcome> {
  const { now, settings } = context;
  const { link } = lease;
  const credentials = openCredentials(settings.SECRET_KEY, link);
  if (!credentials) throw new ProviderError(401);

  const skipped = new Map(Object.entries(link.skipped));
  const batches = provider.read({
    send: guardedSend(context, { provider, lease, credentials, stopping }),
    cursor: link.cursor,
    today: dateInZone(now(), link.timeZone),
    timeZone: link.timeZone,
    deniedScopes: credentials.deniedScopes ?? [],
  });
  for await (const { findings, cursor } of batches) {
    await withAccountLocked(context, link.accountId, async ({ tx }) => {
      await lease.renew({ cursor }, tx);
      const left = await storeFindings(tx, link, findings, now());
      const cleared = findings.filter(({ origin }) => skipped.delete(origin));
      for (const [origin, reason] of left) skipped.set(origin, reason);
      if (cleared.length > 0 || left.size > 0) {
        await lease.renew({ skipped: Object.fromEntries(skipped) }, tx);
      }
    });
  }

  const count = (wanted: SkipReason) =>
    [...skipped.values()].filter((why) => why === wanted).length;
  return {
    kept: { dueAt: now() + SYNC_EVERY_MS, failures: 0 },
    shown: {
      lastSyncAt: now(),
      syncing: false,
      problem: null,
      unreadable: count('unreadable'),
      withheld: count('withheld'),
    },
  };
}

function outcomeOfFailure({ now, log }: ServerContext, link: Link, error: unknown): Outcome {
  if (error instanceof LeaseLost) throw error;
  if (error instanceof Interrupted) return { kept: { dueAt: now() + error.waitMs } };

  const refusal = error instanceof ProviderError ? error : null;
  if (refusal)
    log.warn({ provider: link.provider, status: refusal.status }, 'provider call failed');
  else log.error({ provider: link.provider, err: error }, 'import failed');

  const problem = refusal?.problem ?? 'unavailable';
  const waitMs = refusal?.retryAfterMs ?? FIRST_RETRY_MS * 2 ** link.failures;
  const dueAt = now() + Math.min(waitMs, DAY_MS);
  return {
    kept: {
      dueAt,
      quietUntil: problem === 'rate_limited' ? dueAt : 0,
      failures: link.failures + 1,
    },
    shown: { syncing: false, problem },
  };
}

/** Imports what is new at a connection's provider, if it is due and nobody else is at it. */
export async function syncConnection(
  context: ServerContext,
  connectionId: string,
  stopping?: AbortSignal,
): Promise<void> {
  const lease = await leaseLink(context, connectionId);
  if (!lease) return;
  const { link } = lease;
  const provider = configuredProvider(context.settings, link.provider);

  try {
    const { kept, shown }: Outcome = provider
      ? await importFrom(context, provider, lease, stopping).catch((error: unknown) =>
          outcomeOfFailure(context, link, error),
        )
      : { kept: { dueAt: context.now() + SYNC_EVERY_MS }, shown: { syncing: false } };
    await withAccountLocked(context, link.accountId, async ({ tx, premium, show }) => {
      await lease.release(premium ? kept : { ...kept, dueAt: null }, tx);
      await show(link.id, shown);
    });
  } catch (error) {
    if (!(error instanceof LeaseLost)) throw error;
  }
}
