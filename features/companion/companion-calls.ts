import { ANSWER_WITHIN_S } from '@/core/chat';
import type { CheckedReply, Disclosure } from '@/core/companion';
import type { LocalDate } from '@/core/dates';
import type { Upload } from '@/services/photos';
import type { Session } from '@/services/session';

/** Longer than the server waits for the provider, so that its verdict arrives. */
const ANSWER_MS = (ANSWER_WITHIN_S + 15) * 1000;
const UPLOAD_MS = 120_000;

interface Asker {
  profileId: string;
  today: LocalDate;
}

/** What a question is about besides the journal, as it stands in an address. */
export type Subject = { workoutId?: string; series?: string; includeSickDays?: string };

// The server builds every prompt from its own copy, so each call first sends it what is queued.

export async function askCompanion(
  { api, sync }: Session,
  question: Asker & { id: string; text: string; workoutId: string | undefined },
  file: Upload | null,
): Promise<void> {
  const form = new FormData();
  for (const [name, value] of Object.entries(question)) if (value) form.append(name, value);
  file?.appendTo(form, 'file');

  await sync.now();
  await api.postForm('/companion/messages', form, { timeout: ANSWER_MS + (file ? UPLOAD_MS : 0) });
  await sync.now();
}

export async function askForInsight(
  { api, sync }: Session,
  request: Asker & { series: string[]; includeSickDays: boolean },
): Promise<CheckedReply> {
  await sync.now();
  return (await api.post<CheckedReply>('/companion/insights', request, { timeout: ANSWER_MS }))
    .data;
}

export async function fetchDisclosure(
  { api, sync }: Session,
  params: Asker & Subject,
): Promise<Disclosure> {
  await sync.now();
  return (await api.get<Disclosure>('/companion/prompt', { params })).data;
}
