import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/add-button';
import { IconButton } from '@/components/button';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { SwitchRow } from '@/components/list-row';
import { EmptyState } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { scaleBounds, shownUnit, type MetricDef } from '@/core/metrics';
import { put } from '@/core/records';
import { useProfile } from '@/hooks/use-profile';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';

import { metricLook, metricName } from './metric-display';
import { useMetrics } from './use-metrics';
import { useShownMetrics } from './use-shown-metrics';

const addMetric = () => router.push('/metrics/new');

function MetricSwitch({ metric, shown }: { metric: MetricDef; shown: boolean }) {
  const { t } = useTranslation();
  const save = useSave();
  const unit = shownUnit(metric, useProfile().unitSystem).name;
  const bounds = scaleBounds(metric);
  const name = metricName(metric);
  const note = bounds
    ? t('metrics.list.scale', bounds)
    : unit && unit.toLowerCase() !== name.toLowerCase()
      ? t('metrics.list.inUnit', { unit })
      : t(`metrics.kinds.${metric.kind}`);

  return (
    <Row gap="xxs">
      <Column fill>
        <SwitchRow
          {...metricLook(metric)}
          title={name}
          note={note}
          value={shown}
          onChange={(enabled) => save([put('metric', { ...metric, enabled })])}
        />
      </Column>
      {!metric.builtIn && (
        <IconButton
          plain
          icon="create-outline"
          label={t('metrics.list.edit', { name })}
          onPress={() => router.push(`/metrics/${metric.id}`)}
        />
      )}
    </Row>
  );
}

export function MetricsScreen() {
  const { t } = useTranslation();
  const metrics = useMetrics();
  const shown = useShownMetrics(useToday());
  const own = metrics.filter(({ builtIn }) => !builtIn);
  const switchFor = (metric: MetricDef) => (
    <MetricSwitch
      key={metric.id}
      metric={metric}
      shown={shown.some(({ id }) => id === metric.id)}
    />
  );

  return (
    <Screen
      title={t('metrics.list.title')}
      actions={<AddButton label={t('metrics.list.add')} onPress={addMetric} />}
    >
      <Text tone="supporting">{t('metrics.list.text')}</Text>
      <Card title={t('metrics.list.own')}>
        {own.map(switchFor)}
        {own.length === 0 && (
          <EmptyState
            title={t('metrics.list.emptyTitle')}
            text={t('metrics.list.emptyText')}
            action={{ label: t('metrics.list.create'), onPress: addMetric }}
          />
        )}
      </Card>
      <Card title={t('metrics.list.builtIn')}>
        {metrics.filter(({ builtIn }) => builtIn).map(switchFor)}
      </Card>
    </Screen>
  );
}
