import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { DataCredit } from '@/components/data-credit';
import { NotFoundScreen, Screen } from '@/components/screen';
import { ConfirmSheet } from '@/components/sheet';
import { WhenLoaded } from '@/components/when-loaded';
import { experimentStatus, observedSpan } from '@/core/experiments';
import { put, remove } from '@/core/records';
import { useRecords } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';

import { AdherenceCard } from './adherence-card';
import { ResultCard } from './result-card';
import { useExperiments, type ExperimentWithMetrics } from './use-experiments';

function ExperimentDetail(plan: ExperimentWithMetrics) {
  const { t } = useTranslation();
  const save = useSave();
  const today = useToday();
  const { experiment } = plan;
  const entries = useRecords('entry', observedSpan(experiment));
  const metricIds = [experiment.metricId, experiment.outcomeMetricId];
  const [abandoning, setAbandoning] = useState(false);
  const status = experimentStatus(experiment, today);

  const abandon = async () => {
    if (await save([put('experiment', { ...experiment, abandonedOn: today })]))
      setAbandoning(false);
  };
  const erase = () => {
    router.dismissTo('/experiments');
    return save([remove('experiment', experiment)], t('experiments.deleted'));
  };

  return (
    <Screen title={experiment.title}>
      <WhenLoaded read={entries}>
        <AdherenceCard {...plan} entries={entries.rows} />
        <ResultCard {...plan} entries={entries.rows} />
        <DataCredit rows={entries.rows.filter(({ metricId }) => metricIds.includes(metricId))} />
      </WhenLoaded>
      {(status === 'planned' || status === 'running') && (
        <Button
          variant="soft"
          hue="slate"
          label={t('experiments.abandon.action')}
          onPress={() => setAbandoning(true)}
        />
      )}
      <Button variant="plain" hue="error" label={t('experiments.delete')} onPress={erase} />
      {abandoning && (
        <ConfirmSheet
          title={t('experiments.abandon.title')}
          text={t('experiments.abandon.text')}
          confirmLabel={t('experiments.abandon.confirm')}
          onConfirm={abandon}
          onClose={() => setAbandoning(false)}
        />
      )}
    </Screen>
  );
}

export function ExperimentScreen() {
  const { id } = useLocalSearchParams();
  const plan = useExperiments().find(({ experiment }) => experiment.id === id);
  return plan ? <ExperimentDetail {...plan} /> : <NotFoundScreen />;
}
