import { randomUUID } from 'node:crypto';

import type { Account } from '@/core/account';
import { isProfileDeletion, profileIdOf, type Change } from '@/core/records';
import {
  checkChange,
  judgePush,
  keyOf,
  keyText,
  nextPage,
  type Held,
  type PullReply,
  type PushReply,
} from '@/core/sync';

/** The server's side of sync, over maps. The rules are core's, as on the real server. */
export function createMemoryJournal(now: () => number) {
  const records = new Map<string, Held & { seq: number }>();
  const heads = new Map<string, number>();
  const epoch = randomUUID();

  const changesOf = (accountId: string, after = 0, upTo = Infinity): Change[] =>
    [...records.values()]
      .filter((held) => held.accountId === accountId && held.seq > after && held.seq <= upTo)
      .sort((a, b) => a.seq - b.seq)
      .map(({ type, row }) => ({ type, row }));

  function drop(matches: (held: Held) => boolean) {
    for (const [key, held] of records) if (matches(held)) records.delete(key);
  }

  return {
    changesOf,
    dropAccount: (accountId: string) => drop((held) => held.accountId === accountId),

    pull(account: Account, cursor: string | undefined): PullReply {
      const { after, upTo, ...page } = nextPage(cursor, {
        epoch,
        accountId: account.id,
        seq: heads.get(account.id) ?? 0,
      });
      return { ...page, changes: changesOf(account.id, after, upTo), account, serverTime: now() };
    },

    push(accountId: string, changes: unknown[], role: 'device' | 'server' = 'device'): PushReply {
      const { results, accepted } = judgePush(
        changes.map(checkChange),
        { accountId, role },
        (key) => records.get(keyText(key)),
      );
      for (const held of accepted) {
        if (isProfileDeletion(held)) drop(({ row }) => profileIdOf(row) === held.row.id);
        const seq = (heads.get(accountId) ?? 0) + 1;
        heads.set(accountId, seq);
        records.set(keyText(keyOf(held)), { ...held, seq });
      }
      return { results };
    },
  };
}
