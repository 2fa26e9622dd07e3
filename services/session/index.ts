import { createStore } from 'zustand/vanilla';

import type { SignedIn } from '@/core/account';
import { naturalId } from '@/core/records';
import { createApi, type Api } from '@/services/api';
import type { AppServices } from '@/services/app-services';
import { NewerFormatError, openJournal, type Journal } from '@/services/journal';
import { countRows } from '@/services/journal/meta';
import { startSync, type Sync } from '@/services/sync';

/** One account, open on this device. Its journal is only ever sent under its own token. */
export interface Session {
  signedIn: SignedIn;
  journal: Journal;
  api: Api;
  sync: Sync;
}

export type SignOutCause = 'chosen' | 'expired' | 'deleted';

export type SessionState =
  | { status: 'opening' }
  | { status: 'signedOut'; cause: SignOutCause | null }
  | { status: 'unreadable'; cause: 'storage' | 'newerFormat' }
  | { status: 'open'; session: Session };

/** By address, not id: an account that a restored backup lacks gets a new id, and its data back. */
export const databaseNameOf = (email: string): string => `sprigday-${naturalId('journal', email)}`;

type SessionWorld = Omit<AppServices, 'billing' | 'deviceHealth'>;

export function createSessions(world: SessionWorld) {
  const { serverUrl, vault, now, newId } = world;
  const state = createStore<SessionState>(() => ({ status: 'opening' }));
  const become = (next: SessionState) => state.setState(next, true);
  let steps = Promise.resolve();

  /** Signing in, out and reopening happen one at a time. */
  const inTurn = (step: () => Promise<void>) =>
    (steps = steps.then(step).catch((error: unknown) => {
      become({
        status: 'unreadable',
        cause: error instanceof NewerFormatError ? 'newerFormat' : 'storage',
      });
    }));

  function current(): Session | null {
    const value = state.getState();
    return value.status === 'open' ? value.session : null;
  }

  async function close(erase: boolean) {
    const session = current();
    session?.sync.stop();
    await session?.journal.documents.close({ erase });
  }

  const end = (token: string, cause: SignOutCause) =>
    inTurn(async () => {
      const session = current();
      if (session?.signedIn.token !== token) return;
      const { dirty, refused } = session.journal.meta();
      const allSent = countRows(dirty) + countRows(refused) === 0;
      await close(cause === 'deleted' || (cause === 'chosen' && allSent));
      await vault.write(null);
      world.clearFileCopies();
      become({ status: 'signedOut', cause });
    });

  async function open(signedIn: SignedIn) {
    const { token, account } = signedIn;
    const database = databaseNameOf(account.email);
    const journal = await openJournal({
      storage: world.openStorage(database),
      peers: world.joinPeers(database),
      now,
      newId,
    });
    const api = createApi({
      serverUrl,
      token,
      onFailure({ status, code }) {
        if (status === 401) void end(token, 'expired');
        if (status === 410 && code === 'account_deleted') void end(token, 'deleted');
      },
    });
    const sync = startSync({ journal, api, now }, world.presence);
    become({ status: 'open', session: { signedIn, journal, api, sync } });
  }

  const reopen = () =>
    inTurn(async () => {
      await close(false);
      const saved = await vault.read();
      if (saved) await open(JSON.parse(saved) as SignedIn);
      else become({ status: 'signedOut', cause: null });
    });

  vault.onChangeElsewhere?.(reopen);
  void reopen();

  return {
    state,
    reopen,

    signIn: (signedIn: SignedIn) =>
      inTurn(async () => {
        await close(false);
        await vault.write(JSON.stringify(signedIn));
        await open(signedIn);
      }),

    /** Erases the journal from this device, unless it holds changes that the server lacks. */
    async signOut({ signedIn, api }: Session) {
      await end(signedIn.token, 'chosen');
      // Offline, the token is forgotten here and lapses on the server by itself.
      api.delete('/auth/session').catch(() => undefined);
    },

    /** Erases the journal from this device, once the server has deleted its account. */
    forgetDeleted: ({ signedIn }: Session) => end(signedIn.token, 'deleted'),
  };
}

export type Sessions = ReturnType<typeof createSessions>;
