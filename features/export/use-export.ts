import { useEffect, useRef, useState } from 'react';

import type { LocalDate } from '@/core/dates';
import { refusedChangesJson, safeName } from '@/core/export';
import { profileIdOf } from '@/core/records';
import type { Profile } from '@/core/schemas';
import { useSession } from '@/hooks/use-session';
import { useToday } from '@/hooks/use-today';
import { files, type OutgoingFile } from '@/services/files';
import type { Session } from '@/services/session';
import { refusedChanges } from '@/services/sync/outbox';

import { downloadExport } from './download-export';

export interface ExportJob {
  /** Null for every profile. */
  profile: Profile | null;
  /** The profiles whose PINs have been given. */
  cleared: readonly string[];
}

export type ExportState =
  | { step: 'idle' }
  | { step: 'syncing' }
  | { step: 'locked'; job: ExportJob; profiles: Profile[] }
  | { step: 'downloading'; bytes: number }
  | { step: 'ready'; file: OutgoingFile; refused: number; shareFailed?: boolean }
  | { step: 'failed'; job: ExportJob; error: unknown };

async function runExport(
  { api, journal, sync }: Session,
  job: ExportJob,
  today: LocalDate,
  signal: AbortSignal,
  report: (state: ExportState) => void,
): Promise<ExportState> {
  const profileId = job.profile?.id;
  const isIncluded = (id: string) => !profileId || id === profileId;

  // PINs are asked after syncing, which may bring a profile or a PIN from another device.
  await sync.now();
  const profiles = (await journal.read('profile', '')).filter(
    ({ id, pinHash }) => isIncluded(id) && pinHash && !job.cleared.includes(id),
  );
  if (profiles.length > 0) return { step: 'locked', job, profiles };

  const refused = (await refusedChanges(journal)).filter(({ row }) => isIncluded(profileIdOf(row)));
  if (signal.aborted) return { step: 'idle' };
  report({ step: 'downloading', bytes: 0 });
  const bytes = await downloadExport(
    api,
    { profileId, refused: refused.length > 0 ? refusedChangesJson(refused) : undefined },
    { signal, onBytes: (received) => report({ step: 'downloading', bytes: received }) },
  );
  const owner = job.profile && safeName(job.profile.name).replace(/ /g, '-');
  const name = `${['sprigday', owner, today].filter(Boolean).join('-')}.zip`;
  return {
    step: 'ready',
    file: { name, mimeType: 'application/zip', bytes },
    refused: refused.length,
  };
}

/** One export at a time. Leaving the screen, or the profile, calls it off. */
export function useExport() {
  const session = useSession();
  const today = useToday();
  const [state, setState] = useState<ExportState>({ step: 'idle' });
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  function share(ready: ExportState) {
    if (ready.step !== 'ready') return;
    setState({ ...ready, shareFailed: false });
    files.share(ready.file).catch(() => setState({ ...ready, shareFailed: true }));
  }

  async function start(job: ExportJob) {
    running.current?.abort();
    running.current = new AbortController();
    const { signal } = running.current;
    const report = (next: ExportState) => !signal.aborted && setState(next);

    report({ step: 'syncing' });
    const outcome = await runExport(session, job, today, signal, report).catch(
      (error: unknown): ExportState => ({ step: 'failed', job, error }),
    );
    report(outcome);
    if (!signal.aborted) share(outcome);
  }

  function cancel() {
    running.current?.abort();
    setState({ step: 'idle' });
  }

  return { state, start: (job: ExportJob) => void start(job), cancel, share: () => share(state) };
}
