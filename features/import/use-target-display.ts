import { useTranslation } from 'react-i18next';

import type { HueName, IconName } from '@/constants/theme';
import type { Reading, Target } from '@/core/import';
import { amountText, useBodyTypes } from '@/features/body';
import { metricLook, metricName, metricValueText } from '@/features/metrics';
import { useProfile } from '@/hooks/use-profile';

interface Look {
  name: string;
  hue: HueName;
  icon: IconName;
}

/** Names a target and writes its readings as the rest of the app will. */
export function useTargetDisplay() {
  const { t } = useTranslation();
  const { unitSystem } = useProfile();
  const bodyTypes = useBodyTypes();

  function bodyTypeOf(target: Target) {
    const { name = '', unit = '' } = target.kind === 'customType' ? target.type : {};
    const unmade = {
      id: target.id,
      name,
      unit,
      shownUnit: unit,
      hue: 'slate',
      icon: 'fitness',
    } as const;
    return bodyTypes.find(({ id }) => id === target.id) ?? unmade;
  }

  return {
    lookOf: (target: Target): Look =>
      target.kind === 'metric'
        ? { ...metricLook(target.metric), name: metricName(target.metric) }
        : bodyTypeOf(target),

    readingText({ target, amount }: Reading): string {
      if (target.kind !== 'metric') return amountText(bodyTypeOf(target), amount, amount.unit);
      const value = metricValueText(target.metric, amount.value, unitSystem);
      const { kind, scaleMax } = target.metric;
      return kind === 'scale' ? t('dataImport.columns.outOf', { value, max: scaleMax }) : value;
    },
  };
}
