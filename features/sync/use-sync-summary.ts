import { useTranslation } from 'react-i18next';

import type { HueName, IconName } from '@/constants/theme';
import { useJournalMeta, useSyncStatus } from '@/hooks/use-session';
import { numberText } from '@/services/format';
import { countRows } from '@/services/journal/meta';

const LOOKS = {
  offline: { icon: 'cloud-offline', hue: 'caution' },
  failed: { icon: 'warning', hue: 'caution' },
  fetching: { icon: 'cloud-download', hue: 'water' },
  refused: { icon: 'alert-circle', hue: 'error' },
  sending: { icon: 'cloud-upload', hue: 'water' },
  done: { icon: 'cloud-done', hue: 'done' },
} satisfies Record<string, { icon: IconName; hue: HueName }>;

export const counted = (count: number) => ({ count, number: numberText(count) });

/** What about sync is worth telling unasked, if anything. Ordinary edits do not change it. */
export function useSyncNews() {
  const trouble = useSyncStatus((status) => status.trouble);
  const fetching = useSyncStatus(({ remaining }) => remaining > 0);
  const anyRefused = useJournalMeta(({ refused }) => countRows(refused) > 0);
  return trouble ?? (fetching ? 'fetching' : anyRefused ? 'refused' : null);
}

/** The state of sync in a few words. */
export function useSyncSummary() {
  const { t } = useTranslation();
  const remaining = useSyncStatus((status) => status.remaining);
  const waiting = useJournalMeta(({ dirty }) => countRows(dirty));
  const refused = useJournalMeta((meta) => countRows(meta.refused));
  const state = useSyncNews() ?? (waiting > 0 ? 'sending' : 'done');
  const amount = counted(
    state === 'fetching' ? remaining : state === 'refused' ? refused : waiting,
  );
  return {
    ...LOOKS[state],
    title: t(`sync.states.${state}.title`, amount),
    text: t(`sync.states.${state}.text`, amount),
  };
}
