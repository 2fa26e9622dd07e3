import { useLocalSearchParams } from 'expo-router';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Card, Inset } from '@/components/card';
import { FormChoice, FormText } from '@/components/form-fields';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { SwitchRow } from '@/components/list-row';
import { NotFoundScreen, Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { Field } from '@/components/text-field';
import { useLeaveGuard } from '@/components/use-leave-guard';
import { scaleBounds, type MetricDef } from '@/core/metrics';
import { put } from '@/core/records';
import { metricSchema } from '@/core/schemas';
import { useProfile } from '@/hooks/use-profile';
import { useSave } from '@/hooks/use-save';
import { useZodForm } from '@/hooks/use-zod-form';
import { newId } from '@/services/ids';

import { metricFormSchema, metricFormValues } from './metric-form-schema';
import { useHasEntries } from './use-has-entries';
import { useMetrics } from './use-metrics';

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' } });

function FixedKind({ metric }: { metric: MetricDef }) {
  const { t } = useTranslation();
  const bounds = scaleBounds(metric);
  return (
    <Field label={t('metrics.editor.kind')} hint={t('metrics.editor.fixed')}>
      <Inset>
        <Row>
          <Icon name="lock-closed" tone="supporting" size={16} />
          <Text>
            {bounds ? t('metrics.list.scale', bounds) : t(`metrics.kinds.${metric.kind}`)}
          </Text>
        </Row>
      </Inset>
    </Field>
  );
}

function MetricEditor({ metric }: { metric: MetricDef | undefined }) {
  const { t } = useTranslation();
  const save = useSave();
  const profileId = useProfile().id;
  const others = useMetrics().filter(({ id }) => id !== metric?.id);
  const fixed = useHasEntries(metric) !== false;
  const { control, handleSubmit, formState } = useZodForm(
    metricFormSchema(others),
    metricFormValues(metric),
  );
  const kind = useWatch({ control, name: 'kind' });
  const enabled = useController({ control, name: 'enabled' }).field;
  const { leave, question } = useLeaveGuard(formState.isDirty);

  const submit = handleSubmit(async (values) => {
    const id = newId();
    const draft = { id, key: id, profileId, builtIn: false, ...metric, ...values };
    if (await save([put('metric', draft)])) leave();
  });

  return (
    <Screen title={t(metric ? 'metrics.editor.editTitle' : 'metrics.editor.newTitle')}>
      <FormText
        control={control}
        name="name"
        label={t('metrics.editor.name')}
        placeholder={t('metrics.editor.nameExample')}
      />
      {metric && fixed ? (
        <FixedKind metric={metric} />
      ) : (
        <FormChoice
          control={control}
          name="kind"
          label={t('metrics.editor.kind')}
          hint={t(`metrics.editor.kindHints.${kind}`)}
          choices={metricSchema.shape.kind.options.map((value) => ({
            value,
            label: t(`metrics.kinds.${value}`),
          }))}
        />
      )}
      {kind === 'number' && (
        <FormText
          control={control}
          name="unit"
          label={t('metrics.editor.unit')}
          placeholder={t('metrics.editor.unitExample')}
          hint={fixed ? t('metrics.editor.unitHint') : undefined}
          autoCapitalize="none"
        />
      )}
      {kind === 'scale' && !fixed && (
        <Row gap="sm" style={styles.pair}>
          {(['scaleMin', 'scaleMax'] as const).map((end) => (
            <Column key={end} fill>
              <FormText
                control={control}
                name={end}
                label={t(`metrics.editor.${end}`)}
                keyboardType="numbers-and-punctuation"
                selectTextOnFocus
              />
            </Column>
          ))}
        </Row>
      )}
      <FormChoice
        control={control}
        name="aggregation"
        label={t('metrics.editor.aggregation')}
        hint={t('metrics.editor.aggregationHint')}
        choices={metricSchema.shape.aggregation.options.map((value) => ({
          value,
          label: t(`metrics.aggregations.${value}`),
        }))}
      />
      <Card>
        <SwitchRow
          title={t('metrics.editor.enabled')}
          value={enabled.value}
          onChange={enabled.onChange}
        />
      </Card>
      <Button label={t('common.save')} busy={formState.isSubmitting} onPress={submit} />
      {question}
    </Screen>
  );
}

export function MetricEditorScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const metric = useMetrics().find((candidate) => candidate.id === id && !candidate.builtIn);
  return id && !metric ? <NotFoundScreen /> : <MetricEditor metric={metric} />;
}
