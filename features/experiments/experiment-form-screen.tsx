import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { FormChoice, FormDate, FormText } from '@/components/form-fields';
import { Column, Row } from '@/components/layout';
import { Screen } from '@/components/screen';
import { useLeaveGuard } from '@/components/use-leave-guard';
import { BASELINE_DAYS } from '@/core/experiments';
import { builtInMetric, scaleBounds, shownUnit } from '@/core/metrics';
import { put } from '@/core/records';
import { experimentSchema } from '@/core/schemas';
import { useShownMetrics } from '@/features/metrics';
import { useProfile } from '@/hooks/use-profile';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import { useZodForm } from '@/hooks/use-zod-form';
import { newId } from '@/services/ids';

import { experimentFormSchema } from './experiment-form-schema';
import { MetricField } from './metric-field';

const styles = StyleSheet.create({ fields: { alignItems: 'flex-start' } });

const NO_TARGET = { amount: '', minutes: '' };

export function ExperimentFormScreen() {
  const { t } = useTranslation();
  const save = useSave();
  const today = useToday();
  const { id: profileId, unitSystem } = useProfile();
  const metrics = useShownMetrics(today);
  const [chosen, setChosen] = useState<{ metricId?: string; outcomeId?: string }>({});
  const metric =
    metrics.find(({ id }) => id === chosen.metricId) ??
    metrics[0] ??
    builtInMetric(profileId, 'sleep');
  const outcome = metrics.find(({ id }) => id === chosen.outcomeId) ?? metric;

  const { control, handleSubmit, formState, setValue } = useZodForm(
    experimentFormSchema(metric, unitSystem),
    {
      title: '',
      operator: 'gte',
      target: NO_TARGET,
      days: '14',
      startDate: today,
    },
  );
  const { leave, question } = useLeaveGuard(formState.isDirty);

  const chooseMetric = (metricId: string) => {
    setChosen({ ...chosen, metricId });
    setValue('target', NO_TARGET);
  };
  const submit = handleSubmit(async (plan) => {
    const id = newId();
    const row = {
      ...plan,
      id,
      profileId,
      metricId: metric.id,
      outcomeMetricId: outcome.id,
      abandonedOn: null,
    };
    if (await save([put('experiment', row)])) leave(() => router.replace(`/experiments/${id}`));
  });

  const isDuration = metric.kind === 'duration';
  const bounds = scaleBounds(metric);
  return (
    <Screen title={t('experiments.form.title')}>
      <FormText
        control={control}
        name="title"
        label={t('experiments.form.name')}
        placeholder={t('experiments.form.nameExample')}
      />
      <MetricField
        label={t('experiments.form.metric')}
        metrics={metrics}
        value={metric}
        onChange={chooseMetric}
      />
      <FormChoice
        control={control}
        name="operator"
        label={t('experiments.form.operator')}
        choices={experimentSchema.shape.operator.options.map((value) => ({
          value,
          label: `${t(`experiments.signs.${value}`)} ${t(`experiments.operators.${value}`)}`,
          spoken: t(`experiments.operators.${value}`),
        }))}
      />
      <Row style={styles.fields}>
        <Column fill>
          <FormText
            control={control}
            name="target.amount"
            label={t(isDuration ? 'experiments.form.hours' : 'experiments.form.target')}
            unit={isDuration ? undefined : (shownUnit(metric, unitSystem).name ?? undefined)}
            hint={bounds && t('experiments.form.between', bounds)}
            keyboardType={metric.builtIn || isDuration ? 'decimal-pad' : 'numbers-and-punctuation'}
          />
        </Column>
        {isDuration && (
          <Column fill>
            <FormText
              control={control}
              name="target.minutes"
              label={t('experiments.form.minutes')}
              inputMode="numeric"
            />
          </Column>
        )}
      </Row>
      <FormText
        control={control}
        name="days"
        label={t('experiments.form.days')}
        hint={t('experiments.form.between', {
          min: experimentSchema.shape.days.minValue,
          max: experimentSchema.shape.days.maxValue,
        })}
        inputMode="numeric"
      />
      <FormDate control={control} name="startDate" label={t('experiments.form.start')} />
      <MetricField
        label={t('experiments.form.outcome')}
        hint={t('experiments.form.outcomeHint', { days: BASELINE_DAYS })}
        metrics={metrics}
        value={outcome}
        onChange={(outcomeId) => setChosen({ ...chosen, outcomeId })}
      />
      <Button label={t('experiments.form.create')} busy={formState.isSubmitting} onPress={submit} />
      {question}
    </Screen>
  );
}
