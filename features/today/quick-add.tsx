import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { removeLastAddition, shownUnit, type MetricDef } from '@/core/metrics';
import { metricLook, metricValueText } from '@/features/metrics';
import { useProfile } from '@/hooks/use-profile';
import { numberText } from '@/services/format';

import type { ControlProps } from './control-props';
import { Pill, PillRow } from './pill';

/** An amount with its unit, and as short as a pill needs it. */
function useAmountTexts(metric: MetricDef, amount: number) {
  const { unitSystem } = useProfile();
  const full = metricValueText(metric, amount, unitSystem);
  const bare = numberText(amount / shownUnit(metric, unitSystem).size, 2);
  return { full, short: metric.kind === 'duration' ? full : bare };
}

type AmountProps = Omit<ControlProps, 'value'> & { amount: number };

function AddPill({ metric, editor, amount }: AmountProps) {
  const { t } = useTranslation();
  const { full, short } = useAmountTexts(metric, amount);
  return (
    <Pill
      look="washed"
      hue={metricLook(metric).hue}
      icon="add-circle"
      text={short}
      aria-label={t('today.add', { amount: full })}
      onPress={() => editor.add(amount)}
    />
  );
}

function TakeBackPill({
  metric,
  amount,
  onPress,
}: Omit<AmountProps, 'editor'> & { onPress: () => void }) {
  const { t } = useTranslation();
  const { full, short } = useAmountTexts(metric, amount);
  return (
    <Pill
      look="washed"
      hue="error"
      icon="remove-circle"
      text={short}
      aria-label={t('today.takeBack', { amount: full })}
      onPress={onPress}
    />
  );
}

const DOUBLE_TAP_MS = 600;

interface Props extends ControlProps {
  amounts: readonly number[];
  lastAdded: number | null | undefined;
}

export function QuickAdd({ metric, value, editor, amounts, lastAdded }: Props) {
  const { t } = useTranslation();
  // "None" takes the place of the last take-back, where a tap too many must not log a zero.
  const takenBackAt = useRef(-Infinity);
  const takeBack = () => {
    takenBackAt.current = performance.now();
    void editor.apply(removeLastAddition);
  };
  const logNone = () => {
    if (performance.now() - takenBackAt.current > DOUBLE_TAP_MS) void editor.set(0);
  };

  return (
    <PillRow>
      {amounts.map((amount) => (
        <AddPill key={amount} metric={metric} editor={editor} amount={amount} />
      ))}
      {lastAdded ? (
        <TakeBackPill metric={metric} amount={lastAdded} onPress={takeBack} />
      ) : (
        <Pill
          look={value === 0 ? 'filled' : 'neutral'}
          hue={metricLook(metric).hue}
          text={t('today.none')}
          onPress={logNone}
        />
      )}
    </PillRow>
  );
}
