import { useEffect, useRef, useState } from 'react';

import type { LocalDate } from '@/core/dates';
import { isProblem, type CsvFile, type Problem } from '@/core/import';
import { files } from '@/services/files';

import { openFile } from './import-actions';

export interface Outcome {
  count: number;
  /** Whether any of it is on the Body tab. */
  hasBody: boolean;
  lastDate: LocalDate | undefined;
}

export type Refusal = Problem | { problem: 'unreadable'; row?: undefined };

type State =
  | { step: 'idle' }
  | { step: 'reading'; name: string; progress: number }
  | { step: 'refused'; name: string | null; refusal: Refusal }
  | { step: 'open'; name: string; file: CsvFile }
  | { step: 'done'; outcome: Outcome };

/** Phones give a CSV any of these types, depending on the app that it came from. */
const CSV = {
  mimeTypes: ['text/*', 'application/csv', 'application/vnd.ms-excel', 'application/octet-stream'],
  extensions: ['.csv', '.tsv'],
};

const UNREADABLE: Refusal = { problem: 'unreadable' };

/** The file that is being imported, from picking it to being done with it. */
export function useImportFile() {
  const [state, setState] = useState<State>({ step: 'idle' });
  const reading = useRef<AbortController>(null);
  useEffect(() => () => reading.current?.abort(), []);

  async function pick() {
    const picked = await files
      .pick(CSV)
      .catch(() => setState({ step: 'refused', name: null, refusal: UNREADABLE }));
    if (!picked) return;

    const { name } = picked;
    reading.current?.abort();
    reading.current = new AbortController();
    const { signal } = reading.current;
    const onProgress = (progress: number) => setState({ step: 'reading', name, progress });
    onProgress(0);
    const file = await openFile(picked, { signal, onProgress }).catch(() => null);
    if (signal.aborted) return;
    setState(
      !file || isProblem(file)
        ? { step: 'refused', name, refusal: file ?? UNREADABLE }
        : { step: 'open', name, file },
    );
  }

  return {
    state,
    pick: () => void pick(),
    close() {
      reading.current?.abort();
      setState({ step: 'idle' });
    },
    finish: (outcome: Outcome) => setState({ step: 'done', outcome }),
  };
}
