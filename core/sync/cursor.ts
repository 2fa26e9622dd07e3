import { PULL_PAGE_ROWS, type PullReply } from './protocol';

/** How far an account's history has come. */
export interface SyncHead {
  epoch: string;
  accountId: string;
  seq: number;
}

export const CURSOR_PATTERN = /^[\da-f-]{36}\.[\da-f-]{36}\.\d{1,15}$/;

function resumePoint(cursor: string | undefined, head: SyncHead): number | PullReply['restart'] {
  if (cursor === undefined) return null;
  const [epoch, accountId, seq] = cursor.split('.');
  if (epoch !== head.epoch) return 'resend';
  if (accountId !== head.accountId) return 'discard';
  return Number(seq) > head.seq ? 'resend' : Number(seq);
}

/** The stretch of history (`after` < seq ≤ `upTo`) that answers a cursor. */
export function nextPage(cursor: string | undefined, head: SyncHead) {
  const point = resumePoint(cursor, head);
  const resumes = typeof point === 'number';
  const after = resumes ? point : 0;
  const upTo = Math.min(after + PULL_PAGE_ROWS, head.seq);
  return {
    after,
    upTo,
    cursor: `${head.epoch}.${head.accountId}.${upTo}`,
    remaining: head.seq - upTo,
    restart: resumes ? null : point,
  };
}

/** The same history's cursor, at its start. */
export const rewound = (cursor: string): string => cursor.replace(/\d+$/, '0');
