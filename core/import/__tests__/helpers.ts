import { choose, previewCsv } from '@/core/import';

const nameOf = (target) =>
  target.kind === 'body' ? target.id : (target.metric ?? target.type).name;

/** Previews a file, giving each kind of question its answer and each named column its target. */
export function preview(text: string, answers: Record<string, string> = {}, destination?) {
  let choices = {};
  for (const { name, key } of previewCsv(text, choices, destination).columns) {
    if (name in answers) choices = choose(choices, [key], answers[name]);
  }
  for (;;) {
    const result = previewCsv(text, choices, destination);
    const next = result.questions.find(
      ({ kind, keys }) => kind in answers && !(keys[0] in choices),
    );
    if (!next) return result;
    choices = choose(choices, next.keys, answers[next.kind]);
  }
}

/** What would be saved, as "2026-04-13 07:30 weight 72.4 kg". It throws if anything is still open. */
export function saved(text: string, answers?: Record<string, string>, destination?): string[] {
  const { readings, questions, problem } = preview(text, answers, destination);
  if (problem || questions.length > 0) throw new Error(problem ?? `Asks ${questions[0].kind}`);
  return readings.map(({ date, time, target, amount }) =>
    [date, time?.slice(0, 5), nameOf(target), `${Number(amount.value.toFixed(3))}`, amount.unit]
      .filter(Boolean)
      .join(' '),
  );
}

export const asked = (text: string): string[] => previewCsv(text).questions.map(({ kind }) => kind);

/** The rows skipped for each reason. */
export const skipped = (text: string, answers?: Record<string, string>, destination?) =>
  Object.fromEntries(
    preview(text, answers, destination).skipped.map(({ reason, examples }) => [
      reason,
      examples.map(({ row }) => row),
    ]),
  );
