import { useEffect, useState } from 'react';

import { choose, type Choices, type CsvFile } from '@/core/import';
import { useProfile } from '@/hooks/use-profile';
import { useSession } from '@/hooks/use-session';
import { useToday } from '@/hooks/use-today';

import { reviewFile, type Review } from './import-actions';

export type Choose = (keys: readonly string[], value: string) => void;

/** A file's preview, made again after each choice. The last one stays on show meanwhile. */
export function useReview(file: CsvFile) {
  const { journal } = useSession();
  const profileId = useProfile().id;
  const today = useToday();
  const [choices, setChoices] = useState<Choices>({});
  const [review, setReview] = useState<Review | null>(null);
  const [progress, setProgress] = useState(0);
  const [failedWith, setFailedWith] = useState<Choices | null>(null);

  useEffect(() => {
    const work = new AbortController();
    const { signal } = work;
    reviewFile(
      journal,
      file,
      { profileId, today, choices },
      { signal, onProgress: setProgress },
    ).then(
      (next) => {
        setReview(next);
        setProgress(0);
      },
      () => !signal.aborted && setFailedWith(choices),
    );
    return () => work.abort();
  }, [journal, file, profileId, today, choices]);

  const onChoose: Choose = (keys, value) => setChoices((made) => choose(made, keys, value));
  return {
    review,
    progress,
    onChoose,
    hasChoices: Object.keys(choices).length > 0,
    isStale: review?.choices !== choices,
    failed: failedWith === choices,
    retry: () => setChoices({ ...choices }),
  };
}
