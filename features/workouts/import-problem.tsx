import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/notice';
import { MAX_FIT_MB } from '@/core/fit';
import { MAX_LAPS } from '@/core/schemas';
import { numberText } from '@/services/format';

import type { FitImport } from './use-fit-import';

export function ImportProblem({ problem }: Pick<FitImport, 'problem'>) {
  const { t } = useTranslation();
  return (
    problem && (
      <Notice
        kind="error"
        title={t('workouts.import.failed', {
          name: problem.fileName ?? t('workouts.import.thatFile'),
        })}
        text={t(`workouts.import.problems.${problem.code}`, {
          limit: MAX_FIT_MB,
          laps: numberText(MAX_LAPS),
        })}
      />
    )
  );
}
